import { debounce } from 'es-toolkit';
import { isPremium } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Workspace } from 'src/store/workspace';
import type { Unsubscribe } from 'src/types/common';
import type { SyncServiceContext } from './syncContext';
import type { SyncSession } from './syncSession';
import { listWaitingEntries } from './unsentEntries';

export const EDIT_DEBOUNCE_MS = 5000;

/** Bounds the wait when edits keep restarting the debounce. */
export const MAX_EDIT_DELAY_MS = 30_000;

/** Syncs now, after edits, and on foreground, reconnect, lapse and renewal. */
export function startSyncTriggers(
  { adapters: { lifecycle, network }, stores }: SyncServiceContext,
  workspace: Workspace,
  session: SyncSession,
): Unsubscribe {
  const { records } = workspace;
  const pushAfterDebounce = debounce(pushEdits, EDIT_DEBOUNCE_MS);
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimers(): void {
    pushAfterDebounce.cancel();
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function pushEdits(): void {
    cancelTimers();
    const waitingEntries = listWaitingEntries(workspace);
    if (waitingEntries.some(({ collection }) => collection === 'groups')) {
      session.requestFullPass();
    } else if (waitingEntries.length > 0 && isPremium(stores)) {
      session.requestRecordPass(waitingEntries.map(({ groupId }) => groupId));
    }
  }

  session.requestFullPass();
  return combineSubscriptions([
    records.subscribe(({ changedKeys }) => {
      const hasEdit = changedKeys.some(
        ({ collection, id }) =>
          records.tables[collection].getEntry(id)?.syncState === 'dirty',
      );
      if (hasEdit) {
        pushAfterDebounce();
        maxDelayTimer ??= setTimeout(pushEdits, MAX_EDIT_DELAY_MS);
      }
    }),
    // Timers stop in the background, so edits go out on entering it.
    lifecycle.subscribe(isForeground =>
      isForeground ? session.requestFullPass() : pushEdits(),
    ),
    network.subscribe(isConnected =>
      isConnected ? session.requestFullPass() : session.disconnect(),
    ),
    stores.session.subscribe(({ entitlement }, previous) => {
      if (entitlement.premium !== previous.entitlement.premium) {
        session.requestFullPass();
      }
    }),
    cancelTimers,
  ]);
}
