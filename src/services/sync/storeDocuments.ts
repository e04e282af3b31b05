import { isEqual } from 'es-toolkit';
import { decodeDocument } from 'src/domain/sync/documents';
import { mergeEntry } from 'src/domain/sync/mergeRecord';
import type { CollectionName, EntryOf } from 'src/types/records';
import type { RecordDocument } from 'src/types/sync';
import type { SyncContext } from './syncContext';
import {
  announceDeletedEdits,
  announceRenumberings,
  type Renumbering,
} from './syncNotices';

interface EntryUpdate {
  previous: EntryOf<CollectionName>;
  current: EntryOf<CollectionName>;
}

function listRenumberings(updates: EntryUpdate[]): Renumbering[] {
  return updates.flatMap(
    ({ previous: { record: previous }, current: { record } }) =>
      'number' in record &&
      'number' in previous &&
      record.number !== previous.number &&
      !record.deleted
        ? { previousNumber: previous.number, number: record.number }
        : [],
  );
}

/** Merges pulled documents into the workspace, notifying subscribers once. */
export function storeDocuments<C extends CollectionName>(
  context: SyncContext,
  collection: C,
  documents: RecordDocument<C>[],
): void {
  const { records } = context.workspace;
  announceDeletedEdits(
    context,
    documents
      .filter(({ deleted }) => deleted)
      .map(({ id }) => ({ collection, id })),
  );
  const updates: EntryUpdate[] = [];
  records.runBatch(() => {
    for (const document of documents) {
      const previous = records.tables[collection].getEntry(document.id);
      const current = mergeEntry(
        collection,
        decodeDocument(collection, document),
        previous,
      );
      if (!isEqual(current, previous)) {
        records.writeEntry(collection, current);
      }
      if (previous) {
        updates.push({ previous, current });
      }
    }
  });
  announceRenumberings(context, listRenumberings(updates));
}
