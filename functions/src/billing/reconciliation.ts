import dayjs from 'dayjs';
import { chunk } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { PurchaseDocument } from 'src/types/billing';
import { purchases } from './purchases';
import { refreshPurchase } from './verification';

/** Both stores retry a failed payment for up to this long. */
const BILLING_RETRY_DAYS = 60;
const CONCURRENT_REQUEST_COUNT = 10;

async function reconcilePurchase(purchase: PurchaseDocument): Promise<void> {
  try {
    await refreshPurchase(purchase);
  } catch (error) {
    logger.warn(
      `Reconciling a purchase of userId=${purchase.userId} failed: ${error}`,
    );
  }
}

/**
 * Refreshes each purchase that is about to expire or that may still recover,
 * in case its notification was lost. A failure leaves the purchase unchanged.
 */
export async function reconcileExpiringPurchases(): Promise<void> {
  const now = dayjs();
  const { docs } = await purchases
    .where('expiresAt', '>', now.subtract(BILLING_RETRY_DAYS, 'day').valueOf())
    .where('expiresAt', '<', now.add(1, 'day').valueOf())
    .get();
  const duePurchases = docs
    .map(purchase => purchase.data())
    .filter(purchase => purchase.isEntitled || purchase.willRenew);
  for (const batch of chunk(duePurchases, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(batch.map(reconcilePurchase));
  }
}
