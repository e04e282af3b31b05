import { noop } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { AppError } from 'src/domain/errors';
import { isPremium } from 'src/store/createStores';
import { createStoredValue, type ReadonlyStore } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { SyncProgress } from 'src/types/sync';
import { discardRefusedEntries } from './discardRefusedEntries';
import { createLiveUpdates } from './liveUpdates';
import { assertConnected } from './sendRequest';
import type { SyncContext, SyncServiceContext } from './syncContext';
import { loadSyncCursors } from './syncCursors';
import { announceRefusals } from './syncNotices';
import { runFullPass, runRecordPass } from './syncPasses';
import { listRefusedEntries } from './unsentEntries';

export const RETRY_DELAYS_MS = [2000, 5000, 15_000, 30_000];

/** A member cannot watch the owner's entitlement, so a paused group is polled. */
export const PAUSED_GROUP_POLL_INTERVAL_MS = 120_000;

export interface SyncActivity extends SyncProgress {
  isRunning: boolean;
  /** The failure of the last pass, until a later pass makes progress. */
  error: unknown;
  lastSyncAt: Timestamp | null;
}

/** Runs the sync passes of one account, one at a time, and retries failures. */
export interface SyncSession {
  activity: ReadonlyStore<SyncActivity>;
  /** The caller may ignore the promise, since `activity` reports the outcome. */
  requestFullPass(): Promise<void>;
  requestRecordPass(groupIds: string[]): Promise<void>;
  /** Requests a full pass that first reverts the records that the server refused. */
  discardRefusedChanges(): Promise<void>;
  /** Closes the listeners until the next pass. */
  disconnect(): void;
  stop(): void;
}

export function createSyncSession(
  serviceContext: SyncServiceContext,
  workspace: Workspace,
): SyncSession {
  const { clock, network } = serviceContext.adapters;
  const history = createStoredValue<Pick<SyncActivity, 'lastSyncAt'>>(
    workspace.storage,
    'syncHistory',
    { lastSyncAt: null },
  );
  const activity = createStore<SyncActivity>(() => ({
    ...history.getState(),
    isRunning: false,
    error: null,
    sentCount: 0,
    receivedCount: 0,
  }));
  const abortController = new AbortController();
  const context: SyncContext = {
    ...serviceContext,
    workspace,
    cursors: loadSyncCursors(workspace),
    signal: abortController.signal,
    addProgress: (name, recordCount) =>
      activity.setState(state => ({
        [name]: state[name] + recordCount,
        error: null,
      })),
  };
  const liveUpdates = createLiveUpdates(context, {
    onAccountChange: requestFullPass,
    onRecordChange: groupId => requestRecordPass([groupId]),
    onError: scheduleRetry,
  });
  const queue = new PQueue({ concurrency: 1 });
  const requestedGroupIds = new Set<string>();
  let needsFullPass = true;
  let needsDiscard = false;
  let latestPass = Promise.resolve();
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleFullPass(delayMs: number): void {
    clearTimeout(timer);
    if (!context.signal.aborted && network.isConnected()) {
      timer = setTimeout(() => {
        needsFullPass = true;
        enqueuePass();
      }, delayMs);
    }
  }

  function scheduleRetry(): void {
    needsFullPass = true;
    scheduleFullPass(
      RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)],
    );
    failureCount += 1;
  }

  async function runRequestedPass(): Promise<void> {
    if (needsDiscard) {
      needsDiscard = false;
      await discardRefusedEntries(context);
    }
    const groupIds = [...requestedGroupIds];
    requestedGroupIds.clear();
    if (needsFullPass) {
      needsFullPass = false;
      clearTimeout(timer);
      timer = undefined;
      await runFullPass(context, liveUpdates);
    } else {
      await runRecordPass(context, groupIds);
    }
    assertConnected(context);
  }

  function recordSuccess(): void {
    failureCount = 0;
    if (isPremium(context.stores)) {
      history.update({ lastSyncAt: clock.now() });
    }
    activity.setState({ ...history.getState(), isRunning: false, error: null });
    if (!timer && workspace.metadata.getState().pausedGroupIds.length > 0) {
      scheduleFullPass(PAUSED_GROUP_POLL_INTERVAL_MS);
    }
  }

  async function runPass(): Promise<void> {
    const initialRefusedCount = listRefusedEntries(workspace).length;
    activity.setState({ isRunning: true, sentCount: 0, receivedCount: 0 });
    try {
      await runRequestedPass();
      recordSuccess();
    } catch (error) {
      if (!(error instanceof AppError)) {
        console.warn(`sync failed: ${error}`);
      }
      activity.setState({ isRunning: false, error });
      scheduleRetry();
      throw error;
    } finally {
      const refusedCount = listRefusedEntries(workspace).length;
      if (refusedCount > initialRefusedCount) {
        announceRefusals(context, refusedCount);
      }
    }
  }

  /** Requests that arrive before the next pass starts share that pass. */
  function enqueuePass(): Promise<void> {
    if (queue.size === 0) {
      latestPass = queue.add(runPass);
      latestPass.catch(noop);
    }
    return latestPass;
  }

  function requestFullPass(): Promise<void> {
    needsFullPass = true;
    activity.setState({ isRunning: true, error: null });
    return enqueuePass();
  }

  function requestRecordPass(groupIds: string[]): Promise<void> {
    groupIds.forEach(groupId => requestedGroupIds.add(groupId));
    return enqueuePass();
  }

  function disconnect(): void {
    needsFullPass = true;
    clearTimeout(timer);
    liveUpdates.closeListeners();
  }

  return {
    activity,
    requestFullPass,
    requestRecordPass,
    disconnect,
    discardRefusedChanges() {
      needsDiscard = true;
      return requestFullPass();
    },
    stop() {
      abortController.abort();
      disconnect();
    },
  };
}
