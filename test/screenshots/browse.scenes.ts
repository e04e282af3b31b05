import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import { captureState } from './captureState';

async function launchWithSampleData(app: PreviewApp) {
  const context = app.loadContext();
  setCachedPremium(context, true);
  await loadSampleData(context);
  for (const name of ['Orchard Rise', 'Safety walks']) {
    addProject(context, { groupId: context.actions.createGroup(name).id });
  }
  await app.launch();
}

test('empty states', async ({ app }) => {
  await app.launch();
  await captureState(app, 'groups-first-run');
  await app.pressButton('Assignees');
  await captureState(app, 'assignees-no-groups');
  await app.pressButton('Back');
  await app.pressButton('New group');
  await app.pressButton('Create group');
  await captureState(app, 'groups-name-sheet');
  await app.getField('Group name').fill('Block A');
  await app.pressButton('Create group');
  await captureState(app, 'projects-empty');
  await app.pressButton('New project');
  await app.getField('Project name').fill('Level 2');
  await captureState(app, 'projects-add');
  await app.pressButton('Create project');
  await app.pressButton(/^Level 2,/);
  await captureState(app, 'issues-empty');
  await app.pressButton('List options');
  await app.pressButton('Assignees');
  await captureState(app, 'assignees-empty');
});

test('groups and projects', async ({ app }) => {
  await launchWithSampleData(app);
  await captureState(app, 'groups');
  await app.pressButton(/^Block A,/);
  await captureState(app, 'projects');
  await app.pressButton('Group options');
  await captureState(app, 'groups-menu');
  await app.pressButton('Rename group');
  await captureState(app, 'groups-rename');
  await app.pressButton('Close');
  await app.pressButton('Group options');
  await app.pressButton('Delete group');
  await captureState(app, 'groups-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Options for Level 2');
  await app.pressButton('Rename or edit details');
  await captureState(app, 'projects-edit');
  await app.pressButton('Close');
  await app.pressButton('Options for Level 2');
  await app.pressButton('Delete project');
  await captureState(app, 'projects-delete');
});

test('filters and search', async ({ app }) => {
  await launchWithSampleData(app);
  await app.openProject();
  await captureState(app, 'issues');
  for (const label of ['Overdue', 'Not complete', 'Complete', 'Not assigned']) {
    await app.getOption(new RegExp(`^${label},`)).click();
    await captureState(
      app,
      `issues-filter-${label.toLowerCase().replace(' ', '-')}`,
    );
  }
  await app.getOption('Assigned to…').click();
  await captureState(app, 'issues-assignee-picker');
  await app.getOption(/^Acme Roofing/).click();
  await captureState(app, 'issues-filter-assignee');
  await app.pressButton('Search');
  await app.getField('Search issues').fill('crack');
  await captureState(app, 'issues-no-match');
  await app.getOption(/^All,/).click();
  await captureState(app, 'issues-search');
});

test('selection', async ({ app }) => {
  await launchWithSampleData(app);
  await app.openProject();
  await app.pressButton('List options');
  await captureState(app, 'issues-menu');
  await app.pressButton('Select issues');
  await app.page.getByRole('checkbox', { name: /^#1 / }).click();
  await app.page.getByRole('checkbox', { name: /^#3 / }).click();
  await captureState(app, 'issues-selection');
  await app.pressButton('Assign');
  await captureState(app, 'issues-assign');
  await app.pressButton('Close');
  await app.pressButton('Due date');
  await captureState(app, 'issues-due-date');
});

test('assignees', async ({ app }) => {
  await launchWithSampleData(app);
  await app.pressButton('Assignees');
  await captureState(app, 'assignees');
  await app.pressButton(/^Acme Roofing/);
  await captureState(app, 'assignees-menu');
  await app.pressButton('Edit assignee');
  await captureState(app, 'assignees-form');
  await app.pressButton('Close');
  await app.pressButton(/^Acme Roofing/);
  await app.pressButton('Delete assignee');
  await captureState(app, 'assignees-in-use');
});

test('longest text and no photo', async ({ app }) => {
  const createText = (length: number) =>
    'Riverside regeneration phase '.repeat(8).slice(0, length);
  const context = app.loadContext();
  const groupId = context.actions.createGroup(createText(80)).id;
  const project = addProject(context, {
    groupId,
    name: 'W'.repeat(80),
    siteAddress: createText(200),
  });
  const assigneeId = addAssignee(context, groupId, {
    name: createText(80),
    company: createText(200),
  }).id;
  addIssue(context, project.id, {
    title: createText(120),
    location: createText(200),
    assigneeId,
    status: 'in_progress',
    dueDate: '2025-12-24',
  });
  addIssue(context, project.id);
  await app.launch();
  await app.pressButton(/^Riverside/);
  await captureState(app, 'projects-longest-text');
  await app.pressButton(/^WWW/);
  await captureState(app, 'issues-longest-text-no-photo');
  await app.launch();
  await captureState(app, 'groups-longest-text');
  await app.pressButton('Assignees');
  await captureState(app, 'assignees-longest-text');
});

test('reminders', async ({ app }) => {
  const context = app.loadContext();
  await loadSampleData(context);
  const pressedReminder = { id: `due:${context.stores.time.getState().today}` };
  await app.launch({ notificationPermission: 'denied', pressedReminder });
  await captureState(app, 'issues-due-today');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await captureState(app, 'settings-notifications-denied');
});
