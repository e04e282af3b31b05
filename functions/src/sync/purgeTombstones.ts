import { chunk } from 'es-toolkit';
import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import { CHILD_COLLECTION_NAMES } from 'src/domain/sync/documents';
import type { Timestamp } from 'src/types/common';
import type { ChildCollectionName, RecordDocument } from 'src/types/sync';
import {
  getIssueCounterPath,
  getPurgeMarkerPath,
  readSyncState,
  SYNC_STATE_PATH,
  type SyncStorage,
} from './syncStorage';

type ChildDocument = RecordDocument<ChildCollectionName>;

const TOMBSTONE_PAGE_SIZE = 200;
const CONCURRENT_DELETION_COUNT = 20;

const CHILD_RELATIONS: Partial<
  Record<
    ChildCollectionName,
    { collection: ChildCollectionName; field: string }
  >
> = {
  projects: { collection: 'issues', field: 'projectId' },
  issues: { collection: 'photos', field: 'issueId' },
};

/** Deletes the record if it has no children. Otherwise it returns them. */
function deleteChildlessRecord(
  storage: SyncStorage,
  collection: ChildCollectionName,
  { groupId, id }: ChildDocument,
): Promise<ChildDocument[]> {
  const relation = CHILD_RELATIONS[collection];
  return storage.runTransaction(groupId, async transaction => {
    const children = relation
      ? await transaction.findRecords(relation.collection, relation.field, id)
      : [];
    if (children.length === 0) {
      transaction.deleteDocument(`${collection}/${id}`);
      if (collection === 'projects') {
        transaction.deleteDocument(getIssueCounterPath(id));
      }
    }
    return children;
  });
}

/**
 * Deletes children first, so that the next run completes an interrupted purge
 * and a child that arrives meanwhile is not orphaned.
 */
async function deleteRecordTree(
  storage: SyncStorage,
  collection: ChildCollectionName,
  document: ChildDocument,
): Promise<void> {
  if (collection === 'photos') {
    await storage.deletePhotoMedia(document.groupId, document.id);
  }
  let children = await deleteChildlessRecord(storage, collection, document);
  while (children.length > 0) {
    const childCollection = CHILD_RELATIONS[collection]!.collection;
    for (const batch of chunk(children, CONCURRENT_DELETION_COUNT)) {
      await Promise.all(
        batch.map(child => deleteRecordTree(storage, childCollection, child)),
      );
    }
    children = await deleteChildlessRecord(storage, collection, document);
  }
}

function recordPurge(
  storage: SyncStorage,
  { groupId, id, updatedAt }: ChildDocument,
): Promise<void> {
  return storage.runTransaction(groupId, async transaction => {
    const state = await readSyncState(transaction);
    transaction.writeDocument(getPurgeMarkerPath(id), {});
    if (updatedAt > state.purgeCutoffAt) {
      transaction.writeDocument(SYNC_STATE_PATH, {
        ...state,
        purgeCutoffAt: updatedAt,
      });
    }
  });
}

/** Removes tombstones older than 30 days, with their descendants and media. */
export async function purgeTombstones(
  storage: SyncStorage,
  now: Timestamp,
): Promise<void> {
  for (const collection of CHILD_COLLECTION_NAMES) {
    let tombstones: ChildDocument[];
    do {
      tombstones = await storage.findTombstones(
        collection,
        now - TOMBSTONE_RETENTION_MS,
        TOMBSTONE_PAGE_SIZE,
      );
      for (const tombstone of tombstones) {
        // The cutoff comes first, so that a concurrent pull detects the purge.
        await recordPurge(storage, tombstone);
        await deleteRecordTree(storage, collection, tombstone);
      }
    } while (tombstones.length === TOMBSTONE_PAGE_SIZE);
  }
}
