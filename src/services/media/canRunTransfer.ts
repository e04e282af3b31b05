import { isPremium, type Stores } from 'src/store/createStores';
import { getPhoto, getRole } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { Transfer } from './transferTable';

/** False while the server would refuse, so that waiting consumes no retry. */
export function canRunTransfer(
  stores: Stores,
  workspace: Workspace,
  { photoId, status }: Transfer,
): boolean {
  const photo = getPhoto(workspace, photoId);
  if (!photo) {
    return false;
  }
  const role = getRole(workspace, photo.groupId);
  const isGroupSyncing =
    isPremium(stores) &&
    !workspace.metadata.getState().pausedGroupIds.includes(photo.groupId);
  if (status === 'pendingDownload') {
    return isGroupSyncing || role === 'owner';
  }
  return (
    status === 'pendingUpload' &&
    photo.remoteKey === null &&
    isGroupSyncing &&
    role !== 'viewer' &&
    workspace.records.tables.photos.getEntry(photoId)!.hasSynced
  );
}
