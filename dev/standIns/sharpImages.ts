import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ImageFlattener, ImageResizer } from 'src/types/device';

// The cache is keyed by path, and would hide a file that was replaced.
sharp.cache(false);

export function createSharpResizer(cacheDirectory: string): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxLongEdge, quality, format }) {
      const path = `${cacheDirectory}/${randomUUID()}.${format}`;
      const image = sharp(sourcePath)
        .autoOrient()
        .resize(maxLongEdge, maxLongEdge, {
          fit: 'inside',
          withoutEnlargement: true,
        });
      const encodedImage =
        format === 'png' ? image.png() : image.jpeg({ quality });
      const { width, height, size } = await encodedImage.toFile(path);
      return { path, width, height, byteCount: size };
    },
  };
}

export function createSharpFlattener(cacheDirectory: string): ImageFlattener {
  return {
    async flattenImage({ imagePath, width, height, overlaySvg }) {
      const path = `${cacheDirectory}/${randomUUID()}.jpeg`;
      await sharp(imagePath)
        .resize(width, height, { fit: 'fill' })
        .composite([{ input: Buffer.from(overlaySvg) }])
        .jpeg({ quality: 80 })
        .toFile(path);
      return path;
    },
  };
}
