import { createHash } from 'node:crypto';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { computeEntitlement } from 'src/domain/entitlement';
import type {
  EntitlementStatus,
  PurchaseDocument,
  StoreName,
} from 'src/types/billing';
import { firestore } from '../admin';
import { billingAccounts } from './accountTokens';

export const purchases = firestore.collection(
  'purchases',
) as CollectionReference<PurchaseDocument>;

const entitlements = firestore.collection('entitlements');

/** A purchase token can exceed the length limit of a document id. */
export function getPurchaseId(store: StoreName, storeToken: string): string {
  return `${store}_${createHash('sha256').update(storeToken).digest('hex')}`;
}

function queryPurchases(userId: string): Query<PurchaseDocument> {
  return purchases.where('userId', '==', userId);
}

/** Returns what the mirror trigger writes, without waiting for the trigger. */
export async function deriveEntitlement(
  userId: string,
): Promise<EntitlementStatus> {
  const { docs } = await queryPurchases(userId).get();
  return computeEntitlement(docs.map(purchase => purchase.data()));
}

/**
 * Reads the current purchases instead of the trigger's event, because events
 * arrive late, repeated and out of order. An account without purchases has no
 * entitlement, so a late event cannot recreate that of a deleted account.
 */
export async function writeEntitlement(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const { docs, empty } = await transaction.get(queryPurchases(userId));
    if (empty) {
      transaction.delete(entitlements.doc(userId));
    } else {
      transaction.set(
        entitlements.doc(userId),
        computeEntitlement(docs.map(purchase => purchase.data())),
      );
    }
  });
}

/**
 * Deletes the account's purchases, account token and entitlement at once.
 * Another account can then restore the subscription.
 */
export async function deletePurchases(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(queryPurchases(userId));
    docs.forEach(purchase => transaction.delete(purchase.ref));
    transaction.delete(billingAccounts.doc(userId));
    transaction.delete(entitlements.doc(userId));
  });
}
