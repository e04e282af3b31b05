import { maxBy, memoize } from 'es-toolkit';
import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import { listRecordTree, purgeRecord } from 'src/services/purgeRecord';
import type { ServiceContext } from 'src/services/serviceContext';
import type { RecordKey } from 'src/store/recordStore';
import { toServerTime, type Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import { listFinalTombstones } from './finalTombstones';
import { getProtectedIds } from './protectedIds';

function listExpiredKeys(workspace: Workspace, now: Timestamp): RecordKey[] {
  const serverTime = toServerTime(workspace, now);
  return listFinalTombstones(workspace).filter(
    ({ deletedAt }) => serverTime - deletedAt > TOMBSTONE_RETENTION_MS,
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
