import type { Size } from 'src/types/common';
import type { Mark, Point } from 'src/types/markup';
import { getDistance, interpolatePoint } from './geometry';

// These functions are worklets, so that drawing can call them on the UI thread.
// A worklet is not hoisted: each one is declared before its callers.

const STROKE_WIDTH_RATIO = 0.014;
const PEN_CORNER_STROKE_WIDTHS = 2;
const ARROW_HEAD_STROKE_WIDTHS = 5;
const ARROW_HEAD_ANGLE = Math.PI / 6;

/** Scales with the image, so that a mark covers the same pixels at any size. */
export function getStrokeWidth(size: Size): number {
  'worklet';
  return Math.sqrt(size.width * size.height) * STROKE_WIDTH_RATIO;
}

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/**
 * Rounds each vertex with a quadratic curve. A curve extends to the middle of
 * a short segment, and `maxRadius` along a long one, to preserve corners.
 */
function buildPenPath(points: Point[], maxRadius: number): string {
  'worklet';
  let path = `M${formatPoint(points[0].x, points[0].y)}`;
  for (let index = 0; index < points.length - 1; index++) {
    const vertex = points[index];
    const next = points[index + 1];
    const fraction = Math.min(maxRadius / getDistance(vertex, next), 0.5);
    const curveEnd = interpolatePoint(vertex, next, fraction);
    path += `Q${formatPoint(vertex.x, vertex.y)}`;
    path += ` ${formatPoint(curveEnd.x, curveEnd.y)}`;
    if (fraction < 0.5) {
      const lineEnd = interpolatePoint(vertex, next, 1 - fraction);
      path += `L${formatPoint(lineEnd.x, lineEnd.y)}`;
    }
  }
  const last = points[points.length - 1];
  return `${path}L${formatPoint(last.x, last.y)}`;
}

function buildArrowPath(tail: Point, head: Point, strokeWidth: number): string {
  'worklet';
  const angle = Math.atan2(head.y - tail.y, head.x - tail.x);
  const headLength = Math.min(
    strokeWidth * ARROW_HEAD_STROKE_WIDTHS,
    Math.hypot(head.x - tail.x, head.y - tail.y) / 2,
  );
  const [left, right] = [-ARROW_HEAD_ANGLE, ARROW_HEAD_ANGLE].map(offset =>
    formatPoint(
      head.x - headLength * Math.cos(angle + offset),
      head.y - headLength * Math.sin(angle + offset),
    ),
  );
  const tip = formatPoint(head.x, head.y);
  return `M${formatPoint(tail.x, tail.y)}L${tip}M${left}L${tip}L${right}`;
}

function buildEllipsePath(start: Point, end: Point): string {
  'worklet';
  const centerY = (start.y + end.y) / 2;
  const radii = formatPoint(
    Math.abs(end.x - start.x) / 2,
    Math.abs(end.y - start.y) / 2,
  );
  const first = formatPoint(start.x, centerY);
  const second = formatPoint(end.x, centerY);
  return `M${first}A${radii} 0 0 0 ${second}A${radii} 0 0 0 ${first}Z`;
}

function buildRectanglePath(start: Point, end: Point): string {
  'worklet';
  const corners = [
    formatPoint(start.x, start.y),
    formatPoint(end.x, start.y),
    formatPoint(end.x, end.y),
    formatPoint(start.x, end.y),
  ];
  return `M${corners.join('L')}Z`;
}

/** Returns the SVG path data of `mark` on an image displayed at `size`. */
export function buildMarkPath(mark: Mark, size: Size): string {
  'worklet';
  const points = mark.points.map(({ x, y }) => ({
    x: x * size.width,
    y: y * size.height,
  }));
  const start = points[0];
  const end = points[points.length - 1];
  const strokeWidth = getStrokeWidth(size);
  switch (mark.tool) {
    case 'pen':
      return buildPenPath(points, strokeWidth * PEN_CORNER_STROKE_WIDTHS);
    case 'arrow':
      return buildArrowPath(start, end, strokeWidth);
    case 'circle':
      return buildEllipsePath(start, end);
    case 'rectangle':
      return buildRectanglePath(start, end);
  }
}
