import { compact } from 'es-toolkit';
import { clampEditTimestamps, mergeRecord } from 'src/domain/sync/mergeRecord';
import type { Timestamp } from 'src/types/common';
import type {
  ChangeOutcome,
  ChangeRecord,
  PendingChange,
  RecordResult,
  RecordVersion,
} from 'src/types/sync';
import { parseChangePayload } from './changeSchemas';
import type { GroupTransaction } from './syncStorage';
import { loadWorkingSet, type WorkingSet } from './workingSet';

type ChildRecord = ChangeRecord['record'];

/** A deleted parent counts: its children are purged with it. */
function hasParent(workingSet: WorkingSet, record: ChildRecord): boolean {
  if ('projectId' in record) {
    return workingSet.getVersion('projects', record.projectId) !== undefined;
  }
  if ('issueId' in record) {
    return workingSet.getVersion('issues', record.issueId) !== undefined;
  }
  return true;
}

/** Sets the fields of a new record that the server decides. */
function addServerFields(
  workingSet: WorkingSet,
  record: ChildRecord,
  authorId: string,
): ChildRecord {
  if (!('projectId' in record)) {
    return record;
  }
  const number = workingSet.assignIssueNumber(record.projectId, record.number);
  return { ...record, number, createdBy: authorId };
}

function removeDeletedAssignee(
  workingSet: WorkingSet,
  record: ChildRecord,
): ChildRecord {
  if (!('assigneeId' in record) || record.assigneeId === null) {
    return record;
  }
  const assignee = workingSet.getVersion('assignees', record.assigneeId);
  return assignee && !assignee.record.deleted
    ? record
    : { ...record, assigneeId: null };
}

/** Keeps `editedAt`, so that a concurrent reassignment still wins. */
function unassignIssue(
  workingSet: WorkingSet,
  { record, editedAt }: RecordVersion<'issues'>,
): void {
  workingSet.setVersion('issues', {
    record: { ...record, assigneeId: null },
    editedAt,
  });
}

function applyRecord(
  workingSet: WorkingSet,
  changeRecord: ChangeRecord,
  authorId: string,
  now: Timestamp,
): RecordResult {
  const { collection, hasSynced } = changeRecord;
  const record = removeDeletedAssignee(workingSet, changeRecord.record);
  const editedAt = clampEditTimestamps(changeRecord.editedAt, now);
  const storedVersion = workingSet.getVersion(collection, record.id);
  if (!storedVersion && (hasSynced || workingSet.isPurged(record.id))) {
    return 'purged';
  }
  if (!storedVersion && !hasParent(workingSet, record)) {
    return 'missing_parent';
  }
  // Written even when the merge changes nothing, so that the author pulls it.
  workingSet.setVersion(
    collection,
    storedVersion
      ? mergeRecord(collection, storedVersion, { record, editedAt })
      : { record: addServerFields(workingSet, record, authorId), editedAt },
  );
  if (collection === 'assignees' && record.deleted) {
    for (const issue of workingSet.listAssignedIssues(record.id)) {
      unassignIssue(workingSet, issue);
    }
  }
  return 'applied';
}

/**
 * Merges a change into the group's records. The caller has checked the
 * author's access. Applying a change twice leaves the same field values.
 */
export async function applyChange(
  transaction: GroupTransaction,
  groupId: string,
  { ownerId, payload }: PendingChange,
  now: Timestamp,
): Promise<ChangeOutcome> {
  const changeRecords = parseChangePayload(payload, groupId);
  if (!changeRecords) {
    return { status: 'malformed' };
  }
  const workingSet = await loadWorkingSet(
    transaction,
    compact(changeRecords),
    now,
  );
  const results = changeRecords.map(changeRecord =>
    changeRecord
      ? applyRecord(workingSet, changeRecord, ownerId, now)
      : 'invalid',
  );
  workingSet.writeChangedDocuments();
  return { status: 'processed', results };
}
