import type { GroupDocument } from 'src/types/sync';
import { readDocument, readIsPremium } from '../access';
import { firestore } from '../admin';
import { deleteGroupData } from './deleteGroupData';
import { createNotOwnerError } from './ownership';

function createStub(groupId: string, ownerId: string): GroupDocument {
  const now = Date.now();
  return {
    id: groupId,
    ownerId,
    name: '',
    createdAt: now,
    updatedAt: now,
    deleted: true,
    editedAt: { name: now },
  };
}

/** Needs no premium, and succeeds for a group that the server never had. */
export async function deleteOwnedGroup(
  groupId: string,
  userId: string,
): Promise<void> {
  const path = `groups/${groupId}`;
  const isStored = await firestore.runTransaction(async transaction => {
    const group = await readDocument<GroupDocument>(transaction, path);
    if (group && group.ownerId !== userId) {
      throw createNotOwnerError(groupId, userId);
    }
    // A premium user's creation of the group may still be in transit. The stub
    // stops it from restoring the group.
    const needsStub = !group && (await readIsPremium(transaction, userId));
    if (needsStub) {
      transaction.create(firestore.doc(path), createStub(groupId, userId));
    }
    return group !== undefined || needsStub;
  });
  if (isStored) {
    await deleteGroupData(groupId);
  }
}
