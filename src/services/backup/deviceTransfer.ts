import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import type { BackupContext } from './backupContext';
import { measureBackup, summarizeWorkspace } from './measureBackup';

/**
 * Android's device transfer brings the workspaces but not the session, so an
 * account's work arrives hidden and with nothing to import. Call this before
 * any service stores a session.
 */
export function listTransferredWorkspaceIds({
  adapters,
  backupInfos,
  restoreSummaries,
}: BackupContext): string[] {
  if (adapters.openStorage('session').getAllKeys().length > 0) {
    return [];
  }
  return Object.keys(backupInfos.getState()).filter(
    id => id !== LOCAL_WORKSPACE_ID && !(id in restoreSummaries.getState()),
  );
}

/** Records the summary that asks the user to sign in. */
export async function summarizeTransfer(
  { adapters, stores, restoreSummaries }: BackupContext,
  workspaceId: string,
): Promise<void> {
  const workspace = stores.workspaces.openWorkspace(workspaceId);
  const { counts, photos } = summarizeWorkspace(workspace);
  const measurements = await measureBackup(adapters.files, workspace, photos);
  restoreSummaries.setItem({
    ...counts,
    id: workspaceId,
    integrity: 'intact',
    preparedAt: null,
    accountEmail: null,
    omittedGroupCount: 0,
    photoCounts: measurements.coverageWithOriginals.photoCounts,
  });
}
