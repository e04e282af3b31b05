import { maxBy, memoize } from 'es-toolkit';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import { listRecordTree, purgeRecord } from 'src/services/purgeRecord';
import type { ServiceContext } from 'src/services/serviceContext';
import type { RecordKey } from 'src/store/recordStore';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { BaseRecord, RecordEntry } from 'src/types/records';
import { getProtectedIds } from './protectedIds';

function listExpiredKeys(workspace: Workspace, now: Timestamp): RecordKey[] {
  const serverTime = now + workspace.metadata.getState().serverClockOffset;
  const isExpired = ({ record, syncState }: RecordEntry<BaseRecord>): boolean =>
    record.deleted &&
    serverTime - record.updatedAt > TOMBSTONE_RETENTION_MS &&
    (syncState === 'synced' || workspace.id === LOCAL_WORKSPACE_ID);
  return COLLECTION_NAMES.flatMap(collection =>
    workspace.records.tables[collection]
      .listEntries()
      .filter(isExpired)
      .map(({ record }) => ({ collection, id: record.id })),
  );
}

/**
 * Purges the records that were deleted more than 30 days ago, except a deletion
 * that has still to sync and a record that a draft or quarantined value names.
 */
export async function purgeTombstones(
  context: ServiceContext,
  workspace: Workspace,
): Promise<void> {
  const { tables, runBatch } = workspace.records;
  const protectedIds = getProtectedIds(workspace);
  const getLastIssueId = memoize(
    (projectId: string) =>
      maxBy(
        tables.issues.listChildEntries(projectId),
        entry => entry.record.number,
      )?.record.id,
  );

  // A project's highest-numbered issue loses only its photos. Its tombstone
  // stays, so that its number is never reused.
  function listPurgeKeys(key: RecordKey): RecordKey[] {
    const treeKeys = listRecordTree(tables, key);
    if (treeKeys.some(({ id }) => protectedIds.has(id))) {
      return [];
    }
    const issue = tables.issues.getEntry(key.id)?.record;
    const isLastIssue = issue && getLastIssueId(issue.projectId) === issue.id;
    return isLastIssue ? treeKeys.slice(1) : [key];
  }

  const keys = listExpiredKeys(workspace, context.adapters.clock.now()).flatMap(
    listPurgeKeys,
  );
  let purges: Promise<void>[] = [];
  runBatch(() => {
    purges = keys.map(key => purgeRecord(context, workspace, key));
  });
  await Promise.all(purges);
}
