import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { RecordKey } from 'src/store/recordStore';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { BaseRecord, RecordEntry } from 'src/types/records';

export interface Tombstone extends RecordKey {
  deletedAt: Timestamp;
}

/** Lists the deletions that have nothing left to sync. */
export function listFinalTombstones(workspace: Workspace): Tombstone[] {
  const isFinal = ({ record, syncState }: RecordEntry<BaseRecord>): boolean =>
    record.deleted &&
    (syncState === 'synced' || workspace.id === LOCAL_WORKSPACE_ID);
  return COLLECTION_NAMES.flatMap(collection =>
    workspace.records.tables[collection]
      .listEntries()
      .filter(isFinal)
      .map(({ record }) => ({
        collection,
        id: record.id,
        deletedAt: record.updatedAt,
      })),
  );
}
