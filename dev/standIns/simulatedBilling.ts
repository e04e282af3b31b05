import { createStoreError } from 'src/adapters/firebase/storeErrors';
import type {
  Billing,
  EntitlementStatus,
  Plan,
  PlanId,
} from 'src/types/billing';
import {
  subscribeToControl,
  waitUntilProcessingResumes,
  type Controls,
} from './controls';
import type { FakePurchaseState } from './fakePurchase';

const SAMPLE_PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '£39.99', price: 39.99, currencyCode: 'GBP' },
  { id: 'monthly', displayPrice: '£4.99', price: 4.99, currencyCode: 'GBP' },
];

/** Where the purchase of the signed-in account is kept. */
export interface PurchaseBackend {
  readEntitlement(): Promise<EntitlementStatus>;
  writePurchase(
    state: FakePurchaseState,
    planId: PlanId,
  ): Promise<EntitlementStatus>;
}

/**
 * A store that `controls.billingBehavior` drives:
 * - `active`: a purchase succeeds. Returning to it approves a pending purchase
 *   and renews a subscription that this device expired or cancelled.
 * - `expired`: the subscription lapses, until the next purchase.
 * - `cancelled`: the payment sheet is dismissed, and renewal is turned off.
 * - `pending`: a purchase awaits approval.
 * - `failing`: every request rejects, as it does while the device is offline.
 */
export function createSimulatedBilling(
  backend: PurchaseBackend,
  controls: Controls,
): Billing {
  let suspendedPlanId: PlanId | undefined;

  function assertReachable(): void {
    const { billingBehavior, isOnline } = controls.getState();
    if (billingBehavior === 'failing' || !isOnline) {
      throw createStoreError(
        'store_unreachable',
        `billingBehavior=${billingBehavior} isOnline=${isOnline}`,
      );
    }
  }

  function activatePlan(planId: PlanId): Promise<EntitlementStatus> {
    suspendedPlanId = undefined;
    return backend.writePurchase('active', planId);
  }

  async function getEntitlement(): Promise<EntitlementStatus> {
    assertReachable();
    const entitlement = await backend.readEntitlement();
    const behavior = controls.getState().billingBehavior;
    if (behavior === 'active' && suspendedPlanId) {
      return activatePlan(suspendedPlanId);
    }
    const isEnding = behavior === 'expired' || behavior === 'cancelled';
    if (isEnding && entitlement.plan !== 'none') {
      suspendedPlanId = entitlement.plan;
      return backend.writePurchase(behavior, entitlement.plan);
    }
    return entitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      await waitUntilProcessingResumes(controls);
      assertReachable();
      return SAMPLE_PLANS;
    },
    async purchase(planId) {
      await waitUntilProcessingResumes(controls);
      const entitlement = await getEntitlement();
      if (entitlement.premium) {
        return { status: 'purchased', entitlement };
      }
      const behavior = controls.getState().billingBehavior;
      if (behavior === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (behavior === 'pending') {
        suspendedPlanId = planId;
        return { status: 'pending' };
      }
      const purchasedEntitlement = await activatePlan(planId);
      controls.setState({ billingBehavior: 'active' });
      return { status: 'purchased', entitlement: purchasedEntitlement };
    },
    subscribeToTransactions: listener =>
      subscribeToControl(controls, 'billingBehavior', listener),
  };
}
