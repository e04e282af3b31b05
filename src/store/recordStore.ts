import { createStore } from 'zustand/vanilla';
import { isEntry } from 'src/domain/entryShape';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import { compareText } from 'src/domain/text';
import type {
  Assignee,
  CollectionName,
  EntryOf,
  Group,
  Issue,
  Photo,
  Project,
  RecordsByCollection,
} from 'src/types/records';
import type { JsonStorage } from './jsonStorage';
import {
  createRecordTable,
  type RecordTable,
  type WritableRecordTable,
} from './recordTable';
import type { ReadonlyStore } from './storedValue';

/** The parent id of every group. */
export const ROOT_ID = 'root';

export type RecordTables = {
  [C in CollectionName]: RecordTable<RecordsByCollection[C]>;
};

type WritableRecordTables = {
  [C in CollectionName]: WritableRecordTable<RecordsByCollection[C]>;
};

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RecordStoreState {
  /** Increases with every write or batch of writes. */
  revision: number;
  /** The records that this revision wrote or removed. */
  changedKeys: readonly RecordKey[];
}

export interface RecordStore extends ReadonlyStore<RecordStoreState> {
  tables: RecordTables;
  /** Persists `entry` as given. User edits go through the store actions. */
  writeEntry<C extends CollectionName>(collection: C, entry: EntryOf<C>): void;
  /** Removes one entry without leaving a tombstone. */
  removeEntry(collection: CollectionName, id: string): void;
  /** Notifies subscribers once for all of `write`. It is not a transaction. */
  runBatch(write: () => void): void;
  /** Tombstones count, so that a deleted issue's number is never reused. */
  getNextIssueNumber(projectId: string): number;
}

function compareNames(
  first: { name: string },
  second: { name: string },
): number {
  return compareText(first.name, second.name);
}

function createTables(): WritableRecordTables {
  return {
    groups: createRecordTable<Group>(() => ROOT_ID, compareNames),
    projects: createRecordTable<Project>(
      project => project.groupId,
      compareNames,
    ),
    assignees: createRecordTable<Assignee>(
      assignee => assignee.groupId,
      compareNames,
    ),
    issues: createRecordTable<Issue>(
      issue => issue.projectId,
      (first, second) => first.number - second.number,
    ),
    photos: createRecordTable<Photo>(
      photo => photo.issueId,
      (first, second) =>
        first.order - second.order || first.createdAt - second.createdAt,
    ),
  };
}

/** `keysByPrefix` lists the stored keys of the form `{collection}:{id}`. */
export function loadRecordStore(
  storage: JsonStorage,
  keysByPrefix: Partial<Record<string, string[]>>,
): RecordStore {
  const tables = createTables();
  const { setState, ...store } = createStore<RecordStoreState>(() => ({
    revision: 0,
    changedKeys: [],
  }));
  let pendingKeys: RecordKey[] = [];
  let batchDepth = 0;
  const maxIssueNumbers = new Map<string, number>();

  function getMaxIssueNumber(projectId: string): number {
    return (
      maxIssueNumbers.get(projectId) ??
      tables.issues
        .listChildEntries(projectId)
        .reduce((max, entry) => Math.max(max, entry.record.number), 0)
    );
  }

  function trackIssueNumber({ projectId, number }: Issue): void {
    maxIssueNumbers.set(
      projectId,
      Math.max(getMaxIssueNumber(projectId), number),
    );
  }

  function loadCollection<C extends CollectionName>(collection: C): void {
    const table = tables[collection];
    const isValid = (value: unknown): boolean => isEntry(collection, value);
    keysByPrefix[collection]?.forEach(key => {
      const entry = storage.readValue<EntryOf<C>>(key, isValid);
      if (entry) {
        table.setEntry(entry);
      }
    });
  }

  function runBatch(write: () => void): void {
    batchDepth += 1;
    try {
      write();
    } finally {
      batchDepth -= 1;
      if (batchDepth === 0 && pendingKeys.length > 0) {
        const changedKeys = pendingKeys;
        pendingKeys = [];
        setState(({ revision }) => ({ revision: revision + 1, changedKeys }));
      }
    }
  }

  COLLECTION_NAMES.forEach(loadCollection);

  return {
    ...store,
    tables,
    runBatch,
    getNextIssueNumber: projectId => getMaxIssueNumber(projectId) + 1,
    writeEntry: (collection, entry) =>
      runBatch(() => {
        storage.writeValue(`${collection}:${entry.record.id}`, entry);
        tables[collection].setEntry(entry);
        if (collection === 'issues') {
          trackIssueNumber(entry.record as Issue);
        }
        pendingKeys.push({ collection, id: entry.record.id });
      }),
    removeEntry: (collection, id) =>
      runBatch(() => {
        storage.removeValue(`${collection}:${id}`);
        tables[collection].removeEntry(id);
        pendingKeys.push({ collection, id });
      }),
  };
}
