import {
  CHILD_COLLECTION_NAMES,
  INITIAL_SYNC_STATE,
} from 'src/domain/sync/documents';
import { createStoredValue } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { ChildCollectionName, SyncStateDocument } from 'src/types/sync';

/** The `updatedAt` of the last pulled record of each collection. */
export interface GroupCursor extends Record<ChildCollectionName, Timestamp> {
  /** The device has missed no deletion up to this `updatedAt`. */
  deletionsThrough: Timestamp;
}

export interface SyncCursors {
  getCursor(groupId: string): GroupCursor;
  updateCursor(groupId: string, changes: Partial<GroupCursor>): void;
  /** Makes the next pull read the whole group. */
  resetCursor(groupId: string): void;
}

const INITIAL_CURSOR: GroupCursor = {
  ...INITIAL_SYNC_STATE.collectionUpdatedAt,
  deletionsThrough: 0,
};

export function isCursorCurrent(
  cursor: GroupCursor,
  state: SyncStateDocument,
): boolean {
  return (
    cursor.deletionsThrough >= state.updatedAt &&
    CHILD_COLLECTION_NAMES.every(
      collection => cursor[collection] >= state.collectionUpdatedAt[collection],
    )
  );
}

/** No backup includes the cursors, so a restored device pulls everything. */
export function loadSyncCursors({ storage }: Workspace): SyncCursors {
  const cursors = createStoredValue<Record<string, GroupCursor | undefined>>(
    storage,
    'syncCursors',
    {},
  );

  function getCursor(groupId: string): GroupCursor {
    return cursors.getState()[groupId] ?? INITIAL_CURSOR;
  }

  return {
    getCursor,
    updateCursor: (groupId, changes) =>
      cursors.update({ [groupId]: { ...getCursor(groupId), ...changes } }),
    resetCursor: groupId => cursors.update({ [groupId]: undefined }),
  };
}
