import { noop } from 'es-toolkit';
import { AppError } from 'src/domain/errors';
import type { ServiceContext } from 'src/services/serviceContext';
import type { SyncService } from 'src/services/sync/syncService';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Membership, SharingGateway } from 'src/types/sharing';

/** The gateway's requests, synchronised with the data on this device. */
export type SharingService = SharingGateway;

export function createSharingService(
  { adapters, stores }: ServiceContext<ServiceAdapters>,
  sync: Pick<SyncService, 'syncNow'>,
): SharingService {
  const { network, sharingGateway: gateway } = adapters;

  function assertOnline(): void {
    if (!network.isConnected()) {
      throw new AppError(
        'offline',
        'cannot send a sharing request with isConnected=false',
        'You are offline. Try again when you have a connection.',
      );
    }
  }

  /** The sync service shows and retries its own failures. */
  function trySync(): Promise<void> {
    return sync.syncNow().catch(noop);
  }

  async function pushGroup(groupId: string): Promise<void> {
    const { groups } = stores.workspaces.getActive().records.tables;
    if (groups.getEntry(groupId)?.syncState !== 'synced') {
      await trySync();
    }
    if (!groups.getEntry(groupId)?.hasSynced) {
      throw new AppError(
        'group_not_synced',
        `groupId=${groupId} is not on the server`,
        'This group has not synced yet. Check your connection and try again.',
      );
    }
  }

  async function updateOwnMembership(
    sendRequest: () => Promise<Membership>,
  ): Promise<Membership> {
    assertOnline();
    const { memberships } = stores.workspaces.getActive();
    const membership = await sendRequest();
    // Sync may have stored a later version while the reply was in transit.
    const storedAt = memberships.getState()[membership.id]?.updatedAt ?? 0;
    if (membership.updatedAt > storedAt) {
      memberships.setItem(membership);
    }
    // Sync pulls an accepted group and deletes a revoked one.
    trySync();
    return membership;
  }

  return {
    subscribeToMemberships: (group, observer) =>
      gateway.subscribeToMemberships(group, observer),
    async inviteMember(groupId, fields) {
      assertOnline();
      await pushGroup(groupId);
      await gateway.inviteMember(groupId, fields);
    },
    async changeMemberRole(member, role) {
      assertOnline();
      await gateway.changeMemberRole(member, role);
    },
    async removeMember(member) {
      assertOnline();
      await gateway.removeMember(member);
    },
    acceptInvitation: groupId =>
      updateOwnMembership(() => gateway.acceptInvitation(groupId)),
    declineInvitation: groupId =>
      updateOwnMembership(() => gateway.declineInvitation(groupId)),
    leaveGroup: groupId =>
      updateOwnMembership(() => gateway.leaveGroup(groupId)),
  };
}
