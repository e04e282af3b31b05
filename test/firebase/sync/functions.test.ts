import { adminFirestore } from 'dev/emulators/admin';
import { randomUUID } from 'node:crypto';
import { asyncNoop } from 'es-toolkit';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import type { PendingChange } from 'src/types/sync';
import { createPhoto } from 'test/support/factories';
import { waitUntil } from 'test/support/waitUntil';
import {
  readMedia,
  writeMedia,
} from '../../../functions/src/media/mediaStorage';
import { CHANGE_RETENTION_MS } from '../../../functions/src/sync/changeDocuments';
import { purgeSyncData } from '../../../functions/src/sync/endpoints';
import {
  closeEmulatorDevices,
  launchEmulatorDevice,
  setMembership,
} from './emulatorDevices';

afterEach(closeEmulatorDevices);

async function createSyncedProject() {
  const account = await createTestAccount({ isPremium: true });
  const phone = await launchEmulatorDevice(account);
  const project = addProject(phone);
  await phone.sync.syncNow();
  const groupReference = adminFirestore.doc(`groups/${project.groupId}`);
  return { account, phone, project, groupReference };
}

function createEmptyChange(ownerId: string): PendingChange {
  return { ownerId, status: 'pending', payload: '[]' };
}

async function waitForOutcome(reference: FirebaseFirestore.DocumentReference) {
  const readStatus = async () => (await reference.get()).get('status');
  await waitUntil(async () => (await readStatus()) !== 'pending');
  return readStatus();
}

function runPurge() {
  return purgeSyncData.run({ scheduleTime: new Date().toISOString() });
}

it('processes a change again when its author rewrites it as pending', async () => {
  const { account, phone, groupReference } = await createSyncedProject();
  const { writeChange } = phone.adapters.syncGateway;
  const reference = groupReference
    .collection('changes')
    .doc(`${account.userId}_${randomUUID()}`);
  const change = createEmptyChange(account.userId);
  await writeChange(groupReference.id, reference.id, change);
  await waitForOutcome(reference);

  await writeChange(groupReference.id, reference.id, change);

  expect(await waitForOutcome(reference)).toBe('processed');
});

it.each([
  ['demoted', 'viewer', 'accepted', true],
  ['removed', 'editor', 'revoked', true],
  ['left without premium', 'editor', 'accepted', false],
] as const)(
  'denies the change of an editor who was %s after writing it',
  async (_description, role, status, isPremium) => {
    const { groupReference } = await createSyncedProject();
    const member = await createTestAccount({ isPremium });
    await setMembership(groupReference.id, member, { role, status });

    const reference = await groupReference
      .collection('changes')
      .add(createEmptyChange(member.userId));

    expect(await waitForOutcome(reference)).toBe('denied');
  },
);

it('purges an expired project with its issues, photos and media', async () => {
  const { phone, project, groupReference } = await createSyncedProject();
  const photo = phone.actions.addPhoto(
    addIssue(phone, project.id).id,
    createPhoto(),
  );
  await phone.sync.syncNow();
  await writeMedia(photo, Buffer.from('original'), asyncNoop);
  await groupReference
    .collection('projects')
    .doc(project.id)
    .update({
      deleted: true,
      updatedAt: Date.now() - TOMBSTONE_RETENTION_MS - 1,
    });

  await runPurge();

  const collections = await groupReference.listCollections();
  expect(collections.map(({ id }) => id).sort()).toEqual([
    'changes',
    'purgeMarkers',
    'sync',
  ]);
  expect(
    await adminFirestore.runTransaction(transaction =>
      readMedia(transaction, photo),
    ),
  ).toBeUndefined();
});

it('deletes only the change documents that are over a day old', async () => {
  const changes = adminFirestore.collection(`groups/${randomUUID()}/changes`);
  await changes.doc('recent').set({ sentAt: new Date() });
  await changes
    .doc('expired')
    .set({ sentAt: new Date(Date.now() - CHANGE_RETENTION_MS - 1) });

  await runPurge();

  const { docs } = await changes.get();
  expect(docs.map(({ id }) => id)).toEqual(['recent']);
});
