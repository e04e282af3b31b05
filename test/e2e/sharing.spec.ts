import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import {
  closeClients,
  createSignedInClient,
} from 'test/firebase/support/testClients';
import { expect, test } from './support/fixtures';
import { addIssueWithPhoto } from './support/markup';
import type { PreviewApp } from './support/previewApp';
import {
  acceptInvitation,
  inviteMember,
  seedAccountWorkspace,
  SERVER_TIMEOUT,
} from './support/sharing';
import { signIn } from './support/signIn';

// The SDK logs each denied write.
setLogLevel('silent');

test.afterEach(closeClients);

function readOriginal(app: PreviewApp, photoId: string) {
  const workspace = app.loadContext().stores.workspaces.getActive();
  return readFileSync(getOriginalPath(workspace, photoId));
}

test('acceptance 10: an invited viewer sees the group and cannot write to it', async ({
  app: ownerApp,
  createApp,
}) => {
  const owner = await createTestAccount({ isPremium: true });
  const viewer = await createTestAccount({ isPremium: true });
  const { groupId, issueId } = await seedAccountWorkspace(
    ownerApp,
    owner,
    addIssueWithPhoto,
  );
  const viewerApp = await createApp();
  await Promise.all([ownerApp.launch(), viewerApp.launch()]);
  await Promise.all([signIn(ownerApp, owner), signIn(viewerApp, viewer)]);

  await ownerApp.pressButton(/^Block A,/);
  await ownerApp.pressButton('Share group');
  await inviteMember(ownerApp, viewer, 'Viewer');
  await acceptInvitation(viewerApp);
  await viewerApp.openProject();

  await expect(viewerApp.getButton(/^#1 Crack in plaster/)).toBeVisible();
  await expect(viewerApp.getButton(/^(New|Snap) issue$/)).toHaveCount(0);
  await viewerApp.pressButton(/^#1 Crack in plaster/);
  await expect(viewerApp.getField('Title')).not.toBeEditable();

  const firestore = (await createSignedInClient(viewer)).getFirestore();
  const forcedWrites = {
    [`issues/${issueId}`]: { title: 'Forced' },
    [`changes/${viewer.userId}_${randomUUID()}`]: {
      ownerId: viewer.userId,
      status: 'pending',
      payload: '[]',
      sentAt: serverTimestamp(),
    },
  };
  for (const [path, data] of Object.entries(forcedWrites)) {
    await expect(
      setDoc(doc(firestore, 'groups', groupId, path), data),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  }
});

test("a photo's original reaches a second device before it is opened", async ({
  app: phone,
  createApp,
}) => {
  const account = await createTestAccount({ isPremium: true });
  const photo = await seedAccountWorkspace(phone, account, addIssueWithPhoto);
  const tablet = await createApp();
  await Promise.all([phone.launch(), tablet.launch()]);

  await Promise.all([signIn(phone, account), signIn(tablet, account)]);

  await expect(() => {
    const original = readOriginal(phone, photo.id);
    expect(readOriginal(tablet, photo.id).equals(original)).toBe(true);
  }).toPass(SERVER_TIMEOUT);
  await tablet.pressButton(/^Block A,/);
  await expect(tablet.getText('Photos ready offline')).toBeVisible();
});
