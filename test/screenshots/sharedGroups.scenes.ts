import { createTestAccount, setServerPremium } from 'dev/accounts/testAccounts';
import { adminAuth } from 'dev/emulators/admin';
import { addProject } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { listIssues, listPhotos } from 'src/store/queries';
import { expect, test } from 'test/e2e/support/fixtures';
import {
  acceptInvitation,
  inviteMember,
  seedAccountWorkspace,
  SERVER_TIMEOUT,
} from 'test/e2e/support/sharing';
import { signIn } from 'test/e2e/support/signIn';
import { storeFailedTransfer } from 'test/support/storeFailedTransfer';
import { captureState } from './captureState';

test('a shared group', async ({ app, createApp }) => {
  const owner = await createTestAccount({ isPremium: true });
  const viewer = await createTestAccount({
    isPremium: true,
    isEmailVerified: false,
  });
  const ownerApp = await createApp();
  await seedAccountWorkspace(ownerApp, owner, loadSampleData);
  await seedAccountWorkspace(app, viewer, context =>
    addProject(context, {
      groupId: context.actions.createGroup('Orchard Rise').id,
    }),
  );
  await Promise.all([ownerApp.launch(), app.launch()]);
  await Promise.all([signIn(ownerApp, owner), signIn(app, viewer)]);
  await ownerApp.pressButton(/^Block A,/);
  await ownerApp.pressButton('Share group');
  await inviteMember(ownerApp, viewer, 'Viewer');

  await app.getButton('Verify').waitFor();
  await captureState(app, 'groups-invitation-unverified');
  await adminAuth.updateUser(viewer.userId, { emailVerified: true });
  await app.pressButton('Verify');
  await app.pressButton('I’ve opened the link');
  await expect(app.getButton(/^Accept invitation/)).toBeEnabled();
  await captureState(app, 'groups-invitation');

  await app.setControls({ mediaBehavior: 'failing' });
  await acceptInvitation(app);
  await app.pressButton(/^Block A,/);
  await app.getText('6 photos left to download').waitFor(SERVER_TIMEOUT);
  await app.setControls({ isOnline: false });
  await captureState(app, 'projects-photos-downloading');
  await app.setControls({ isOnline: true, mediaBehavior: 'working' });
  await expect(app.getText('Photos ready offline')).toHaveCount(
    2,
    SERVER_TIMEOUT,
  );
  await captureState(app, 'projects-viewer');

  await app.pressButton(/^Level 2,/);
  await captureState(app, 'issues-viewer');
  await app.pressButton('Back');
  await app.pressButton('Group options');
  await app.pressButton('Assignees');
  await captureState(app, 'assignees-viewer');
  await app.pressButton('Back');
  await app.pressButton('Group options');
  await app.pressButton('Leave group');
  await captureState(app, 'projects-leave-group');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await captureState(app, 'groups-shared');

  await setServerPremium(owner.userId, false);
  await app.launch();
  await app.getButton(/^Block A,.*paused$/).waitFor(SERVER_TIMEOUT);
  await captureState(app, 'groups-paused');
  await app.pressButton(/^Block A,/);
  await captureState(app, 'projects-paused');
});

test('a failed upload', async ({ app }) => {
  const account = await createTestAccount({ isPremium: true });
  await seedAccountWorkspace(app, account, async context => {
    const project = await loadSampleData(context);
    const workspace = context.stores.workspaces.getActive();
    for (const issue of listIssues(workspace, project.id).slice(1, 3)) {
      storeFailedTransfer(workspace, listPhotos(workspace, issue.id)[0].id);
    }
  });
  await app.launch();
  await signIn(app, account);
  await app.pressButton(/^Block A,/);
  await app.getText('Photos ready offline').waitFor(SERVER_TIMEOUT);
  await captureState(app, 'projects-failed-upload');
  await app.pressButton(/^Level 2,/);
  await captureState(app, 'issues-failed-upload');
});
