import { omit } from 'es-toolkit';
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

interface StoredCursors {
  cursorsByGroupId: Record<string, GroupCursor>;
  quarantinedCount: number;
}

const STORAGE_KEY = 'syncCursors';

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
  const stored = createStoredValue<StoredCursors>(storage, STORAGE_KEY, {
    cursorsByGroupId: {},
    quarantinedCount: 0,
  });
  // Pulling everything again replaces a record that has become unreadable.
  const quarantinedCount = storage.listQuarantinedValues().length;
  let cursorsByGroupId =
    stored.getState().quarantinedCount === quarantinedCount
      ? stored.getState().cursorsByGroupId
      : {};

  function getCursor(groupId: string): GroupCursor {
    return cursorsByGroupId[groupId] ?? INITIAL_CURSOR;
  }

  function saveCursors(cursors: Record<string, GroupCursor>): void {
    stored.update({ cursorsByGroupId: cursors, quarantinedCount });
    cursorsByGroupId = cursors;
  }

  return {
    getCursor,
    updateCursor: (groupId, changes) =>
      saveCursors({
        ...cursorsByGroupId,
        [groupId]: { ...getCursor(groupId), ...changes },
      }),
    resetCursor: groupId => saveCursors(omit(cursorsByGroupId, [groupId])),
  };
}

/** Makes the workspace's next sync session pull everything. */
export function removeSyncCursors({ storage }: Workspace): void {
  storage.removeValue(STORAGE_KEY);
}
