import { firestore } from '../admin';

/**
 * Deletes the account's purchases, account token and entitlement at once. The
 * mirror trigger writes no entitlement for an account without purchases, and
 * another account can then restore the subscription.
 */
export async function deletePurchases(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const purchases = await transaction.get(
      firestore.collection('purchases').where('userId', '==', userId),
    );
    purchases.forEach(purchase => transaction.delete(purchase.ref));
    transaction.delete(firestore.doc(`billingAccounts/${userId}`));
    transaction.delete(firestore.doc(`entitlements/${userId}`));
  });
}
