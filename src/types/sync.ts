import type { EntitlementDocument } from './billing';
import type { Timestamp, Unsubscribe } from './common';
import type {
  CollectionName,
  EditTimestamps,
  Photo,
  RecordsByCollection,
} from './records';
import type { Membership } from './sharing';

/** The collections beneath `groups/{groupId}`. */
export type ChildCollectionName = Exclude<CollectionName, 'groups'>;

/** A record with the edit timestamps that a merge compares. */
export interface RecordVersion<C extends CollectionName = CollectionName> {
  record: RecordsByCollection[C];
  editedAt: EditTimestamps;
}

interface DocumentFields extends Omit<RecordsByCollection, 'photos'> {
  /** `markup` holds the marks as JSON. */
  photos: Omit<Photo, 'markup'> & { markup: string };
}

/** `groups/{groupId}` or `groups/{groupId}/{collection}/{id}`. */
export type RecordDocument<C extends CollectionName = CollectionName> =
  DocumentFields[C] & { editedAt: EditTimestamps };

/** A deleted group remains as a stub whose `name` is empty. */
export type GroupDocument = RecordDocument<'groups'>;

export interface ChangeRecord<
  C extends ChildCollectionName = ChildCollectionName,
> extends RecordVersion<C> {
  collection: C;
  /** Distinguishes a purged record from a new one. */
  hasSynced: boolean;
}

export type RecordResult = 'applied' | 'invalid' | 'missing_parent' | 'purged';

export type ChangeOutcome =
  /** `results` follows the order of the change's records. */
  | { status: 'processed'; results: RecordResult[] }
  /** The author lacks the role or premium. */
  | { status: 'denied' }
  /** `payload` is not a JSON array of a permitted length. */
  | { status: 'malformed' };

export interface PendingChange {
  ownerId: string;
  status: 'pending';
  /** ChangeRecord[] as JSON, which lets the rules bound its size. */
  payload: string;
}

/**
 * `groups/{groupId}/changes/{ownerId}_{uuid}`. Its author also sets `sentAt` to
 * `serverTimestamp()`. The server replaces `payload` with the outcome.
 */
export type ChangeDocument = PendingChange | ChangeOutcome;

/** `groups/{groupId}/sync/state`: absent until the group's first change. */
export interface SyncStateDocument {
  /** The greatest `updatedAt` that the server has assigned in the group. */
  updatedAt: Timestamp;
  /** The same, for each collection. */
  collectionUpdatedAt: Record<ChildCollectionName, Timestamp>;
  /** The greatest `updatedAt` of a purged tombstone. */
  purgeCutoffAt: Timestamp;
}

/** A listener delivers nothing after an error. */
export interface Observer<T> {
  next(value: T): void;
  error(error: unknown): void;
}

export interface PageQuery<C extends ChildCollectionName> {
  groupId: string;
  collection: C;
  updatedAfter: Timestamp;
  pageSize: number;
}

/**
 * Every value comes from the server, never from a cache. A failure is an
 * AppError with the code `permission_denied` or `unreachable`. A write stays
 * pending while offline, so the caller applies a timeout.
 */
export interface SyncGateway {
  fetchServerTime(): Promise<Timestamp>;
  fetchEntitlement(userId: string): Promise<EntitlementDocument | undefined>;
  fetchMemberships(userId: string): Promise<Membership[]>;
  fetchOwnedGroups(userId: string): Promise<GroupDocument[]>;
  fetchGroup(groupId: string): Promise<GroupDocument | undefined>;
  fetchSyncState(groupId: string): Promise<SyncStateDocument | undefined>;
  /** In `updatedAt` order. */
  fetchPage<C extends ChildCollectionName>(
    query: PageQuery<C>,
  ): Promise<RecordDocument<C>[]>;
  writeGroup(group: GroupDocument): Promise<void>;
  /** Rejects with the code `forbidden` for another user's group. */
  deleteGroup(groupId: string): Promise<void>;
  writeChange(
    groupId: string,
    changeId: string,
    change: PendingChange,
  ): Promise<void>;
  watchChange(
    groupId: string,
    changeId: string,
    observer: Observer<ChangeDocument | undefined>,
  ): Unsubscribe;
  watchMemberships(
    userId: string,
    observer: Observer<Membership[]>,
  ): Unsubscribe;
  watchOwnedGroups(
    userId: string,
    observer: Observer<GroupDocument[]>,
  ): Unsubscribe;
  watchGroup(
    groupId: string,
    observer: Observer<GroupDocument | undefined>,
  ): Unsubscribe;
  /** Delivers undefined until the state's `updatedAt` exceeds `updatedAfter`. */
  watchSyncState(
    groupId: string,
    updatedAfter: Timestamp,
    observer: Observer<SyncStateDocument | undefined>,
  ): Unsubscribe;
}

/**
 * `off`: the account has no workspace here. `paused`: premium has lapsed.
 * `waiting`: edits await the debounce, or belong to a paused group.
 */
export type SyncPhase =
  | 'off'
  | 'paused'
  | 'offline'
  | 'failed'
  | 'syncing'
  | 'waiting'
  | 'upToDate';

export interface SyncProgress {
  sentCount: number;
  receivedCount: number;
}

export interface SyncStatus extends SyncProgress {
  phase: SyncPhase;
  waitingCount: number;
  refusedCount: number;
  lastSyncAt: Timestamp | null;
}
