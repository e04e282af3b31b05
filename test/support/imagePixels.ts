import sharp from 'sharp';

const MIN_BRIGHT_VALUE = 170;
const MAX_DARK_VALUE = 110;
const COLOR_NAMES = ['red', 'green', 'blue'];

/**
 * Names the primary colour at each of `coordinates`, which are fractions of the
 * image's size, or gives "other". It ignores any EXIF orientation.
 */
export async function readColorNames(
  image: string | Buffer,
  coordinates: readonly (readonly number[])[],
) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return coordinates.map(([x, y]) => {
    const pixelIndex =
      Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
    const channels = [...data.subarray(pixelIndex * 3, pixelIndex * 3 + 3)];
    const darkCount = channels.filter(value => value <= MAX_DARK_VALUE).length;
    const brightIndex = channels.findIndex(value => value >= MIN_BRIGHT_VALUE);
    return (darkCount === 2 && COLOR_NAMES[brightIndex]) || 'other';
  });
}
