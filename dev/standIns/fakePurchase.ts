import dayjs from 'dayjs';
import type { PlanId, PurchaseDocument } from 'src/types/billing';

/** A cancelled purchase stays entitled until it expires. */
export type FakePurchaseState = 'active' | 'cancelled' | 'expired';

/** Each account has one fake purchase, so writing it replaces its state. */
export function getFakePurchasePath(userId: string): string {
  return `purchases/fake_${userId}`;
}

export function createFakePurchase(
  userId: string,
  state: FakePurchaseState = 'active',
  plan: PlanId = 'yearly',
): PurchaseDocument {
  const now = dayjs();
  const expiresAt =
    state === 'expired'
      ? now.subtract(1, 'day')
      : now.add(1, plan === 'yearly' ? 'year' : 'month');
  return {
    userId,
    store: 'app_store',
    storeToken: `fake_${userId}`,
    plan,
    isEntitled: state !== 'expired',
    expiresAt: expiresAt.valueOf(),
    willRenew: state === 'active',
    verifiedAt: now.valueOf(),
  };
}
