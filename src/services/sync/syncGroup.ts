import { hasErrorCode } from 'src/domain/errors';
import { getGroup, getRole } from 'src/store/queries';
import { pullOwnedGroups, setGroupPaused } from './groupDocuments';
import { pullMemberships } from './pullMemberships';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { sendRequest } from './sendRequest';
import { assertPremiumOnServer } from './serverEntitlement';
import type { SyncContext } from './syncContext';
import { listWaitingEntries, setSyncState } from './unsentEntries';

async function canReadRecords(
  context: SyncContext,
  groupId: string,
): Promise<boolean> {
  try {
    await sendRequest(context, gateway => gateway.fetchSyncState(groupId));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'permission_denied')) {
      return false;
    }
    throw error;
  }
}

/**
 * The rules give the same `error` for removal, deletion, the account's lapse,
 * the owner's lapse and a viewer's write. Finds the cause and acts on it.
 */
async function handleDenial(
  context: SyncContext,
  groupId: string,
  error: unknown,
): Promise<void> {
  const { workspace } = context;
  await pullMemberships(context);
  await pullOwnedGroups(context);
  await assertPremiumOnServer(context);
  if (!getGroup(workspace, groupId)) {
    return;
  }
  const role = getRole(workspace, groupId);
  if (role !== 'owner' && !(await canReadRecords(context, groupId))) {
    setGroupPaused(workspace, groupId, true);
  } else if (role === 'viewer') {
    const refusedEntries = listWaitingEntries(workspace).filter(
      unsent => unsent.groupId === groupId,
    );
    setSyncState(workspace, refusedEntries, 'failed');
  } else {
    throw error;
  }
}

/** Pulls and pushes the records of a group that the server has. */
export async function syncGroup(
  context: SyncContext,
  groupId: string,
): Promise<void> {
  try {
    await pullRecords(context, groupId);
    setGroupPaused(context.workspace, groupId, false);
    const hasPushed = await pushRecords(context, groupId);
    if (hasPushed) {
      await pullRecords(context, groupId);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'permission_denied')) {
      throw error;
    }
    await handleDenial(context, groupId, error);
  }
}
