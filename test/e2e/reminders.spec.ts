import dayjs from 'dayjs';
import { addProject } from 'dev/sampleData/builders';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';

async function createIssueDueToday(app: PreviewApp, title: string) {
  await app.pressButton('New issue');
  await app.getField('Title').fill(title);
  await app.pressButton(/^Due date/);
  await app.pressButton(/^Today,/);
  await app.pressButton('Save');
}

test('acceptance 8: a reminder arrives for the open issue and not for the completed one', async ({
  app,
}) => {
  const startTime = dayjs('2027-01-08T14:00');
  await app.page.clock.setFixedTime(startTime.toDate());
  addProject(app.loadContext());
  await app.launch();
  await app.pressButton('Settings');
  await app.pressButton(/^Reminder time/);
  await app.page.getByLabel('Time', { exact: true }).fill('14:01');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.openProject();
  await createIssueDueToday(app, 'Gutter blocked');
  await createIssueDueToday(app, 'Tile cracked');
  await app.pressButton(/^#2 /);
  await app.getOption('Complete').click();
  await app.pressButton('Save');
  await expect(app.getButton(/^#2 .*Complete/)).toBeVisible();

  await app.page.clock.setFixedTime(startTime.add(1, 'minute').toDate());

  await expect
    .poll(async () =>
      (await app.getControls()).deliveredReminders.map(({ title }) => title),
    )
    .toEqual(['Due today: #1 Gutter blocked']);
});
