import { mapValues, pick } from 'es-toolkit';
import { FIELD_GROUPS } from 'src/domain/fieldGroups';
import type { Timestamp } from 'src/types/common';
import type {
  CollectionName,
  EditTimestamps,
  EntryOf,
  RecordsByCollection,
} from 'src/types/records';
import type { RecordVersion } from 'src/types/sync';

/**
 * Keeps the later edit of each field group, and a deletion from either side.
 * Ties and the fields set at creation come from `serverVersion`, which is
 * returned itself when `deviceVersion` adds nothing.
 */
export function mergeRecord<C extends CollectionName>(
  collection: C,
  serverVersion: RecordVersion<C>,
  deviceVersion: RecordVersion<C>,
): RecordVersion<C> {
  if (serverVersion.record.deleted) {
    return serverVersion;
  }
  let { record, editedAt } = serverVersion;
  const fieldGroups: Record<string, (keyof RecordsByCollection[C])[]> =
    FIELD_GROUPS[collection];
  for (const [name, fields] of Object.entries(fieldGroups)) {
    if (deviceVersion.editedAt[name] > editedAt[name]) {
      record = { ...record, ...pick(deviceVersion.record, fields) };
      editedAt = { ...editedAt, [name]: deviceVersion.editedAt[name] };
    }
  }
  if (deviceVersion.record.deleted) {
    record = { ...record, deleted: true };
  }
  return record === serverVersion.record ? serverVersion : { record, editedAt };
}

/** Returns the entry to store for a pulled version, keeping unsent edits. */
export function mergeEntry<C extends CollectionName>(
  collection: C,
  serverVersion: RecordVersion<C>,
  entry: EntryOf<C> | undefined,
): EntryOf<C> {
  if (entry && entry.syncState !== 'synced') {
    const merged = mergeRecord(collection, serverVersion, entry);
    if (merged !== serverVersion) {
      return { ...merged, syncState: entry.syncState, hasSynced: true };
    }
  }
  return { ...serverVersion, syncState: 'synced', hasSynced: true };
}

/** Moves timestamps after `now` back to `now`, keeping their tie-breakers. */
export function clampEditTimestamps(
  editedAt: EditTimestamps,
  now: Timestamp,
): EditTimestamps {
  return mapValues(editedAt, timestamp =>
    Math.floor(timestamp) > now ? now + (timestamp % 1) : timestamp,
  );
}
