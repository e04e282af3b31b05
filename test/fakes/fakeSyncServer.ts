import PQueue from 'p-queue';
import { getMembershipId } from 'src/domain/sharing';
import type { EntitlementDocument } from 'src/types/billing';
import type { Role } from 'src/types/records';
import type { Membership } from 'src/types/sharing';
import type {
  ChangeDocument,
  ChildCollectionName,
  GroupDocument,
  RecordDocument,
} from 'src/types/sync';
import { createMembership } from 'test/support/memberships';
import { applyChange } from '../../functions/src/sync/applyChange';
import { purgeTombstones } from '../../functions/src/sync/purgeTombstones';
import type {
  GroupTransaction,
  SyncStorage,
} from '../../functions/src/sync/syncStorage';

/** The server's real apply and purge logic over documents in memory. */
export function createFakeSyncServer() {
  const documents = new Map<string, object>();
  const listeners = new Set<() => void>();
  const transactionQueue = new PQueue({ concurrency: 1 });
  const deletedMediaIds: string[] = [];

  function readDocument<T>(path: string) {
    return documents.get(path) as T | undefined;
  }

  /** Lists the documents of every collection whose path ends in `pathSuffix`. */
  function listDocuments<T>(pathSuffix: string) {
    return [...documents.keys()]
      .filter(path => path.endsWith(pathSuffix, path.lastIndexOf('/')))
      .map(path => readDocument<T>(path)!);
  }

  function listRecords<C extends ChildCollectionName>(
    groupId: string,
    collection: C,
  ) {
    return listDocuments<RecordDocument<C>>(`${groupId}/${collection}`);
  }

  /** Writes atomically. An undefined document is deleted. */
  function writeDocuments(writes: Record<string, object | undefined>) {
    for (const [path, document] of Object.entries(writes)) {
      if (document) {
        documents.set(path, document);
      } else {
        documents.delete(path);
      }
    }
    listeners.forEach(listener => listener());
  }

  async function runTransaction<T>(
    groupId: string,
    run: (transaction: GroupTransaction) => Promise<T>,
  ) {
    const writes: Record<string, object | undefined> = {};
    const writeDocument = (path: string, document?: object) => {
      writes[`groups/${groupId}/${path}`] = document;
    };
    const result = await run({
      readDocuments: async paths =>
        paths.map(path => readDocument(`groups/${groupId}/${path}`)),
      findRecords: async (collection, field, value) =>
        listRecords(groupId, collection).filter(
          record => Reflect.get(record, field) === value,
        ),
      writeDocument,
      deleteDocument: writeDocument,
    });
    writeDocuments(writes);
    return result;
  }

  const storage: SyncStorage = {
    runTransaction: (groupId, run) =>
      transactionQueue.add(() => runTransaction(groupId, run)),
    findTombstones: async (collection, updatedBefore, maxCount) =>
      listDocuments<RecordDocument<ChildCollectionName>>(collection)
        .filter(record => record.deleted && record.updatedAt < updatedBefore)
        .slice(0, maxCount),
    async deletePhotoMedia(_groupId, photoId) {
      deletedMediaIds.push(photoId);
    },
  };

  function isPremium(userId: string) {
    return (
      readDocument<EntitlementDocument>(`entitlements/${userId}`)?.premium ===
      true
    );
  }

  function getRole(groupId: string, userId: string): Role | null {
    if (readDocument<GroupDocument>(`groups/${groupId}`)?.ownerId === userId) {
      return 'owner';
    }
    const membership = readDocument<Membership>(
      `memberships/${getMembershipId(groupId, userId)}`,
    );
    return membership?.status === 'accepted' ? membership.role : null;
  }

  function canRead(groupId: string, userId: string) {
    const group = readDocument<GroupDocument>(`groups/${groupId}`);
    return (
      group?.deleted === false &&
      getRole(groupId, userId) !== null &&
      isPremium(userId) &&
      isPremium(group.ownerId)
    );
  }

  function canWrite(groupId: string, userId: string) {
    return canRead(groupId, userId) && getRole(groupId, userId) !== 'viewer';
  }

  function setMembership(
    groupId: string,
    userId: string,
    fields: Partial<Membership> = {},
  ) {
    const membership = createMembership({
      groupId,
      userId,
      role: 'editor',
      ...fields,
    });
    writeDocuments({ [`memberships/${membership.id}`]: membership });
  }

  return {
    storage,
    deletedMediaIds,
    readDocument,
    listDocuments,
    listRecords,
    writeDocuments,
    isPremium,
    getRole,
    canRead,
    canWrite,
    setMembership,
    setPremium(userId: string, premium: boolean) {
      const entitlement: EntitlementDocument = {
        premium,
        plan: premium ? 'yearly' : 'none',
        expiresAt: premium ? Date.UTC(2100, 0) : Date.now(),
        willRenew: premium,
      };
      writeDocuments({ [`entitlements/${userId}`]: entitlement });
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    deleteGroup(id: string, ownerId: string) {
      writeDocuments({
        [`groups/${id}`]: { id, ownerId, name: '', deleted: true },
      });
      listDocuments<Membership>('memberships')
        .filter(membership => membership.groupId === id)
        .forEach(({ userId }) =>
          setMembership(id, userId, { status: 'revoked' }),
        );
    },
    processChange: (groupId: string, changeId: string) =>
      storage.runTransaction(groupId, async transaction => {
        const path = `changes/${changeId}`;
        const [change] = await transaction.readDocuments<ChangeDocument>([
          path,
        ]);
        if (change?.status === 'pending') {
          transaction.writeDocument(
            path,
            canWrite(groupId, change.ownerId)
              ? await applyChange(transaction, groupId, change, Date.now())
              : { status: 'denied' },
          );
        }
      }),
    purgeTombstones: (now = Date.now()) => purgeTombstones(storage, now),
  };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
