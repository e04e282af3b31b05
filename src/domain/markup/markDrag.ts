import type { Mark, Point } from 'src/types/markup';
import { getDistance, type Rect } from './geometry';
import type { MarkHit } from './hitTesting';
import {
  extendMark,
  isMarkTooSmall,
  moveMark,
  resizeMark,
} from './markEditing';
import { toPhotoPoint } from './photoFrame';

/** A finger that selects a mark may slip this many points without moving it. */
const TAP_SLOP = 4;

/** One finger's drawing, moving or resizing of a mark. */
export interface MarkDrag {
  /** Null while a new mark is drawn. */
  hit: MarkHit | null;
  startPosition: Point;
  initialMark: Mark;
  mark: Mark;
  hasMoved: boolean;
}

export function startMarkDrag(
  mark: Mark,
  hit: MarkHit | null,
  startPosition: Point,
): MarkDrag {
  'worklet';
  return { hit, startPosition, initialMark: mark, mark, hasMoved: false };
}

function getDraggedMark(drag: MarkDrag, position: Point, frame: Rect): Mark {
  'worklet';
  const { hit, startPosition, initialMark, mark } = drag;
  if (hit === null) {
    return extendMark(mark, toPhotoPoint(position, frame), frame);
  }
  const offset = {
    x: (position.x - startPosition.x) / frame.width,
    y: (position.y - startPosition.y) / frame.height,
  };
  if (hit.handleIndex === null) {
    return moveMark(initialMark, offset);
  }
  const resizedMark = resizeMark(initialMark, hit.handleIndex, offset);
  return isMarkTooSmall(resizedMark, frame) ? mark : resizedMark;
}

export function updateMarkDrag(
  drag: MarkDrag,
  position: Point,
  frame: Rect,
): MarkDrag {
  'worklet';
  if (!drag.hasMoved && getDistance(drag.startPosition, position) < TAP_SLOP) {
    return drag;
  }
  return {
    ...drag,
    mark: getDraggedMark(drag, position, frame),
    hasMoved: true,
  };
}
