import type { FirebaseError } from 'firebase-admin/app';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from 'src/domain/errors';
import { getMembershipId } from 'src/domain/sharing';
import type { Account } from 'src/types/account';
import type { InvitationFields, Membership } from 'src/types/sharing';
import { getMembershipPath, readDocument, readIsPremium } from '../access';
import { auth, firestore } from '../admin';
import { recordInvitationAttempt } from './invitationLimit';
import { readOwnedGroup } from './ownership';

async function findUserId(email: string): Promise<string> {
  try {
    return (await auth.getUserByEmail(email)).uid;
  } catch (error) {
    const { code } = error as FirebaseError;
    if (code !== 'auth/user-not-found' && code !== 'auth/invalid-email') {
      throw error;
    }
    throw new AppError(
      'unknown_invitee',
      `the e-mail look-up failed with code=${code}`,
      'No account uses this address. Check the spelling, or ask them to create one first.',
    );
  }
}

async function assertInvitable(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  const [membership, isPremium] = await Promise.all([
    readDocument<Membership>(transaction, getMembershipPath(groupId, userId)),
    readIsPremium(transaction, userId),
  ]);
  if (membership && membership.status !== 'revoked') {
    throw new AppError(
      'duplicate_invitee',
      `membershipId=${membership.id} has status=${membership.status}`,
      membership.status === 'pending'
        ? 'You have already invited this person. They have not replied yet.'
        : 'This person is already a member of the group.',
    );
  }
  if (!isPremium) {
    throw new AppError(
      'invitee_not_premium',
      `invitee userId=${userId} is not premium`,
      'This person does not have premium. You can invite them once they subscribe.',
    );
  }
}

/** Replaces a revoked membership, so that its user can be invited again. */
export async function createInvitation(
  { groupId, email, role }: InvitationFields & { groupId: string },
  owner: Account,
): Promise<void> {
  const readGroup = (transaction: Transaction): Promise<{ name: string }> =>
    readOwnedGroup(transaction, groupId, owner.userId, {
      requiresPremium: true,
    });

  // The attempt commits separately, so that a refused invitation counts too.
  await firestore.runTransaction(async transaction => {
    await readGroup(transaction);
    await recordInvitationAttempt(transaction, owner.userId);
  });

  const userId = await findUserId(email);
  if (userId === owner.userId) {
    throw new AppError(
      'self_invitation',
      `userId=${userId} owns groupId=${groupId}`,
      'That is your own address. Enter the address of a colleague.',
    );
  }

  await firestore.runTransaction(async transaction => {
    const group = await readGroup(transaction);
    await assertInvitable(transaction, groupId, userId);
    const now = Date.now();
    transaction.set(firestore.doc(getMembershipPath(groupId, userId)), {
      id: getMembershipId(groupId, userId),
      groupId,
      groupName: group.name,
      groupOwnerId: owner.userId,
      groupOwnerEmail: owner.email,
      userId,
      inviteEmail: email,
      role,
      status: 'pending',
      createdAt: now,
      updatedAt: now,
    } satisfies Membership);
  });
}
