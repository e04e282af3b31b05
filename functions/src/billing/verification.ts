import type { Transaction } from 'firebase-admin/firestore';
import * as yup from 'yup';
import { AppError } from 'src/domain/errors';
import type {
  EntitlementStatus,
  PurchaseDocument,
  PurchaseReference,
} from 'src/types/billing';
import type { Timestamp } from 'src/types/common';
import { auth, firestore } from '../admin';
import { findTokenOwner } from './accountTokens';
import { fetchAppStoreSubscription } from './appStore';
import { fetchPlaySubscription } from './googlePlay';
import { deriveEntitlement, getPurchaseId, purchases } from './purchases';
import type { StoreSubscription } from './storeApi';

const MAX_STORE_TOKEN_LENGTH = 4096;

export const purchaseReferenceSchema: yup.Schema<PurchaseReference> =
  yup.object({
    store: yup.string().oneOf(['app_store', 'google_play']).required(),
    // A token of dots alone would change the path of the store's URL.
    storeToken: yup
      .string()
      .matches(/\w/)
      .max(MAX_STORE_TOKEN_LENGTH)
      .required(),
  });

interface Verification extends PurchaseReference {
  subscription: StoreSubscription;
  /** When the request to the store began. */
  verifiedAt: Timestamp;
  claimantId?: string;
}

async function savePurchase(
  transaction: Transaction,
  { store, storeToken, subscription, verifiedAt, claimantId }: Verification,
): Promise<PurchaseDocument | undefined> {
  const { plan, expiresAt, accountToken, replacedToken } = subscription;
  const purchaseId = getPurchaseId(store, storeToken);
  const [saved, replaced, successors, tokenOwnerId] = await Promise.all([
    transaction.get(purchases.doc(purchaseId)),
    replacedToken
      ? transaction.get(purchases.doc(getPurchaseId(store, replacedToken)))
      : undefined,
    transaction.get(purchases.where('replacedPurchaseId', '==', purchaseId)),
    findTokenOwner(transaction, accountToken),
  ]);
  // The token comes first: the App Store keeps the original transaction id when
  // another account resubscribes with the same Apple Account.
  const userId =
    tokenOwnerId ??
    saved.data()?.userId ??
    replaced?.data()?.userId ??
    claimantId;
  const isOutdated = (saved.data()?.verifiedAt ?? 0) > verifiedAt;
  if (!userId || isOutdated || !successors.empty) {
    return saved.data();
  }
  const purchase: PurchaseDocument = {
    userId,
    store,
    storeToken,
    plan,
    isEntitled: subscription.isEntitled && expiresAt > verifiedAt,
    expiresAt,
    willRenew: subscription.willRenew,
    verifiedAt,
    ...(replaced && { replacedPurchaseId: replaced.id }),
  };
  transaction.set(saved.ref, purchase);
  if (replaced?.exists) {
    transaction.update(replaced.ref, {
      isEntitled: false,
      willRenew: false,
      expiresAt: Math.min(replaced.get('expiresAt'), verifiedAt),
    });
  }
  return purchase;
}

/**
 * Queries the store and records its answer for the purchase's owner. A purchase
 * without an owner goes to `claimantId`; without either, nothing is recorded.
 */
export async function refreshPurchase(
  { store, storeToken }: PurchaseReference,
  claimantId?: string,
): Promise<PurchaseDocument | undefined> {
  const verifiedAt = Date.now();
  const subscription = await (store === 'app_store'
    ? fetchAppStoreSubscription(storeToken)
    : fetchPlaySubscription(storeToken));
  const purchase = await firestore.runTransaction(transaction =>
    savePurchase(transaction, {
      store,
      storeToken,
      subscription,
      verifiedAt,
      claimantId,
    }),
  );
  if (purchase?.isEntitled) {
    await subscription.acknowledge?.().catch(error => {
      // A claimant's device acknowledges too, so its request still succeeds.
      if (!claimantId) {
        throw error;
      }
    });
  }
  return purchase;
}

/** An ID token stays valid for up to an hour after its account is deleted. */
export async function assertAccountExists(userId: string): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    throw new AppError(
      'unauthenticated',
      `userId=${userId} is deleted`,
      'Sign in to continue.',
    );
  }
}

/** Returns the entitlement of `userId`, with the purchase taken into account. */
export async function claimPurchase(
  reference: PurchaseReference,
  userId: string,
): Promise<EntitlementStatus> {
  const purchase = await refreshPurchase(reference, userId);
  // An ended subscription of another account does not stop this one subscribing.
  if (purchase?.isEntitled && purchase.userId !== userId) {
    throw new AppError(
      'purchase_of_other_account',
      `The purchase does not belong to userId=${userId}`,
      'This store account already pays for premium on another Snagging Audit account. Sign in to that account to use it.',
    );
  }
  return deriveEntitlement(userId);
}
