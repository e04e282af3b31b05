export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const GUTTER = SPACING.lg;

export const RADII = { field: 14, card: 20, sheet: 28, round: 999 };

export const SIZES = {
  touchTarget: 48,
  control: 54,
  /** Forms and other single columns stop growing at this width. */
  maxColumnWidth: 640,
  /** Cards form a grid, and panes sit side by side, from this width. */
  wideLayoutWidth: 768,
  sidePaneWidth: 392,
};

export const DURATIONS_MS = { fast: 120, normal: 240 };

export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.18)',
  floating: '0 6px 18px rgba(4, 40, 22, 0.28)',
};

/** Android ignores `fontWeight` on a linked font, so each weight is a family. */
const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  secondary: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 13,
    lineHeight: 18,
  },
  badge: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;
