import { uniq } from 'es-toolkit';
import PQueue from 'p-queue';
import { hasErrorCode } from 'src/domain/errors';
import { hasExhaustedRetries, type TransferFailure } from 'src/domain/media';
import {
  getOriginalPath,
  getOriginalsDirectory,
  getPhotoFileName,
} from 'src/services/photos/photoPaths';
import { listRecordTree } from 'src/services/purgeRecord';
import { runInBackground } from 'src/services/runInBackground';
import { getIssue } from 'src/store/queries';
import type { RecordKey } from 'src/store/recordStore';
import type { Workspace } from 'src/store/workspace';
import type { FileSystem } from 'src/types/device';
import type { TransferStatus } from 'src/types/media';
import type { Photo } from 'src/types/records';
import { readFailure, writeFailure } from './transferFailures';
import {
  createTransferTable,
  type Transfer,
  type TransferTable,
} from './transferTable';

export interface TransferTracker extends Omit<TransferTable, 'setTransfer'> {
  /** Records that the photo's original is now on the device. */
  markDownloaded(photoId: string): void;
  /** An undefined `failure` restores the transfer's retries. */
  setFailure(photoId: string, failure: TransferFailure | undefined): void;
  stop(): void;
}

function getStatus(
  photo: Photo,
  hasOriginal: boolean,
  failure: TransferFailure | undefined,
): TransferStatus {
  if (hasOriginal) {
    return hasExhaustedRetries(failure) ? 'failedUpload' : 'pendingUpload';
  }
  if (photo.remoteKey === null) {
    return 'unavailable';
  }
  return hasExhaustedRetries(failure) ? 'failedDownload' : 'pendingDownload';
}

/**
 * Tracks which originals of `workspace` need a transfer. It lists the files
 * once, and afterwards inspects only the photos below a changed record.
 */
export function startTransferTracker(
  files: FileSystem,
  workspace: Workspace,
  onChange: (photoIds: string[]) => void,
): TransferTracker {
  const { tables } = workspace.records;
  const table = createTransferTable();
  const hasOriginalById = new Map<string, boolean>();
  const inspectionQueue = new PQueue({ concurrency: 1 });

  function findTransfer(photoId: string): Transfer | undefined {
    const photo = tables.photos.getRecord(photoId);
    const issue = photo && getIssue(workspace, photo.issueId);
    const hasOriginal = hasOriginalById.get(photoId) === true;
    if (!photo || !issue || (hasOriginal && photo.remoteKey !== null)) {
      return undefined;
    }
    const failure =
      table.getTransfer(photoId)?.failure ?? readFailure(workspace, photoId);
    return {
      photoId,
      issueId: issue.id,
      projectId: issue.projectId,
      status: getStatus(photo, hasOriginal, failure),
      failure,
    };
  }

  function updateTransfers(photoIds: string[]): void {
    for (const photoId of photoIds) {
      const transfer = findTransfer(photoId);
      if (!transfer && table.getTransfer(photoId)?.failure) {
        writeFailure(workspace, photoId, undefined);
      }
      table.setTransfer(photoId, transfer);
    }
    onChange(photoIds);
  }

  async function inspectAllPhotos(): Promise<void> {
    // The ids are read first, because a file is written before its record.
    const photoIds = tables.photos.listEntries().map(entry => entry.record.id);
    const originals = await files.listDirectory(
      getOriginalsDirectory(workspace),
    );
    const fileNames = new Set(originals.map(file => file.name));
    photoIds.forEach(id =>
      hasOriginalById.set(id, fileNames.has(getPhotoFileName(id))),
    );
    updateTransfers(photoIds);
  }

  async function inspectPhotos(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      if (!tables.photos.getEntry(photoId)) {
        hasOriginalById.delete(photoId);
      } else if (!hasOriginalById.has(photoId)) {
        const path = getOriginalPath(workspace, photoId);
        hasOriginalById.set(photoId, await files.exists(path));
      }
    }
    updateTransfers(photoIds);
  }

  function enqueueInspection(inspect: () => Promise<void>): void {
    runInBackground('inspectPhotos', () => inspectionQueue.add(inspect));
  }

  function listPhotoIds(key: RecordKey): string[] {
    return listRecordTree(tables, key)
      .filter(({ collection }) => collection === 'photos')
      .map(({ id }) => id);
  }

  enqueueInspection(inspectAllPhotos);
  const unsubscribe = workspace.records.subscribe(({ changedKeys }) => {
    const photoIds = uniq(changedKeys.flatMap(listPhotoIds));
    if (photoIds.length > 0) {
      // A new photo counts as absent until inspected, and so never as ready.
      const newPhotoIds = photoIds.filter(id => !hasOriginalById.has(id));
      for (const id of newPhotoIds) {
        table.setTransfer(id, findTransfer(id));
      }
      // The counts have changed, but no transfer may start before the inspection.
      onChange([]);
      enqueueInspection(() => inspectPhotos(photoIds));
    }
  });

  return {
    ...table,
    markDownloaded(photoId) {
      if (tables.photos.getEntry(photoId)) {
        hasOriginalById.set(photoId, true);
        updateTransfers([photoId]);
      }
    },
    setFailure(photoId, failure) {
      const transfer = table.getTransfer(photoId);
      if (!transfer) {
        return;
      }
      try {
        writeFailure(workspace, photoId, failure);
      } catch (error) {
        // On a full disk, the failure is counted in memory only.
        if (!hasErrorCode(error, 'storage_full')) {
          throw error;
        }
      }
      table.setTransfer(photoId, { ...transfer, failure });
      updateTransfers([photoId]);
    },
    stop() {
      unsubscribe();
      inspectionQueue.clear();
    },
  };
}
