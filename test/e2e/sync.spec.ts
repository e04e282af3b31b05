import { createTestAccount } from 'dev/accounts/testAccounts';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { expect, test } from './support/fixtures';
import { TABLET_VIEWPORT, type PreviewApp } from './support/previewApp';
import { signIn } from './support/signIn';
import { SYNC_TIMEOUT, waitUntilSynced } from './support/sync';

/** Moves a project with one issue into a new premium account. */
async function launchSyncedApp(app: PreviewApp) {
  const account = await createTestAccount({ isPremium: true });
  const context = app.loadContext();
  addIssue(context, addProject(context).id);
  await app.launch();
  await signIn(app, account, 'Move to my account');
  await waitUntilSynced(app);
  return account;
}

test('acceptance 9: an issue created offline reaches the tablet after reconnecting', async ({
  app: phone,
  createApp,
}) => {
  const account = await launchSyncedApp(phone);
  const tablet = await createApp({ viewport: TABLET_VIEWPORT });
  await tablet.launch();
  await signIn(tablet, account);
  await tablet.openProject();
  await phone.setOnline(false);
  await phone.openProject();
  await phone.pressButton('New issue');
  await phone.getField('Title').fill('Loose handrail');
  await phone.pressButton('Save');
  await phone.getButton(/^#2 Loose handrail/).waitFor();

  await phone.setOnline(true);

  await expect(tablet.getButton(/^#2 Loose handrail/)).toBeVisible(
    SYNC_TIMEOUT,
  );
});

test('acceptance 12: a lapse keeps the data, pauses sync and locks export', async ({
  app,
}) => {
  await launchSyncedApp(app);

  await app.setControls({ billingBehavior: 'expired' });

  await expect(app.getText('Paused — premium required')).toBeVisible(
    SYNC_TIMEOUT,
  );
  await app.openProject();
  await expect(app.getButton(/^#1 Crack in plaster/)).toBeVisible();
  await app.pressButton('Report');
  await app.pressButton('Export CSV');
  await expect(app.getButton(/^Subscribe for/)).toBeVisible();
  expect((await app.getControls()).shareRequests).toEqual([]);
});
