import type { Transaction } from 'firebase-admin/firestore';
import type { ChildCollectionName, RecordDocument } from 'src/types/sync';
import { firestore } from '../admin';
import { deletePhotoMedia } from '../media/mediaStorage';
import type { GroupTransaction, SyncStorage } from './syncStorage';

export function createGroupTransaction(
  transaction: Transaction,
  groupId: string,
): GroupTransaction {
  const groupPath = `groups/${groupId}`;
  return {
    async readDocuments<T>(paths: string[]) {
      if (paths.length === 0) {
        return [];
      }
      const snapshots = await transaction.getAll(
        ...paths.map(path => firestore.doc(`${groupPath}/${path}`)),
      );
      return snapshots.map(snapshot => snapshot.data() as T | undefined);
    },
    async findRecords<C extends ChildCollectionName>(
      collection: C,
      field: string,
      value: string,
    ) {
      const { docs } = await transaction.get(
        firestore
          .collection(`${groupPath}/${collection}`)
          .where(field, '==', value),
      );
      return docs.map(snapshot => snapshot.data() as RecordDocument<C>);
    },
    writeDocument: (path, document) =>
      transaction.set(firestore.doc(`${groupPath}/${path}`), document),
    deleteDocument: path =>
      transaction.delete(firestore.doc(`${groupPath}/${path}`)),
  };
}

export const firestoreStorage: SyncStorage = {
  deletePhotoMedia,
  runTransaction: (groupId, run) =>
    firestore.runTransaction(transaction =>
      run(createGroupTransaction(transaction, groupId)),
    ),
  async findTombstones(collection, updatedBefore, maxCount) {
    const { docs } = await firestore
      .collectionGroup(collection)
      .where('deleted', '==', true)
      .where('updatedAt', '<', updatedBefore)
      .limit(maxCount)
      .get();
    return docs.map(
      snapshot => snapshot.data() as RecordDocument<ChildCollectionName>,
    );
  },
};
