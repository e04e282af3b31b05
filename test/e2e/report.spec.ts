import fs from 'node:fs/promises';
import sharp from 'sharp';
import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { expect, test } from './support/fixtures';
import { TABLET_VIEWPORT, type PreviewApp } from './support/previewApp';
import { readPdfPages } from './support/readPdfPages';
import { readPreviewPage, waitForShareRequest } from './support/reportActions';

const CYAN = [0, 255, 255];
const MARK_RED = [255, 59, 48];
const COLOR_TOLERANCE = 90;

/** Opens a project of three issues offline. Two are for Acme Roofing. */
async function openSeededProject(app: PreviewApp) {
  const context = app.loadContext();
  const { id, groupId } = addProject(context);
  const roofer = addAssignee(context, groupId);
  const plumber = addAssignee(context, groupId, { name: 'Flow Plumbing' });
  addIssue(context, id, { title: 'Defect in roof', assigneeId: roofer.id });
  addIssue(context, id, { title: 'Defect in basin', assigneeId: plumber.id });
  addIssue(context, id, { title: 'Defect in gutter', assigneeId: roofer.id });
  await app.launch({ isOnline: false });
  await app.openProject();
}

/** Returns the bounding box of the pixels of `image` that resemble `color`. */
async function findColorBounds(image: Buffer, color: number[]) {
  const { data, info } = await sharp(image)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    const isMatch = color.every(
      (value, channel) =>
        Math.abs(data[index * info.channels + channel] - value) <
        COLOR_TOLERANCE,
    );
    if (isMatch) {
      const x = index % info.width;
      const y = Math.floor(index / info.width);
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}

test("acceptance 6: a filtered report shares only that assignee's issues", async ({
  app,
}) => {
  await openSeededProject(app);
  await app.getOption('Assigned to…').click();
  await app.getOption(/^Acme Roofing/).click();

  await app.pressButton('Report');
  await app.pressButton('Share');

  const { paths } = await waitForShareRequest(app);
  const text = (await readPdfPages(paths[0])).join(' ');
  expect(text.match(/Defect in \w+|Flow Plumbing/g)).toEqual([
    'Defect in roof',
    'Defect in gutter',
  ]);
});

test("acceptance 7: Print hands the report's pages to the print dialog", async ({
  app,
}) => {
  await openSeededProject(app);
  await app.pressButton('Report');

  await app.pressButton('Print');

  const listPaths = async () => (await app.getControls()).printedPaths;
  await expect.poll(listPaths, { timeout: 60_000 }).toHaveLength(1);
  expect(await readPdfPages((await listPaths())[0])).toEqual([
    expect.stringMatching(/Snagging report Level 2 .* Page 1 of 2/),
    expect.stringMatching(/roof .* basin .* gutter .* Page 2 of 2/),
  ]);
});

test('acceptance 11: Export CSV shares a header row and one row per issue', async ({
  app,
}) => {
  setCachedPremium(app.loadContext(), true);
  await openSeededProject(app);
  await app.pressButton('Report');

  await app.pressButton('Export CSV');

  const { paths } = await waitForShareRequest(app);
  expect((await fs.readFile(paths[0], 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFnumber,title,status,/),
    '1,Defect in roof,Open,Medium,,Acme Roofing,,,0',
    '2,Defect in basin,Open,Medium,,Flow Plumbing,,,0',
    '3,Defect in gutter,Open,Medium,,Acme Roofing,,,0',
  ]);
});

test('a mark covers the same part of a rotated photo in the PDF', async ({
  createApp,
}) => {
  const app = await createApp({ viewport: TABLET_VIEWPORT });
  const context = app.loadContext();
  const path = `${app.rootDirectory}/rotated.jpg`;
  await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'cyan' },
  })
    .withMetadata({ orientation: 6 })
    .toFile(path);
  const workspace = context.stores.workspaces.getActive();
  const points = [
    { x: 0.1, y: 0.55 },
    { x: 0.4, y: 0.8 },
  ];
  context.actions.addPhoto(addIssue(context, addProject(context).id).id, {
    ...(await context.photos.importPhoto(workspace, path)),
    markup: [{ tool: 'rectangle', color: 'red', points }],
  });
  context.stores.settings.update({ photoSize: 'large' });
  await app.launch();
  await app.openProject();

  await app.pressButton('Report');

  const pageImage = await readPreviewPage(app, 2);
  const photo = await findColorBounds(pageImage, CYAN);
  const mark = await findColorBounds(pageImage, MARK_RED);
  const width = photo.right - photo.left;
  const height = photo.bottom - photo.top;
  const errors = [
    width / height - 0.75,
    (mark.left - photo.left) / width - points[0].x,
    (mark.top - photo.top) / height - points[0].y,
    (mark.right - photo.left) / width - points[1].x,
    (mark.bottom - photo.top) / height - points[1].y,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.015);
});
