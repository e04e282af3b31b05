import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { test } from 'test/e2e/support/fixtures';
import { captureState } from './captureState';

test('browse', async ({ app }) => {
  await app.launch();
  await captureState(app, 'groups-first-run');
  await app.pressButton('New group');
  await app.pressButton('Create group');
  await captureState(app, 'groups-name-sheet');
  await loadSampleData(app.loadContext());
  await app.launch();
  await captureState(app, 'groups');
  await app.pressButton(/^Block A,/);
  await captureState(app, 'projects');
  await app.pressButton(/^Level 2,/);
  await captureState(app, 'issues');
});
