import { clamp } from 'es-toolkit';
import type { PhotoContent } from 'src/types/records';
import type { Rect } from './geometry';

function getMidrange(values: number[]): number {
  return values.length === 0
    ? 0.5
    : (Math.min(...values) + Math.max(...values)) / 2;
}

/** Positions `photo` so that it covers a square and its marks stay in view. */
export function getThumbnailFrame(
  photo: PhotoContent,
  squareSize: number,
): Rect {
  const scale = squareSize / Math.min(photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const points = photo.markup.flatMap(mark => mark.points);
  const centerX = getMidrange(points.map(point => point.x)) * width;
  const centerY = getMidrange(points.map(point => point.y)) * height;
  return {
    width,
    height,
    left: clamp(squareSize / 2 - centerX, squareSize - width, 0),
    top: clamp(squareSize / 2 - centerY, squareSize - height, 0),
  };
}
