import type { Controls } from 'dev/standIns/controls';
import { createFakePurchase } from 'dev/standIns/fakePurchase';
import { createSimulatedBilling } from 'dev/standIns/simulatedBilling';
import { computeEntitlement } from 'src/domain/entitlement';
import {
  createUnauthenticatedError,
  type FakeAccountGateway,
} from './fakeAccountGateway';

/** The simulated store, which records entitlements in `accountGateway`. */
export function createInMemoryBilling(
  accountGateway: FakeAccountGateway,
  controls: Controls,
) {
  function requireUserId() {
    const userId = accountGateway.getUserId();
    if (!userId) {
      throw createUnauthenticatedError();
    }
    return userId;
  }

  return createSimulatedBilling(
    {
      readEntitlement: async () =>
        accountGateway.getEntitlement(requireUserId()),
      async writePurchase(state, planId) {
        const purchase = createFakePurchase(requireUserId(), state, planId);
        const entitlement = computeEntitlement([purchase]);
        accountGateway.setEntitlement(purchase.userId, entitlement);
        return entitlement;
      },
    },
    controls,
  );
}
