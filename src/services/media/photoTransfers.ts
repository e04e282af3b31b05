import { getRemoteKey } from 'src/domain/media';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { getPhoto } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Photo } from 'src/types/records';

/** Single attempts. Each rejects when `workspace` is no longer active. */
export interface PhotoTransfers {
  uploadOriginal(workspace: Workspace, photo: Photo): Promise<void>;
  /** Succeeds at once when the original is already on the device. */
  downloadOriginal(workspace: Workspace, photo: Photo): Promise<void>;
}

export function createPhotoTransfers({
  actions,
  adapters: { files, mediaStore },
  photos,
  stores,
}: ServiceContext<ServiceAdapters>): PhotoTransfers {
  const downloadsByPath = new Map<string, Promise<void>>();

  function assertActive(workspace: Workspace): void {
    if (stores.workspaces.getActive() !== workspace) {
      throw new Error(`workspaceId=${workspace.id} is no longer active`);
    }
  }

  async function downloadMissingOriginal(
    workspace: Workspace,
    photo: Photo,
  ): Promise<void> {
    if (await files.exists(getOriginalPath(workspace, photo.id))) {
      return;
    }
    // The key is derived, so that a record cannot name another group's photo.
    const path = await mediaStore.download(getRemoteKey(photo));
    try {
      assertActive(workspace);
      await photos.addOriginal(workspace, photo.id, path);
    } catch (error) {
      await files.removePath(path);
      throw error;
    }
    if (workspace.records.tables.photos.getEntry(photo.id)) {
      photos.prepareImages(workspace, photo.id);
    } else {
      // The record was purged during the download.
      await photos.removePhotoFiles(workspace, photo.id);
    }
  }

  return {
    async uploadOriginal(workspace, photo) {
      const path = getOriginalPath(workspace, photo.id);
      const remoteKey = await mediaStore.upload(path, photo);
      assertActive(workspace);
      if (getPhoto(workspace, photo.id)) {
        actions.updatePhoto(photo.id, { remoteKey });
      } else {
        // The photo was deleted during the upload.
        runInBackground(`remove remoteKey=${remoteKey}`, () =>
          mediaStore.remove(remoteKey),
        );
      }
    },
    downloadOriginal(workspace, photo) {
      const path = getOriginalPath(workspace, photo.id);
      const download =
        downloadsByPath.get(path) ??
        downloadMissingOriginal(workspace, photo).finally(() =>
          downloadsByPath.delete(path),
        );
      downloadsByPath.set(path, download);
      return download;
    },
  };
}
