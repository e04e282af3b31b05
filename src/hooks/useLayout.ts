import { useWindowDimensions } from 'react-native';
import { SIZES } from 'src/theme/tokens';

const NARROW_LAYOUT_WIDTH = 360;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutWidth;
}

/** True on a small phone, and on a larger one whose text size is increased. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LAYOUT_WIDTH;
}
