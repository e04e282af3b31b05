import type { Controls } from 'dev/standIns/controls';
import { createFakePurchase } from 'dev/standIns/fakePurchase';
import { createSimulatedBilling } from 'dev/standIns/simulatedBilling';
import { computeEntitlement } from 'src/domain/entitlement';
import { AppError } from 'src/domain/errors';
import type { FakeAccountGateway } from './fakeAccountGateway';

/** The simulated store, which records entitlements in `accountGateway`. */
export function createInMemoryBilling(
  accountGateway: FakeAccountGateway,
  controls: Controls,
) {
  function requireUserId() {
    const userId = accountGateway.getUserId();
    if (!userId) {
      throw new AppError('unauthenticated', 'no user', 'Sign in to continue.');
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
