import PQueue from 'p-queue';
import { isPremium } from 'src/store/createStores';
import { listOwnedGroups } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import {
  pullOwnedGroups,
  pullSharedGroup,
  pushGroupDeletions,
  pushGroups,
} from './groupDocuments';
import type { LiveUpdates } from './liveUpdates';
import { pullMemberships } from './pullMemberships';
import { syncServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import { syncGroup } from './syncGroup';

const CONCURRENT_GROUP_COUNT = 4;

function isGroupOnServer({ records }: Workspace, groupId: string): boolean {
  const entry = records.tables.groups.getEntry(groupId);
  return entry !== undefined && entry.hasSynced && !entry.record.deleted;
}

/** Finishes every group before it rejects, so one group cannot block another. */
async function runForGroups(
  groupIds: string[],
  run: (groupId: string) => Promise<void>,
): Promise<void> {
  const queue = new PQueue({ concurrency: CONCURRENT_GROUP_COUNT });
  const runs = groupIds.map(groupId => queue.add(() => run(groupId)));
  await Promise.all(runs).finally(() => queue.onIdle());
}

/** Syncs the records of `groupIds`, leaving the listeners open. */
export function runRecordPass(
  context: SyncContext,
  groupIds: string[],
): Promise<void> {
  return runForGroups(
    groupIds.filter(groupId => isGroupOnServer(context.workspace, groupId)),
    groupId => syncGroup(context, groupId),
  );
}

/**
 * Syncs the whole account and reopens the listeners. Without premium it only
 * pulls the memberships and pushes the deletion of groups.
 */
export async function runFullPass(
  context: SyncContext,
  liveUpdates: LiveUpdates,
): Promise<void> {
  const { workspace, stores } = context;
  // The SDK answers a query that has a listener without asking the server.
  liveUpdates.closeListeners();
  const memberships = await pullMemberships(context);
  liveUpdates.watchMemberships(memberships);
  await pushGroupDeletions(context);
  if (!isPremium(stores)) {
    return;
  }

  await syncServerClock(context);
  let ownedGroups = await pullOwnedGroups(context);
  const hasPushed = await pushGroups(context);
  if (hasPushed) {
    ownedGroups = await pullOwnedGroups(context);
  }
  liveUpdates.watchOwnedGroups(ownedGroups);

  const ownedGroupIds = listOwnedGroups(workspace).map(group => group.id);
  const sharedGroupIds = memberships
    .filter(membership => membership.status === 'accepted')
    .map(membership => membership.groupId);
  await runForGroups([...ownedGroupIds, ...sharedGroupIds], async groupId => {
    if (sharedGroupIds.includes(groupId)) {
      liveUpdates.watchGroup(groupId, await pullSharedGroup(context, groupId));
    }
    await runRecordPass(context, [groupId]);
    const { pausedGroupIds } = workspace.metadata.getState();
    if (
      isGroupOnServer(workspace, groupId) &&
      !pausedGroupIds.includes(groupId)
    ) {
      liveUpdates.watchRecords(groupId);
    }
  });
}
