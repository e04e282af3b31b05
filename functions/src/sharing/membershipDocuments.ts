import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from 'src/domain/errors';
import type { MemberReference, Membership } from 'src/types/sharing';
import { getMembershipPath, readDocument } from '../access';
import { firestore } from '../admin';

export function createNotMemberError({
  groupId,
  userId,
}: MemberReference): AppError {
  return new AppError(
    'not_found',
    `userId=${userId} has no current membership of groupId=${groupId}`,
    'This invitation or membership has ended.',
  );
}

/** Throws when the user was never invited. */
export async function readMembership(
  transaction: Transaction,
  member: MemberReference,
): Promise<Membership> {
  const membership = await readDocument<Membership>(
    transaction,
    getMembershipPath(member.groupId, member.userId),
  );
  if (!membership) {
    throw createNotMemberError(member);
  }
  return membership;
}

export function updateMembership(
  transaction: Transaction,
  membership: Membership,
  changes: Partial<Membership>,
): Membership {
  const path = getMembershipPath(membership.groupId, membership.userId);
  const updatedMembership = {
    ...membership,
    ...changes,
    updatedAt: Date.now(),
  };
  transaction.set(firestore.doc(path), updatedMembership);
  return updatedMembership;
}

/** The document remains: it tells the member's devices to delete the group. */
export function revokeMembership(
  transaction: Transaction,
  membership: Membership,
  revokedBy: string,
): Membership {
  if (membership.status === 'revoked') {
    return membership;
  }
  return updateMembership(transaction, membership, {
    status: 'revoked',
    revokedBy,
  });
}
