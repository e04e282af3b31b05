import { getDerivedRootDirectory } from 'src/services/photos/photoPaths';
import type { ServiceContext } from 'src/services/serviceContext';
import { getStagingDirectory } from 'src/services/staging';
import { isPremium } from 'src/store/createStores';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';

/**
 * iOS backs up everything in the document directory that is not flagged, and a
 * directory's flag covers whatever is later created inside it.
 *
 * A signed-out account's workspace cannot change, so it keeps its flag: its
 * originals stay in the backup for as long as its snapshot does.
 */
export async function applyExclusionFlags({
  adapters: { files, system },
  stores,
}: ServiceContext): Promise<void> {
  if (system.platform !== 'ios') {
    return;
  }
  const { documentDirectory } = files;
  const workspace = stores.workspaces.getActive();
  const isExcludedByDirectory = {
    [`${documentDirectory}/mmkv`]: true,
    [`${documentDirectory}/settings`]: true,
    [getStagingDirectory(files)]: true,
    [`${documentDirectory}/workspaces/${LOCAL_WORKSPACE_ID}`]: true,
    // This replaces the previous flag when the local workspace is active.
    [workspace.directory]: !isPremium(stores),
    [getDerivedRootDirectory(workspace)]: true,
  };
  for (const [directory, isExcluded] of Object.entries(isExcludedByDirectory)) {
    await files.setExcludedFromBackup(directory, isExcluded);
  }
}
