import { compact, difference } from 'es-toolkit';
import { getLogoPath } from 'src/services/report/reportPaths';
import { copyFileOnce, runWithStagingPath } from 'src/services/staging';
import type { Workspace } from 'src/store/workspace';
import type { BackupInfo } from 'src/types/backup';
import type { FileInfo, FileSystem } from 'src/types/device';
import {
  BACKUP_BUDGET_BYTE_COUNT,
  listOtherBackups,
  selectFittingFiles,
} from './backupBudget';
import type { BackupContext } from './backupContext';
import { listBackup, sumByteCounts, type BackupListing } from './backupFiles';
import {
  getCopiesDirectory,
  getLogoCopyPath,
  getSnapshotPath,
} from './backupPaths';
import { measureBackup, summarizeWorkspace } from './measureBackup';
import {
  addCopies,
  compareCopyPriority,
  reconcileCopies,
  trimCopies,
} from './reducedCopies';
import { writeSnapshot } from './snapshotWriter';

async function removeFiles(
  files: FileSystem,
  removedFiles: FileInfo[],
): Promise<void> {
  for (const file of removedFiles) {
    await files.removePath(file.path);
  }
}

/** Leaves a copy of each of `logoUris`, and no other file, beside the snapshots. */
async function updateLogoCopies(
  files: FileSystem,
  workspaceId: string,
  logoUris: string[],
): Promise<void> {
  const { directory, rootFiles, snapshots } = await listBackup(
    files,
    workspaceId,
  );
  const keptPaths = snapshots.map(file => file.path);
  for (const logoUri of logoUris) {
    const copyPath = getLogoCopyPath(directory, logoUri);
    await copyFileOnce(files, getLogoPath(files, logoUri), copyPath);
    keptPaths.push(copyPath);
  }
  await removeFiles(
    files,
    rootFiles.filter(file => !keptPaths.includes(file.path)),
  );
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
  const {
    adapters: { files },
    stores,
    backupInfos,
  } = context;
  const previous: BackupInfo | undefined = backupInfos.getState()[workspace.id];
  const { logoUri } = stores.settings.getState();
  await updateLogoCopies(
    files,
    workspace.id,
    compact([logoUri, previous?.logoUri]),
  );
  const listing = await listBackup(files, workspace.id);
  const { directory, snapshots, rootFiles } = listing;
  const others = await listOtherBackups(context, workspace.id);
  const { counts, photos } = summarizeWorkspace(workspace);
  const sequence = (snapshots[0]?.sequence ?? 0) + 1;
  const logoByteCount = sumByteCounts(rootFiles) - sumByteCounts(snapshots);
  const snapshotBudget =
    BACKUP_BUDGET_BYTE_COUNT - others.fixedByteCount - logoByteCount;

  await runWithStagingPath(files, async stagingPath => {
    const snapshot = await writeSnapshot(
      context,
      workspace,
      stagingPath,
      snapshotBudget,
    );
    const fallbackBudget = snapshotBudget - snapshot.byteCount;
    const fallbacks = selectFittingFiles(
      compact([
        findFallback(workspace, listing, previous),
        ...others.fallbacks,
      ]),
      fallbackBudget,
    );
    const copyBudget = fallbackBudget - sumByteCounts(fallbacks);
    const ownCopies = await reconcileCopies(files, listing, photos);
    const copies = [...ownCopies, ...others.copies].sort(compareCopyPriority);

    // Space is freed first, but the previous snapshot is removed after the move.
    await trimCopies(files, copies, copyBudget);
    await removeFiles(files, [
      ...difference(others.fallbacks, fallbacks),
      ...snapshots.filter(file => file.sequence < (previous?.sequence ?? 0)),
    ]);
    await files.createDirectory(getCopiesDirectory(directory));
    await files.moveFile(stagingPath, getSnapshotPath(directory, sequence));
    await removeFiles(files, difference(snapshots, fallbacks));
    await addCopies(context, workspace, copies, copyBudget, shouldStop);

    backupInfos.setItem({
      id: workspace.id,
      sequence,
      logoUri,
      groupIds: snapshot.groupIds,
      preparedAt: snapshot.header.preparedAt,
      omittedGroupCount: snapshot.header.omittedGroupCount,
      isOverBudget: fallbackBudget < 0,
      ...counts,
      ...(await measureBackup(files, workspace, photos)),
    });
  });
}
