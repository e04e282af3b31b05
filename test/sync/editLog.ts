import { compact, groupBy, isEqual, omit } from 'es-toolkit';
import { COLLECTION_NAMES, FIELD_GROUPS } from 'src/domain/fieldGroups';
import type { Workspace } from 'src/store/workspace';
import type { CollectionName, RecordsByCollection } from 'src/types/records';

export type AnyRecord = RecordsByCollection[CollectionName];

/** One edit of one field group, described without the protocol's timestamps. */
interface Edit {
  record: AnyRecord;
  fields: string[];
  previousValue: unknown[] | undefined;
  value: unknown[];
  time: number;
  /** How far the device's estimate of the server's time may have been wrong. */
  clockErrorMs: number;
}

function readValue(record: AnyRecord, fields: string[]) {
  return fields.map(field => Reflect.get(record, field));
}

function listRecords({ records }: Workspace) {
  return COLLECTION_NAMES.flatMap(collection =>
    records.tables[collection]
      .listEntries()
      .map(({ record }) => ({ collection, record: record as AnyRecord })),
  );
}

/** Records the users' edits, to judge the final records independently of the merge. */
export function createEditLog() {
  const edits: Edit[] = [];
  const knownRecords = new Map<string, AnyRecord>();
  const deletedIds = new Set<unknown>();

  function isDeleted(id: string): boolean {
    const record = knownRecords.get(id)!;
    const [parentId] = readValue(record, [
      'issueId',
      'projectId',
      'groupId',
    ]).filter(Boolean);
    return (
      deletedIds.has(id) || (parentId !== undefined && isDeleted(parentId))
    );
  }

  /** True when `edit` must win over `other` under last-write-wins. */
  function mustOverride(edit: Edit, other: Edit, fieldEdits: Edit[]) {
    const isSeenEdit = (candidate: Edit) =>
      candidate.time <= edit.time &&
      isEqual(candidate.value, edit.previousValue);
    const seenEdits = fieldEdits.filter(isSeenEdit);
    const hasSeenOther = seenEdits.length === 1 && seenEdits[0] === other;
    return (
      hasSeenOther ||
      edit.time - edit.clockErrorMs > other.time + other.clockErrorMs
    );
  }

  function listPermittedValues(fieldEdits: Edit[]) {
    return fieldEdits
      .filter(
        edit =>
          !fieldEdits.some(other => mustOverride(other, edit, fieldEdits)),
      )
      .map(({ value }) =>
        value.map(item => (deletedIds.has(item) ? null : item)),
      );
  }

  /** `fieldEdits` holds every edit of one field group of one record. */
  function findViolation(fieldEdits: Edit[], visibleRecords: AnyRecord[]) {
    const { id } = fieldEdits[0].record;
    const { fields } = fieldEdits[0];
    const record = visibleRecords.find(visible => visible.id === id);
    if (isDeleted(id)) {
      return record ? `id=${id} was deleted but is visible` : null;
    }
    if (!record) {
      return `id=${id} was lost`;
    }
    const value = readValue(record, fields);
    const permittedValues = listPermittedValues(fieldEdits);
    if (permittedValues.some(permitted => isEqual(permitted, value))) {
      return null;
    }
    const valueJson = JSON.stringify(value);
    const editsJson = JSON.stringify(
      fieldEdits.map(edit => omit(edit, ['record', 'fields'])),
    );
    return `fields=${fields} ended as ${valueJson} after ${editsJson}`;
  }

  return {
    recordEdits(
      workspace: Workspace,
      clockErrorMs: number,
      makeEdits: () => void,
    ) {
      const previousRecords = new Map(
        listRecords(workspace).map(({ record }) => [record.id, record]),
      );
      makeEdits();
      for (const { collection, record } of listRecords(workspace)) {
        const previous = previousRecords.get(record.id);
        if (record === previous) {
          continue;
        }
        knownRecords.set(record.id, record);
        if (record.deleted) {
          deletedIds.add(record.id);
        }
        for (const fields of Object.values<string[]>(
          FIELD_GROUPS[collection],
        )) {
          const previousValue = previous && readValue(previous, fields);
          const value = readValue(record, fields);
          if (!isEqual(value, previousValue)) {
            edits.push({
              record,
              fields,
              previousValue,
              value,
              time: Date.now(),
              clockErrorMs,
            });
          }
        }
      }
    },

    /** Describes each difference that last-write-wins or a deletion does not explain. */
    listViolations(visibleRecords: AnyRecord[]) {
      const editsByField = groupBy(
        edits,
        ({ record, fields }) => `${record.id} ${fields}`,
      );
      return compact(
        Object.values(editsByField).map(fieldEdits =>
          findViolation(fieldEdits, visibleRecords),
        ),
      );
    },
  };
}
