import type { BaseRecord, RecordEntry } from 'src/types/records';

/** The in-memory entries of one collection, indexed by id and by parent id. */
export interface RecordTable<T extends BaseRecord> {
  /** Includes tombstones. */
  getEntry(id: string): RecordEntry<T> | undefined;
  /** Includes tombstones. */
  listEntries(): RecordEntry<T>[];
  /** Includes tombstones. */
  listChildEntries(parentId: string): RecordEntry<T>[];
  /** Excludes tombstones, but does not check the record's ancestors. */
  getRecord(id: string): T | undefined;
  /** Excludes tombstones. Returns the same array until a child changes. */
  listChildren(parentId: string): readonly T[];
}

export interface WritableRecordTable<T extends BaseRecord>
  extends RecordTable<T> {
  setEntry(entry: RecordEntry<T>): void;
  removeEntry(id: string): void;
}

/** A write takes constant time; the sorted list of a parent is built on read. */
export function createRecordTable<T extends BaseRecord>(
  getParentId: (record: T) => string,
  compareRecords: (first: T, second: T) => number,
): WritableRecordTable<T> {
  const entries = new Map<string, RecordEntry<T>>();
  const parents = new Map<
    string,
    { childIds: string[]; sortedChildren: readonly T[] | null }
  >();
  const noChildren: readonly T[] = [];

  function listChildEntries(parentId: string): RecordEntry<T>[] {
    const childIds = parents.get(parentId)?.childIds ?? [];
    return childIds.map(id => entries.get(id)!);
  }

  return {
    getEntry: id => entries.get(id),
    listEntries: () => [...entries.values()],
    listChildEntries,
    getRecord(id) {
      const record = entries.get(id)?.record;
      return record?.deleted ? undefined : record;
    },
    listChildren(parentId) {
      const parent = parents.get(parentId);
      if (!parent) {
        return noChildren;
      }
      parent.sortedChildren ??= listChildEntries(parentId)
        .map(entry => entry.record)
        .filter(record => !record.deleted)
        .sort(compareRecords);
      return parent.sortedChildren;
    },
    setEntry(entry) {
      const { id } = entry.record;
      const parentId = getParentId(entry.record);
      let parent = parents.get(parentId);
      if (!parent) {
        parent = { childIds: [], sortedChildren: null };
        parents.set(parentId, parent);
      }
      if (!entries.has(id)) {
        parent.childIds.push(id);
      }
      parent.sortedChildren = null;
      entries.set(id, entry);
    },
    removeEntry(id) {
      const entry = entries.get(id);
      if (!entry) {
        return;
      }
      const parent = parents.get(getParentId(entry.record))!;
      parent.childIds.splice(parent.childIds.indexOf(id), 1);
      parent.sortedChildren = null;
      entries.delete(id);
    },
  };
}
