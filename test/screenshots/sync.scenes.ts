import { range } from 'es-toolkit';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { addIssue } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { createEntry } from 'src/domain/editing';
import { listIssues } from 'src/store/queries';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import { signIn } from 'test/e2e/support/signIn';
import { SYNC_TIMEOUT, waitUntilSynced } from 'test/e2e/support/sync';
import { captureState } from './captureState';

async function launchSyncedSample(app: PreviewApp) {
  const project = await loadSampleData(app.loadContext());
  await app.launch();
  await signIn(
    app,
    await createTestAccount({ isPremium: true }),
    'Move to my account',
  );
  await waitUntilSynced(app);
  return project;
}

/** Closes the app, and returns its stored data for editing. */
async function closeApp(app: PreviewApp) {
  await app.page.goto('about:blank');
  return app.loadContext();
}

async function captureStatus(app: PreviewApp, name: string, text: RegExp) {
  await app.getText(text).waitFor(SYNC_TIMEOUT);
  await captureState(app, `groups-sync-${name}`);
  await app.pressButton('Settings');
  await app
    .getButton(/^Sync,/)
    .getByText(text)
    .waitFor(SYNC_TIMEOUT);
  await captureState(app, `settings-sync-${name}`);
}

test('sync: off', async ({ app }) => {
  await app.launch();
  await app.pressButton('Settings');
  await captureState(app, 'settings-sync-off');
});

test('sync: up to date, then paused', async ({ app }) => {
  await launchSyncedSample(app);
  await captureStatus(app, 'up-to-date', /^Up to date/);
  await app.pressButton('Back');
  await app.setControls({ billingBehavior: 'expired' });
  await captureStatus(app, 'paused', /^Paused — premium required/);
});

test('sync: offline, then in progress', async ({ app }) => {
  const project = await launchSyncedSample(app);
  const context = await closeApp(app);
  range(239).forEach(() => addIssue(context, project.id));
  const lastIssue = addIssue(context, project.id);
  await app.launch({ isOnline: false });
  await captureStatus(app, 'offline', /^Offline/);
  await app.pressButton('Back');
  // The change that holds the last issue gets no response.
  await app.page.route(/Firestore\/Write/, async route => {
    if (!route.request().postData()?.includes(lastIssue.id)) {
      await route.continue();
    }
  });
  await app.setControls({ isOnline: true });
  await captureStatus(app, 'progress', /^Syncing · 200 of/);
});

test('sync: refused changes', async ({ app }) => {
  const project = await launchSyncedSample(app);
  const workspace = (await closeApp(app)).stores.workspaces.getActive();
  for (const issue of listIssues(workspace, project.id).slice(0, 2)) {
    workspace.records.writeEntry('issues', {
      ...createEntry('issues', { ...issue, title: '' }, Date.now()),
      hasSynced: true,
    });
  }
  await app.launch();
  await app.getText(/could not be synced/).waitFor(SYNC_TIMEOUT);
  await app.getText(/could not be synced/).waitFor({ state: 'hidden' });
  await captureStatus(app, 'failed', /^Sync failed/);
  await app.pressButton('Discard changes');
  await captureState(app, 'settings-sync-discard');
});
