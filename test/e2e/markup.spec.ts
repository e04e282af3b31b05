import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Locator } from '@playwright/test';
import { addProject } from 'dev/sampleData/builders';
import { getOriginalsDirectory } from 'src/services/photos/photoPaths';
import { readColorNames } from 'test/support/imagePixels';
import { expect, test } from './support/fixtures';
import {
  dragOnPhoto,
  openSavedPhoto,
  pinchPhoto,
  seedPhoto,
} from './support/markup';
import {
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
  type PreviewApp,
} from './support/previewApp';

declare const reactCommits: { count: number };

const LANDSCAPE_VIEWPORT = {
  width: PHONE_VIEWPORT.height,
  height: PHONE_VIEWPORT.width,
};
const POINTER_MOVE_COUNT = 100;

/** The edges are fractions of `element`, whose screenshot is inspected. */
async function expectRedCircle(
  element: Locator,
  [left, top, right, bottom]: number[],
) {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const coordinates = [
    [left, y],
    [right, y],
    [x, top],
    [x, bottom],
    [x, y],
    [left, top],
  ];
  await expect(async () => {
    const colors = await readColorNames(
      await element.screenshot(),
      coordinates,
    );
    expect(colors).toEqual(['red', 'red', 'red', 'red', 'other', 'other']);
  }).toPass({ timeout: 20_000 });
}

async function hashOriginal(app: PreviewApp) {
  const { adapters, stores } = app.loadContext();
  const directory = getOriginalsDirectory(stores.workspaces.getActive());
  const [file] = await adapters.files.listDirectory(directory);
  return createHash('sha256').update(readFileSync(file.path)).digest('hex');
}

test('acceptance 3: a red circle shows in the thumbnail and stays editable on an unchanged original', async ({
  createApp,
}) => {
  const app = await createApp({ deviceScaleFactor: 3 });
  const photo = app.page.getByTestId('markup-photo');
  addProject(app.loadContext());
  await app.launch();
  await app.openProject();
  await app.pressButton('New issue');
  await app.getField('Title').fill('Crack above door');
  await app.queuePhotos();
  await app.pressButton('Camera');
  await photo.waitFor();
  const originalHash = await hashOriginal(app);

  await dragOnPhoto(app, [0.275, 0.2], [0.725, 0.8]);
  await app.pressButton('Save');
  await app.getField('Title').waitFor();
  await app.pressButton('Save');

  const row = app.getButton(/Crack above door/);
  await expectRedCircle(row.getByTestId('thumbnail'), [0.2, 0.2, 0.8, 0.8]);

  await row.click();
  await app.pressButton('Photo 1');
  await app.getOption('Select').click();
  await dragOnPhoto(app, [0.725, 0.8], [0.9, 0.6]);
  await app.getOption('Circle').click();

  await expectRedCircle(photo, [0.275, 0.2, 0.9, 0.6]);

  await app.pressButton('Save');
  await app.getField('Title').waitFor();

  expect(await hashOriginal(app)).toBe(originalHash);
});

test('shows a mark on the same pixels on a phone, after rotation and on a tablet', async ({
  app,
}) => {
  await seedPhoto(app);
  await openSavedPhoto(app);

  await dragOnPhoto(app, [0.1, 0.3], [0.45, 0.7]);

  for (const viewport of [
    PHONE_VIEWPORT,
    LANDSCAPE_VIEWPORT,
    TABLET_VIEWPORT,
  ]) {
    await app.page.setViewportSize(viewport);
    await expectRedCircle(
      app.page.getByTestId('markup-photo'),
      [0.1, 0.3, 0.45, 0.7],
    );
  }
});

test('zooms with two fingers and leaves no stray mark', async ({
  createApp,
}) => {
  const app = await createApp({ hasTouch: true });
  await seedPhoto(app);
  await openSavedPhoto(app);
  await app.getOption('Pen').click();

  await pinchPhoto(app);

  const photo = app.page.getByTestId('markup-photo');
  await expect
    .poll(async () => (await photo.boundingBox())!.width / PHONE_VIEWPORT.width)
    .toBeCloseTo(3, 1);
  await expect(
    app.page.getByRole('img', { name: 'Photo with no marks' }),
  ).toBeVisible();
});

test(
  'draws without a React render per pointer move',
  { tag: '@measured' },
  async ({ app }, testInfo) => {
    const { page } = app;
    await page.addInitScript(() =>
      Object.assign(window, {
        reactCommits: { count: 0 },
        __REACT_DEVTOOLS_GLOBAL_HOOK__: {
          supportsFiber: true,
          inject: () => 1,
          onCommitFiberRoot: () => reactCommits.count++,
        },
      }),
    );
    const countCommits = () => page.evaluate(() => reactCommits.count);
    await seedPhoto(app);
    await openSavedPhoto(app);
    await app.getOption('Pen').click();
    const photo = page.getByTestId('markup-photo');
    const box = (await photo.boundingBox())!;
    await page.mouse.move(box.x + 10, box.y + 10);
    await page.mouse.down();
    const initialCount = await countCommits();

    await page.mouse.move(box.x + 350, box.y + 250, {
      steps: POINTER_MOVE_COUNT,
    });

    await expect(photo.locator('path').last()).toHaveAttribute(
      'd',
      /L350\.\d+ [\d.]+$/,
    );
    const renderCount = (await countCommits()) - initialCount;
    testInfo.annotations.push({
      type: 'rendersPerMove',
      description: `${renderCount / POINTER_MOVE_COUNT}`,
    });
    expect(initialCount).toBeGreaterThan(0);
    // A thumbnail or the clock can render on a covered screen during the stroke.
    expect(renderCount).toBeLessThan(5);
  },
);
