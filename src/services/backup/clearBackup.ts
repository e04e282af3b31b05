import type { BackupContext } from './backupContext';
import { getBackupDirectory } from './backupPaths';

export async function clearBackup(
  { adapters: { files, clock }, backupInfos, restoreSummaries }: BackupContext,
  workspaceId: string,
): Promise<void> {
  const directory = getBackupDirectory(files, workspaceId);
  await files.removePath(directory);
  await files.createDirectory(directory);
  // Android keeps its previous upload when there is no data to back up.
  await files.writeFile(
    `${directory}/cleared.json`,
    JSON.stringify({ clearedAt: clock.now() }),
  );
  backupInfos.removeItem(workspaceId);
  restoreSummaries.removeItem(workspaceId);
}
