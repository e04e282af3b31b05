import type { Membership } from 'src/types/sharing';
import { firestore } from '../admin';
import { deleteGroupMedia } from '../media/mediaStorage';

async function revokeMembers(groupId: string): Promise<void> {
  const memberships = await firestore
    .collection('memberships')
    .where('groupId', '==', groupId)
    .get();
  const changes: Partial<Membership> = {
    status: 'revoked',
    groupName: '',
    groupOwnerEmail: '',
    updatedAt: Date.now(),
  };
  await Promise.all(memberships.docs.map(({ ref }) => ref.update(changes)));
}

/**
 * Revokes a group's members and deletes its records and media. A nameless stub
 * remains, so that nobody can create a group with the same id. Calling it again
 * completes an interrupted deletion.
 */
export async function deleteGroupData(groupId: string): Promise<void> {
  const groupReference = firestore.doc(`groups/${groupId}`);
  if (!(await groupReference.get()).exists) {
    return;
  }
  // The stub comes first, because it stops every other write to the group.
  await groupReference.update({
    name: '',
    deleted: true,
    updatedAt: Date.now(),
  });
  await revokeMembers(groupId);
  await deleteGroupMedia(groupId);
  for (const collection of await groupReference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
}
