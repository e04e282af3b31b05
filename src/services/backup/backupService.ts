import type { ServiceContext } from 'src/services/serviceContext';
import type { Unsubscribe } from 'src/types/common';
import { getBackupDirectory } from './backupPaths';

export interface BackupService {
  start(): Unsubscribe;
  /**
   * Replaces a workspace's backup with a cleared marker. Call it before
   * removeWorkspace, or the next launch would import the snapshot again.
   */
  clearWorkspaceBackup(workspaceId: string): Promise<void>;
}

export function createBackupService({
  adapters: { files, clock },
}: ServiceContext): BackupService {
  return {
    start: () => () => {},
    async clearWorkspaceBackup(workspaceId) {
      const directory = getBackupDirectory(files, workspaceId);
      await files.removePath(directory);
      await files.createDirectory(directory);
      // Android keeps its previous upload when there is no data to back up.
      await files.writeFile(
        `${directory}/cleared.json`,
        JSON.stringify({ clearedAt: clock.now() }),
        'utf8',
      );
    },
  };
}
