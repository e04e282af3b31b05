import { without } from 'es-toolkit';
import type { BackupInfo } from 'src/types/backup';
import type { FileInfo } from 'src/types/device';
import type { BackupContext } from './backupContext';
import {
  listBackup,
  listBackupWorkspaceIds,
  sumByteCounts,
} from './backupFiles';
import { reconcileCopies, type PhotoCopy } from './reducedCopies';

/** For all workspaces. Android Auto Backup uploads nothing above 25 MB. */
export const BACKUP_BUDGET_BYTE_COUNT = 20_000_000;

/** The backups of the inactive workspaces, split by what may be evicted. */
export interface OtherBackups {
  fixedByteCount: number;
  fallbacks: FileInfo[];
  copies: PhotoCopy[];
}

export async function listOtherBackups(
  { adapters: { files }, backupInfos }: BackupContext,
  activeWorkspaceId: string,
): Promise<OtherBackups> {
  const others: OtherBackups = { fixedByteCount: 0, fallbacks: [], copies: [] };
  const workspaceIds = await listBackupWorkspaceIds(files);
  for (const id of without(workspaceIds, activeWorkspaceId)) {
    const listing = await listBackup(files, id);
    const info: BackupInfo | undefined = backupInfos.getState()[id];
    others.fixedByteCount += sumByteCounts(listing.rootFiles);
    if (!info) {
      // This backup has not been imported, so all of it stays.
      others.fixedByteCount += sumByteCounts(listing.copies);
      continue;
    }
    const fallbacks = listing.snapshots.filter(
      file => file.sequence < info.sequence,
    );
    others.fixedByteCount -= sumByteCounts(fallbacks);
    others.fallbacks.push(...fallbacks);
    others.copies.push(
      ...(await reconcileCopies(files, listing, info.copiedPhotos)),
    );
  }
  return others;
}

export function selectFittingFiles(
  candidates: FileInfo[],
  maxByteCount: number,
): FileInfo[] {
  const selectedFiles: FileInfo[] = [];
  for (const file of candidates) {
    if (sumByteCounts([...selectedFiles, file]) <= maxByteCount) {
      selectedFiles.push(file);
    }
  }
  return selectedFiles;
}
