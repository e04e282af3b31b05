import type { Timestamp, Unsubscribe } from './common';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The store's localised price text. */
  displayPrice: string;
  /** In major units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export interface EntitlementStatus {
  premium: boolean;
  plan: PlanId | 'none';
  /** Stays set after a lapse; null for an account that never subscribed. */
  expiresAt: Timestamp | null;
  willRenew: boolean;
}

export interface Entitlement extends EntitlementStatus {
  checkedAt: Timestamp;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: EntitlementStatus }
  | { status: 'pending' | 'cancelled' };

/** Methods reject with an AppError. All but getPlans require sign-in. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Takes no payment when the account is already premium. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Rejects with code `cancelled` when the user closes the store's prompt. */
  restore(): Promise<EntitlementStatus>;
  /** Verifies any unfinished store transaction first, without prompting. */
  getEntitlement(): Promise<EntitlementStatus>;
  /** Reports a renewal or an approved pending purchase. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}

export type StoreName = 'app_store' | 'google_play';

/** Identifies one subscription in a store. Its renewals share the token. */
export interface PurchaseReference {
  store: StoreName;
  /** The original transaction id or the purchase token. */
  storeToken: string;
}

/** `purchases/{purchaseId}`: written by the server after verification. */
export interface PurchaseDocument extends PurchaseReference {
  userId: string;
  plan: PlanId;
  isEntitled: boolean;
  expiresAt: Timestamp;
  willRenew: boolean;
  verifiedAt: Timestamp;
  /** The Google Play purchase that this one supersedes. */
  replacedPurchaseId?: string;
}

/** `entitlements/{userId}`: written by the purchase mirror trigger alone. */
export type EntitlementDocument = EntitlementStatus;
