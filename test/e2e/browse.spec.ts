import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';

function getRows(app: PreviewApp) {
  return app.getButton(/^#\d+ /);
}

async function startIssueDueYesterday(app: PreviewApp, title: string) {
  await app.pressButton('New issue');
  await app.getField('Title').fill(title);
  await app.pressButton(/^Due date/);
  await app.pressButton('Choose a date');
  await app.page
    .getByLabel('Date', { exact: true })
    .fill(dayjs().subtract(1, 'day').format('YYYY-MM-DD'));
  await app.pressButton('Done');
}

test('acceptance 1: a new project shows 0 open issues, also after a restart', async ({
  app,
}) => {
  await app.launch();
  await app.pressButton('New group');
  await app.getField('Group name').fill('Block A');
  await app.pressButton('Create group');
  await app.pressButton('New project');
  await app.getField('Project name').fill('Level 2');
  await app.pressButton('Create project');
  await expect(app.getButton(/^Level 2, 0 open/)).toBeVisible();

  await app.launch();
  await app.pressButton(/^Block A,/);

  await expect(app.getButton(/^Level 2, 0 open/)).toBeVisible();
});

test('acceptance 4: the Overdue filter leaves out a complete issue', async ({
  app,
}) => {
  addProject(app.loadContext());
  await app.launch();
  await app.openProject();
  await startIssueDueYesterday(app, 'Gutter blocked');
  await app.pressButton('Save');
  await startIssueDueYesterday(app, 'Tile cracked');
  await app.getOption('Complete').click();
  await app.pressButton('Save');

  await app.getOption('Overdue, 1').click();

  await expect(getRows(app)).toHaveText([/Gutter blocked/]);
});

test('acceptance 5: the assignee filters split three issues into two and one', async ({
  app,
}) => {
  const context = app.loadContext();
  const project = addProject(context);
  range(3).forEach(() => addIssue(context, project.id));
  await app.launch();
  await app.openProject();
  await app.pressButton(/^#1 /);
  await app.pressButton(/^Assignee/);
  await app.pressButton('New assignee');
  await app.getField('Name').fill('Acme Roofing');
  await app.pressButton('Add assignee');
  await app.pressButton('Save');
  await app.pressButton(/^#3 /);
  await app.pressButton(/^Assignee/);
  await app.getOption('Acme Roofing').click();
  await app.pressButton('Save');

  await app.getOption('Assigned to…').click();
  await app.getOption('Acme Roofing, 2 issues').click();
  await expect(app.getOption('Assigned to Acme Roofing, 2')).toBeChecked();
  await expect(getRows(app)).toHaveText([/Acme Roofing/, /Acme Roofing/]);

  await app.getOption('Not assigned, 1').click();
  await expect(getRows(app)).toHaveText([/#2/]);
});

test('a swipe to the left completes an issue', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await app.launch();
  await app.openProject();
  await app.getButton(/^#2 /).hover({ position: { x: 320, y: 50 } });
  const { y } = (await app.getButton(/^#2 /).boundingBox())!;

  await app.page.mouse.down();
  await app.page.mouse.move(100, y + 50, { steps: 6 });
  await app.page.mouse.up();

  await expect(app.getButton(/^#2 .*Complete/)).toBeVisible();
});

test('sorting by location reorders the rows', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await app.launch();
  await app.openProject();
  const { y: firstRowTop } = (await app.getButton(/^#1 /).boundingBox())!;

  await app.pressButton('List options');
  await app.pressButton(/^Sort by/);
  await app.getOption('Location').click();

  await expect
    .poll(() => app.getButton(/^#6 .*Balcony/).boundingBox())
    .toMatchObject({ y: firstRowTop });
});

test('a list of 1,500 issues mounts only the rows near the screen', async ({
  app,
}) => {
  const context = app.loadContext();
  setCachedPremium(context, true);
  const project = addProject(context);
  range(1500).forEach(() => addIssue(context, project.id));
  await app.launch();
  await app.openProject();

  await app.getButton(/^#1 /).hover();
  await app.page.mouse.wheel(0, 50_000);

  await expect(app.getButton(/^#\d{3} /).first()).toBeVisible();
  expect(await getRows(app).count()).toBeLessThan(30);
});

test('rotating the phone keeps the text typed in a project sheet', async ({
  app,
}) => {
  addProject(app.loadContext());
  await app.launch();
  await app.pressButton(/^Block A,/);
  await app.pressButton('Options for Level 2');
  await app.pressButton('Rename or edit details');
  await app.getField('Project name').fill('Level 3');

  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.pressButton('Save');

  await expect(app.getButton(/^Level 3,/)).toBeVisible();
});
