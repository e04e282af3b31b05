import { uniq } from 'es-toolkit';
import { decodeDocument, encodeDocument } from 'src/domain/sync/documents';
import type { Timestamp } from 'src/types/common';
import type {
  ChangeRecord,
  ChildCollectionName,
  RecordDocument,
  RecordVersion,
} from 'src/types/sync';
import {
  getIssueCounterPath,
  getPurgeMarkerPath,
  readSyncState,
  SYNC_STATE_PATH,
  type GroupTransaction,
} from './syncStorage';

interface IssueCounter {
  maxIssueNumber: number;
}

/** The documents that a change needs, read in advance and edited in memory. */
export interface WorkingSet {
  getVersion<C extends ChildCollectionName>(
    collection: C,
    id: string,
  ): RecordVersion<C> | undefined;
  /** Gives the record the group's next `updatedAt`. */
  setVersion<C extends ChildCollectionName>(
    collection: C,
    version: RecordVersion<C>,
  ): void;
  isPurged(id: string): boolean;
  /** Complete only for an assignee that the change deletes. */
  listAssignedIssues(assigneeId: string): RecordVersion<'issues'>[];
  assignIssueNumber(projectId: string, proposedNumber: number): number;
  writeChangedDocuments(): void;
}

function listRequiredPaths({ collection, record }: ChangeRecord): string[] {
  const paths = [`${collection}/${record.id}`];
  if ('issueId' in record) {
    paths.push(`issues/${record.issueId}`);
  }
  if ('projectId' in record) {
    paths.push(
      `projects/${record.projectId}`,
      getIssueCounterPath(record.projectId),
    );
  }
  if ('assigneeId' in record && record.assigneeId) {
    paths.push(`assignees/${record.assigneeId}`);
  }
  return paths;
}

async function readPurgedIds(
  transaction: GroupTransaction,
  changeRecords: ChangeRecord[],
): Promise<string[]> {
  const ids = changeRecords
    .filter(({ hasSynced }) => !hasSynced)
    .map(({ record }) => record.id);
  const markers = await transaction.readDocuments(ids.map(getPurgeMarkerPath));
  return ids.filter((_id, index) => markers[index] !== undefined);
}

export async function loadWorkingSet(
  transaction: GroupTransaction,
  changeRecords: ChangeRecord[],
  now: Timestamp,
): Promise<WorkingSet> {
  const paths = uniq(changeRecords.flatMap(listRequiredPaths));
  const deletedAssignees = changeRecords.filter(
    ({ collection, record }) => collection === 'assignees' && record.deleted,
  );
  const [storedState, storedDocuments, ...assignedIssues] = await Promise.all([
    readSyncState(transaction),
    transaction.readDocuments<object>(paths),
    ...deletedAssignees.map(({ record }) =>
      transaction.findRecords('issues', 'assigneeId', record.id),
    ),
  ]);
  const purgedIds =
    storedState.purgeCutoffAt > 0
      ? await readPurgedIds(transaction, changeRecords)
      : [];
  const documents = new Map(
    paths.map((path, index) => [path, storedDocuments[index]]),
  );
  for (const issue of assignedIssues.flat()) {
    documents.set(`issues/${issue.id}`, issue);
  }
  const changedDocuments = new Map<string, object>();
  let state = storedState;

  function setDocument(path: string, document: object): void {
    documents.set(path, document);
    changedDocuments.set(path, document);
  }

  return {
    getVersion<C extends ChildCollectionName>(collection: C, id: string) {
      const document = documents.get(`${collection}/${id}`);
      return (
        document && decodeDocument(collection, document as RecordDocument<C>)
      );
    },
    setVersion(collection, version) {
      // Unique and increasing, so that a cursor never skips a record.
      const updatedAt = Math.max(now, state.updatedAt + 1);
      state = {
        ...state,
        updatedAt,
        collectionUpdatedAt: {
          ...state.collectionUpdatedAt,
          [collection]: updatedAt,
        },
      };
      setDocument(SYNC_STATE_PATH, state);
      setDocument(`${collection}/${version.record.id}`, {
        ...encodeDocument(collection, version),
        updatedAt,
      });
    },
    isPurged: id => purgedIds.includes(id),
    listAssignedIssues: assigneeId =>
      ([...documents.values()] as RecordDocument<'issues'>[])
        .filter(document => document?.assigneeId === assigneeId)
        .map(document => decodeDocument('issues', document)),
    assignIssueNumber(projectId, proposedNumber) {
      const path = getIssueCounterPath(projectId);
      const counter = documents.get(path) as IssueCounter | undefined;
      const maxIssueNumber = Math.max(
        proposedNumber,
        (counter?.maxIssueNumber ?? 0) + 1,
      );
      setDocument(path, { maxIssueNumber });
      return maxIssueNumber;
    },
    writeChangedDocuments: () =>
      changedDocuments.forEach((document, path) =>
        transaction.writeDocument(path, document),
      ),
  };
}
