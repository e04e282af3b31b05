import type { Account } from 'src/types/account';
import type { MemberReference, MemberRole } from 'src/types/sharing';
import { firestore } from '../admin';
import {
  createNotMemberError,
  readMembership,
  revokeMembership,
  updateMembership,
} from './membershipDocuments';
import { readOwnedGroup } from './ownership';

export function handleRoleChange(
  { role, ...member }: MemberReference & { role: MemberRole },
  owner: Account,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    await readOwnedGroup(transaction, member.groupId, owner.userId, {
      requiresPremium: true,
    });
    const membership = await readMembership(transaction, member);
    if (membership.status === 'revoked') {
      throw createNotMemberError(member);
    }
    updateMembership(transaction, membership, { role });
  });
}

export function handleRemoval(
  member: MemberReference,
  owner: Account,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    await readOwnedGroup(transaction, member.groupId, owner.userId, {
      requiresPremium: false,
    });
    const membership = await readMembership(transaction, member);
    revokeMembership(transaction, membership, owner.userId);
  });
}
