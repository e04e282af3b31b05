import type { Size } from 'src/types/common';
import type { Mark } from 'src/types/markup';
import { buildMarkPath, getStrokeWidth } from './markPath';
import { MARK_COLORS, MARK_OUTLINE } from './markStyle';

/** Returns a transparent SVG document of `size` that contains the marks. */
export function buildMarkupSvg(markup: readonly Mark[], size: Size): string {
  const { width, height } = size;
  const strokeWidth = getStrokeWidth(size);
  const outlineWidth = strokeWidth * MARK_OUTLINE.widthRatio;
  const paths = markup.flatMap(mark => {
    const data = buildMarkPath(mark, size);
    return [
      `<path d="${data}" stroke="${MARK_OUTLINE.color}" stroke-opacity="${MARK_OUTLINE.opacity}" stroke-width="${outlineWidth}"/>`,
      `<path d="${data}" stroke="${
        MARK_COLORS[mark.color]
      }" stroke-width="${strokeWidth}"/>`,
    ];
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    '<g fill="none" stroke-linecap="round" stroke-linejoin="round">',
    ...paths,
    '</g></svg>',
  ].join('');
}
