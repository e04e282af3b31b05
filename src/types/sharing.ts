import type { Timestamp } from './common';
import type { Role } from './records';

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
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface InvitationFields {
  email: string;
  role: MemberRole;
}

export interface SharingGateway {}
