import { attempt, isEqual, sortBy } from 'es-toolkit';
import { createSyncError } from 'src/domain/sync/syncErrors';
import type { Membership } from 'src/types/sharing';
import type {
  GroupDocument,
  Observer,
  SyncGateway,
  SyncStateDocument,
} from 'src/types/sync';
import { createFakeSyncServer, type FakeSyncServer } from './fakeSyncServer';

/** Carries messages between a device and the server. */
export interface Transport {
  sendRequest<T>(handleRequest: () => T): Promise<T>;
  /** Carries a listener's snapshot or a trigger's event. */
  sendEvent(handleEvent: () => void): void;
}

const RELIABLE_TRANSPORT: Transport = {
  sendRequest: handleRequest => Promise.resolve().then(handleRequest),
  sendEvent: handleEvent => Promise.resolve().then(handleEvent),
};

function assertAllowed(isAllowed: boolean) {
  if (!isAllowed) {
    throw createSyncError(
      'permission_denied',
      'the fake rules deny the request',
    );
  }
}

/** Connects to `server` as `getUserId()`, with the checks of firestore.rules. */
export function connectFakeSyncGateway(
  server: FakeSyncServer,
  getUserId: () => string,
  { sendRequest, sendEvent } = RELIABLE_TRANSPORT,
): SyncGateway {
  function readMemberships(userId: string) {
    assertAllowed(userId === getUserId());
    return server
      .listDocuments<Membership>('memberships')
      .filter(membership => membership.userId === userId);
  }

  function readOwnedGroups(userId: string) {
    assertAllowed(userId === getUserId());
    return server
      .listDocuments<GroupDocument>('groups')
      .filter(group => group.ownerId === userId);
  }

  function readGroup(groupId: string) {
    assertAllowed(server.getRole(groupId, getUserId()) !== null);
    return server.readDocument<GroupDocument>(`groups/${groupId}`);
  }

  function readSyncState(groupId: string) {
    assertAllowed(server.canRead(groupId, getUserId()));
    return server.readDocument<SyncStateDocument>(
      `groups/${groupId}/sync/state`,
    );
  }

  function writeGroup(group: GroupDocument) {
    const path = `groups/${group.id}`;
    const stored = server.readDocument<GroupDocument>(path) ?? group;
    assertAllowed(
      stored.ownerId === getUserId() &&
        server.isPremium(getUserId()) &&
        !stored.deleted &&
        group.editedAt.name >= stored.editedAt.name,
    );
    server.writeDocuments({ [path]: group });
  }

  function watchValue<T>(readValue: () => T, observer: Observer<T>) {
    let isOpen = true;
    let sentSnapshot: unknown;
    const unsubscribe = server.subscribe(sendSnapshot);

    function closeListener() {
      isOpen = false;
      unsubscribe();
    }

    function sendSnapshot() {
      const snapshot = attempt(readValue);
      if (isEqual(snapshot, sentSnapshot)) {
        return;
      }
      sentSnapshot = snapshot;
      const [error, value] = snapshot;
      sendEvent(() => {
        if (isOpen && error) {
          closeListener();
          observer.error(error);
        } else if (isOpen) {
          observer.next(value as T);
        }
      });
    }

    sendSnapshot();
    return closeListener;
  }

  return {
    fetchServerTime: () => sendRequest(() => Date.now()),
    fetchEntitlement: userId =>
      sendRequest(() => server.readDocument(`entitlements/${userId}`)),
    fetchMemberships: userId => sendRequest(() => readMemberships(userId)),
    fetchOwnedGroups: userId => sendRequest(() => readOwnedGroups(userId)),
    fetchGroup: groupId => sendRequest(() => readGroup(groupId)),
    fetchSyncState: groupId => sendRequest(() => readSyncState(groupId)),
    fetchPage: ({ groupId, collection, updatedAfter, pageSize }) =>
      sendRequest(() => {
        assertAllowed(server.canRead(groupId, getUserId()));
        const records = server
          .listRecords(groupId, collection)
          .filter(record => record.updatedAt > updatedAfter);
        return sortBy(records, ['updatedAt']).slice(0, pageSize);
      }),
    writeGroup: group => sendRequest(() => writeGroup(group)),
    deleteGroup: groupId =>
      sendRequest(() => server.deleteGroup(groupId, getUserId())),
    writeChange: (groupId, changeId, change) =>
      sendRequest(() => {
        assertAllowed(
          change.ownerId === getUserId() &&
            server.canWrite(groupId, getUserId()),
        );
        server.writeDocuments({
          [`groups/${groupId}/changes/${changeId}`]: change,
        });
        sendEvent(() => server.processChange(groupId, changeId));
      }),
    watchChange: (groupId, changeId, observer) =>
      watchValue(
        () => server.readDocument(`groups/${groupId}/changes/${changeId}`),
        observer,
      ),
    watchMemberships: (userId, observer) =>
      watchValue(() => readMemberships(userId), observer),
    watchOwnedGroups: (userId, observer) =>
      watchValue(() => readOwnedGroups(userId), observer),
    watchGroup: (groupId, observer) =>
      watchValue(() => readGroup(groupId), observer),
    watchSyncState: (groupId, _updatedAfter, observer) =>
      watchValue(() => readSyncState(groupId), observer),
  };
}

/** A gateway whose server is unreachable, so seeded data stays as it is. */
export function createFakeSyncGateway() {
  return connectFakeSyncGateway(createFakeSyncServer(), () => '', {
    ...RELIABLE_TRANSPORT,
    sendRequest: () =>
      Promise.reject(createSyncError('unreachable', 'the fake has no server')),
  });
}
