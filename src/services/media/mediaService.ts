import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { AppError } from 'src/domain/errors';
import type { ServiceContext } from 'src/services/serviceContext';
import {
  listGroupIssues,
  listOwnedGroups,
  listPhotos,
} from 'src/store/queries';
import { ROOT_ID } from 'src/store/recordStore';
import type { ReadonlyStore } from 'src/store/storedValue';
import { subscribeInActiveWorkspace } from 'src/store/subscriptions';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';
import type { TransferCounts } from 'src/types/media';
import type { Photo } from 'src/types/records';
import { createPhotoTransfers } from './photoTransfers';
import {
  startTransferQueue,
  TRANSFER_CONCURRENCY,
  type TransferQueue,
} from './transferQueue';
import { NO_TRANSFERS } from './transferTable';

/** Moves originals between the active account's workspace and the MediaStore. */
export interface MediaService {
  /** Changes whenever a result of getTransferCounts may have changed. */
  updates: ReadonlyStore<{ revision: number }>;
  start(): Unsubscribe;
  /** `ancestorId` is the id of an issue or a project. */
  getTransferCounts(ancestorId: string): TransferCounts;
  /** Counts the originals that only this device has, failed uploads included. */
  countPendingUploads(projectId?: string): number;
  /** Runs a project's failed transfers again, each with all of its retries. */
  retryTransfers(projectId: string): void;
  /**
   * Downloads every uploaded original that the user's own groups lack. It needs
   * no premium, and rejects at the first failure.
   */
  downloadAllOriginals(): Promise<void>;
}

function listOwnedPhotos(workspace: Workspace): Photo[] {
  return listOwnedGroups(workspace)
    .flatMap(group => listGroupIssues(workspace, group.id))
    .flatMap(issue => listPhotos(workspace, issue.id));
}

export function createMediaService(
  context: ServiceContext<ServiceAdapters>,
): MediaService {
  const { stores } = context;
  const photoTransfers = createPhotoTransfers(context);
  const updates = createStore(() => ({ revision: 0 }));
  let queue: TransferQueue | undefined;

  function publishUpdate(): void {
    updates.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getTransferCounts(ancestorId: string): TransferCounts {
    return queue?.getCounts(ancestorId) ?? NO_TRANSFERS;
  }

  function startTransfers(workspace: Workspace): Unsubscribe {
    queue =
      workspace.id === LOCAL_WORKSPACE_ID
        ? undefined
        : startTransferQueue(context, workspace, photoTransfers, publishUpdate);
    publishUpdate();
    return () => queue?.stop();
  }

  return {
    updates,
    getTransferCounts,
    start: () => subscribeInActiveWorkspace(stores, startTransfers),
    retryTransfers: projectId => queue?.retryTransfers(projectId),
    countPendingUploads(projectId) {
      const { pendingUpload, failedUpload } = getTransferCounts(
        projectId ?? ROOT_ID,
      );
      return pendingUpload + failedUpload;
    },
    async downloadAllOriginals() {
      const workspace = stores.workspaces.getActive();
      const downloads = listOwnedPhotos(workspace)
        .filter(photo => photo.remoteKey !== null)
        .map(photo => () => photoTransfers.downloadOriginal(workspace, photo));
      const downloadQueue = new PQueue({ concurrency: TRANSFER_CONCURRENCY });
      try {
        await downloadQueue.addAll(downloads);
      } catch (error) {
        downloadQueue.clear();
        if (error instanceof AppError) {
          throw error;
        }
        throw new AppError(
          'download_failed',
          `cannot download every original of workspaceId=${workspace.id}: ${error}`,
          'Some photos could not be downloaded. Check your connection and try again.',
        );
      }
    },
  };
}
