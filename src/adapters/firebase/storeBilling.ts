import type {
  Spec as NativeBillingSpec,
  StoreTransaction,
} from 'src/adapters/native/specs/NativeBilling';
import { applyExpiry } from 'src/domain/entitlement';
import { AppError, hasErrorCode } from 'src/domain/errors';
import { PLAN_IDS, PRODUCT_IDS } from 'src/domain/plans';
import type {
  Billing,
  EntitlementStatus,
  Plan,
  PlanId,
  PurchaseReference,
  PurchaseResult,
} from 'src/types/billing';
import type { PlatformName } from 'src/types/device';
import { readEntitlement, waitForEntitlement } from './entitlementDocument';
import type { FirebaseClient } from './firebaseClient';
import { createStoreError, throwStoreError } from './storeErrors';

function isActive(entitlement: EntitlementStatus): boolean {
  return applyExpiry(entitlement, Date.now()).premium;
}

/** The store takes the payment, and only the server grants premium for it. */
export function createStoreBilling(
  nativeBilling: NativeBillingSpec,
  client: FirebaseClient,
  platform: PlatformName,
): Billing {
  const store = platform === 'ios' ? 'app_store' : 'google_play';

  /** A failure leaves the transaction unfinished, so the next check retries it. */
  async function verifyTransaction({
    transactionId,
    storeToken,
  }: StoreTransaction): Promise<EntitlementStatus> {
    const entitlement = await client.callFunction<EntitlementStatus>(
      'verifyPurchase',
      { store, storeToken } satisfies PurchaseReference,
    );
    // The purchase is recorded, so neither of these can fail it.
    await Promise.allSettled([
      nativeBilling.finishTransaction(transactionId),
      waitForEntitlement(client, entitlement),
    ]);
    return entitlement;
  }

  /**
   * Verifies the unfinished transactions. Without premium it verifies the
   * finished ones too, which recovers a renewal that the server has missed.
   * A failure rejects only when the account is left without premium.
   */
  async function verifyTransactions(
    transactions: StoreTransaction[],
    recordedEntitlement: EntitlementStatus,
  ): Promise<EntitlementStatus> {
    let entitlement = recordedEntitlement;
    const errors: unknown[] = [];
    for (const transaction of transactions) {
      if (transaction.isFinished && isActive(entitlement)) {
        continue;
      }
      try {
        entitlement = await verifyTransaction(transaction);
      } catch (error) {
        if (!hasErrorCode(error, 'purchase_invalid')) {
          errors.push(error);
        }
      }
    }
    if (errors.length > 0 && !isActive(entitlement)) {
      throw errors[0];
    }
    return entitlement;
  }

  async function getEntitlement(): Promise<EntitlementStatus> {
    const [entitlement, transactions] = await Promise.all([
      readEntitlement(client),
      // A device without a working store still has the account's entitlement.
      nativeBilling.getTransactions().catch(() => []),
    ]);
    try {
      return await verifyTransactions(transactions, entitlement);
    } catch (error) {
      if (hasErrorCode(error, 'purchase_of_other_account')) {
        return entitlement;
      }
      throw error;
    }
  }

  /** Rejects when the store's subscription belongs to another account. */
  async function claimTransactions(): Promise<EntitlementStatus> {
    const [entitlement, transactions] = await Promise.all([
      readEntitlement(client),
      nativeBilling.getTransactions().catch(throwStoreError),
    ]);
    return verifyTransactions(transactions, entitlement);
  }

  async function verifyPayment(
    transaction: StoreTransaction,
  ): Promise<EntitlementStatus> {
    try {
      const entitlement = await verifyTransaction(transaction);
      if (!isActive(entitlement)) {
        throw new Error('The store does not yet report it as active');
      }
      return entitlement;
    } catch (error) {
      if (hasErrorCode(error, 'purchase_of_other_account')) {
        throw error;
      }
      throw new AppError(
        'payment_unverified',
        `Verifying productId=${transaction.productId} failed: ${error}`,
        'Your payment could not be confirmed yet.',
      );
    }
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    const entitlement = await claimTransactions();
    if (isActive(entitlement)) {
      return { status: 'purchased', entitlement };
    }
    const accountToken = await client.callFunction<string>(
      'getAccountToken',
      {},
    );
    const { status, transaction } = await nativeBilling
      .purchase(PRODUCT_IDS[planId], accountToken)
      .catch(throwStoreError);
    return status === 'purchased'
      ? { status, entitlement: await verifyPayment(transaction!) }
      : { status };
  }

  async function getPlans(): Promise<Plan[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const products = await nativeBilling
      .getProducts(productIds)
      .catch(throwStoreError);
    if (products.length === 0) {
      throw createStoreError(
        'product_unavailable',
        `The store sells none of productIds=${productIds}`,
      );
    }
    return PLAN_IDS.flatMap(id =>
      products
        .filter(product => product.productId === PRODUCT_IDS[id])
        .map(({ displayPrice, price, currencyCode }) => ({
          id,
          displayPrice,
          price,
          currencyCode,
        })),
    );
  }

  return {
    getPlans,
    purchase,
    getEntitlement,
    async restore() {
      await nativeBilling.syncTransactions().catch(throwStoreError);
      return claimTransactions();
    },
    subscribeToTransactions(listener) {
      const subscription = nativeBilling.onTransactionsChange(listener);
      return () => subscription.remove();
    },
  };
}
