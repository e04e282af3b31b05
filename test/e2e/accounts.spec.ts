import fs from 'node:fs/promises';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { adminAuth, adminFirestore } from 'dev/emulators/admin';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { listAllIssues, listPhotos } from 'src/store/queries';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';
import { signIn, signOut } from './support/signIn';

const GROUP_LABEL = /^Block A,/;

/** Signs in to a new premium account and moves a group with a photo into it. */
async function launchWithAccountGroup(app: PreviewApp) {
  const account = await createTestAccount({ isPremium: true });
  const context = app.loadContext();
  const issue = addIssue(context, addProject(context).id);
  const photo = await addPhoto(context, issue.id);
  await app.launch();
  await signIn(app, account, 'Move to my account');
  return { account, photo };
}

test('the session and premium survive a restart without signal', async ({
  app,
}) => {
  await launchWithAccountGroup(app);
  await app.setOnline(false);

  await app.launch({ isOnline: false });

  await expect(app.getButton(GROUP_LABEL)).toBeVisible();
  await app.pressButton('Settings');
  await expect(app.getText(/^Yearly · renews/)).toBeVisible();
});

test('two accounts on one device see only their own groups', async ({
  app,
}) => {
  const { account } = await launchWithAccountGroup(app);

  await signOut(app);
  await signIn(app, await createTestAccount({ isPremium: true }));
  await expect(app.getText(/^No groups yet/)).toBeVisible();

  await signOut(app);
  await signIn(app, account);
  await expect(app.getButton(GROUP_LABEL)).toBeVisible();
});

test('deleting an account keeps its groups and photos on the device', async ({
  app,
}) => {
  const { account, photo } = await launchWithAccountGroup(app);

  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  await app.getOption(/^Keep my groups/).click();
  await app.pressButton('Delete account');
  await app.getField('Password').fill(account.password);
  await app.pressButton('Delete for good');
  await app.getText('Not signed in').waitFor({ timeout: 90_000 });
  await app.pressButton('Back');

  await expect(app.getButton(GROUP_LABEL)).toBeVisible();
  const local = app.loadContext().stores.workspaces.getActive();
  const [keptPhoto] = listPhotos(local, listAllIssues(local)[0].id);
  const original = await fs.stat(getOriginalPath(local, keptPhoto.id));
  expect(original.size).toBeGreaterThan(0);
  const serverGroup = await adminFirestore.doc(`groups/${photo.groupId}`).get();
  expect(serverGroup.data()).toMatchObject({ deleted: true });
});

test('the groups of an account that was deleted elsewhere can be recovered', async ({
  app,
}) => {
  const { account } = await launchWithAccountGroup(app);
  await adminAuth.deleteUser(account.userId);

  await app.launch();
  await app.pressButton('Get it back');
  await app.pressButton(/^Recover your groups/);
  await app.pressButton('Recover groups');

  await expect(app.getButton(GROUP_LABEL)).toBeVisible();
});
