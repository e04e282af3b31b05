import {
  CHILD_COLLECTION_NAMES,
  INITIAL_SYNC_STATE,
} from 'src/domain/sync/documents';
import { listRecordTree, purgeRecord } from 'src/services/purgeRecord';
import { getGroup } from 'src/store/queries';
import type { RecordKey } from 'src/store/recordStore';
import type { Workspace } from 'src/store/workspace';
import type { ChildCollectionName, SyncStateDocument } from 'src/types/sync';
import { sendRequest } from './sendRequest';
import { storeDocuments } from './storeDocuments';
import type { SyncContext } from './syncContext';
import { isCursorCurrent } from './syncCursors';
import { announceDeletedEdits } from './syncNotices';

/** The UI runs between pages, so this also bounds how long a pull blocks it. */
export const PULL_PAGE_SIZE = 250;

async function fetchSyncState(
  context: SyncContext,
  groupId: string,
): Promise<SyncStateDocument> {
  const state = await sendRequest(context, gateway =>
    gateway.fetchSyncState(groupId),
  );
  return state ?? INITIAL_SYNC_STATE;
}

/** Pulls the records after the cursor. Resolves to their ids. */
async function pullCollection(
  context: SyncContext,
  groupId: string,
  collection: ChildCollectionName,
): Promise<string[]> {
  const { cursors, workspace } = context;
  const pulledIds: string[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const documents = await sendRequest(context, gateway =>
      gateway.fetchPage({
        groupId,
        collection,
        updatedAfter: cursors.getCursor(groupId)[collection],
        pageSize: PULL_PAGE_SIZE,
      }),
    );
    // The user can leave or delete the group during the request.
    if (documents.length === 0 || !getGroup(workspace, groupId)) {
      break;
    }
    storeDocuments(context, collection, documents);
    cursors.updateCursor(groupId, {
      [collection]: documents.at(-1)!.updatedAt,
    });
    context.addProgress('receivedCount', documents.length);
    pulledIds.push(...documents.map(document => document.id));
    hasNextPage = documents.length === PULL_PAGE_SIZE;
  }
  return pulledIds;
}

async function pullChangedCollections(
  context: SyncContext,
  groupId: string,
  { collectionUpdatedAt }: SyncStateDocument,
): Promise<string[]> {
  const { getCursor, updateCursor } = context.cursors;
  const pulledIds: string[][] = [];
  for (const collection of CHILD_COLLECTION_NAMES) {
    const updatedAt = collectionUpdatedAt[collection];
    if (updatedAt > getCursor(groupId)[collection]) {
      pulledIds.push(await pullCollection(context, groupId, collection));
      // The record that was written at `updatedAt` may have been purged.
      updateCursor(groupId, {
        [collection]: Math.max(updatedAt, getCursor(groupId)[collection]),
      });
    }
  }
  return pulledIds.flat();
}

/** Lists the group's records of which the server has had a version. */
function listServerKeys(
  { records: { tables } }: Workspace,
  groupId: string,
): RecordKey[] {
  return listRecordTree(tables, { collection: 'groups', id: groupId }).filter(
    ({ collection, id }) =>
      collection !== 'groups' && tables[collection].getEntry(id)?.hasSynced,
  );
}

/**
 * For a device that may have missed a purged tombstone: pulls everything, then
 * removes the synced records that the server no longer has.
 */
async function pullWholeGroup(
  context: SyncContext,
  groupId: string,
  state: SyncStateDocument,
): Promise<void> {
  const { cursors, workspace } = context;
  const serverKeys = listServerKeys(workspace, groupId);
  cursors.resetCursor(groupId);
  if (serverKeys.length === 0) {
    // No record can be stale, so an interrupted first pull need not restart.
    cursors.updateCursor(groupId, { deletionsThrough: state.purgeCutoffAt });
  }
  const pulledIds = new Set(
    await pullChangedCollections(context, groupId, state),
  );
  for (const key of serverKeys.filter(({ id }) => !pulledIds.has(id))) {
    const entry = workspace.records.tables[key.collection].getEntry(key.id);
    if (entry?.syncState === 'synced') {
      announceDeletedEdits(context, [key]);
      await purgeRecord(context, workspace, key);
    }
  }
}

/** Reads no record when the group's sync state shows no change. */
export async function pullRecords(
  context: SyncContext,
  groupId: string,
): Promise<void> {
  const { cursors } = context;
  const state = await fetchSyncState(context, groupId);
  const cursor = cursors.getCursor(groupId);
  if (isCursorCurrent(cursor, state)) {
    return;
  }
  if (cursor.deletionsThrough < state.purgeCutoffAt) {
    await pullWholeGroup(context, groupId, state);
  } else {
    await pullChangedCollections(context, groupId, state);
  }
  // A purge during the pull may have removed a tombstone before it was read.
  const { purgeCutoffAt } = await fetchSyncState(context, groupId);
  if (purgeCutoffAt === state.purgeCutoffAt) {
    cursors.updateCursor(groupId, { deletionsThrough: state.updatedAt });
  } else {
    await pullRecords(context, groupId);
  }
}
