import type { FontWeight } from './fonts.generated';

interface TextStyle {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

/** In CSS pixels. Each name is also a CSS class. */
export const TEXT_STYLES = {
  display: { weight: 700, fontSize: 52, lineHeight: 62 },
  headline: { weight: 700, fontSize: 34, lineHeight: 42 },
  title: { weight: 600, fontSize: 18, lineHeight: 26 },
  subtitle: { weight: 400, fontSize: 18, lineHeight: 26 },
  heading: { weight: 600, fontSize: 16, lineHeight: 22 },
  strong: { weight: 600, fontSize: 13, lineHeight: 19 },
  body: { weight: 400, fontSize: 13, lineHeight: 20 },
  cell: { weight: 400, fontSize: 12, lineHeight: 18 },
  strongCell: { weight: 600, fontSize: 12, lineHeight: 18 },
  label: { weight: 400, fontSize: 11, lineHeight: 16 },
  strongLabel: { weight: 600, fontSize: 11, lineHeight: 16 },
  caption: { weight: 400, fontSize: 10, lineHeight: 14 },
  strongCaption: { weight: 600, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
