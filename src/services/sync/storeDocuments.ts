import { isEqual } from 'es-toolkit';
import { decodeDocument } from 'src/domain/sync/documents';
import { mergeEntry } from 'src/domain/sync/mergeRecord';
import type { CollectionName, RecordsByCollection } from 'src/types/records';
import type { RecordDocument } from 'src/types/sync';
import type { SyncContext } from './syncContext';
import {
  announceDeletedEdits,
  announceRenumberings,
  type Renumbering,
} from './syncNotices';

interface RecordUpdate {
  previous: RecordsByCollection[CollectionName];
  current: RecordsByCollection[CollectionName];
}

function listRenumberings(updates: RecordUpdate[]): Renumbering[] {
  return updates.flatMap(({ previous, current }) =>
    'number' in previous &&
    'number' in current &&
    current.number !== previous.number &&
    !current.deleted
      ? { previousNumber: previous.number, number: current.number }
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
  const updates: RecordUpdate[] = [];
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
        updates.push({ previous: previous.record, current: current.record });
      }
    }
  });
  announceRenumberings(context, listRenumberings(updates));
}
