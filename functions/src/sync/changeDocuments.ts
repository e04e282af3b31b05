import { FieldValue, type QuerySnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from 'src/domain/durations';
import type { Timestamp } from 'src/types/common';
import type { ChangeDocument, ChangeOutcome } from 'src/types/sync';
import { canWriteRecords, readDocument, readGroupAccess } from '../access';
import { firestore } from '../admin';
import { applyChange } from './applyChange';
import { createGroupTransaction } from './firestoreStorage';

export const CHANGE_RETENTION_MS = DAY_MS;
const DELETION_BATCH_SIZE = 500;

/** Applies a pending change and writes its outcome, in one transaction. */
export function processChange(
  groupId: string,
  changeId: string,
): Promise<void> {
  const path = `groups/${groupId}/changes/${changeId}`;
  return firestore.runTransaction(async transaction => {
    // An event can be delivered twice, so the stored status decides.
    const change = await readDocument<ChangeDocument>(transaction, path);
    if (change?.status !== 'pending') {
      return;
    }
    const access = await readGroupAccess(transaction, groupId, change.ownerId);
    const groupTransaction = createGroupTransaction(transaction, groupId);
    const outcome: ChangeOutcome = canWriteRecords(access)
      ? await applyChange(groupTransaction, groupId, change, Date.now())
      : { status: 'denied' };
    transaction.update(firestore.doc(path), {
      ...outcome,
      payload: FieldValue.delete(),
    });
  });
}

export async function deleteExpiredChanges(now: Timestamp): Promise<void> {
  const expiredChanges = firestore
    .collectionGroup('changes')
    .where('sentAt', '<', new Date(now - CHANGE_RETENTION_MS))
    .select()
    .limit(DELETION_BATCH_SIZE);
  let page: QuerySnapshot;
  do {
    page = await expiredChanges.get();
    const batch = firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  } while (page.size === DELETION_BATCH_SIZE);
}
