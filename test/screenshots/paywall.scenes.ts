import { range } from 'es-toolkit';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import { enterCredentials } from 'test/e2e/support/signIn';
import { captureState } from './captureState';

async function captureReason(
  app: PreviewApp,
  label: string | RegExp,
  reason: string,
) {
  await app.pressButton(label);
  await app.getButton(/^Subscribe for/).waitFor();
  await captureState(app, `paywall-${reason}`);
  await app.pressButton('Close');
}

async function restoreWithNewAccount(app: PreviewApp, isPremium: boolean) {
  await app.pressButton('Restore');
  await enterCredentials(app, await createTestAccount({ isPremium }));
  await app.pressButton('Sign in');
}

test('paywall reasons', async ({ app }) => {
  const context = app.loadContext();
  const { id, groupId } = addProject(context);
  addProject(context, { groupId, name: 'Level 3' });
  addProject(context, { groupId, name: 'Roof' });
  range(30).forEach(() => addIssue(context, id));
  await app.launch();
  await captureReason(app, 'New group', 'groups');
  await app.pressButton(/^Block A,/);
  await captureReason(app, 'New project', 'projects');
  await captureReason(app, 'Share group', 'sharing');
  await app.pressButton(/^Level 2,/);
  await captureReason(app, 'Snap issue', 'issues');
  await app.pressButton('Report');
  await captureReason(app, 'Export CSV', 'csv');
  await app.launch();
  await app.pressButton('Settings');
  await captureReason(app, /^Sync/, 'sync');
  await app.pressButton(/^Automatic backup/);
  await captureReason(app, 'Get premium', 'backup');
});

test('paywall checkout', async ({ app }) => {
  await app.launch({ isProcessingPaused: true, billingBehavior: 'failing' });
  await app.pressButton('Settings');
  await app.pressButton(/^Upgrade to premium/);
  await captureState(app, 'paywall-loading');

  await app.setControls({ isProcessingPaused: false });
  await captureState(app, 'paywall-store-unreachable');

  await app.setControls({ billingBehavior: 'pending' });
  await app.pressButton('Try again');
  await app.getOption(/^Monthly/).click();
  await captureState(app, 'paywall-upgrade');

  await restoreWithNewAccount(app, false);
  await app.getText('Nothing to restore').waitFor();
  await captureState(app, 'paywall-nothing-to-restore');

  await app.pressButton('OK');
  await app.setControls({ isProcessingPaused: true });
  await app.pressButton(/^Subscribe for/);
  await captureState(app, 'paywall-purchasing');

  await app.setControls({ isProcessingPaused: false });
  await app.getText('Waiting for approval').waitFor();
  await captureState(app, 'paywall-pending');

  await app.setControls({ billingBehavior: 'active' });
  await app.getText('Welcome to premium').waitFor();
  await captureState(app, 'paywall-success');
});

test('paywall for a premium account', async ({ app }) => {
  await app.launch();
  await app.pressButton('Settings');
  await app.pressButton(/^Upgrade to premium/);
  await restoreWithNewAccount(app, true);
  await app.getText('You already have premium').waitFor();
  await captureState(app, 'paywall-already-premium');
});
