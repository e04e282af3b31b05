import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from 'src/types/common';
import type { Membership } from 'src/types/sharing';
import type { GroupDocument, Observer, SyncGateway } from 'src/types/sync';
import { assertConnected } from './sendRequest';
import type { SyncContext } from './syncContext';
import { isCursorCurrent } from './syncCursors';

export interface LiveUpdateHandlers {
  /** A membership or a group's document has changed. */
  onAccountChange(): void;
  onRecordChange(groupId: string): void;
  onError(): void;
}

/**
 * The listeners store nothing: they only report that the server differs from
 * what was pulled. All writes thus stay in one sequence of sync passes.
 */
export interface LiveUpdates {
  watchMemberships(pulledMemberships: Membership[]): void;
  watchOwnedGroups(pulledGroups: GroupDocument[]): void;
  watchGroup(groupId: string, pulledGroup: GroupDocument | undefined): void;
  watchRecords(groupId: string): void;
  closeListeners(): void;
}

export function createLiveUpdates(
  context: SyncContext,
  { onAccountChange, onRecordChange, onError }: LiveUpdateHandlers,
): LiveUpdates {
  const { adapters, cursors, workspace } = context;
  const subscriptions: Unsubscribe[] = [];

  function openListener(
    subscribe: (gateway: SyncGateway) => Unsubscribe,
  ): void {
    assertConnected(context);
    subscriptions.push(subscribe(adapters.syncGateway));
  }

  function createObserver<T>(pulledValue: T): Observer<T> {
    return {
      next(value) {
        if (!isEqual(value, pulledValue)) {
          onAccountChange();
        }
      },
      error: onError,
    };
  }

  return {
    watchMemberships: memberships =>
      openListener(gateway =>
        gateway.watchMemberships(workspace.id, createObserver(memberships)),
      ),
    watchOwnedGroups: groups =>
      openListener(gateway =>
        gateway.watchOwnedGroups(workspace.id, createObserver(groups)),
      ),
    watchGroup: (groupId, group) =>
      openListener(gateway =>
        gateway.watchGroup(groupId, createObserver(group)),
      ),
    watchRecords: groupId =>
      openListener(gateway =>
        gateway.watchSyncState(
          groupId,
          cursors.getCursor(groupId).deletionsThrough,
          {
            next(state) {
              if (
                state &&
                !isCursorCurrent(cursors.getCursor(groupId), state)
              ) {
                onRecordChange(groupId);
              }
            },
            error: onError,
          },
        ),
      ),
    closeListeners: () =>
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe()),
  };
}
