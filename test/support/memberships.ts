import { randomUUID } from 'node:crypto';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import { getMembershipId } from 'src/domain/sharing';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Account } from 'src/types/account';
import type { Membership } from 'src/types/sharing';

export function createMembership({
  groupId = randomUUID(),
  userId = randomUUID(),
  ...overrides
}: Partial<Membership> = {}): Membership {
  return {
    id: getMembershipId(groupId, userId),
    groupId,
    groupName: 'Block A',
    groupOwnerId: 'owner',
    groupOwnerEmail: 'owner@example.com',
    userId,
    inviteEmail: 'member@example.com',
    role: 'viewer',
    status: 'accepted',
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** Caches a premium session, and returns the account's active workspace. */
export function activateAccount(
  context: ServiceContext,
  overrides: Partial<Account> = {},
) {
  const account = {
    userId: randomUUID(),
    email: 'site@example.com',
    isEmailVerified: true,
    ...overrides,
  };
  context.stores.session.update({ account });
  setCachedPremium(context, true);
  return context.stores.workspaces.openWorkspace(account.userId);
}

/** Marks every record of the active workspace as stored on the server. */
export function markAllSynced({ stores }: ServiceContext) {
  const { records } = stores.workspaces.getActive();
  records.runBatch(() => {
    for (const collection of COLLECTION_NAMES) {
      for (const entry of records.tables[collection].listEntries()) {
        records.writeEntry(collection, {
          ...entry,
          syncState: 'synced',
          hasSynced: true,
        });
      }
    }
  });
}

function setGroupOwner(
  { stores }: ServiceContext,
  groupId: string,
  ownerId: string,
) {
  const { records } = stores.workspaces.getActive();
  const entry = records.tables.groups.getEntry(groupId)!;
  records.writeEntry('groups', {
    ...entry,
    record: { ...entry.record, ownerId },
  });
}

/** Makes this user a viewer of the group, with or without an account. */
export function makeGroupReadOnly(context: ServiceContext, groupId: string) {
  setGroupOwner(context, groupId, 'other-user');
}

/** Gives a group to another owner, with the active account as its member. */
export function convertToSharedGroup(
  context: ServiceContext,
  groupId: string,
  role: Membership['role'],
) {
  const workspace = context.stores.workspaces.getActive();
  const membership = createMembership({ groupId, userId: workspace.id, role });
  workspace.memberships.setItem(membership);
  setGroupOwner(context, groupId, membership.groupOwnerId);
  markAllSynced(context);
  return membership;
}
