import 'dev/emulators/environment';
import type {
  CallableFunction,
  CallableRequest,
} from 'firebase-functions/v2/https';
import { createTestAccount } from 'dev/accounts/testAccounts';
import type { StoreName } from 'src/types/billing';
import {
  getAccountToken,
  verifyPurchase,
} from '../../../functions/src/billing/endpoints';
import { deriveEntitlement } from '../../../functions/src/billing/purchases';

// The functions run in the test's process, where the mock stores' settings
// apply. They use the emulators' database, so the mirror trigger still fires.

export const STORE_NAMES: StoreName[] = ['app_store', 'google_play'];

function runCallable<Output>(
  callable: CallableFunction<unknown, Output>,
  userId: string,
  data: object,
) {
  const request = { auth: { uid: userId, token: {} }, data };
  return callable.run(request as CallableRequest);
}

/** A free account that has been issued its account token. */
export async function createCustomer(store: StoreName) {
  const { userId } = await createTestAccount({ isPremium: false });
  const requestAccountToken = () => runCallable(getAccountToken, userId, {});
  return {
    userId,
    requestAccountToken,
    accountToken: await requestAccountToken(),
    verifyPurchase: ({ storeToken }: { storeToken: string }) =>
      runCallable(verifyPurchase, userId, { store, storeToken }),
    getEntitlement: () => deriveEntitlement(userId),
  };
}

export function expectRefusal(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ details: { code } });
}
