import type { Timestamp } from './common';
import type {
  CollectionName,
  EditTimestamps,
  Photo,
  RecordsByCollection,
} from './records';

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

export type RefusalReason = 'invalid' | 'missing_parent' | 'purged';

export type RecordResult =
  | { status: 'applied'; updatedAt: Timestamp }
  | { status: 'refused'; reason: RefusalReason };

export type ChangeOutcome =
  /** `results` follows the order of the change's records. */
  | { status: 'processed'; results: RecordResult[] }
  /** The author lacks the role or premium. */
  | { status: 'denied' }
  /** `payload` is not a JSON array of a permitted length. */
  | { status: 'malformed' };

/**
 * `groups/{groupId}/changes/{ownerId}_{uuid}`. Its author also sets `sentAt` to
 * `serverTimestamp()`, and the server adds the outcome.
 */
export type ChangeDocument = {
  ownerId: string;
  /** ChangeRecord[] as JSON, which lets the rules bound its size. */
  payload: string;
} & ({ status: 'pending' } | ChangeOutcome);

/** `groups/{groupId}/sync/state`: absent until the group's first change. */
export interface SyncStateDocument {
  /** The greatest `updatedAt` that the server has assigned in the group. */
  updatedAt: Timestamp;
  /** The same, for each collection. */
  collectionUpdatedAt: Record<ChildCollectionName, Timestamp>;
  /** The greatest `updatedAt` of a purged tombstone. */
  purgeCutoffAt: Timestamp;
}

export interface SyncGateway {}
