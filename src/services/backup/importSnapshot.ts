import { chunk } from 'es-toolkit';
import { mergeRecord } from 'src/domain/sync/mergeRecord';
import {
  getOriginalPath,
  getReducedPath,
} from 'src/services/photos/photoPaths';
import { getSentReportsRootDirectory } from 'src/services/report/reportPaths';
import { copyFileOnce } from 'src/services/staging';
import { removeSyncCursors } from 'src/services/sync/syncCursors';
import type { Workspace } from 'src/store/workspace';
import type { FileSystem } from 'src/types/device';
import type { BackupContext } from './backupContext';
import { getCopyPath } from './backupPaths';
import { measureBackup, summarizeWorkspace } from './measureBackup';
import type { EntryItem, SnapshotItem } from './snapshotFormat';
import type { LoadedSnapshot } from './snapshotReader';

const BATCH_SIZE = 200;

/**
 * The entry exists already when an import resumes, or when sync ran before a
 * postponed one. The snapshot then contributes only its unsent edits.
 */
export function importEntry(
  { records }: Workspace,
  { kind, value }: EntryItem,
): void {
  const entry = records.tables[kind].getEntry(value.record.id);
  if (!entry) {
    records.writeEntry(kind, value);
  } else if (value.syncState === 'dirty') {
    const merged = mergeRecord(kind, entry, value);
    if (merged !== entry) {
      records.writeEntry(kind, { ...entry, ...merged, syncState: 'dirty' });
    }
  }
}

async function importItems(
  files: FileSystem,
  workspace: Workspace,
  items: SnapshotItem[],
): Promise<void> {
  const { records, memberships, reports } = workspace;
  // Listing per batch also yields, so that the progress bar is drawn.
  const reportDirectories = await files.listDirectory(
    getSentReportsRootDirectory(workspace),
  );

  function importItem(item: SnapshotItem): void {
    if (item.kind === 'reports') {
      if (reportDirectories.some(({ name }) => name === item.value.id)) {
        reports.setItem(item.value);
      }
    } else if (item.kind === 'memberships') {
      memberships.setItem(memberships.getState()[item.value.id] ?? item.value);
    } else {
      importEntry(workspace, item);
    }
  }

  records.runBatch(() => items.forEach(importItem));
}

/**
 * Imports a snapshot into its workspace and records the summary. Every step can
 * be repeated, and `initializedAt` is written only after the data.
 */
export async function importSnapshot(
  { adapters, stores, backupInfos, restoreSummaries }: BackupContext,
  { listing, sequence, header, items, integrity }: LoadedSnapshot,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files, clock } = adapters;
  const workspace = stores.workspaces.openWorkspace(listing.workspaceId);
  const batches = chunk(items, BATCH_SIZE);
  const stepCount = batches.length + listing.copies.length;
  let completedStepCount = 0;

  // The snapshot can hold records whose purge an earlier sync has passed.
  removeSyncCursors(workspace);
  for (const batch of batches) {
    await importItems(files, workspace, batch);
    onProgress(++completedStepCount / stepCount);
  }

  const { counts, photos } = summarizeWorkspace(workspace);
  const measurements = await measureBackup(files, workspace, photos);
  for (const { id } of measurements.copiedPhotos) {
    if (!(await files.exists(getOriginalPath(workspace, id)))) {
      await copyFileOnce(
        files,
        getCopyPath(listing.directory, id),
        getReducedPath(workspace, id),
      );
    }
    onProgress(++completedStepCount / stepCount);
  }

  const description = {
    id: workspace.id,
    omittedGroupCount: header?.omittedGroupCount ?? 0,
    ...counts,
  };
  restoreSummaries.setItem({
    ...description,
    integrity,
    preparedAt: header?.preparedAt ?? null,
    accountEmail: header?.accountEmail ?? null,
    photoCounts: measurements.coverageWithOriginals.photoCounts,
  });
  workspace.metadata.update({
    initializedAt: clock.now(),
    lastProjectId:
      workspace.metadata.getState().lastProjectId ??
      header?.lastProjectId ??
      null,
  });
  if (header) {
    backupInfos.setItem({
      ...description,
      ...measurements,
      sequence,
      preparedAt: header.preparedAt,
      logoUri: header.settings.logoUri,
      groupIds: workspace.records.tables.groups
        .listEntries()
        .map(entry => entry.record.id),
      isOverBudget: false,
    });
  }
}
