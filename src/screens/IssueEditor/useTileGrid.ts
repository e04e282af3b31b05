import { useWindowDimensions } from 'react-native';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import { GUTTER, SIZES, SPACING } from 'src/theme/tokens';

export const TILE_GAP = SPACING.sm;

/** Divides the form's width between square tiles. */
export function useTileGrid(): { columnCount: number; tileSize: number } {
  const { width } = useWindowDimensions();
  const phoneColumnCount = useIsNarrowLayout() ? 3 : 4;
  const columnCount = width < SIZES.maxColumnWidth ? phoneColumnCount : 6;
  const rowWidth = Math.min(width, SIZES.maxColumnWidth) - 2 * GUTTER;
  const tileSize = Math.floor((rowWidth + TILE_GAP) / columnCount) - TILE_GAP;
  return { columnCount, tileSize };
}
