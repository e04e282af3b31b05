import fs from 'node:fs/promises';
import { range } from 'es-toolkit';
import { createChromiumPdf } from 'dev/standIns/chromiumPdf';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { REPORT_VARIANTS } from 'src/services/photos/photoService';
import { createJpeg } from 'test/support/draftContext';
import { listDrawnJpegs } from 'test/support/pdfImages';
import { createReportContext } from 'test/support/reportSupport';
import { writeTestFile } from 'test/support/testFiles';

const { convertHtml, close } = createChromiumPdf();

afterAll(close);

/** A logo, and 12 issues that each have an emoji and a distinct photo. */
async function createContext() {
  const context = createReportContext({ convertHtml });
  const { actions, photos, reports, rootDirectory, workspace } = context;
  const imagePath = `${rootDirectory}/image.jpg`;
  const issuePhotos = [];
  for (const width of range(40, 52)) {
    writeTestFile(imagePath, await createJpeg(width));
    const issue = context.addIssue({ title: 'Leak 💧' });
    const photo = await photos.importPhoto(workspace, imagePath);
    issuePhotos.push(actions.addPhoto(issue.id, photo));
  }
  writeTestFile(imagePath, await createJpeg(1000));
  await reports.importLogo(imagePath);
  return { ...context, issuePhotos };
}

async function readCopies({ photos, workspace, issuePhotos }, variant) {
  return Promise.all(
    issuePhotos.map(async photo =>
      fs.readFile(await photos.getImagePath(workspace, photo, variant)),
    ),
  );
}

it.each(['small', 'large'] as const)(
  'draws the %s copy of each photo unchanged, in issue order',
  async photoSize => {
    const context = await createContext();

    const pdf = await context.buildPdf({ photoSize });

    const expectedJpegs = await readCopies(context, REPORT_VARIANTS[photoSize]);
    expect(await listDrawnJpegs(pdf)).toEqual(expectedJpegs);
  },
);

it('draws the other photos in order when the first is missing', async () => {
  const context = await createContext();
  const missingPhoto = context.issuePhotos.shift();
  await fs.rm(getOriginalPath(context.workspace, missingPhoto.id));

  const pdf = await context.buildPdf();

  const expectedJpegs = await readCopies(context, 'reportSmall');
  expect(await listDrawnJpegs(pdf)).toEqual(expectedJpegs);
});
