import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import { getGroupId } from 'src/store/actions/recordEditor';
import { getGroup, getIssue, getProject } from 'src/store/queries';
import type { RecordKey } from 'src/store/recordStore';
import type { Workspace } from 'src/store/workspace';
import type {
  CollectionName,
  EntryOf,
  RecordsByCollection,
  SyncState,
} from 'src/types/records';

export interface UnsentEntry extends RecordKey {
  groupId: string;
  entry: EntryOf<CollectionName>;
}

function hasVisibleParent(
  workspace: Workspace,
  record: RecordsByCollection[CollectionName],
): boolean {
  if ('issueId' in record) {
    return getIssue(workspace, record.issueId) !== undefined;
  }
  if ('projectId' in record) {
    return getProject(workspace, record.projectId) !== undefined;
  }
  if ('groupId' in record) {
    return getGroup(workspace, record.groupId) !== undefined;
  }
  return true;
}

/**
 * True for a dirty or failed entry, unless it is beneath a deleted ancestor.
 * Such an entry is never sent, and is purged with the ancestor.
 */
export function isUnsent(
  workspace: Workspace,
  { record, syncState }: EntryOf<CollectionName>,
): boolean {
  return syncState !== 'synced' && hasVisibleParent(workspace, record);
}

/** Parents precede their children. */
export function listUnsentEntries(workspace: Workspace): UnsentEntry[] {
  return COLLECTION_NAMES.flatMap(collection => {
    const entries: EntryOf<CollectionName>[] =
      workspace.records.tables[collection].listEntries();
    return entries
      .filter(entry => isUnsent(workspace, entry))
      .map(entry => ({
        collection,
        id: entry.record.id,
        groupId: getGroupId(entry.record),
        entry,
      }));
  });
}

export function listWaitingEntries(workspace: Workspace): UnsentEntry[] {
  return listUnsentEntries(workspace).filter(
    ({ entry }) => entry.syncState === 'dirty',
  );
}

export function listRefusedEntries(workspace: Workspace): UnsentEntry[] {
  return listUnsentEntries(workspace).filter(
    ({ entry }) => entry.syncState === 'failed',
  );
}

/** Leaves an entry as it is when it has changed since it was listed. */
export function setSyncState(
  { records }: Workspace,
  unsentEntries: UnsentEntry[],
  syncState: SyncState,
): void {
  records.runBatch(() => {
    for (const { collection, id, entry } of unsentEntries) {
      if (records.tables[collection].getEntry(id) === entry) {
        records.writeEntry(collection, { ...entry, syncState });
      }
    }
  });
}

/** An entry that was edited after it was sent stays dirty. */
export function acknowledgeEntry(
  { records }: Workspace,
  { collection, id, entry: sentEntry }: UnsentEntry,
): void {
  const entry = records.tables[collection].getEntry(id);
  if (entry) {
    records.writeEntry(collection, {
      ...entry,
      syncState: entry === sentEntry ? 'synced' : entry.syncState,
      hasSynced: true,
    });
  }
}
