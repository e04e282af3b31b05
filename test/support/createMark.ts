import type { Mark, MarkupTool } from 'src/types/markup';

/** Returns a red mark through `coordinates`, which are fractions of the photo. */
export function createMark(
  tool: MarkupTool,
  ...coordinates: [x: number, y: number][]
): Mark {
  return {
    tool,
    color: 'red',
    points: coordinates.map(([x, y]) => ({ x, y })),
  };
}
