import { clamp, sumBy } from 'es-toolkit';
import type { Size } from 'src/types/common';
import type { PhotoContent } from 'src/types/records';

export const PHOTO_GAP = 8;

// A photo beyond these ratios is letterboxed, to leave room for its labels.
const MIN_FRAME_ASPECT_RATIO = 0.45;
const MAX_FRAME_ASPECT_RATIO = 6;

export interface PhotoRowLimits {
  maxPhotoCount: number;
  maxPhotoWidth: number;
  /** A row takes no photo that would make it lower than this. */
  minHeight: number;
  maxHeight: number;
  /** Replaces `maxHeight` in a row that has only portrait photos. */
  maxPortraitHeight: number;
}

/** A photo and its size on the page. */
export interface PhotoFrame extends Size {
  photo: PhotoContent;
}

function fitPhoto(
  photo: PhotoContent,
  maxWidth: number,
  maxHeight: number,
): PhotoFrame {
  const aspectRatio = clamp(
    photo.width / photo.height,
    MIN_FRAME_ASPECT_RATIO,
    MAX_FRAME_ASPECT_RATIO,
  );
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { photo, width, height: width / aspectRatio };
}

/** Returns a height at which `photos` fit side by side in `rowWidth`. */
function getFittingHeight(
  photos: PhotoContent[],
  rowWidth: number,
  { maxPhotoWidth, minHeight }: PhotoRowLimits,
): number {
  const availableWidth = rowWidth - PHOTO_GAP * (photos.length - 1);
  const minWidth = sumBy(
    photos,
    photo => fitPhoto(photo, maxPhotoWidth, minHeight).width,
  );
  return (minHeight * availableWidth) / minWidth;
}

/** Sizes `photos` for one row, at a common height and without cropping. */
export function fitPhotoRow(
  photos: PhotoContent[],
  rowWidth: number,
  limits: PhotoRowLimits,
): PhotoFrame[] {
  const isPortraitRow = photos.every(photo => photo.height > photo.width);
  const height = Math.min(
    getFittingHeight(photos, rowWidth, limits),
    isPortraitRow ? limits.maxPortraitHeight : limits.maxHeight,
  );
  return photos.map(photo => fitPhoto(photo, limits.maxPhotoWidth, height));
}

/** Fills rows with `photos`, in order. */
export function arrangePhotos(
  photos: PhotoContent[],
  rowWidth: number,
  limits: PhotoRowLimits,
): PhotoFrame[][] {
  const rows: PhotoContent[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (
      row &&
      row.length < limits.maxPhotoCount &&
      getFittingHeight([...row, photo], rowWidth, limits) >= limits.minHeight
    ) {
      row.push(photo);
    } else {
      rows.push([photo]);
    }
  }
  return rows.map(row => fitPhotoRow(row, rowWidth, limits));
}
