import { v4 as createUuid } from 'uuid';
import { createEntry, editEntry } from 'src/domain/editing';
import { AppError } from 'src/domain/errors';
import type { Stores } from 'src/store/createStores';
import {
  getAssignee,
  getGroup,
  getIssue,
  getPhoto,
  getProject,
  getRole,
} from 'src/store/queries';
import { toServerTime, type Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { Clock } from 'src/types/device';
import type {
  BaseRecord,
  CollectionName,
  RecordsByCollection,
} from 'src/types/records';

const RECORD_QUERIES: {
  [C in CollectionName]: (
    workspace: Workspace,
    id: string,
  ) => RecordsByCollection[C] | undefined;
} = {
  groups: getGroup,
  projects: getProject,
  assignees: getAssignee,
  issues: getIssue,
  photos: getPhoto,
};

/** Writes the user's edits to the active workspace. */
export interface RecordEditor {
  createBaseRecord(): BaseRecord;
  /** Throws when the record is not visible or the user is a viewer. */
  getEditableRecord<C extends CollectionName>(
    collection: C,
    id: string,
  ): RecordsByCollection[C];
  insertRecord<C extends CollectionName>(
    collection: C,
    record: RecordsByCollection[C],
  ): RecordsByCollection[C];
  updateRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordsByCollection[C]>,
  ): void;
}

export function getGroupId(
  record: RecordsByCollection[CollectionName],
): string {
  return 'groupId' in record ? record.groupId : record.id;
}

export function createRecordEditor(stores: Stores, clock: Clock): RecordEditor {
  const { getActive } = stores.workspaces;

  function getServerTime(): Timestamp {
    return toServerTime(getActive(), clock.now());
  }

  function getEditableRecord<C extends CollectionName>(
    collection: C,
    id: string,
  ): RecordsByCollection[C] {
    const record = RECORD_QUERIES[collection](getActive(), id);
    if (!record) {
      throw new AppError(
        'not_found',
        `collection=${collection} has no visible record with id=${id}`,
        'This has been deleted, perhaps on another device.',
      );
    }
    if (getRole(getActive(), getGroupId(record)) === 'viewer') {
      throw new AppError(
        'forbidden',
        `role=viewer cannot edit groupId=${getGroupId(record)}`,
        'You can view this group, but not change it.',
      );
    }
    return record;
  }

  return {
    getEditableRecord,
    createBaseRecord: () => ({
      id: createUuid(),
      createdAt: clock.now(),
      updatedAt: getServerTime(),
      deleted: false,
    }),
    insertRecord(collection, record) {
      const entry = createEntry(collection, record, getServerTime());
      getActive().records.writeEntry(collection, entry);
      return record;
    },
    updateRecord(collection, id, changes) {
      getEditableRecord(collection, id);
      const { records } = getActive();
      const entry = records.tables[collection].getEntry(id)!;
      const editedEntry = editEntry(
        collection,
        entry,
        changes,
        getServerTime(),
      );
      if (editedEntry !== entry) {
        records.writeEntry(collection, editedEntry);
      }
    },
  };
}
