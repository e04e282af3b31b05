import fs from 'node:fs/promises';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { LIGHT_COLORS } from 'src/theme/colors';
import { test } from 'test/e2e/support/fixtures';
import { captureState } from './captureState';

test('storage states', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await app.launch({ isDiskFull: true });
  await app.getText('Storage is full').waitFor();
  await captureState(app, 'app-storage-full');

  await app.page.route('**/getFreeByteCount', route =>
    route.fulfill({ json: { result: 250e6 } }),
  );
  await app.launch();
  await app.getText('Storage is running low').waitFor();
  await captureState(app, 'app-storage-low');
});

test('data errors', async ({ app }) => {
  await loadSampleData(app.loadContext());
  const storage = app.loadContext().adapters.openStorage('workspace-local');
  storage.set('issues:damaged', '{"record":');
  await app.launch();
  await app.getText('could not be read').waitFor();
  await captureState(app, 'app-unreadable-data');

  storage.set('formatVersion', '2');
  await app.launch();
  await captureState(app, 'app-newer-format');

  await app.page.route('**/readLog', route =>
    route.fulfill({ json: { errorMessage: 'EIO' } }),
  );
  await app.launch();
  await captureState(app, 'app-unexpected-error');
});

// The splash is native, so this scene shows its logo on its background colour.
test('splash', async ({ app }) => {
  const logo = await fs.readFile(
    'android/app/src/main/res/drawable-xxhdpi/bootsplash_logo.png',
    'base64',
  );
  await app.launch();
  await app.page.addStyleTag({
    content: `#app > * { display: none; }
      #app { background: ${LIGHT_COLORS.summary} url(data:image/png;base64,${logo}) center / 288px no-repeat; }`,
  });
  await captureState(app, 'app-splash');
});
