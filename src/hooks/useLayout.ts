import { useWindowDimensions } from 'react-native';
import { SIZES } from 'src/theme/tokens';

const NARROW_LAYOUT_WIDTH = 360;
const SHORT_LAYOUT_HEIGHT = 500;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SIZES.wideLayoutWidth;
}

/** True on a small phone, and on a larger one whose text size is increased. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LAYOUT_WIDTH;
}

/** True on a phone in landscape, where the keyboard covers half the height. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < SHORT_LAYOUT_HEIGHT;
}
