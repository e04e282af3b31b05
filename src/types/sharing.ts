import type { Timestamp, Unsubscribe } from './common';
import type { Group, Role } from './records';

export type MemberRole = Exclude<Role, 'owner'>;
export type MembershipStatus = 'pending' | 'accepted' | 'revoked';

/** `memberships/{groupId}_{userId}`. A group's owner has no membership. */
export interface Membership {
  id: string;
  groupId: string;
  groupName: string;
  groupOwnerId: string;
  groupOwnerEmail: string;
  userId: string;
  inviteEmail: string;
  role: MemberRole;
  status: MembershipStatus;
  /** The id of the user who removed the member, left or declined. */
  revokedBy?: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface InvitationFields {
  email: string;
  role: MemberRole;
}

export type MemberReference = Pick<Membership, 'groupId' | 'userId'>;

export interface MembershipObserver {
  onChange(memberships: Membership[]): void;
  /** Called when the server is unreachable or refuses. onChange may follow. */
  onError(): void;
}

/** Each request rejects with an AppError when the server refuses it. */
export interface SharingGateway {
  /** For the group's owner. Reports revoked memberships too. */
  subscribeToMemberships(
    group: Pick<Group, 'id' | 'ownerId'>,
    observer: MembershipObserver,
  ): Unsubscribe;
  inviteMember(groupId: string, fields: InvitationFields): Promise<void>;
  changeMemberRole(member: MemberReference, role: MemberRole): Promise<void>;
  removeMember(member: MemberReference): Promise<void>;
  acceptInvitation(groupId: string): Promise<Membership>;
  declineInvitation(groupId: string): Promise<Membership>;
  leaveGroup(groupId: string): Promise<Membership>;
}
