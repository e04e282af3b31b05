import { partition, sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import {
  encodeChangePayload,
  MAX_CHANGE_RECORD_COUNT,
} from 'src/domain/sync/changePayload';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { purgeRecord } from 'src/services/purgeRecord';
import type { Workspace } from 'src/store/workspace';
import type { Unsubscribe } from 'src/types/common';
import type { ChangeOutcome, ChangeRecord, RecordResult } from 'src/types/sync';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './syncContext';
import { announceDeletedEdits } from './syncNotices';
import {
  acknowledgeEntry,
  listUnsentEntries,
  setSyncState,
  type UnsentEntry,
} from './unsentEntries';

/**
 * Parents first, and issues in number order. Deleted assignees go last, so that
 * the server has few issues left to unassign in their transaction. Refused
 * records accompany the waiting ones, which can refer to them.
 */
function listEntriesToPush(
  workspace: Workspace,
  groupId: string,
): UnsentEntry[] {
  const unsentEntries = listUnsentEntries(workspace).filter(
    unsent => unsent.groupId === groupId && unsent.collection !== 'groups',
  );
  if (!unsentEntries.some(({ entry }) => entry.syncState === 'dirty')) {
    return [];
  }
  const [deletedAssignees, otherEntries] = partition(
    unsentEntries,
    ({ collection, entry }) =>
      collection === 'assignees' && entry.record.deleted,
  );
  const sortedEntries = sortBy(otherEntries, [
    ({ collection }) => COLLECTION_NAMES.indexOf(collection),
    ({ entry: { record } }) => ('number' in record ? record.number : 0),
  ]);
  return [...sortedEntries, ...deletedAssignees];
}

async function waitForOutcome(
  context: SyncContext,
  groupId: string,
  changeId: string,
): Promise<ChangeOutcome> {
  let unsubscribe: Unsubscribe | undefined;
  try {
    return await sendRequest(
      context,
      gateway =>
        new Promise<ChangeOutcome>((resolve, reject) => {
          unsubscribe = gateway.watchChange(groupId, changeId, {
            next(change) {
              if (change && change.status !== 'pending') {
                resolve(change);
              }
            },
            error: reject,
          });
        }),
    );
  } finally {
    unsubscribe?.();
  }
}

async function sendChange(
  context: SyncContext,
  groupId: string,
  payload: string,
): Promise<RecordResult[]> {
  const ownerId = context.workspace.id;
  const changeId = `${ownerId}_${createUuid()}`;
  await sendRequest(context, gateway =>
    gateway.writeChange(groupId, changeId, {
      ownerId,
      status: 'pending',
      payload,
    }),
  );
  const outcome = await waitForOutcome(context, groupId, changeId);
  if (outcome.status !== 'processed') {
    throw createSyncError(
      'permission_denied',
      `changeId=${changeId} has status=${outcome.status}`,
    );
  }
  return outcome.results;
}

async function applyResults(
  context: SyncContext,
  sentEntries: UnsentEntry[],
  results: RecordResult[],
): Promise<void> {
  const { workspace } = context;
  const purgedEntries: UnsentEntry[] = [];
  workspace.records.runBatch(() =>
    sentEntries.forEach((sent, index) => {
      if (results[index] === 'applied') {
        acknowledgeEntry(workspace, sent);
      } else if (results[index] === 'purged') {
        purgedEntries.push(sent);
      } else {
        setSyncState(workspace, [sent], 'failed');
      }
    }),
  );
  // These were deleted over 30 days ago, and deletion wins over an edit.
  announceDeletedEdits(context, purgedEntries);
  for (const purged of purgedEntries) {
    await purgeRecord(context, workspace, purged);
  }
}

/**
 * Sends the group's waiting records, one change at a time. It sends them as
 * they were at the start, so none refers to a record that was created since.
 * Resolves to false when there was nothing to send.
 */
export async function pushRecords(
  context: SyncContext,
  groupId: string,
): Promise<boolean> {
  const remainingEntries = listEntriesToPush(context.workspace, groupId);
  const hasEntries = remainingEntries.length > 0;
  while (remainingEntries.length > 0) {
    const { payload, recordCount } = encodeChangePayload(
      remainingEntries
        .slice(0, MAX_CHANGE_RECORD_COUNT)
        .map(
          ({ collection, entry }) => ({ collection, ...entry } as ChangeRecord),
        ),
    );
    const results = await sendChange(context, groupId, payload);
    await applyResults(
      context,
      remainingEntries.splice(0, recordCount),
      results,
    );
    context.addProgress('sentCount', recordCount);
  }
  return hasEntries;
}
