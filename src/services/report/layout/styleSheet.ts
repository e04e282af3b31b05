import { LIGHT_COLORS as COLORS, TONE_COLORS } from 'src/theme/colors';
import { REPORT_FONTS } from './fonts.generated';
import { TEXT_STYLES } from './textStyles';

// Vertical sizes belong in the blocks, which count them towards the page.
const BASE_RULES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  --rule: 1px solid ${COLORS.divider};
  color: ${COLORS.foreground};
  font-family: Poppins, sans-serif;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page { position: relative; overflow: hidden; white-space: pre-wrap; overflow-wrap: anywhere; }
.page + .page { page-break-before: always; }
/* Stops the layout engine from searching for page breaks inside a page. */
.page { contain: strict; }
main, p { unicode-bidi: plaintext; }
main > *, footer { text-align: left; }
footer { position: absolute; bottom: 0; }
.breakable { line-break: anywhere; }
.row { display: flex; }
.row > * { flex: none; }
.top { align-items: flex-start; }
.middle { align-items: center; }
.bottom { align-items: flex-end; }
.rule { border-top: var(--rule); }
.brand { display: flex; align-items: center; }
.brand img { flex: none; object-fit: contain; }
.tile { padding-left: 18px; border-radius: 16px; }
.track, .track div { border-radius: 4px; background: ${COLORS.fill}; }
.track div { background: ${COLORS.primary}; }
.number, .status, .placeholder { display: flex; align-items: center; }
.number { justify-content: center; border-radius: 9px; color: ${COLORS.onSummary}; background: ${COLORS.summary}; }
.status { gap: 5px; white-space: nowrap; }
.chip { justify-content: center; border-radius: 11px; }
.icon { flex: none; width: 10px; height: 10px; fill: currentColor; fill-rule: evenodd; }
.photo { position: relative; }
.photo img { display: block; width: 100%; height: 100%; border-radius: 8px; }
.photo svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.placeholder { justify-content: center; text-align: center; border: 1px dashed ${COLORS.inputOutline}; border-radius: 8px; }
.signature { display: block; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
`;

/**
 * Skips the layout that precedes printing. The cover still loads every font.
 * It needs its own style element: a media query in the style sheet of the fonts
 * makes Chromium reload them on printing, and lay out every page twice.
 */
export const SCREEN_STYLE_SHEET = '.page + .page { content-visibility: auto; }';

export function buildStyleSheet(): string {
  const fontRules = Object.entries(REPORT_FONTS).map(
    ([weight, { woff2Base64 }]) =>
      `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(data:font/woff2;base64,${woff2Base64}); }`,
  );
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { weight, fontSize, lineHeight }]) =>
      `.${name} { font-weight: ${weight}; font-size: ${fontSize}px; line-height: ${lineHeight}px; }`,
  );
  const toneRules = Object.entries(TONE_COLORS).flatMap(
    ([tone, { content, container }]) => [
      `.${tone} { color: ${COLORS[content]}; }`,
      `.filled.${tone} { background: ${COLORS[container]}; }`,
    ],
  );
  return [...fontRules, BASE_RULES, ...textRules, ...toneRules].join('\n');
}
