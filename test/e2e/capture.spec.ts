import { addAssignee, addProject } from 'dev/sampleData/builders';
import { listAllIssues, listPhotos } from 'src/store/queries';
import { waitUntil } from 'test/support/waitUntil';
import { expect, test } from './support/fixtures';
import { circleDefect } from './support/markup';
import type { PreviewApp } from './support/previewApp';

/** The shutter and "Use photo". */
const SYSTEM_CAMERA_TAP_COUNT = 2;

function readIssues(app: PreviewApp) {
  const workspace = app.loadContext().stores.workspaces.getActive();
  return listAllIssues(workspace).map(issue => ({
    ...issue,
    markCounts: listPhotos(workspace, issue.id).map(
      ({ markup }) => markup.length,
    ),
  }));
}

async function snapFirstIssue(app: PreviewApp) {
  await app.launch();
  await app.openProject();
  await app.queuePhotos();
  await app.pressButton('Snap issue');
  await circleDefect(app);
  await app.getField('Title').fill('Crack above door');
}

test(
  'takes at most six taps from one saved snag to the next',
  { tag: '@measured' },
  async ({ app }, testInfo) => {
    const context = app.loadContext();
    const assignee = addAssignee(context, addProject(context).groupId);
    await snapFirstIssue(app);
    await app.pressButton('Kitchen');
    await app.pressButton(/^Assignee,/);
    await app.getOption('Acme Roofing').click();
    await app.pressButton(/^Due date,/);
    await app.pressButton(/^Tomorrow,/);
    await app.queuePhotos(['stain']);
    await app.queuePhotos(['pipe']);
    await app.pressButton('Save and next');
    const counter = await app.page.evaluateHandle(() => {
      const state = { count: 0 };
      document.addEventListener('pointerdown', () => state.count++, true);
      return state;
    });

    await circleDefect(app);
    const suggestion = app.page
      .getByLabel('Suggested titles')
      .getByRole('button')
      .first();
    await expect(suggestion).toBeInViewport({ ratio: 1 });
    await suggestion.click();
    await app.pressButton('Save and next');
    await app.page.getByRole('img', { name: 'Photo with no marks' }).waitFor();

    const tapCount =
      (await counter.jsonValue()).count + SYSTEM_CAMERA_TAP_COUNT;
    testInfo.annotations.push({ type: 'tapCount', description: `${tapCount}` });
    expect(tapCount).toBeLessThanOrEqual(6);
    expect(readIssues(app)[1]).toMatchObject({
      title: 'Crack above door',
      location: 'Kitchen',
      assigneeId: assignee.id,
      dueDate: expect.any(String),
      markCounts: [1],
    });
  },
);

test('recovers the draft and its photos after a kill with the camera open', async ({
  app,
}) => {
  const context = app.loadContext();
  addProject(context);
  await snapFirstIssue(app);
  await app.queuePhotos(['stain'], true);
  await app.pressButton('Camera');
  await waitUntil(
    async () =>
      (
        await context.adapters.imagePicker.listTemporaryFiles()
      ).length,
  );

  await app.launch();
  await app.getText('Crack above door · 2 photos').waitFor();
  await app.pressButton('Continue');
  await app.pressButton('Save');

  await expect
    .poll(() => readIssues(app))
    .toMatchObject([{ title: 'Crack above door', markCounts: [1, 0] }]);
});
