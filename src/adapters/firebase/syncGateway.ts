import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type FirestoreError,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { createSyncError } from 'src/domain/sync/syncErrors';
import type { Unsubscribe } from 'src/types/common';
import type { Observer, SyncGateway, SyncStateDocument } from 'src/types/sync';
import type { FirebaseClient } from './firebaseClient';

// A cached snapshot that the server then confirms changes only in its metadata.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toSyncError({ code, message }: FirestoreError): Error {
  return createSyncError(
    code === 'permission-denied' ? 'permission_denied' : 'unreachable',
    `Firestore failed with code=${code}: ${message}`,
  );
}

function rethrowSyncError(error: FirestoreError): never {
  throw toSyncError(error);
}

function readDocuments<T>({ docs }: QuerySnapshot): T[] {
  return docs.map(snapshot => snapshot.data() as T);
}

/** Passes on only the snapshots that the server has confirmed. */
function createSnapshotObserver<
  Snapshot extends { metadata: SnapshotMetadata },
  T,
>(
  observer: Observer<T>,
  readValue: (snapshot: Snapshot) => T,
): Observer<Snapshot> {
  return {
    next(snapshot) {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (!fromCache && !hasPendingWrites) {
        observer.next(readValue(snapshot));
      }
    },
    error: (error: FirestoreError) => observer.error(toSyncError(error)),
  };
}

export function createSyncGateway(client: FirebaseClient): SyncGateway {
  function createQuery(path: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(client.getFirestore(), path), ...constraints);
  }

  function queryMemberships(userId: string): Query {
    return createQuery('memberships', where('userId', '==', userId));
  }

  function queryOwnedGroups(userId: string): Query {
    return createQuery('groups', where('ownerId', '==', userId));
  }

  async function fetchDocument<T>(path: string): Promise<T | undefined> {
    const reference = doc(client.getFirestore(), path);
    const snapshot = await getDocFromServer(reference).catch(rethrowSyncError);
    return snapshot.data() as T | undefined;
  }

  async function fetchDocuments<T>(documentQuery: Query): Promise<T[]> {
    // Offline, getDocs would succeed with no documents, which resembles removal.
    const snapshot = await getDocsFromServer(documentQuery).catch(
      rethrowSyncError,
    );
    // The SDK overlays a timed-out write that it is still trying to send.
    if (snapshot.metadata.hasPendingWrites) {
      throw createSyncError(
        'unreachable',
        'snapshot has hasPendingWrites=true',
      );
    }
    return readDocuments(snapshot);
  }

  function writeDocument(path: string, data: object): Promise<void> {
    return setDoc(doc(client.getFirestore(), path), data).catch(
      rethrowSyncError,
    );
  }

  function watchDocument<T>(
    path: string,
    observer: Observer<T | undefined>,
  ): Unsubscribe {
    return onSnapshot(
      doc(client.getFirestore(), path),
      LISTEN_OPTIONS,
      createSnapshotObserver(observer, snapshot => snapshot.data() as T),
    );
  }

  function watchDocuments<T>(
    documentQuery: Query,
    observer: Observer<T[]>,
  ): Unsubscribe {
    return onSnapshot(
      documentQuery,
      LISTEN_OPTIONS,
      createSnapshotObserver(observer, readDocuments<T>),
    );
  }

  return {
    fetchServerTime: () => client.callFunction('getServerTime', {}),
    fetchEntitlement: userId => fetchDocument(`entitlements/${userId}`),
    fetchMemberships: userId => fetchDocuments(queryMemberships(userId)),
    fetchOwnedGroups: userId => fetchDocuments(queryOwnedGroups(userId)),
    fetchGroup: groupId => fetchDocument(`groups/${groupId}`),
    fetchSyncState: groupId => fetchDocument(`groups/${groupId}/sync/state`),
    fetchPage: page =>
      fetchDocuments(
        createQuery(
          `groups/${page.groupId}/${page.collection}`,
          where('updatedAt', '>', page.updatedAfter),
          orderBy('updatedAt'),
          limit(page.pageSize),
        ),
      ),
    writeGroup: group => writeDocument(`groups/${group.id}`, group),
    deleteGroup: groupId => client.callFunction('deleteGroup', { groupId }),
    writeChange: (groupId, changeId, change) =>
      writeDocument(`groups/${groupId}/changes/${changeId}`, {
        ...change,
        sentAt: serverTimestamp(),
      }),
    watchChange: (groupId, changeId, observer) =>
      watchDocument(`groups/${groupId}/changes/${changeId}`, observer),
    watchMemberships: (userId, observer) =>
      watchDocuments(queryMemberships(userId), observer),
    watchOwnedGroups: (userId, observer) =>
      watchDocuments(queryOwnedGroups(userId), observer),
    watchGroup: (groupId, observer) =>
      watchDocument(`groups/${groupId}`, observer),
    // A query, because the SDK would answer fetchSyncState from the last
    // snapshot of a document listener, without asking the server.
    watchSyncState: (groupId, updatedAfter, observer) =>
      watchDocuments<SyncStateDocument>(
        createQuery(
          `groups/${groupId}/sync`,
          where('updatedAt', '>', updatedAfter),
        ),
        { ...observer, next: ([state]) => observer.next(state) },
      ),
  };
}
