import { randomUUID } from 'node:crypto';
import { omit, without } from 'es-toolkit';
import { createGroupDocument } from 'test/firebase/support/actors';
import {
  PERMISSION_DENIED,
  setUpRules,
  SIGNED_IN_ACTORS,
} from './rulesEnvironment';

const RENAME = { name: 'Block B', updatedAt: 2000, editedAt: { name: 2000.5 } };

const { getActor, describeAccess } = setUpRules();

describeAccess(
  'reading a group',
  [
    'owner',
    'editor',
    'viewer',
    'lapsedOwner',
    'lapsedEditor',
    'expiredEditor',
    'editorOfLapsedOwner',
    'ownerOfDeletedGroup',
    'editorOfDeletedGroup',
  ],
  ({ firestore, groupId }) => firestore.doc(`groups/${groupId}`).get(),
);

describeAccess(
  'listing own groups',
  SIGNED_IN_ACTORS,
  ({ firestore, userId }) =>
    firestore.collection('groups').where('ownerId', '==', userId).get(),
);

describeAccess(
  "listing the owner's groups",
  ['owner', 'lapsedOwner', 'ownerOfDeletedGroup'],
  ({ firestore, group }) =>
    firestore.collection('groups').where('ownerId', '==', group.ownerId).get(),
);

describeAccess('listing all groups', [], ({ firestore }) =>
  firestore.collection('groups').get(),
);

describeAccess(
  'creating a group',
  without(
    SIGNED_IN_ACTORS,
    'freeStranger',
    'lapsedEditor',
    'expiredEditor',
    'lapsedOwner',
  ),
  ({ firestore, userId }) => {
    const group = createGroupDocument(userId);
    return firestore.doc(`groups/${group.id}`).set(group);
  },
);

describeAccess('renaming a group', ['owner'], ({ firestore, groupId }) =>
  firestore.doc(`groups/${groupId}`).update(RENAME),
);

describeAccess(
  'overwriting a group as its owner',
  ['owner'],
  ({ firestore, groupId, userId }) =>
    firestore
      .doc(`groups/${groupId}`)
      .set(createGroupDocument(userId, { id: groupId, ...RENAME })),
);

describeAccess(
  'deleting the document of a group',
  [],
  ({ firestore, groupId }) => firestore.doc(`groups/${groupId}`).delete(),
);

describe.each([
  ['a forged ownerId', { ownerId: 'another-user' }],
  ['another id', { id: randomUUID() }],
  ['an unexpected field', { premium: true }],
  ['an empty name', { name: '' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['a name that is not text', { name: ['Block A'] }],
  ['a createdAt that is not a number', { createdAt: 'today' }],
  ['an updatedAt that is not a number', { updatedAt: 'today' }],
  ['the deleted flag', { deleted: true }],
  ['an unexpected edit timestamp', { editedAt: { name: 3000, role: 3000 } }],
  ['an edit timestamp in the future', { editedAt: { name: Date.now() * 2 } }],
])('a group with %s', (_description, fields) => {
  it('cannot be created', async () => {
    const { firestore, userId } = getActor('owner');
    const group = createGroupDocument(userId);

    const request = firestore
      .doc(`groups/${group.id}`)
      .set({ ...group, ...fields });

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot replace the stored one', async () => {
    const { firestore, groupId } = getActor('owner');

    const request = firestore
      .doc(`groups/${groupId}`)
      .update({ ...RENAME, ...fields });

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it.each(['ownerId', 'name', 'deleted', 'updatedAt', 'editedAt'] as const)(
  'refuses a group without %s',
  async key => {
    const { firestore, userId } = getActor('owner');
    const group = createGroupDocument(userId);

    const request = firestore.doc(`groups/${group.id}`).set(omit(group, [key]));

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

it('refuses a group id that could collide with a membership id', async () => {
  const { firestore, userId } = getActor('stranger');
  const id = `${getActor('owner').groupId}_suffix`;

  const request = firestore
    .doc(`groups/${id}`)
    .set(createGroupDocument(userId, { id }));

  await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
});

it('accepts a name of 80 characters outside ASCII', async () => {
  const { firestore, userId } = getActor('owner');
  const group = createGroupDocument(userId, { name: '楼'.repeat(80) });

  const request = firestore.doc(`groups/${group.id}`).set(group);

  await expect(request).resolves.toBeUndefined();
});
