import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from 'src/domain/errors';
import { readGroupAccess } from '../access';

export function createNotOwnerError(groupId: string, userId: string): AppError {
  return new AppError(
    'forbidden',
    `userId=${userId} does not own groupId=${groupId}`,
    'Only the owner of the group can do this.',
  );
}

export function createNotPremiumError(userId: string): AppError {
  return new AppError(
    'premium_required',
    `userId=${userId} is not premium`,
    'You need premium to work in a shared group.',
  );
}

/** Throws unless `userId` owns the group. An absent group gives the same error. */
export async function readOwnedGroup(
  transaction: Transaction,
  groupId: string,
  userId: string,
  { requiresPremium }: { requiresPremium: boolean },
): Promise<{ name: string }> {
  const { group, role, isUserPremium } = await readGroupAccess(
    transaction,
    groupId,
    userId,
  );
  if (!group || role !== 'owner') {
    throw createNotOwnerError(groupId, userId);
  }
  if (requiresPremium && !isUserPremium) {
    throw createNotPremiumError(userId);
  }
  return group;
}
