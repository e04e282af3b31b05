import { isEqual, mapValues, pickBy } from 'es-toolkit';
import type { Timestamp } from 'src/types/common';
import type {
  CollectionName,
  EntryOf,
  RecordsByCollection,
} from 'src/types/records';
import { FIELD_GROUPS } from './fieldGroups';

/** Exceeds `previous` even when the clock has moved backwards. */
function createEditTimestamp(now: Timestamp, previous: number): number {
  return Math.max(Math.floor(now), Math.floor(previous) + 1) + Math.random();
}

export function createEntry<C extends CollectionName>(
  collection: C,
  record: RecordsByCollection[C],
  now: Timestamp,
): EntryOf<C> {
  const editTimestamp = createEditTimestamp(now, 0);
  return {
    record,
    editedAt: mapValues(FIELD_GROUPS[collection], () => editTimestamp),
    syncState: 'dirty',
    hasSynced: false,
  };
}

/** Returns `entry` itself when `changes` alters nothing. */
export function editEntry<C extends CollectionName>(
  collection: C,
  entry: EntryOf<C>,
  changes: Partial<RecordsByCollection[C]>,
  now: Timestamp,
): EntryOf<C> {
  const record = { ...entry.record, ...changes };
  if (isEqual(record, entry.record)) {
    return entry;
  }
  const editedAt = { ...entry.editedAt };
  const fieldGroups: Record<string, (keyof RecordsByCollection[C])[]> =
    FIELD_GROUPS[collection];
  for (const [name, fields] of Object.entries(fieldGroups)) {
    if (fields.some(field => !isEqual(record[field], entry.record[field]))) {
      editedAt[name] = createEditTimestamp(now, editedAt[name] ?? 0);
    }
  }
  return {
    ...entry,
    record: { ...record, updatedAt: now },
    editedAt,
    syncState: 'dirty',
  };
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function getChangedFields<T extends object>(
  initialValues: T,
  values: T,
): Partial<T> {
  return pickBy(
    values,
    (value, field) => !isEqual(value, initialValues[field as keyof T]),
  );
}
