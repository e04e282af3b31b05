import { AppError } from 'src/domain/errors';
import type { Account } from 'src/types/account';
import type { Membership } from 'src/types/sharing';
import { readGroupAccess, type GroupAccess } from '../access';
import { firestore } from '../admin';
import {
  createNotMemberError,
  readMembership,
  revokeMembership,
  updateMembership,
} from './membershipDocuments';
import { createNotPremiumError } from './ownership';

// Each request acts on the caller's own membership and returns it. A repeated
// request succeeds, because the reply to the first may have been lost.

type GroupInput = Pick<Membership, 'groupId'>;

function assertCanAccept(
  caller: Account,
  { id, inviteEmail }: Membership,
  access: GroupAccess,
): void {
  if (caller.email.toLowerCase() !== inviteEmail) {
    throw new AppError(
      'email_mismatch',
      `the caller's e-mail differs from inviteEmail of membershipId=${id}`,
      `This invitation is for ${inviteEmail}. Decline it and ask for a new one.`,
    );
  }
  if (!caller.isEmailVerified) {
    throw new AppError(
      'email_unverified',
      `userId=${caller.userId} has email_verified=false`,
      'Verify your e-mail address before you accept.',
    );
  }
  if (!access.isUserPremium) {
    throw createNotPremiumError(caller.userId);
  }
  if (!access.isOwnerPremium) {
    throw new AppError(
      'owner_not_premium',
      `the owner of membershipId=${id} is not premium`,
      'The owner’s premium has ended. You can accept when they renew.',
    );
  }
}

export function handleAccept(
  { groupId }: GroupInput,
  caller: Account,
): Promise<Membership> {
  const { userId } = caller;
  return firestore.runTransaction(async transaction => {
    const membership = await readMembership(transaction, { groupId, userId });
    const access = await readGroupAccess(transaction, groupId, userId);
    if (membership.status === 'revoked' || !access.group) {
      throw createNotMemberError(membership);
    }
    if (membership.status === 'accepted') {
      return membership;
    }
    assertCanAccept(caller, membership, access);
    return updateMembership(transaction, membership, { status: 'accepted' });
  });
}

/** Does not revoke an invitation that the user accepted on another device. */
export function handleDecline(
  { groupId }: GroupInput,
  { userId }: Account,
): Promise<Membership> {
  return firestore.runTransaction(async transaction => {
    const membership = await readMembership(transaction, { groupId, userId });
    return membership.status === 'pending'
      ? revokeMembership(transaction, membership, userId)
      : membership;
  });
}

export function handleLeave(
  { groupId }: GroupInput,
  { userId }: Account,
): Promise<Membership> {
  return firestore.runTransaction(async transaction => {
    const membership = await readMembership(transaction, { groupId, userId });
    return revokeMembership(transaction, membership, userId);
  });
}
