import { compact } from 'es-toolkit';
import type { Workspace } from 'src/store/workspace';
import type { BackupInfo } from 'src/types/backup';
import type { FileInfo, FileSystem } from 'src/types/device';
import type { BackupContext } from './backupContext';
import {
  copyFileOnce,
  listBackup,
  listBackupWorkspaceIds,
  runWithStagingPath,
  sumByteCounts,
  type BackupListing,
} from './backupFiles';
import {
  getBackupDirectory,
  getCopiesDirectory,
  getLogoCopyPath,
  getSnapshotPath,
} from './backupPaths';
import { measureBackup, takeInventory } from './measureBackup';
import {
  addCopies,
  compareCopyPriority,
  reconcileCopies,
  trimCopies,
  type PhotoCopy,
} from './reducedCopies';
import { writeSnapshot } from './snapshotWriter';

/** For all workspaces. Android Auto Backup uploads nothing above 25 MB. */
export const BACKUP_BUDGET_BYTE_COUNT = 20_000_000;

/** The backups of the other workspaces, split by what the budget may evict. */
interface OtherBackups {
  fixedByteCount: number;
  fallbacks: FileInfo[];
  copies: PhotoCopy[];
}

async function listOtherBackups(
  { adapters: { files }, backupInfos }: BackupContext,
  workspace: Workspace,
): Promise<OtherBackups> {
  const others: OtherBackups = { fixedByteCount: 0, fallbacks: [], copies: [] };
  const workspaceIds = await listBackupWorkspaceIds(files);
  for (const id of workspaceIds.filter(otherId => otherId !== workspace.id)) {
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

/** The last snapshot, unless it holds a group that has left the device. */
function findFallback(
  workspace: Workspace,
  listing: BackupListing,
  info: BackupInfo | undefined,
): FileInfo | undefined {
  const { groups } = workspace.records.tables;
  return info?.groupIds.every(id => groups.getEntry(id))
    ? listing.snapshots.find(file => file.sequence === info.sequence)
    : undefined;
}

function selectFittingFiles(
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

async function removeFiles(
  files: FileSystem,
  removedFiles: FileInfo[],
): Promise<void> {
  for (const file of removedFiles) {
    await files.removePath(file.path);
  }
}

async function copyLogo(
  { adapters: { files }, stores }: BackupContext,
  directory: string,
): Promise<void> {
  const { logoUri } = stores.settings.getState();
  if (logoUri) {
    await copyFileOnce(
      files,
      `${files.documentDirectory}/${logoUri}`,
      getLogoCopyPath(directory, logoUri),
    );
  }
}

/**
 * Brings the workspace's backup directory up to date. The budget is spent on
 * the current snapshots, then on their fallbacks, then on reduced copies. The
 * directory holds a complete snapshot at every step. `shouldStop` ends the
 * copying of photos early.
 */
export async function updateBackup(
  context: BackupContext,
  workspace: Workspace,
  shouldStop: () => boolean,
): Promise<void> {
  const { files } = context.adapters;
  const directory = getBackupDirectory(files, workspace.id);
  const previous: BackupInfo | undefined =
    context.backupInfos.getState()[workspace.id];
  await files.createDirectory(getCopiesDirectory(directory));
  await copyLogo(context, directory);
  const listing = await listBackup(files, workspace.id);
  const others = await listOtherBackups(context, workspace);
  const { counts, photos } = takeInventory(workspace);
  const sequence = (listing.snapshots[0]?.sequence ?? 0) + 1;
  const logoByteCount =
    sumByteCounts(listing.rootFiles) - sumByteCounts(listing.snapshots);
  let remainingByteCount =
    BACKUP_BUDGET_BYTE_COUNT - others.fixedByteCount - logoByteCount;

  await runWithStagingPath(files, async stagingPath => {
    const { header, groupIds, byteCount } = await writeSnapshot(
      context,
      workspace,
      stagingPath,
      remainingByteCount,
    );
    const { logoUri } = header.settings;
    remainingByteCount -= byteCount;
    const fallbacks = selectFittingFiles(
      compact([
        findFallback(workspace, listing, previous),
        ...others.fallbacks,
      ]),
      remainingByteCount,
    );
    remainingByteCount -= sumByteCounts(fallbacks);
    const keptPaths = [
      ...fallbacks.map(file => file.path),
      ...compact([logoUri, previous?.logoUri]).map(uri =>
        getLogoCopyPath(directory, uri),
      ),
    ];
    const isObsolete = (file: FileInfo): boolean =>
      !keptPaths.includes(file.path);
    const copies = [
      ...(await reconcileCopies(files, listing, photos)),
      ...others.copies,
    ].sort(compareCopyPriority);

    // Room is made first, but the last snapshot stays until this one is in.
    await trimCopies(files, copies, remainingByteCount);
    await removeFiles(files, [
      ...others.fallbacks.filter(isObsolete),
      ...listing.snapshots.filter(
        file => previous && file.sequence < previous.sequence,
      ),
    ]);
    await files.moveFile(stagingPath, getSnapshotPath(directory, sequence));
    await removeFiles(files, listing.rootFiles.filter(isObsolete));
    await addCopies(context, workspace, copies, remainingByteCount, shouldStop);

    context.backupInfos.setItem({
      id: workspace.id,
      sequence,
      logoUri,
      groupIds,
      preparedAt: header.preparedAt,
      omittedGroupCount: header.omittedGroupCount,
      isOverBudget: remainingByteCount < 0,
      ...counts,
      ...(await measureBackup(files, workspace, photos)),
    });
  });
}
