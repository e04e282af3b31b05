import { AppError } from 'src/domain/errors';
import type {
  DeviceAdapters,
  ImageFile,
  ResizeOptions,
} from 'src/types/device';

const MAX_IMAGE_BYTE_COUNT = 200e6;

/** Resizes an image that the user picked, and explains any refusal. */
export async function resizeUserImage(
  { files, imageResizer }: DeviceAdapters,
  sourcePath: string,
  options: ResizeOptions,
): Promise<ImageFile> {
  try {
    const byteCount = await files.getByteCount(sourcePath);
    if (byteCount > MAX_IMAGE_BYTE_COUNT) {
      throw new AppError(
        'image_too_large',
        `byteCount=${byteCount} exceeds MAX_IMAGE_BYTE_COUNT=${MAX_IMAGE_BYTE_COUNT}`,
        `This image is larger than ${
          MAX_IMAGE_BYTE_COUNT / 1e6
        } MB. Choose a smaller one.`,
      );
    }
    return await imageResizer.resizeImage(sourcePath, options);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError(
      'unreadable_image',
      `cannot decode sourcePath=${sourcePath}: ${error}`,
      'This image is empty or damaged. Take it again or choose another.',
    );
  }
}
