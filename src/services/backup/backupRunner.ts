import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { AppError, getUserMessage } from 'src/domain/errors';
import { isPremium } from 'src/store/createStores';
import type { ReadonlyStore } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { BackupContext } from './backupContext';
import { clearBackup } from './clearBackup';
import { initializeWorkspace, restoreBackups } from './restoreBackups';
import { updateBackup } from './updateBackup';

export interface BackupActivity {
  isPreparing: boolean;
  /** Why the last run failed, in the user's words. */
  failureMessage: string | null;
}

/** The operations on the backup directory. They run one at a time. */
export interface BackupRunner {
  activity: ReadonlyStore<BackupActivity>;
  /** Call it before any service starts. */
  restoreBackups(onProgress?: (percent: number) => void): Promise<void>;
  /** Backs up the active workspace if premium. A failure goes to `activity`. */
  prepareBackup(): Promise<void>;
  /**
   * Replaces a workspace's backup with a cleared marker, and writes no other
   * until the next launch or until the workspace is created again. Call it before
   * removeWorkspace, or that launch could import the snapshot again.
   */
  clearWorkspaceBackup(workspaceId: string): Promise<void>;
}

export function createBackupRunner(context: BackupContext): BackupRunner {
  const { stores } = context;
  const queue = new PQueue({ concurrency: 1 });
  const clearedWorkspaces = new WeakSet<Workspace>();
  const activity = createStore<BackupActivity>(() => ({
    isPreparing: false,
    failureMessage: null,
  }));

  function canBackUp(workspace: Workspace): boolean {
    return (
      isPremium(stores) &&
      workspace === stores.workspaces.getActive() &&
      !clearedWorkspaces.has(workspace)
    );
  }

  async function backUpWorkspace(workspace: Workspace): Promise<void> {
    if (!(await initializeWorkspace(context, workspace))) {
      throw new AppError(
        'restore_pending',
        `workspaceId=${workspace.id} has a snapshot that is not imported`,
        'Your earlier backup is being kept until it is restored. Close the app and open it again to restore it.',
      );
    }
    // Copying photos is slow, so it stops when another operation is queued.
    await updateBackup(
      context,
      workspace,
      () => queue.size > 0 || !canBackUp(workspace),
    );
  }

  async function backUpActiveWorkspace(): Promise<void> {
    const workspace = stores.workspaces.getActive();
    if (!canBackUp(workspace)) {
      return;
    }
    activity.setState({ isPreparing: true });
    try {
      await backUpWorkspace(workspace);
      activity.setState({ isPreparing: false, failureMessage: null });
    } catch (error) {
      const failureMessage = getUserMessage(error);
      activity.setState({ isPreparing: false, failureMessage });
      if (!(error instanceof AppError)) {
        console.warn(`backup of workspaceId=${workspace.id} failed: ${error}`);
      }
    }
  }

  return {
    activity,
    restoreBackups: (onProgress = () => {}) =>
      queue.add(() => restoreBackups(context, onProgress)),
    prepareBackup: () => queue.add(backUpActiveWorkspace),
    clearWorkspaceBackup(workspaceId) {
      clearedWorkspaces.add(stores.workspaces.openWorkspace(workspaceId));
      return queue.add(() => clearBackup(context, workspaceId));
    },
  };
}
