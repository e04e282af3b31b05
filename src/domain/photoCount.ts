import { AppError } from './errors';
import { MAX_PHOTOS_PER_ISSUE } from './limits';

export const PHOTO_LIMIT_MESSAGE = `An issue can hold ${MAX_PHOTOS_PER_ISSUE} photos. Remove one to add another.`;

export function assertPhotoCount(photoCount: number): void {
  if (photoCount > MAX_PHOTOS_PER_ISSUE) {
    throw new AppError(
      'too_many_photos',
      `photoCount=${photoCount} exceeds MAX_PHOTOS_PER_ISSUE=${MAX_PHOTOS_PER_ISSUE}`,
      PHOTO_LIMIT_MESSAGE,
    );
  }
}
