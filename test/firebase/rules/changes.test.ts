import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import {
  PERMISSION_DENIED,
  setUpRules,
  SIGNED_IN_ACTORS,
} from './rulesEnvironment';

const STORED_CHANGE_UUID = randomUUID();

function getChangePath(groupId: string, authorId: string, uuid: string) {
  return `groups/${groupId}/changes/${authorId}_${uuid}`;
}

function getStoredPath(groupId: string, authorId: string) {
  return getChangePath(groupId, authorId, STORED_CHANGE_UUID);
}

function createChange(ownerId: string) {
  return {
    ownerId,
    status: 'pending',
    payload: '[]',
    sentAt: serverTimestamp(),
  };
}

const { getActor, describeAccess } = setUpRules(
  ({ groupId, userId, colleague }) => ({
    [getStoredPath(groupId, userId)]: {
      ...createChange(userId),
      status: 'processed',
      results: [],
    },
    [getStoredPath(groupId, colleague.userId)]: createChange(colleague.userId),
  }),
);

describeAccess(
  'creating a change',
  ['owner', 'editor'],
  ({ firestore, groupId, userId }) =>
    firestore
      .doc(getChangePath(groupId, userId, randomUUID()))
      .set(createChange(userId)),
);

describeAccess(
  'rewriting an own change as pending',
  ['owner', 'editor'],
  ({ firestore, groupId, userId }) =>
    firestore.doc(getStoredPath(groupId, userId)).set(createChange(userId)),
);

describeAccess(
  "overwriting another author's change",
  [],
  ({ firestore, groupId, userId, colleague }) =>
    firestore
      .doc(getStoredPath(groupId, colleague.userId))
      .set(createChange(userId)),
);

describeAccess(
  "creating a change in the owner's name",
  ['owner'],
  ({ firestore, group }) =>
    firestore
      .doc(getChangePath(group.id, group.ownerId, randomUUID()))
      .set(createChange(group.ownerId)),
);

describeAccess(
  'creating a change in a group that does not exist',
  [],
  ({ firestore, userId }) =>
    firestore
      .doc(getChangePath(randomUUID(), userId, randomUUID()))
      .set(createChange(userId)),
);

describeAccess(
  'reading an own change',
  SIGNED_IN_ACTORS,
  ({ firestore, groupId, userId }) =>
    firestore.doc(getStoredPath(groupId, userId)).get(),
);

describeAccess(
  "reading another author's change",
  [],
  ({ firestore, groupId, colleague }) =>
    firestore.doc(getStoredPath(groupId, colleague.userId)).get(),
);

describeAccess("listing a group's changes", [], ({ firestore, groupId }) =>
  firestore.collection(`groups/${groupId}/changes`).get(),
);

describeAccess('listing the changes of all groups', [], ({ firestore }) =>
  firestore.collectionGroup('changes').get(),
);

describeAccess('deleting an own change', [], ({ firestore, groupId, userId }) =>
  firestore.doc(getStoredPath(groupId, userId)).delete(),
);

it.each([
  ['a forged ownerId', { ownerId: 'another-user' }],
  ['a self-granted role', { role: 'owner' }],
  ['a forged status', { status: 'processed' }],
  ['forged results', { results: [] }],
  ['a payload that is not text', { payload: [] }],
  ['a payload above 200 KB', { payload: 'é'.repeat(103_000) }],
  ['a sentAt of its own choice', { sentAt: new Date('2100-01-01') }],
])('refuses a change with %s', async (_description, fields) => {
  const { firestore, groupId, userId } = getActor('editor');

  const request = firestore
    .doc(getChangePath(groupId, userId, randomUUID()))
    .set({ ...createChange(userId), ...fields });

  await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
});

it("refuses an editor's change in another group", async () => {
  const { firestore, userId } = getActor('editor');
  const { groupId } = getActor('owner');

  const request = firestore
    .doc(getChangePath(groupId, userId, randomUUID()))
    .set(createChange(userId));

  await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
});
