import { REPORT_FONTS } from './fonts.generated';
import { TEXT_STYLES, type TextStyleName } from './textStyles';

// Upper bounds, in em, for the characters that a system font draws.
const FALLBACK_RANGES = [
  // Latin extensions, Greek, Cyrillic, Hebrew and Arabic
  { first: 0x0000, last: 0x08ff, width: 1.1 },
  // Multiple-em dashes
  { first: 0x2e3a, last: 0x2e3b, width: 3.1 },
  // Chinese and Japanese
  { first: 0x2e80, last: 0x9fff, width: 1.1 },
  // Korean
  { first: 0xac00, last: 0xd7af, width: 1.1 },
  // Arabic phrase ligatures
  { first: 0xfdf0, last: 0xfdfd, width: 11 },
  // Cuneiform
  { first: 0x12000, last: 0x1254f, width: 4.7 },
];
const DEFAULT_FALLBACK_WIDTH = 1.5;

/** Allows for a layout engine that rounds advance widths up. */
const ROUNDING_FACTOR = 1.02;

function getFallbackWidth(codePoint: number): number {
  const range = FALLBACK_RANGES.find(
    ({ first, last }) => codePoint >= first && codePoint <= last,
  );
  return range?.width ?? DEFAULT_FALLBACK_WIDTH;
}

/** Returns an upper bound of the width of `text` on one line, in CSS pixels. */
export function measureText(text: string, styleName: TextStyleName): number {
  const { weight, fontSize } = TEXT_STYLES[styleName];
  const { advanceWidths } = REPORT_FONTS[weight];
  let emWidth = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0)!;
    emWidth += advanceWidths[codePoint] ?? getFallbackWidth(codePoint);
  }
  return emWidth * fontSize * ROUNDING_FACTOR;
}
