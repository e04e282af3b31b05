import { maxBy } from 'es-toolkit';
import type { EntitlementStatus, PurchaseDocument } from 'src/types/billing';
import type { Timestamp } from 'src/types/common';
import { DAY_MS } from './durations';

/** How long a cached entitlement outlasts `expiresAt` without the server. */
export const OFFLINE_GRACE_MS = 3 * DAY_MS;

export const NEVER_SUBSCRIBED: EntitlementStatus = {
  premium: false,
  plan: 'none',
  expiresAt: null,
  willRenew: false,
};

/** Returns the lapsed form of `status` once `now` reaches its `expiresAt`. */
export function applyExpiry(
  status: EntitlementStatus,
  now: Timestamp,
): EntitlementStatus {
  const { premium, expiresAt } = status;
  return premium && (expiresAt ?? 0) <= now
    ? { ...NEVER_SUBSCRIBED, expiresAt }
    : status;
}

/** Combines one account's purchases. The entitled one that lasts longest wins. */
export function computeEntitlement(
  purchases: PurchaseDocument[],
): EntitlementStatus {
  const entitledPurchase = maxBy(
    purchases.filter(purchase => purchase.isEntitled),
    purchase => purchase.expiresAt,
  );
  if (entitledPurchase) {
    const { plan, expiresAt, willRenew } = entitledPurchase;
    return { premium: true, plan, expiresAt, willRenew };
  }
  const lastPurchase = maxBy(purchases, purchase => purchase.expiresAt);
  return { ...NEVER_SUBSCRIBED, expiresAt: lastPurchase?.expiresAt ?? null };
}
