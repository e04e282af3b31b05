import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import {
  getDerivedDirectory,
  getDerivedNamePrefix,
  getOriginalPath,
  type DerivedVariant,
} from 'src/services/photos/photoPaths';
import type { Mark } from 'src/types/markup';
import { createMark } from 'test/support/createMark';
import { createSavedIssueContext, queuePick } from 'test/support/draftContext';
import { readColorNames } from 'test/support/imagePixels';

const CORNERS = [
  [0.05, 0.05],
  [0.95, 0.05],
  [0.05, 0.95],
  [0.95, 0.95],
];
const UPRIGHT_CORNER_COLORS = ['red', 'green', 'blue', 'other'];
const RECTANGLE = createMark('rectangle', [0.3, 0.4], [0.6, 0.7]);
const RECTANGLE_SIDES = [
  [0.3, 0.55],
  [0.6, 0.55],
  [0.45, 0.4],
  [0.45, 0.7],
];
const BESIDE_RECTANGLE = [
  [0.28, 0.55],
  [0.62, 0.55],
  [0.45, 0.37],
  [0.45, 0.73],
];
const ARROW = createMark('arrow', [0.7, 0.3], [0.9, 0.5]);

/** Turns an upright image into the pixels that each EXIF orientation stores. */
const EXIF_TRANSFORMS: Record<number, (image: Sharp) => Sharp> = {
  1: image => image,
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flip().rotate(90),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

/** A grey image with UPRIGHT_CORNER_COLORS in its corners. */
function createImage(width = 640, height = 480) {
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}" viewBox="0 0 5 5" preserveAspectRatio="none">
      <path d="M0 0h5v5H0z" fill="#888"/><path d="M0 0h1v1H0z" fill="#F00"/>
      <path d="M4 0h1v1H4z" fill="#0F0"/><path d="M0 4h1v1H0z" fill="#00F"/></svg>`),
  );
}

/** Adds `image` to a saved issue through the picker. */
async function importImage(image = createImage().jpeg()) {
  const context = await createSavedIssueContext();
  const { drafts, photos, target, workspace, listSavedPhotos } = context;
  queuePick(context, [await image.toBuffer()]);
  const [photoId] = (await drafts.addPhotos(target, 'library')).photoIds;
  await drafts.saveIssue(target);
  await photos.waitForPreparedImages();

  async function getPath(variant: DerivedVariant) {
    return (await photos.getImagePath(
      workspace,
      listSavedPhotos()[0],
      variant,
    ))!;
  }
  async function saveMarkup(...markup: Mark[]) {
    await drafts.saveMarkup({ issueId: target.issueId, photoId }, markup);
    await photos.waitForPreparedImages();
  }
  const originalPath = getOriginalPath(workspace, photoId);
  return { ...context, originalPath, getPath, saveMarkup };
}

async function describeImage(path: string) {
  const { format, width, height, exif } = await sharp(path).metadata();
  return {
    format,
    width,
    height,
    exif,
    corners: await readColorNames(path, CORNERS),
  };
}

/** Checks the original, and the flattened image after two markup saves. */
async function expectUprightImages(
  image: Sharp,
  width: number,
  height: number,
) {
  const { originalPath, getPath, saveMarkup } = await importImage(image);

  await saveMarkup(RECTANGLE);
  await saveMarkup(RECTANGLE, ARROW);

  const expected = {
    format: 'jpeg',
    width,
    height,
    corners: UPRIGHT_CORNER_COLORS,
  };
  expect(await describeImage(originalPath)).toEqual(expected);
  expect(await describeImage(await getPath('flattened'))).toEqual(expected);
}

describe('importing', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'makes EXIF orientation %d upright',
    async orientation => {
      const image = EXIF_TRANSFORMS[orientation](createImage()).withMetadata({
        orientation,
      });

      await expectUprightImages(image.jpeg(), 640, 480);
    },
  );

  // The sharp binaries have no HEVC codec, so the HEIF container holds AV1.
  it.each([
    [
      'a HEIF image',
      320,
      240,
      createImage(320, 240).heif({ compression: 'av1', effort: 0 }),
    ],
    ['a PNG screenshot', 946, 2048, createImage(1170, 2532).png()],
    ['a panorama', 2048, 256, createImage(8000, 1000).jpeg()],
    ['a tiny image', 40, 30, createImage(40, 30).jpeg()],
  ])('stores %s at %d × %d', async (_name, width, height, image) => {
    await expectUprightImages(image, width, height);
  });

  it('removes the GPS position', async () => {
    const exif = {
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    };

    const { originalPath } = await importImage(
      createImage().withExif(exif).jpeg(),
    );

    expect((await describeImage(originalPath)).exif).toBeUndefined();
  });

  it.each<[string, (jpeg: Buffer) => Buffer]>([
    ['an empty file', () => Buffer.alloc(0)],
    ['a text file', () => Buffer.from('not an image')],
    ['a truncated JPEG', jpeg => jpeg.subarray(0, jpeg.length / 2)],
  ])('explains %s and keeps the other photo', async (_name, damageImage) => {
    const context = await importImage();
    queuePick(context, [damageImage(readFileSync(context.originalPath))]);

    const capture = context.drafts.addPhotos(context.target, 'library');

    await expect(capture).rejects.toHaveProperty(
      'userMessage',
      expect.stringContaining('empty or damaged'),
    );
    expect(context.getContent().photos).toHaveLength(1);
  });

  it('explains a full disk and keeps the typed text', async () => {
    const { controls, drafts, target, pickPhotos, getContent } =
      await importImage();
    drafts.changeFields(target, { location: 'Hall' });
    controls.setState({ isDiskFull: true });

    await expect(pickPhotos()).rejects.toMatchObject({ code: 'storage_full' });

    expect(getContent().fields.location).toBe('Hall');
  });
});

describe('marking up', () => {
  it.each<DerivedVariant>([
    'flattened',
    'thumbnail',
    'reportSmall',
    'reportLarge',
  ])('puts a mark on the same pixels in the %s image', async variant => {
    const { getPath, saveMarkup } = await importImage(
      createImage(1200, 900).jpeg(),
    );

    await saveMarkup(RECTANGLE);

    const path = await getPath(variant);
    expect(await readColorNames(path, RECTANGLE_SIDES)).toEqual(
      Array(4).fill('red'),
    );
    expect(await readColorNames(path, BESIDE_RECTANGLE)).not.toContain('red');
  });

  it('leaves the original unchanged', async () => {
    const { originalPath, saveMarkup } = await importImage();
    const originalBytes = readFileSync(originalPath);

    await saveMarkup(RECTANGLE);

    expect(readFileSync(originalPath).equals(originalBytes)).toBe(true);
  });

  it('leaves no trace of a deleted mark', async () => {
    const { getPath, saveMarkup } = await importImage();
    await saveMarkup(RECTANGLE);

    await saveMarkup(ARROW);

    expect(
      await readColorNames(await getPath('thumbnail'), RECTANGLE_SIDES),
    ).not.toContain('red');
  });

  it('removes the images of earlier marks', async () => {
    const { adapters, workspace, saveMarkup, listSavedPhotos } =
      await importImage();
    await saveMarkup(ARROW);

    await saveMarkup(RECTANGLE);

    const [photo] = listSavedPhotos();
    const files = await adapters.files.listDirectory(
      getDerivedDirectory(workspace, photo.id),
    );
    expect(
      files.filter(({ name }) => !name.startsWith(getDerivedNamePrefix(photo))),
    ).toEqual([]);
  });

  it('builds the marked image on demand after a failed flatten', async () => {
    const { controls, getPath, saveMarkup } = await importImage();
    controls.setState({ isFlattenFailing: true });
    await expect(saveMarkup(RECTANGLE)).rejects.toThrow('cannot flatten');
    controls.setState({ isFlattenFailing: false });

    const path = await getPath('reportSmall');

    expect(await readColorNames(path, RECTANGLE_SIDES)).not.toContain('other');
  });
});
