import 'dev/emulators/environment';
import express, { type RequestHandler } from 'express';
import type { StoreName } from 'src/types/billing';
import {
  receiveAppStoreNotification,
  receivePlayNotification,
  reconcilePurchases,
} from '../../functions/src/billing/endpoints';
import { createCustomer, STORE_NAMES } from './support/billingFunctions';
import {
  listenOnLoopback,
  startMockStores,
  type MockStores,
} from './support/mockStores';
import {
  createAppStoreNotification,
  createPlayNotification,
  NEXT_WEEK,
  NEXT_YEAR,
  YESTERDAY,
  type MockSubscription,
} from './support/storeReplies';

jest.mock('firebase-functions/logger');

const NOTIFICATION_FACTORIES = {
  app_store: createAppStoreNotification,
  google_play: createPlayNotification,
};

let stores: MockStores;
let endpoints: Awaited<ReturnType<typeof listenOnLoopback>>;

beforeEach(async () => {
  stores = await startMockStores();
  endpoints = await listenOnLoopback(
    express()
      .use(express.json())
      .post('/app_store', receiveAppStoreNotification as RequestHandler)
      .post('/google_play', receivePlayNotification as RequestHandler),
  );
});
afterEach(() => Promise.all([stores.close(), endpoints.close()]));

async function createSubscriber(
  store: StoreName,
  overrides: Partial<MockSubscription> = {},
) {
  const customer = await createCustomer(store);
  const { accountToken } = customer;
  const subscription = stores.addSubscription({ accountToken, ...overrides });
  await customer.verifyPurchase(subscription);
  return { ...customer, subscription };
}

/** Returns the HTTP status. */
async function postBody(store: StoreName, body: object) {
  const response = await fetch(`${endpoints.url}/${store}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.status;
}

function postNotification(store: StoreName, subscription: MockSubscription) {
  return postBody(store, NOTIFICATION_FACTORIES[store](subscription));
}

function runReconciliation() {
  return reconcilePurchases.run({ scheduleTime: new Date().toISOString() });
}

describe.each(STORE_NAMES)('%s notification', store => {
  it('extends a renewed subscription', async () => {
    const { subscription, getEntitlement } = await createSubscriber(store);
    subscription.expiresAt = NEXT_YEAR;

    await postNotification(store, subscription);

    expect((await getEntitlement()).expiresAt).toBe(NEXT_YEAR);
  });

  it('ends a refunded subscription', async () => {
    const { subscription, getEntitlement } = await createSubscriber(store);
    Object.assign(subscription, { state: 'refunded', expiresAt: YESTERDAY });

    await postNotification(store, subscription);

    expect((await getEntitlement()).premium).toBe(false);
  });

  it('grants a purchase that the device never reported', async () => {
    const { accountToken, getEntitlement } = await createCustomer(store);

    await postNotification(store, stores.addSubscription({ accountToken }));

    expect((await getEntitlement()).premium).toBe(true);
  });

  it.each([
    ['renewal', { expiresAt: NEXT_YEAR }],
    ['refund', { state: 'refunded', expiresAt: YESTERDAY }],
  ] as const)('changes nothing for a forged %s', async (_kind, claims) => {
    const { subscription, getEntitlement } = await createSubscriber(store);

    await postNotification(store, { ...subscription, ...claims });

    expect(await getEntitlement()).toMatchObject({
      premium: true,
      expiresAt: NEXT_WEEK,
    });
  });

  it('ignores a forged account token', async () => {
    const { subscription } = await createSubscriber(store);
    const { accountToken, getEntitlement } = await createCustomer(store);

    await postNotification(store, { ...subscription, accountToken });

    expect((await getEntitlement()).premium).toBe(false);
  });

  it('requests redelivery after a 429', async () => {
    stores.conditions.failure = 429;

    expect(await postNotification(store, stores.addSubscription())).toBe(503);
  });

  it('requests no redelivery for an unknown purchase', async () => {
    const subscription = { ...stores.addSubscription(), storeToken: '404' };

    expect(await postNotification(store, subscription)).toBe(200);
  });

  it('requests no redelivery for a malformed body', async () => {
    expect(await postBody(store, { signedPayload: 1 })).toBe(200);
  });
});

describe('google_play notification', () => {
  it("grants a Play Store resubscription to the expired purchase's account", async () => {
    const { subscription, getEntitlement } = await createSubscriber(
      'google_play',
      { state: 'expired', expiresAt: YESTERDAY },
    );

    await postNotification(
      'google_play',
      stores.addSubscription({ expiredPurchaseToken: subscription.storeToken }),
    );

    expect((await getEntitlement()).premium).toBe(true);
  });

  it('does not acknowledge a purchase that no account owns', async () => {
    const subscription = stores.addSubscription();

    await postNotification('google_play', subscription);

    expect(subscription.isAcknowledged).toBe(false);
  });

  it('requests redelivery when the acknowledgement fails', async () => {
    const { accountToken } = await createCustomer('google_play');
    const subscription = stores.addSubscription({ accountToken });
    stores.conditions.isAcknowledgementFailing = true;

    expect(await postNotification('google_play', subscription)).toBe(503);
  });
});

describe('daily reconciliation', () => {
  const IN_ONE_HOUR = Date.now() + 60 * 60 * 1000;

  it.each([
    ['a renewal', { expiresAt: IN_ONE_HOUR }],
    ['a recovered payment', { state: 'billing_retry', expiresAt: YESTERDAY }],
  ] as const)('finds %s that was not notified', async (_kind, initialState) => {
    const { subscription, getEntitlement } = await createSubscriber(
      'app_store',
      initialState,
    );
    Object.assign(subscription, { state: 'active', expiresAt: NEXT_YEAR });

    await runReconciliation();

    expect(await getEntitlement()).toMatchObject({
      premium: true,
      expiresAt: NEXT_YEAR,
    });
  });

  it('keeps premium while the store replies 429', async () => {
    const { getEntitlement } = await createSubscriber('google_play', {
      expiresAt: IN_ONE_HOUR,
    });
    stores.conditions.failure = 429;

    await runReconciliation();

    expect((await getEntitlement()).premium).toBe(true);
  });
});
