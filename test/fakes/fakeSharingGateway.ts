import { keyBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type {
  MemberReference,
  Membership,
  SharingGateway,
} from 'src/types/sharing';
import { createMembership } from 'test/support/memberships';

/**
 * An in-memory server that grants every request. A request about the caller's
 * own membership acts on the group's first one.
 */
export function createFakeSharingGateway(
  initialMemberships: Membership[] = [],
) {
  const store = createStore(() => keyBy(initialMemberships, ({ id }) => id));

  function listMemberships(groupId: string) {
    return Object.values(store.getState()).filter(
      membership => membership.groupId === groupId,
    );
  }

  function updateMembership(
    { groupId, userId }: Pick<MemberReference, 'groupId'> & { userId?: string },
    changes: Partial<Membership>,
  ) {
    const stored = listMemberships(groupId).find(
      membership => !userId || membership.userId === userId,
    )!;
    const updated = { ...stored, ...changes, updatedAt: stored.updatedAt + 1 };
    store.setState({ [updated.id]: updated });
    return updated;
  }

  const gateway: SharingGateway = {
    subscribeToMemberships(group, { onChange }) {
      const reportMemberships = () => onChange(listMemberships(group.id));
      reportMemberships();
      return store.subscribe(reportMemberships);
    },
    async inviteMember(groupId, { email, role }) {
      const invitation = createMembership({
        groupId,
        inviteEmail: email,
        role,
        status: 'pending',
      });
      store.setState({ [invitation.id]: invitation });
    },
    async changeMemberRole(member, role) {
      updateMembership(member, { role });
    },
    async removeMember(member) {
      updateMembership(member, { status: 'revoked' });
    },
    acceptInvitation: async groupId =>
      updateMembership({ groupId }, { status: 'accepted' }),
    declineInvitation: async groupId =>
      updateMembership({ groupId }, { status: 'revoked' }),
    leaveGroup: async groupId =>
      updateMembership({ groupId }, { status: 'revoked' }),
  };
  return { ...gateway, listMemberships };
}
