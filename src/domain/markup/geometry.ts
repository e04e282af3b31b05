import type { Size } from 'src/types/common';
import type { Point } from 'src/types/markup';

// The gestures call these worklets on the UI thread, where the functions of
// es-toolkit are unavailable.

export interface Rect extends Size {
  left: number;
  top: number;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns `start` for `fraction` 0 and `end` for `fraction` 1. */
export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function getSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  'worklet';
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y);
  const squaredLength = getDistance(start, end) ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Returns the top-left and bottom-right corners of the bounding box. */
export function getBounds(points: readonly Point[]): [Point, Point] {
  'worklet';
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return [
    { x: Math.min(...xValues), y: Math.min(...yValues) },
    { x: Math.max(...xValues), y: Math.max(...yValues) },
  ];
}
