import type { Mark, Point } from 'src/types/markup';
import { clampValue, getBounds, getDistance, type Rect } from './geometry';
import { toViewportPosition } from './photoFrame';

// Lengths are in viewport points, so they stay finger-sized at every zoom.
const MIN_PEN_STEP = 2;
const MIN_MARK_DIAGONAL = 12;

/** Continues a mark that is being drawn to `point`. */
export function extendMark(mark: Mark, point: Point, frame: Rect): Mark {
  'worklet';
  if (mark.tool !== 'pen') {
    return { ...mark, points: [mark.points[0], point] };
  }
  const stepLength = getDistance(
    toViewportPosition(mark.points[mark.points.length - 1], frame),
    toViewportPosition(point, frame),
  );
  return stepLength < MIN_PEN_STEP
    ? mark
    : { ...mark, points: mark.points.concat(point) };
}

/** True for a mark so small that it was a tap. */
export function isMarkTooSmall(mark: Mark, frame: Rect): boolean {
  'worklet';
  const [min, max] = getBounds(mark.points);
  const diagonal = getDistance(
    toViewportPosition(min, frame),
    toViewportPosition(max, frame),
  );
  return diagonal < MIN_MARK_DIAGONAL;
}

/** The ends of an arrow, or two opposite corners of any other mark. */
export function getHandles(mark: Mark): [Point, Point] {
  'worklet';
  return mark.tool === 'arrow'
    ? [mark.points[0], mark.points[mark.points.length - 1]]
    : getBounds(mark.points);
}

/** Stops at the photo's edges. */
export function moveMark(mark: Mark, offset: Point): Mark {
  'worklet';
  const [min, max] = getBounds(mark.points);
  const offsetX = clampValue(offset.x, -min.x, 1 - max.x);
  const offsetY = clampValue(offset.y, -min.y, 1 - max.y);
  return {
    ...mark,
    points: mark.points.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY })),
  };
}

/** Moves one of the mark's handles by `offset`; the other stays fixed. */
export function resizeMark(
  mark: Mark,
  handleIndex: number,
  offset: Point,
): Mark {
  'worklet';
  const handles = getHandles(mark);
  const anchor = handles[1 - handleIndex];
  const handle = handles[handleIndex];
  const moved = {
    x: clampValue(handle.x + offset.x, 0, 1),
    y: clampValue(handle.y + offset.y, 0, 1),
  };
  if (mark.tool !== 'pen') {
    return {
      ...mark,
      points: handleIndex === 0 ? [moved, anchor] : [anchor, moved],
    };
  }
  const scaleCoordinate = (point: Point, axis: keyof Point): number => {
    const extent = handle[axis] - anchor[axis];
    const fraction = extent === 0 ? 0 : (point[axis] - anchor[axis]) / extent;
    return anchor[axis] + fraction * (moved[axis] - anchor[axis]);
  };
  return {
    ...mark,
    points: mark.points.map(point => ({
      x: scaleCoordinate(point, 'x'),
      y: scaleCoordinate(point, 'y'),
    })),
  };
}
