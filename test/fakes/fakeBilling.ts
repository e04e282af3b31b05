import type { Controls } from 'dev/standIns/controls';
import {
  createFakePurchase,
  type FakePurchaseState,
} from 'dev/standIns/fakePurchase';
import { createSimulatedBilling } from 'dev/standIns/simulatedBilling';
import { computeEntitlement, NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import type { EntitlementStatus, PlanId } from 'src/types/billing';

/** The simulated store, with each account's entitlement kept in memory. */
export function createInMemoryBilling(
  accountGateway: { getUserId(): string | undefined },
  controls: Controls,
) {
  const entitlements = new Map<string, EntitlementStatus>();
  const getUserId = () => accountGateway.getUserId()!;

  function setPurchaseState(
    userId: string,
    state: FakePurchaseState,
    planId?: PlanId,
  ) {
    const purchase = createFakePurchase(userId, state, planId);
    const entitlement = computeEntitlement([purchase]);
    entitlements.set(userId, entitlement);
    return entitlement;
  }

  const billing = createSimulatedBilling(
    {
      readEntitlement: async () =>
        entitlements.get(getUserId()) ?? NEVER_SUBSCRIBED,
      writePurchase: async (state, planId) =>
        setPurchaseState(getUserId(), state, planId),
    },
    controls,
  );
  return { ...billing, setPurchaseState };
}
