import PQueue from 'p-queue';
import { getRemainingRetryDelay } from 'src/domain/media';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { getPhoto } from 'src/store/queries';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Workspace } from 'src/store/workspace';
import { canRunTransfer } from './canRunTransfer';
import type { PhotoTransfers } from './photoTransfers';
import type { Transfer, TransferTable } from './transferTable';
import { startTransferTracker } from './transferTracker';

export const TRANSFER_CONCURRENCY = 3;

export interface TransferQueue extends Pick<TransferTable, 'getCounts'> {
  retryTransfers(projectId: string): void;
  stop(): void;
}

/** Runs and retries the transfers of one workspace until it is stopped. */
export function startTransferQueue(
  { adapters, stores }: ServiceContext,
  workspace: Workspace,
  photoTransfers: PhotoTransfers,
  onCountsChange: () => void,
): TransferQueue {
  const { clock, files, lifecycle, network } = adapters;
  const queue = new PQueue({ concurrency: TRANSFER_CONCURRENCY });
  const queuedPhotoIds = new Set<string>();
  const runningPhotoIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let interruptionCount = 0;
  let isStopped = false;

  const tracker = startTransferTracker(files, workspace, photoIds => {
    photoIds.forEach(scheduleTransfer);
    onCountsChange();
  });

  function findRunnableTransfer(photoId: string): Transfer | undefined {
    const transfer = tracker.getTransfer(photoId);
    const isRunnable =
      transfer &&
      !isStopped &&
      network.isConnected() &&
      canRunTransfer(stores, workspace, transfer);
    return isRunnable ? transfer : undefined;
  }

  /** Uploads run first, then the downloads of the project last opened. */
  function getPriority({ status, projectId }: Transfer): number {
    if (status === 'pendingUpload') {
      return 2;
    }
    return projectId === workspace.metadata.getState().lastProjectId ? 1 : 0;
  }

  async function attemptTransfer(transfer: Transfer): Promise<void> {
    const { photoId, status, failure } = transfer;
    const photo = getPhoto(workspace, photoId)!;
    const initialInterruptionCount = interruptionCount;
    try {
      if (status === 'pendingUpload') {
        await photoTransfers.uploadOriginal(workspace, photo);
      } else {
        await photoTransfers.downloadOriginal(workspace, photo);
        tracker.markDownloaded(photoId);
      }
    } catch (error) {
      if (!isStopped && interruptionCount === initialInterruptionCount) {
        tracker.setFailure(photoId, {
          attemptCount: (failure?.attemptCount ?? 0) + 1,
          failedAt: clock.now(),
          errorText: String(error),
        });
      }
    }
  }

  async function runTransfer(photoId: string): Promise<void> {
    queuedPhotoIds.delete(photoId);
    const transfer = findRunnableTransfer(photoId);
    if (!transfer) {
      return;
    }
    runningPhotoIds.add(photoId);
    try {
      await attemptTransfer(transfer);
    } finally {
      runningPhotoIds.delete(photoId);
    }
    scheduleTransfer(photoId);
  }

  function scheduleTransfer(photoId: string): void {
    clearTimeout(retryTimers.get(photoId));
    retryTimers.delete(photoId);
    const isScheduled =
      queuedPhotoIds.has(photoId) || runningPhotoIds.has(photoId);
    const transfer = isScheduled ? undefined : findRunnableTransfer(photoId);
    if (!transfer) {
      return;
    }
    const { failure } = transfer;
    const delayMs = failure ? getRemainingRetryDelay(failure, clock.now()) : 0;
    if (delayMs > 0) {
      const timer = setTimeout(() => scheduleTransfer(photoId), delayMs);
      retryTimers.set(photoId, timer);
      return;
    }
    queuedPhotoIds.add(photoId);
    const priority = getPriority(transfer);
    runInBackground(`runTransfer photoId=${photoId}`, () =>
      queue.add(() => runTransfer(photoId), { priority }),
    );
  }

  function rebuildQueue(): void {
    queue.clear();
    queuedPhotoIds.clear();
    tracker.listTransfers().forEach(({ photoId }) => scheduleTransfer(photoId));
  }

  // An attempt that overlaps a disconnection, or a suspension of the app in the
  // background, consumes no retry.
  function handleInterruption(): void {
    interruptionCount += 1;
    rebuildQueue();
  }

  const unsubscribe = combineSubscriptions([
    network.subscribe(handleInterruption),
    lifecycle.subscribe(handleInterruption),
    stores.session.subscribe(rebuildQueue),
    workspace.memberships.subscribe(rebuildQueue),
    workspace.metadata.subscribe(rebuildQueue),
  ]);

  return {
    getCounts: tracker.getCounts,
    retryTransfers(projectId) {
      for (const transfer of tracker.listTransfers()) {
        if (transfer.projectId === projectId && transfer.failure) {
          tracker.setFailure(transfer.photoId, undefined);
        }
      }
    },
    stop() {
      isStopped = true;
      unsubscribe();
      tracker.stop();
      queue.clear();
      retryTimers.forEach(timer => clearTimeout(timer));
    },
  };
}
