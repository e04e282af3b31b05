import type { ActorName } from 'test/firebase/support/actors';
import { setUpRules, SIGNED_IN_ACTORS } from './rulesEnvironment';

const OWNERS: ActorName[] = ['owner', 'lapsedOwner', 'ownerOfDeletedGroup'];

const { describeAccess, describeServerOnlyWrites } = setUpRules();

describeAccess(
  'reading an own membership',
  [
    'pending',
    'viewer',
    'editor',
    'revoked',
    'lapsedEditor',
    'expiredEditor',
    'editorOfLapsedOwner',
    'editorOfDeletedGroup',
  ],
  ({ firestore, membership }) =>
    firestore.doc(`memberships/${membership.id}`).get(),
);

describeAccess(
  "reading a colleague's membership",
  OWNERS,
  ({ firestore, colleague }) =>
    firestore.doc(`memberships/${colleague.id}`).get(),
);

describeAccess(
  'listing own memberships',
  SIGNED_IN_ACTORS,
  ({ firestore, userId }) =>
    firestore.collection('memberships').where('userId', '==', userId).get(),
);

describeAccess(
  "listing a colleague's memberships",
  [],
  ({ firestore, colleague }) =>
    firestore
      .collection('memberships')
      .where('userId', '==', colleague.userId)
      .get(),
);

describeAccess("listing a group's members", OWNERS, ({ firestore, group }) =>
  firestore
    .collection('memberships')
    .where('groupOwnerId', '==', group.ownerId)
    .where('groupId', '==', group.id)
    .get(),
);

describeAccess('listing all memberships', [], ({ firestore }) =>
  firestore.collection('memberships').get(),
);

describeAccess('granting oneself a role', [], ({ firestore, membership }) =>
  firestore
    .doc(`memberships/${membership.id}`)
    .set({ ...membership, role: 'editor', status: 'accepted' }),
);

describeAccess('deleting an own membership', [], ({ firestore, membership }) =>
  firestore.doc(`memberships/${membership.id}`).delete(),
);

describeServerOnlyWrites(
  "a colleague's membership",
  ({ colleague }) => `memberships/${colleague.id}`,
);
