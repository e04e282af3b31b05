import { sortBy } from 'es-toolkit';
import { getDefaultSettings } from 'src/domain/defaultSettings';
import { getChangedFields } from 'src/domain/editing';
import { getLogoPath } from 'src/services/report/reportPaths';
import { copyFileOnce } from 'src/services/staging';
import type { Workspace } from 'src/store/workspace';
import type { BackupContext } from './backupContext';
import {
  listBackup,
  listBackupWorkspaceIds,
  type BackupListing,
} from './backupFiles';
import { getLogoCopyPath } from './backupPaths';
import { importSnapshot } from './importSnapshot';
import { loadSnapshot, type LoadedSnapshot } from './snapshotReader';

function isInitialized(workspace: Workspace): boolean {
  return workspace.metadata.getState().initializedAt !== null;
}

/**
 * Marks a workspace that has no snapshot as initialised. Resolves to false
 * while a snapshot awaits import: backup and cleanup must then skip it.
 */
export async function initializeWorkspace(
  { adapters: { files, clock } }: BackupContext,
  workspace: Workspace,
): Promise<boolean> {
  if (!isInitialized(workspace)) {
    const { snapshots } = await listBackup(files, workspace.id);
    if (snapshots.length === 0) {
      workspace.metadata.update({ initializedAt: clock.now() });
    }
  }
  return isInitialized(workspace);
}

// A normal launch costs one directory listing and loads no inactive workspace.
async function listPendingBackups({
  adapters: { files },
  stores: { workspaces },
  backupInfos,
}: BackupContext): Promise<BackupListing[]> {
  const isKnownToBeImported = (id: string): boolean =>
    id === workspaces.getActive().id
      ? isInitialized(workspaces.getActive())
      : workspaces.listIds().includes(id) && id in backupInfos.getState();
  const isImported = (id: string): boolean =>
    workspaces.listIds().includes(id) &&
    isInitialized(workspaces.openWorkspace(id));

  const workspaceIds = await listBackupWorkspaceIds(files);
  const listings = await Promise.all(
    workspaceIds
      .filter(id => !isKnownToBeImported(id))
      .map(id => listBackup(files, id)),
  );
  return listings.filter(
    ({ snapshots, workspaceId }) =>
      snapshots.length > 0 && !isImported(workspaceId),
  );
}

/** A setting that the user has changed on this device keeps its value. */
async function restoreSettings(
  { adapters: { files, system }, stores }: BackupContext,
  { header, listing }: LoadedSnapshot,
): Promise<void> {
  const defaults = getDefaultSettings(system.getRegion());
  const settings = {
    ...defaults,
    ...header?.settings,
    ...getChangedFields(defaults, stores.settings.getState()),
  };
  if (settings.logoUri) {
    const logoPath = getLogoPath(files, settings.logoUri);
    const copyPath = getLogoCopyPath(listing.directory, settings.logoUri);
    await copyFileOnce(files, copyPath, logoPath);
    settings.logoUri = (await files.exists(logoPath)) ? settings.logoUri : null;
  }
  stores.settings.update(settings);
}

/**
 * Imports every snapshot whose workspace is not initialised, whatever the
 * entitlement. It never calls `onProgress` when there is none, and it changes
 * nothing in the backup directory.
 */
export async function restoreBackups(
  context: BackupContext,
  onProgress: (percent: number) => void,
): Promise<void> {
  const listings = await listPendingBackups(context);
  if (listings.length === 0) {
    return;
  }
  onProgress(0);
  const loadedSnapshots = await Promise.all(
    listings.map(listing => loadSnapshot(context.adapters.files, listing)),
  );
  // The newest is imported last, so its settings also win in a resumed restore.
  const snapshots = sortBy(loadedSnapshots, [
    ({ header }) => header?.preparedAt ?? 0,
  ]);
  await restoreSettings(context, snapshots[snapshots.length - 1]);
  for (const [index, snapshot] of snapshots.entries()) {
    await importSnapshot(context, snapshot, fraction =>
      onProgress((100 * (index + fraction)) / snapshots.length),
    );
  }
}
