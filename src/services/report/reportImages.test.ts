import { rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { addPhoto, CENTER_CIRCLE } from 'dev/sampleData/builders';
import { buildMarkupSvg } from 'src/domain/markup/markupSvg';
import {
  getDerivedPath,
  getOriginalPath,
} from 'src/services/photos/photoPaths';
import { listStoredJpegs } from 'test/support/pdfImages';
import { createReportContext } from 'test/support/reportSupport';
import type { TestDeviceOptions } from 'test/support/testDevice';

async function createContextWithPhoto(options?: TestDeviceOptions) {
  const context = createReportContext(options);
  const photo = await addPhoto(context, context.addIssue().id, {
    markup: CENTER_CIRCLE,
  });
  const originalPath = getOriginalPath(context.workspace, photo.id);
  return { ...context, photo, originalPath };
}

it('passes no photo to the converter', async () => {
  const { buildHtml } = await createContextWithPhoto();

  expect(await buildHtml()).not.toMatch(/image\/jpeg|\.jpg/);
});

it('reuses the copy that was prepared after capture', async () => {
  const { adapters, photos, workspace, photo, buildReport } =
    await createContextWithPhoto();
  photos.prepareImages(workspace, photo.id);
  await photos.waitForPreparedImages();
  const resizeImage = jest.spyOn(adapters.imageResizer, 'resizeImage');

  await buildReport();

  expect(resizeImage).not.toHaveBeenCalled();
});

it('shows a labelled placeholder for a missing photo', async () => {
  const { originalPath, buildPageTexts } = await createContextWithPhoto();
  await fs.rm(originalPath);

  const pages = await buildPageTexts();

  expect(pages[1]).toContain('Photo not available');
});

it('counts a damaged photo as missing', async () => {
  const { originalPath, buildReport } = await createContextWithPhoto();
  await fs.writeFile(originalPath, 'not a JPEG');

  expect(await buildReport()).toMatchObject({ missingPhotoCount: 1 });
});

it.each([0, 2000])(
  'rebuilds a copy that was cut to %i bytes',
  async byteCount => {
    const { photos, workspace, photo, buildPdf } =
      await createContextWithPhoto();
    const path = (await photos.getImagePath(workspace, photo, 'reportSmall'))!;
    const expectedJpeg = await fs.readFile(path);
    await fs.truncate(path, byteCount);

    const [image] = await listStoredJpegs(await buildPdf());

    expect(Buffer.from(image.getContents())).toEqual(expectedJpeg);
  },
);

it('rebuilds a copy that is removed during the build', async () => {
  const { reports, workspace, photo, collectContent } =
    await createContextWithPhoto();
  const path = getDerivedPath(workspace, photo, 'reportSmall');

  const [report] = await reports.buildReports([collectContent()], {
    onProgress: () => rmSync(path, { force: true }),
  });

  const pdf = await fs.readFile(
    reports.getPreviewPath(report, report.parts[0]),
  );
  expect(await listStoredJpegs(pdf)).toHaveLength(1);
});

it('draws the marks over the photo when flattening fails', async () => {
  const { photo, buildHtml } = await createContextWithPhoto({
    isFlattenFailing: true,
  });

  expect(await buildHtml()).toContain(buildMarkupSvg(photo.markup, photo));
});

it('fails instead of leaving a photo out when the disk is full', async () => {
  const { controls, buildReport } = await createContextWithPhoto();
  controls.setState({ isDiskFull: true });

  await expect(buildReport()).rejects.toMatchObject({ code: 'storage_full' });
});
