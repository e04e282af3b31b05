import { partition } from 'es-toolkit';
import { purgeRecord } from 'src/services/purgeRecord';
import type { SyncContext } from './syncContext';
import { listRefusedEntries } from './unsentEntries';

/**
 * Removes the refused records that the server never had, and makes the next
 * pull replace the others. It never removes a whole group.
 */
export async function discardRefusedEntries(
  context: SyncContext,
): Promise<void> {
  const { workspace, cursors } = context;
  const [editedEntries, newEntries] = partition(
    listRefusedEntries(workspace),
    ({ entry }) => entry.hasSynced,
  );
  for (const { collection, groupId, entry } of editedEntries) {
    cursors.resetCursor(groupId);
    workspace.records.writeEntry(collection, {
      ...entry,
      // Cleanup would remove the photo files beneath a synced tombstone.
      record: { ...entry.record, deleted: false },
      syncState: 'synced',
    });
  }
  for (const refused of newEntries) {
    cursors.resetCursor(refused.groupId);
    if (refused.collection !== 'groups') {
      await purgeRecord(context, workspace, refused);
    }
  }
}
