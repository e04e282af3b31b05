import { createStore } from 'zustand/vanilla';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { isPremium } from 'src/store/createStores';
import type { ReadonlyStore } from 'src/store/storedValue';
import {
  combineSubscriptions,
  subscribeInActiveWorkspace,
} from 'src/store/subscriptions';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Unsubscribe } from 'src/types/common';
import type { SyncStatus } from 'src/types/sync';
import type { SyncServiceContext } from './syncContext';
import { createSyncSession, type SyncSession } from './syncSession';
import { getLocalStatus, getSessionStatus } from './syncStatus';
import { startSyncTriggers } from './syncTriggers';
import { createUnsentCounter } from './unsentCounter';
import {
  listRefusedEntries,
  listUnsentEntries,
  listWaitingEntries,
  setSyncState,
} from './unsentEntries';

export interface SyncService {
  status: ReadonlyStore<SyncStatus>;
  /** Keeps the signed-in account's workspace in sync. */
  start(): Unsubscribe;
  /**
   * Also retries refused records. Rejects with an AppError unless everything
   * was pushed and every group that is not paused was pulled.
   */
  syncNow(): Promise<void>;
  /** Reverts the refused records to what the server has. */
  discardRefusedChanges(): Promise<void>;
  /** Counts the waiting and refused records of the account's workspace. */
  countUnsentChanges(): number;
}

export function createSyncService(context: SyncServiceContext): SyncService {
  const { stores, adapters } = context;
  const status = createStore(() => getLocalStatus(stores.session.getState()));
  let activeSession: SyncSession | undefined;

  function watchLocalStatus(): Unsubscribe {
    const updateStatus = (): void =>
      status.setState(getLocalStatus(stores.session.getState()));
    updateStatus();
    return stores.session.subscribe(updateStatus);
  }

  function startSession(workspace: Workspace): Unsubscribe {
    const session = createSyncSession(context, workspace);
    const unsentCounter = createUnsentCounter(workspace);

    function updateStatus(): void {
      status.setState(
        getSessionStatus({
          ...session.activity.getState(),
          ...unsentCounter.getCounts(),
          isPremium: isPremium(stores),
          isConnected: adapters.network.isConnected(),
        }),
      );
    }

    activeSession = session;
    return combineSubscriptions([
      session.activity.subscribe(updateStatus),
      stores.session.subscribe(updateStatus),
      adapters.network.subscribe(updateStatus),
      workspace.records.subscribe(({ changedKeys }) => {
        unsentCounter.applyChanges(changedKeys);
        updateStatus();
      }),
      startSyncTriggers(context, workspace, session),
      () => {
        session.stop();
        activeSession = undefined;
      },
    ]);
  }

  function getPremiumSession(): SyncSession {
    if (!activeSession || !isPremium(stores)) {
      throw createSyncError(
        'premium_required',
        `workspaceId=${
          stores.workspaces.getActive().id
        } has no premium session`,
      );
    }
    return activeSession;
  }

  return {
    status,
    start: () =>
      subscribeInActiveWorkspace(stores, workspace =>
        workspace.id === LOCAL_WORKSPACE_ID
          ? watchLocalStatus()
          : startSession(workspace),
      ),
    async syncNow() {
      const session = getPremiumSession();
      const workspace = stores.workspaces.getActive();
      setSyncState(workspace, listRefusedEntries(workspace), 'dirty');
      await session.requestFullPass();
      // A second pass sends the edits that were made during the first.
      if (listWaitingEntries(workspace).length > 0) {
        await session.requestFullPass();
      }
      const unsentCount = listUnsentEntries(workspace).length;
      if (unsentCount > 0) {
        throw createSyncError(
          'unsent_changes',
          `unsentCount=${unsentCount} after a full pass`,
        );
      }
    },
    discardRefusedChanges: async () =>
      getPremiumSession().discardRefusedChanges(),
    countUnsentChanges() {
      const workspace = stores.workspaces.getActive();
      return workspace.id === LOCAL_WORKSPACE_ID
        ? 0
        : listUnsentEntries(workspace).length;
    },
  };
}
