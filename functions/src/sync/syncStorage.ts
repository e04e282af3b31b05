import { INITIAL_SYNC_STATE } from 'src/domain/sync/documents';
import type { Timestamp } from 'src/types/common';
import type {
  ChildCollectionName,
  RecordDocument,
  SyncStateDocument,
} from 'src/types/sync';

/** A transaction on the documents beneath one group. Reads precede writes. */
export interface GroupTransaction {
  /** Paths are relative to the group. An absent document is undefined. */
  readDocuments<T>(paths: string[]): Promise<(T | undefined)[]>;
  findRecords<C extends ChildCollectionName>(
    collection: C,
    field: string,
    value: string,
  ): Promise<RecordDocument<C>[]>;
  writeDocument(path: string, document: object): void;
  deleteDocument(path: string): void;
}

export interface SyncStorage {
  runTransaction<T>(
    groupId: string,
    run: (transaction: GroupTransaction) => Promise<T>,
  ): Promise<T>;
  /** Searches every group. */
  findTombstones(
    collection: ChildCollectionName,
    updatedBefore: Timestamp,
    maxCount: number,
  ): Promise<RecordDocument<ChildCollectionName>[]>;
  deletePhotoMedia(groupId: string, photoId: string): Promise<void>;
}

export const SYNC_STATE_PATH = 'sync/state';

export function getIssueCounterPath(projectId: string): string {
  return `issueCounters/${projectId}`;
}

/**
 * An empty document that replaces a purged tombstone. It stops a device that
 * missed the acknowledgement of its change from creating the record again.
 */
export function getPurgeMarkerPath(id: string): string {
  return `purgeMarkers/${id}`;
}

export async function readSyncState(
  transaction: GroupTransaction,
): Promise<SyncStateDocument> {
  const [state] = await transaction.readDocuments<SyncStateDocument>([
    SYNC_STATE_PATH,
  ]);
  return state ?? INITIAL_SYNC_STATE;
}
