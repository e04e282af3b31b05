import { auth, firestore } from '../admin';
import { deletePurchases } from '../billing/purchases';
import { deleteGroupData } from '../sharing/deleteGroupData';

async function deleteOwnedGroups(userId: string): Promise<void> {
  // Deleted groups are included, because their deletion may be incomplete.
  const groups = await firestore
    .collection('groups')
    .where('ownerId', '==', userId)
    .get();
  for (const { id } of groups.docs) {
    await deleteGroupData(id);
  }
}

async function deleteMemberships(userId: string): Promise<void> {
  const memberships = await firestore
    .collection('memberships')
    .where('userId', '==', userId)
    .get();
  await Promise.all(memberships.docs.map(({ ref }) => ref.delete()));
}

async function deleteUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Calling it again completes an interrupted deletion. */
export async function deleteAccountData(userId: string): Promise<void> {
  // The entitlement comes first, so that the user's other devices stop writing.
  await firestore.doc(`entitlements/${userId}`).delete();
  await deleteOwnedGroups(userId);
  await deleteMemberships(userId);
  await firestore.doc(`invitationLimits/${userId}`).delete();
  await deletePurchases(userId);
  // The user comes last, so that they can sign in to retry after a failure.
  await deleteUser(userId);
}
