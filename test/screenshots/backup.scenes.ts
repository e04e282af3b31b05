import { rmSync } from 'node:fs';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import type { ControlState } from 'dev/standIns/controls';
import { createBackupService } from 'src/services/backup/backupService';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import type { ServiceContext } from 'src/services/serviceContext';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import {
  activateBackupAccount,
  getSnapshotFilePath,
} from 'test/support/backupDevice';
import { copyBackupSet } from 'test/support/platformBackup';
import { replaceInFile } from 'test/support/testFiles';
import { captureState } from './captureState';

async function openBackupScreen(
  app: PreviewApp,
  controls: Partial<ControlState> = {},
) {
  await app.launch(controls);
  await app.pressButton('Settings');
  await app.pressButton(/^Automatic backup/);
}

/** Marks three photos as uploaded and removes the file of a fourth. */
function varyPhotoSources({ stores, actions }: ServiceContext) {
  const workspace = stores.workspaces.getActive();
  const ids = workspace.records.tables.photos
    .listEntries()
    .map(entry => entry.record.id);
  ids.slice(0, 3).forEach(id => actions.updatePhoto(id, { remoteKey: id }));
  rmSync(getOriginalPath(workspace, ids[3]));
}

test('backup screen', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await openBackupScreen(app);
  await captureState(app, 'backup-premium-required');

  setCachedPremium(app.loadContext(), true);
  await openBackupScreen(app, { isProcessingPaused: true });
  await app.getText(/^Preparing/).waitFor();
  await captureState(app, 'backup-preparing');
  await app.setControls({ isProcessingPaused: false });
  await app.getText(/^Prepared/).waitFor();
  await captureState(app, 'backup-on-ios');

  await app.setControls({ isDiskFull: true });
  await app.pressButton('Prepare now');
  await app.getText('Backup needs attention').waitFor();
  await captureState(app, 'backup-failed');

  setCachedPremium(app.loadContext(), false);
  await openBackupScreen(app);
  await captureState(app, 'backup-paused');
});

test('Android backup and restore', async ({ app: oldPhone, createApp }) => {
  const context = oldPhone.loadContext();
  await loadSampleData(context);
  setCachedPremium(context, true);
  varyPhotoSources(context);
  await openBackupScreen(oldPhone, { platform: 'android' });
  await oldPhone.getText(/^Prepared/).waitFor();
  await captureState(oldPhone, 'backup-on-android');

  const app = await createApp();
  copyBackupSet(oldPhone, app, 'Android 12 cloud');
  await app.launch({ platform: 'android', isDiskFull: true });
  await app.getButton('Try again').waitFor();
  await captureState(app, 'restore-failed');

  // The fifth copy gets no response, which holds the progress on screen.
  let copyCount = 0;
  await app.page.route(
    '**/copyFile',
    route => ++copyCount === 5 || route.continue(),
  );
  await app.launch({ platform: 'android' });
  await app.getText('63%').waitFor();
  await captureState(app, 'restore-progress');

  await app.launch({ platform: 'android' });
  await app.getText('Your work is back').waitFor();
  await captureState(app, 'groups-restored');
});

test("restore of an account's work", async ({ app: oldPhone, createApp }) => {
  const context = oldPhone.loadContext();
  activateBackupAccount(context);
  await loadSampleData(context);
  await createBackupService(context).prepareBackup();
  const app = await createApp();

  copyBackupSet(oldPhone, app, 'Android 12 cloud');
  replaceInFile(
    getSnapshotFilePath(app, 1),
    '"formatVersion":1',
    '"formatVersion":2',
  );
  await app.launch();
  await app.getText('Update needed').waitFor();
  await captureState(app, 'restore-newer-format');

  copyBackupSet(oldPhone, app, 'Android 12 cloud');
  await app.launch();
  await app.getButton('Sign in').waitFor();
  await captureState(app, 'groups-restored-signed-out');
});
