import type { Workspace } from 'src/store/workspace';
import type { FileSystem } from 'src/types/device';
import { listBackup } from './backupFiles';
import { importEntry } from './importSnapshot';
import { isEntryItem } from './snapshotFormat';
import { loadSnapshot } from './snapshotReader';

/**
 * Puts back the last snapshot's version of the quarantined records, whose
 * storage keys are `keys`. Without its parent, a record is not visible.
 */
export async function recoverRecords(
  files: FileSystem,
  workspace: Workspace,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const listing = await listBackup(files, workspace.id);
  if (listing.snapshots.length === 0) {
    return;
  }
  const keySet = new Set(keys);
  const { items } = await loadSnapshot(files, listing);
  for (const item of items.filter(isEntryItem)) {
    if (keySet.has(`${item.kind}:${item.value.record.id}`)) {
      importEntry(workspace, item);
    }
  }
}
