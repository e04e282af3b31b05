import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageFile, ImageResizer, ResizeOptions } from 'src/types/device';
import { encodeFileUri } from './fileUri';
import { rethrowWriteError } from './storageErrors';

// In addition to the EXIF orientation, which the library always applies.
const ROTATION_DEGREES = 0;
// Selects the cache directory.
const OUTPUT_PATH = null;
const KEEP_METADATA = false;

async function resizeImage(
  sourcePath: string,
  { maxLongEdge, quality, format }: ResizeOptions,
): Promise<ImageFile> {
  const { path, width, height, size } = await Resizer.createResizedImage(
    // Android reads the orientation only through a URI that has a scheme.
    encodeFileUri(sourcePath),
    maxLongEdge,
    maxLongEdge,
    format === 'png' ? 'PNG' : 'JPEG',
    quality,
    ROTATION_DEGREES,
    OUTPUT_PATH,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  ).catch(rethrowWriteError);
  if (width === 0 || height === 0 || size === 0) {
    throw new Error(`Resized image is empty: sourcePath=${sourcePath}`);
  }
  return { path, width, height, byteCount: size };
}

export const imageResizer: ImageResizer = { resizeImage };
