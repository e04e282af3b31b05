import type { Mark, Point } from 'src/types/markup';
import {
  getBounds,
  getDistance,
  getSegmentDistance,
  interpolatePoint,
  type Rect,
} from './geometry';
import { getHandles } from './markEditing';
import { toViewportPosition } from './photoFrame';

/** Half of a touch target, in viewport points. */
const TOUCH_RADIUS = 24;
const ELLIPSE_SEGMENT_COUNT = 32;

export interface MarkHit {
  markIndex: number;
  /** Null when the touch is on the mark itself. */
  handleIndex: number | null;
}

/** Approximates the mark's line by a polyline of viewport positions. */
function getOutline(mark: Mark, frame: Rect): Point[] {
  'worklet';
  const positions = mark.points.map(point => toViewportPosition(point, frame));
  if (mark.tool === 'pen' || mark.tool === 'arrow') {
    return positions;
  }
  const [min, max] = getBounds(positions);
  if (mark.tool === 'rectangle') {
    return [min, { x: max.x, y: min.y }, max, { x: min.x, y: max.y }, min];
  }
  const center = interpolatePoint(min, max, 0.5);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_item, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (max.x - center.x) * Math.cos(angle),
      y: center.y + (max.y - center.y) * Math.sin(angle),
    };
  });
}

function getOutlineDistance(outline: Point[], position: Point): number {
  'worklet';
  return Math.min(
    ...outline.map((end, index) =>
      getSegmentDistance(position, outline[Math.max(index - 1, 0)], end),
    ),
  );
}

function isInBounds(outline: Point[], { x, y }: Point): boolean {
  'worklet';
  const [min, max] = getBounds(outline);
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}

function findHandleIndex(
  mark: Mark,
  position: Point,
  frame: Rect,
): number | null {
  'worklet';
  const handles = getHandles(mark).map(point =>
    toViewportPosition(point, frame),
  );
  // The centre of a small mark moves it, although both handles are in reach.
  const center = interpolatePoint(handles[0], handles[1], 0.5);
  const maxDistance = Math.min(TOUCH_RADIUS, getDistance(position, center));
  const index = handles.findIndex(
    handle => getDistance(position, handle) <= maxDistance,
  );
  return index === -1 ? null : index;
}

/**
 * Finds a handle of the selected mark at `position`. Otherwise, of the marks
 * that touch or surround `position`, finds the one whose line is nearest.
 */
export function findMarkHit(
  marks: readonly Mark[],
  selectedIndex: number | null,
  position: Point,
  frame: Rect,
): MarkHit | null {
  'worklet';
  if (selectedIndex !== null) {
    const handleIndex = findHandleIndex(marks[selectedIndex], position, frame);
    if (handleIndex !== null) {
      return { markIndex: selectedIndex, handleIndex };
    }
  }
  let hit: MarkHit | null = null;
  let minDistance = Infinity;
  for (let markIndex = 0; markIndex < marks.length; markIndex++) {
    const outline = getOutline(marks[markIndex], frame);
    const distance = getOutlineDistance(outline, position);
    const isTouched = distance <= TOUCH_RADIUS || isInBounds(outline, position);
    if (isTouched && distance <= minDistance) {
      hit = { markIndex, handleIndex: null };
      minDistance = distance;
    }
  }
  return hit;
}
