import { purgeRecord } from 'src/services/purgeRecord';
import type { SyncContext } from './syncContext';
import { listRefusedEntries, setSyncState } from './unsentEntries';

/**
 * Removes the refused records that the server never had, and makes the next
 * pull replace the others. It never removes a whole group.
 */
export async function discardRefusedEntries(
  context: SyncContext,
): Promise<void> {
  const { workspace, cursors } = context;
  for (const refused of listRefusedEntries(workspace)) {
    cursors.resetCursor(refused.groupId);
    if (refused.entry.hasSynced) {
      setSyncState(workspace, [refused], 'synced');
    } else if (refused.collection !== 'groups') {
      await purgeRecord(context, workspace, refused);
    }
  }
}
