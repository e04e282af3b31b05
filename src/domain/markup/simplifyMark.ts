import { round } from 'es-toolkit';
import simplify from 'simplify-js';
import type { Mark } from 'src/types/markup';
import type { Rect } from './geometry';
import { toPhotoPoint, toViewportPosition } from './photoFrame';

/** The furthest that simplifying moves a pen stroke, in viewport points. */
const PEN_TOLERANCE = 0.75;
/** A fifth of a pixel on the largest photo. */
const COORDINATE_DECIMALS = 4;

/** Drops the points and digits that are invisible at the size of `frame`. */
export function simplifyMark(mark: Mark, frame: Rect): Mark {
  const positions = mark.points.map(point => toViewportPosition(point, frame));
  const points = simplify(positions, PEN_TOLERANCE, true)
    .map(position => toPhotoPoint(position, frame))
    .map(({ x, y }) => ({
      x: round(x, COORDINATE_DECIMALS),
      y: round(y, COORDINATE_DECIMALS),
    }));
  return { ...mark, points };
}
