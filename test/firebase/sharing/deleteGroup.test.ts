import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import {
  getOutcome,
  readStoredDocument,
  setUpActorClients,
  writeDocuments,
} from 'test/firebase/support/actorClients';
import { createGroupDocument } from 'test/firebase/support/actors';

const CONTENT_PATHS = [
  'groups/{groupId}/projects/project',
  'groups/{groupId}/issues/issue',
  'groups/{groupId}/assignees/assignee',
  'groups/{groupId}/photos/photo',
  'groups/{groupId}/sync/state',
  'media/{groupId}/mediaChunks/photo_0',
];

const createActor = setUpActorClients();

// The SDK logs each denied write.
setLogLevel('silent');

/** Returns a function that counts the documents that remain. */
async function storeContent(groupId: string) {
  const paths = CONTENT_PATHS.map(path => path.replace('{groupId}', groupId));
  await writeDocuments(
    Object.fromEntries(paths.map(path => [path, { groupId }])),
  );
  return async () =>
    (await Promise.all(paths.map(readStoredDocument))).filter(Boolean).length;
}

it('leaves a nameless stub', async () => {
  const { client, group, groupId } = await createActor('owner');

  await client.callFunction('deleteGroup', { groupId });

  expect(await readStoredDocument(`groups/${groupId}`)).toEqual({
    ...group,
    name: '',
    deleted: true,
    updatedAt: expect.any(Number),
  });
});

it("revokes the members, who keep neither the name nor the owner's address", async () => {
  const { client, groupId, colleague } = await createActor('owner');

  await client.callFunction('deleteGroup', { groupId });

  expect(await readStoredDocument(`memberships/${colleague.id}`)).toMatchObject(
    {
      status: 'revoked',
      groupName: '',
      groupOwnerEmail: '',
    },
  );
});

it.each(['owner', 'lapsedOwner', 'ownerOfDeletedGroup'] as const)(
  'deletes the records and media for %s',
  async actorName => {
    const { client, groupId } = await createActor(actorName);
    const countContent = await storeContent(groupId);

    await client.callFunction('deleteGroup', { groupId });

    expect(await countContent()).toBe(0);
  },
);

it("keeps the owner's other groups", async () => {
  const countContent = await storeContent((await createActor('owner')).groupId);
  const { client, groupId } = await createActor('owner');

  await client.callFunction('deleteGroup', { groupId });

  expect(await countContent()).toBe(CONTENT_PATHS.length);
});

it('refuses a creation that arrives after the deletion', async () => {
  const { client, userId } = await createActor('owner');
  const group = createGroupDocument(userId);
  await client.callFunction('deleteGroup', { groupId: group.id });

  const request = setDoc(doc(client.getFirestore(), 'groups', group.id), group);

  expect(await getOutcome(request)).toBe('permission-denied');
});

it('stores nothing when a free user deletes a group that never synced', async () => {
  const { client, userId } = await createActor('freeStranger');
  const groupId = createGroupDocument(userId).id;

  await client.callFunction('deleteGroup', { groupId });

  expect(await readStoredDocument(`groups/${groupId}`)).toBeUndefined();
});
