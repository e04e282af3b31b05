import { pick } from 'es-toolkit';
import { COLLECTION_NAMES, FIELD_GROUPS } from 'src/domain/fieldGroups';
import type { CollectionName, RecordsByCollection } from 'src/types/records';
import type {
  ChildCollectionName,
  RecordDocument,
  RecordVersion,
  SyncStateDocument,
} from 'src/types/sync';

/** Parents precede their children. */
export const CHILD_COLLECTION_NAMES: readonly ChildCollectionName[] =
  COLLECTION_NAMES.filter(collection => collection !== 'groups');

export const INITIAL_SYNC_STATE: SyncStateDocument = {
  updatedAt: 0,
  collectionUpdatedAt: { projects: 0, assignees: 0, issues: 0, photos: 0 },
  purgeCutoffAt: 0,
};

const IMMUTABLE_FIELDS: {
  [C in CollectionName]: (keyof RecordsByCollection[C])[];
} = {
  groups: ['ownerId'],
  projects: ['groupId'],
  assignees: ['groupId'],
  issues: ['groupId', 'projectId', 'number', 'createdBy'],
  photos: ['groupId', 'issueId', 'width', 'height'],
};

/** No other field leaves a device or enters one. */
export function pickSyncedFields<C extends CollectionName>(
  collection: C,
  record: RecordsByCollection[C],
): RecordsByCollection[C] {
  return pick(record, [
    'id',
    'createdAt',
    'updatedAt',
    'deleted',
    ...IMMUTABLE_FIELDS[collection],
    ...Object.values(FIELD_GROUPS[collection]).flat(),
  ]) as RecordsByCollection[C];
}

export function encodeDocument<C extends CollectionName>(
  collection: C,
  { record, editedAt }: RecordVersion<C>,
): RecordDocument<C> {
  const document: object = {
    ...pickSyncedFields(collection, record),
    ...('markup' in record && { markup: JSON.stringify(record.markup) }),
    editedAt,
  };
  return document as RecordDocument<C>;
}

export function decodeDocument<C extends CollectionName>(
  collection: C,
  document: RecordDocument<C>,
): RecordVersion<C> {
  const record: object = {
    ...document,
    ...('markup' in document && { markup: JSON.parse(document.markup) }),
  };
  return {
    record: pickSyncedFields(collection, record as RecordsByCollection[C]),
    editedAt: document.editedAt,
  };
}
