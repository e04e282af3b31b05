import { listRecordTree } from 'src/services/purgeRecord';
import type { RecordKey } from 'src/store/recordStore';
import type { Workspace } from 'src/store/workspace';
import type { SyncStatus } from 'src/types/sync';
import { isUnsent, listUnsentEntries } from './unsentEntries';

export type UnsentCounts = Pick<SyncStatus, 'waitingCount' | 'refusedCount'>;

/** Counts the unsent entries without scanning the workspace on each edit. */
export interface UnsentCounter {
  getCounts(): UnsentCounts;
  applyChanges(changedKeys: readonly RecordKey[]): void;
}

export function createUnsentCounter(workspace: Workspace): UnsentCounter {
  const { tables } = workspace.records;
  const waitingIds = new Set<string>();
  const refusedIds = new Set<string>();

  function countEntry({ collection, id }: RecordKey): void {
    waitingIds.delete(id);
    refusedIds.delete(id);
    const entry = tables[collection].getEntry(id);
    if (entry && isUnsent(workspace, entry)) {
      const ids = entry.syncState === 'failed' ? refusedIds : waitingIds;
      ids.add(id);
    }
  }

  listUnsentEntries(workspace).forEach(countEntry);
  return {
    getCounts: () => ({
      waitingCount: waitingIds.size,
      refusedCount: refusedIds.size,
    }),
    // A change to a parent can hide or reveal its descendants.
    applyChanges: changedKeys =>
      changedKeys
        .flatMap(key => listRecordTree(tables, key))
        .forEach(countEntry),
  };
}
