import type { Size } from 'src/types/common';
import type { Point } from 'src/types/markup';
import {
  clampValue,
  getDistance,
  interpolatePoint,
  type Rect,
} from './geometry';

// A frame is the rectangle that the photo occupies in the viewport, in points.

export const MAX_ZOOM = 5;

/** Independent of the viewport's size, so it outlasts a rotation. */
export interface Zoom {
  /** 1 shows the whole photo. */
  scale: number;
  /** The point of the photo at the centre of the viewport. */
  center: Point;
}

export const NO_ZOOM: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };

/** A position outside `frame` gives the nearest point on the photo's edge. */
export function toPhotoPoint(position: Point, frame: Rect): Point {
  'worklet';
  return {
    x: clampValue((position.x - frame.left) / frame.width, 0, 1),
    y: clampValue((position.y - frame.top) / frame.height, 0, 1),
  };
}

export function toViewportPosition(point: Point, frame: Rect): Point {
  'worklet';
  return {
    x: frame.left + point.x * frame.width,
    y: frame.top + point.y * frame.height,
  };
}

/** Centres a photo that fits, and keeps one that overflows edge to edge. */
function constrainOffset(offset: number, freeLength: number): number {
  'worklet';
  return freeLength >= 0 ? freeLength / 2 : clampValue(offset, freeLength, 0);
}

export function getFrame(photo: Size, viewport: Size, zoom: Zoom): Rect {
  'worklet';
  const fittedScale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  const width = photo.width * fittedScale * zoom.scale;
  const height = photo.height * fittedScale * zoom.scale;
  const left = viewport.width / 2 - zoom.center.x * width;
  const top = viewport.height / 2 - zoom.center.y * height;
  return {
    width,
    height,
    left: constrainOffset(left, viewport.width - width),
    top: constrainOffset(top, viewport.height - height),
  };
}

/**
 * Keeps the photo under the fingers as they move from `previousTouches` to
 * `touches`. One finger pans; several also zoom.
 */
export function updateZoom(
  photo: Size,
  viewport: Size,
  zoom: Zoom,
  previousTouches: readonly Point[],
  touches: readonly Point[],
): Zoom {
  'worklet';
  const [previous, current] = [previousTouches, touches].map(positions => {
    const last = positions[positions.length - 1];
    return {
      focus: interpolatePoint(positions[0], last, 0.5),
      span: Math.max(getDistance(positions[0], last), 1),
    };
  });
  const scale = clampValue(
    (zoom.scale * current.span) / previous.span,
    1,
    MAX_ZOOM,
  );
  const point = toPhotoPoint(previous.focus, getFrame(photo, viewport, zoom));
  const { width, height } = getFrame(photo, viewport, { ...zoom, scale });
  return {
    scale,
    center: {
      x: point.x + (viewport.width / 2 - current.focus.x) / width,
      y: point.y + (viewport.height / 2 - current.focus.y) / height,
    },
  };
}
