import type { MarkupColor } from 'src/types/markup';

export const MARK_COLORS: Record<MarkupColor, string> = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  blue: '#0A84FF',
  white: '#FFFFFF',
};

/** A wider dark stroke under each mark keeps it visible on any background. */
export const MARK_OUTLINE = {
  color: '#000000',
  opacity: 0.45,
  widthRatio: 1.45,
};
