import { PDFArray, PDFDocument, PDFName, PDFStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { createJpeg } from 'test/support/draftContext';
import { listStoredJpegs } from 'test/support/pdfImages';
import { parseJpeg } from './pdfJpeg';
import { createProxyUri, replaceProxies } from './photoProxies';

function createProxyPng(photoIndex: number) {
  return Buffer.from(createProxyUri(photoIndex).split(',')[1], 'base64');
}

/** Runs replaceProxies on a PDF that holds `pngs`, and lists its JPEGs. */
async function replaceInPdf(pngs: Buffer[], jpegs: Buffer[]) {
  const document = await PDFDocument.create();
  for (const png of pngs) {
    await document.embedPng(Uint8Array.from(png));
  }
  const photos = await Promise.all(jpegs.map(parseJpeg));
  return listStoredJpegs(await replaceProxies(await document.save(), photos));
}

const getBytes = (stream: PDFStream) => Buffer.from(stream.getContents());

it('matches photos to proxies whatever their order in the file', async () => {
  const jpegs = [await createJpeg(40), await createJpeg(50)];

  const images = await replaceInPdf([1, 0].map(createProxyPng), jpegs);

  expect(images.map(getBytes)).toEqual([jpegs[1], jpegs[0]]);
});

it('replaces each copy of a proxy that the converter stored twice', async () => {
  const jpeg = await createJpeg();

  const images = await replaceInPdf([0, 0].map(createProxyPng), [jpeg]);

  expect(images.map(getBytes)).toEqual([jpeg, jpeg]);
});

it('stores a photo once when the converter gave its proxy a mask', async () => {
  const png = await sharp(createProxyPng(0)).ensureAlpha(0.5).toBuffer();

  const images = await replaceInPdf([png], [await createJpeg()]);

  expect(images).toHaveLength(1);
});

it('keeps the colour profile of a wide-gamut photo', async () => {
  const jpeg = await sharp(await createJpeg())
    .withIccProfile('p3')
    .toBuffer();

  const [{ dict }] = await replaceInPdf([createProxyPng(0)], [jpeg]);

  const colorSpace = dict.lookup(PDFName.of('ColorSpace'), PDFArray);
  const { icc: expectedProfile } = await sharp(jpeg).metadata();
  expect(getBytes(colorSpace.lookup(1, PDFStream))).toEqual(expectedProfile);
});

it('rejects a PDF that lacks the proxy of a photo', async () => {
  const jpeg = await createJpeg();

  const result = replaceInPdf([createProxyPng(0)], [jpeg, jpeg]);

  await expect(result).rejects.toThrow('no proxy for photoIndex=1');
});
