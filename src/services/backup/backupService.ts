import { debounce, filterAsync, uniq } from 'es-toolkit';
import PQueue from 'p-queue';
import { StorageFullError } from 'src/domain/errors';
import { createCleanup } from 'src/services/cleanup/cleanup';
import {
  createStorageMonitor,
  type StorageMonitor,
} from 'src/services/cleanup/storageMonitor';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import {
  combineSubscriptions,
  subscribeInActiveWorkspace,
} from 'src/store/subscriptions';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Unsubscribe } from 'src/types/common';
import { createBackupContext, type BackupContext } from './backupContext';
import { createBackupRunner, type BackupRunner } from './backupRunner';
import {
  listTransferredWorkspaceIds,
  summarizeTransfer,
} from './deviceTransfer';
import { applyExclusionFlags } from './exclusionFlags';
import { recoverRecords } from './recoverRecords';
import { initializeWorkspace } from './restoreBackups';

export const BACKUP_DEBOUNCE_MS = 15_000;

export interface BackupService
  extends BackupRunner,
    Pick<BackupContext, 'backupInfos' | 'restoreSummaries'> {
  storage: StorageMonitor;
  /** Runs backup and cleanup after edits and on entering the background. */
  start(): Unsubscribe;
  /** Runs at once a backup that is waiting for its debounce. */
  flushScheduledBackup(): void;
  /** Resolves when the work that `start` has triggered so far is finished. */
  waitUntilIdle(): Promise<void>;
}

export function createBackupService(
  serviceContext: ServiceContext,
): BackupService {
  const context = createBackupContext(serviceContext);
  const { adapters, stores, photos, maintenanceStorage } = context;
  const runner = createBackupRunner(context);
  const cleanup = createCleanup(context, maintenanceStorage);
  const storage = createStorageMonitor(context, maintenanceStorage);
  const transferredWorkspaceIds = listTransferredWorkspaceIds(context);
  const runningTasks = new PQueue();
  const flagQueue = new PQueue({ concurrency: 1 });

  // A full disk is not logged, because the storage banner reports it.
  function startTask(taskName: string, task: () => Promise<unknown>): void {
    runInBackground(taskName, () =>
      runningTasks.add(task).catch(error => {
        if (!(error instanceof StorageFullError)) {
          throw error;
        }
      }),
    );
  }

  function updateFlags(): void {
    startTask('applyExclusionFlags', () =>
      flagQueue.add(() => applyExclusionFlags(context)),
    );
  }

  function checkFreeSpace(): void {
    startTask('checkFreeSpace', storage.checkFreeSpace);
  }

  async function runMaintenance(): Promise<void> {
    await runner.prepareBackup();
    const { getActive, openWorkspace } = stores.workspaces;
    const workspaces = await filterAsync(
      uniq([getActive(), openWorkspace(LOCAL_WORKSPACE_ID)]),
      workspace => initializeWorkspace(context, workspace),
    );
    await cleanup.runWhenDue(workspaces);
  }

  const scheduleMaintenance = debounce(
    () => startTask('runMaintenance', runMaintenance),
    BACKUP_DEBOUNCE_MS,
  );

  async function checkWorkspace(workspace: Workspace): Promise<void> {
    try {
      if (await initializeWorkspace(context, workspace)) {
        const keys = storage.listUnreadableValues().map(value => value.key);
        await recoverRecords(adapters.files, workspace, keys);
      }
    } finally {
      storage.checkUnreadableValues();
    }
  }

  function watchWorkspace(workspace: Workspace): Unsubscribe {
    updateFlags();
    startTask('checkWorkspace', () => checkWorkspace(workspace));
    // The app may have been killed before the last edit's snapshot.
    scheduleMaintenance();
    return combineSubscriptions(
      [workspace.records, workspace.memberships, workspace.reports].map(store =>
        store.subscribe(() => scheduleMaintenance()),
      ),
    );
  }

  function start(): Unsubscribe {
    checkFreeSpace();
    for (const id of transferredWorkspaceIds) {
      startTask('summarizeTransfer', () => summarizeTransfer(context, id));
    }
    return combineSubscriptions([
      subscribeInActiveWorkspace(stores, watchWorkspace),
      stores.time.subscribe(checkFreeSpace),
      stores.settings.subscribe(() => scheduleMaintenance()),
      photos.arrivals.subscribe(() => scheduleMaintenance()),
      stores.session.subscribe((session, previous) => {
        if (session.entitlement.premium !== previous.entitlement.premium) {
          updateFlags();
          scheduleMaintenance();
        }
      }),
      adapters.lifecycle.subscribe(isForeground => {
        // A directory that was removed and created again has lost its flag.
        updateFlags();
        if (runner.activity.getState().failureMessage) {
          scheduleMaintenance();
        }
        if (!isForeground) {
          scheduleMaintenance.flush();
        }
      }),
      scheduleMaintenance.cancel,
    ]);
  }

  return {
    ...runner,
    backupInfos: context.backupInfos,
    restoreSummaries: context.restoreSummaries,
    storage,
    start,
    flushScheduledBackup: scheduleMaintenance.flush,
    waitUntilIdle: () => runningTasks.onIdle(),
  };
}
