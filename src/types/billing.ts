import type { Timestamp } from './common';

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
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<EntitlementStatus>;
  /** Verifies any unfinished store transaction first, without prompting. */
  getEntitlement(): Promise<EntitlementStatus>;
}

/** `purchases/{purchaseId}`: written by the server after verification. */
export interface PurchaseDocument {
  userId: string;
  store: 'app_store' | 'google_play';
  /** The original transaction id or the purchase token. */
  storeToken: string;
  plan: PlanId;
  isEntitled: boolean;
  expiresAt: Timestamp;
  willRenew: boolean;
  verifiedAt: Timestamp;
}

/** `entitlements/{userId}`: written by the purchase mirror trigger alone. */
export type EntitlementDocument = EntitlementStatus;
