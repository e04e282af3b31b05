import sharp from 'sharp';

/** A plain JPEG. Files of different widths have different bytes. */
export function createJpeg({ width = 40, colorProfile = '' } = {}) {
  const image = sharp({
    create: { width, height: 30, channels: 3, background: 'tan' },
  }).jpeg();
  return (colorProfile ? image.withIccProfile(colorProfile) : image).toBuffer();
}
