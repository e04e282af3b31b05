import type { Transaction } from 'firebase-admin/firestore';
import { getMembershipId } from 'src/domain/sharing';
import type { EntitlementDocument } from 'src/types/billing';
import type { Group, Role } from 'src/types/records';
import type { Membership } from 'src/types/sharing';
import { firestore } from './admin';

export interface GroupAccess {
  /** Undefined when the group is absent or deleted. */
  group: Pick<Group, 'ownerId' | 'name'> | undefined;
  /** Null for anyone but the owner and accepted members. */
  role: Role | null;
  isUserPremium: boolean;
  isOwnerPremium: boolean;
}

export function getMembershipPath(groupId: string, userId: string): string {
  return `memberships/${getMembershipId(groupId, userId)}`;
}

export async function readDocument<T>(
  transaction: Transaction,
  path: string,
): Promise<T | undefined> {
  return (await transaction.get(firestore.doc(path))).data() as T | undefined;
}

export async function readIsPremium(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const entitlement = await readDocument<EntitlementDocument>(
    transaction,
    `entitlements/${userId}`,
  );
  return (
    entitlement?.premium === true && (entitlement.expiresAt ?? 0) > Date.now()
  );
}

/** The server's counterpart of the access checks in firestore.rules. */
export async function readGroupAccess(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<GroupAccess> {
  const [group, isUserPremium] = await Promise.all([
    readDocument<Group>(transaction, `groups/${groupId}`),
    readIsPremium(transaction, userId),
  ]);
  if (!group || group.deleted) {
    return {
      group: undefined,
      role: null,
      isUserPremium,
      isOwnerPremium: false,
    };
  }
  if (group.ownerId === userId) {
    return {
      group,
      role: 'owner',
      isUserPremium,
      isOwnerPremium: isUserPremium,
    };
  }
  const [membership, isOwnerPremium] = await Promise.all([
    readDocument<Membership>(transaction, getMembershipPath(groupId, userId)),
    readIsPremium(transaction, group.ownerId),
  ]);
  const role = membership?.status === 'accepted' ? membership.role : null;
  return { group, role, isUserPremium, isOwnerPremium };
}

/** Sharing stops when either the member or the owner lapses. */
export function canReadRecords(access: GroupAccess): boolean {
  return access.role !== null && access.isUserPremium && access.isOwnerPremium;
}

export function canWriteRecords(access: GroupAccess): boolean {
  return canReadRecords(access) && access.role !== 'viewer';
}
