import { formatCount } from 'src/domain/text';
import { listRecordTree } from 'src/services/purgeRecord';
import { publishNotice, type Notice } from 'src/store/createStores';
import type { RecordKey } from 'src/store/recordStore';
import type { SyncContext } from './syncContext';

export interface Renumbering {
  previousNumber: number;
  number: number;
}

/** A notice about one account is never shown to the next. */
function publishSyncNotice(
  { stores, signal }: SyncContext,
  tone: Notice['tone'],
  text: string,
): void {
  if (!signal.aborted) {
    publishNotice(stores, { tone, text });
  }
}

export function announceRenumberings(
  context: SyncContext,
  renumberings: Renumbering[],
): void {
  if (renumberings.length === 0) {
    return;
  }
  const [{ previousNumber, number }, ...others] = renumberings;
  const firstChange = `Issue #${previousNumber} is now #${number}`;
  publishSyncNotice(
    context,
    'info',
    others.length === 0
      ? `${firstChange}, because another device had used its number.`
      : `${firstChange}, and ${formatCount(
          others.length,
          'other',
        )} moved up too, because another device had used their numbers.`,
  );
}

export function announceRefusals(
  context: SyncContext,
  recordCount: number,
): void {
  publishSyncNotice(
    context,
    'error',
    `${formatCount(
      recordCount,
      'change',
    )} could not be synced. Your work is still on this device.`,
  );
}

/** Call it before applying another device's deletion of `deletedKeys`. */
export function announceDeletedEdits(
  context: SyncContext,
  deletedKeys: RecordKey[],
): void {
  const { tables } = context.workspace.records;
  const drafts = Object.values(context.workspace.drafts.getState());
  const liveKeys = deletedKeys.filter(({ collection, id }) =>
    tables[collection].getRecord(id),
  );
  const hasDraft = liveKeys.some(({ id }) =>
    drafts.some(draft => draft.groupId === id || draft.projectId === id),
  );
  const hasUnsentEdit = liveKeys
    .flatMap(key => listRecordTree(tables, key))
    .map(({ collection, id }) => tables[collection].getEntry(id)!)
    .some(({ record, syncState }) => syncState !== 'synced' && !record.deleted);
  if (hasUnsentEdit || hasDraft) {
    publishSyncNotice(
      context,
      'info',
      'Something you edited had been deleted on another device.',
    );
  }
}

export function announceRemoval(context: SyncContext, groupName: string): void {
  publishSyncNotice(
    context,
    'info',
    `“${groupName}” is no longer shared with you.`,
  );
}
