import { without } from 'es-toolkit';
import { hasErrorCode } from 'src/domain/errors';
import { encodeDocument } from 'src/domain/sync/documents';
import { purgeRecord } from 'src/services/purgeRecord';
import type { Workspace } from 'src/store/workspace';
import type { EntryOf } from 'src/types/records';
import type { GroupDocument } from 'src/types/sync';
import { sendRequest } from './sendRequest';
import { assertPremiumOnServer } from './serverEntitlement';
import { storeDocuments } from './storeDocuments';
import type { SyncContext } from './syncContext';
import { announceDeletedEdits } from './syncNotices';
import {
  acknowledgeEntry,
  setSyncState,
  type UnsentEntry,
} from './unsentEntries';

export function setGroupPaused(
  { metadata }: Workspace,
  groupId: string,
  isPaused: boolean,
): void {
  const { pausedGroupIds } = metadata.getState();
  if (pausedGroupIds.includes(groupId) !== isPaused) {
    metadata.update({
      pausedGroupIds: isPaused
        ? [...pausedGroupIds, groupId]
        : without(pausedGroupIds, groupId),
    });
  }
}

export async function removeGroup(
  context: SyncContext,
  groupId: string,
): Promise<void> {
  const { workspace, cursors } = context;
  cursors.resetCursor(groupId);
  setGroupPaused(workspace, groupId, false);
  await purgeRecord(context, workspace, { collection: 'groups', id: groupId });
}

async function storeGroup(
  context: SyncContext,
  document: GroupDocument,
): Promise<void> {
  const entry = context.workspace.records.tables.groups.getEntry(document.id);
  if (document.deleted) {
    if (entry) {
      announceDeletedEdits(context, [
        { collection: 'groups', id: document.id },
      ]);
      await removeGroup(context, document.id);
    }
    return;
  }
  if (!entry) {
    // A cursor can remain from a group that the user left and has rejoined.
    context.cursors.resetCursor(document.id);
  }
  storeDocuments(context, 'groups', [document]);
}

export async function pullOwnedGroups(
  context: SyncContext,
): Promise<GroupDocument[]> {
  const documents = await sendRequest(context, gateway =>
    gateway.fetchOwnedGroups(context.workspace.id),
  );
  for (const document of documents) {
    await storeGroup(context, document);
  }
  return documents;
}

export async function pullSharedGroup(
  context: SyncContext,
  groupId: string,
): Promise<GroupDocument | undefined> {
  const document = await sendRequest(context, gateway =>
    gateway.fetchGroup(groupId),
  );
  if (document) {
    await storeGroup(context, document);
  }
  return document;
}

/** Needs no premium. */
export async function pushGroupDeletions(context: SyncContext): Promise<void> {
  const entries = context.workspace.records.tables.groups.listEntries();
  for (const { record } of entries.filter(entry => entry.record.deleted)) {
    try {
      await sendRequest(context, gateway => gateway.deleteGroup(record.id));
    } catch (error) {
      // `forbidden`: the id belongs to another account, so only the local copy goes.
      if (!hasErrorCode(error, 'forbidden')) {
        throw error;
      }
    }
    await removeGroup(context, record.id);
  }
}

async function pushGroup(
  context: SyncContext,
  entry: EntryOf<'groups'>,
): Promise<void> {
  const { workspace } = context;
  const { id } = entry.record;
  const sent: UnsentEntry = { collection: 'groups', id, groupId: id, entry };
  // Premium both before and after a denial shows that no lapse caused it.
  await assertPremiumOnServer(context);
  try {
    await sendRequest(context, gateway =>
      gateway.writeGroup(encodeDocument('groups', entry)),
    );
    acknowledgeEntry(workspace, sent);
  } catch (error) {
    if (!hasErrorCode(error, 'permission_denied')) {
      throw error;
    }
    await assertPremiumOnServer(context);
    setSyncState(workspace, [sent], 'failed');
  }
}

/** Sends new and renamed groups. Resolves to false when there were none. */
export async function pushGroups(context: SyncContext): Promise<boolean> {
  const entries = context.workspace.records.tables.groups
    .listEntries()
    .filter(entry => entry.syncState !== 'synced' && !entry.record.deleted);
  for (const entry of entries) {
    await pushGroup(context, entry);
  }
  return entries.length > 0;
}
