import { adminAuth } from 'dev/emulators/admin';
import { NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import {
  deletePurchases,
  getPurchaseId,
  purchases,
} from '../../functions/src/billing/purchases';
import {
  createCustomer,
  expectRefusal,
  STORE_NAMES,
} from './support/billingFunctions';
import { startMockStores, type MockStores } from './support/mockStores';
import { NEXT_WEEK, YESTERDAY } from './support/storeReplies';

let stores: MockStores;

beforeEach(async () => {
  stores = await startMockStores();
});
afterEach(() => stores.close());

it('issues one account token for each account', async () => {
  const customer = await createCustomer('app_store');

  expect(await customer.requestAccountToken()).toBe(customer.accountToken);
});

describe.each(STORE_NAMES)('%s', store => {
  it.each([
    { state: 'active', expiresAt: NEXT_WEEK, willRenew: true },
    { state: 'grace', expiresAt: NEXT_WEEK, willRenew: true },
    { state: 'cancelled', expiresAt: NEXT_WEEK, willRenew: false },
  ] as const)('grants premium in state $state', async ({ state, ...terms }) => {
    const { accountToken, verifyPurchase } = await createCustomer(store);
    const subscription = stores.addSubscription({ accountToken, state });

    const entitlement = await verifyPurchase(subscription);

    expect(entitlement).toEqual({ premium: true, plan: 'yearly', ...terms });
  });

  it.each(['cancelled', 'expired', 'billing_retry', 'refunded'] as const)(
    'grants nothing once access has ended in state %s',
    async state => {
      const { verifyPurchase } = await createCustomer(store);
      const expiresAt = YESTERDAY;
      const subscription = stores.addSubscription({ state, expiresAt });

      const entitlement = await verifyPurchase(subscription);

      expect(entitlement).toEqual({ ...NEVER_SUBSCRIBED, expiresAt });
    },
  );

  it.each([{ productId: 'other_product' }, { appId: 'com.example.other' }])(
    'refuses a purchase with %o',
    async overrides => {
      const { verifyPurchase } = await createCustomer(store);
      const subscription = stores.addSubscription(overrides);

      await expectRefusal(verifyPurchase(subscription), 'purchase_invalid');
    },
  );

  it.each([
    ['404', 'purchase_invalid'],
    ['..', 'invalid_input'],
  ])('refuses storeToken=%s with %s', async (storeToken, expectedCode) => {
    const { verifyPurchase } = await createCustomer(store);

    await expectRefusal(verifyPurchase({ storeToken }), expectedCode);
  });

  it("refuses a purchase made with another account's token", async () => {
    const { accountToken } = await createCustomer(store);
    const otherCustomer = await createCustomer(store);
    const subscription = stores.addSubscription({ accountToken });

    await expectRefusal(
      otherCustomer.verifyPurchase(subscription),
      'purchase_of_other_account',
    );
  });

  it('keeps a purchase without an account token for its first claimant', async () => {
    const customer = await createCustomer(store);
    const otherCustomer = await createCustomer(store);
    const subscription = stores.addSubscription();
    await customer.verifyPurchase(subscription);

    await expectRefusal(
      otherCustomer.verifyPurchase(subscription),
      'purchase_of_other_account',
    );
  });

  it("restores a deleted account's subscription to a new account", async () => {
    const { userId, accountToken, verifyPurchase } = await createCustomer(
      store,
    );
    const subscription = stores.addSubscription({ accountToken });
    await verifyPurchase(subscription);
    await deletePurchases(userId);
    const newCustomer = await createCustomer(store);

    const entitlement = await newCustomer.verifyPurchase(subscription);

    expect(entitlement.premium).toBe(true);
  });

  it.each([401, 429, 500])('treats status %s as temporary', async status => {
    const { verifyPurchase } = await createCustomer(store);
    const subscription = stores.addSubscription();
    stores.conditions.failure = status;

    await expectRefusal(verifyPurchase(subscription), 'store_unreachable');
  });

  it('treats a timeout as temporary', async () => {
    const { verifyPurchase } = await createCustomer(store);
    const subscription = stores.addSubscription();
    stores.conditions.failure = 'timeout';
    process.env.STORE_TIMEOUT_MS = '50';

    await expectRefusal(verifyPurchase(subscription), 'store_unreachable');
  });
});

it('refuses a caller whose account is deleted', async () => {
  const { userId, verifyPurchase } = await createCustomer('app_store');
  const subscription = stores.addSubscription();
  await adminAuth.deleteUser(userId);

  await expectRefusal(verifyPurchase(subscription), 'unauthenticated');
});

it('discards a reply that is older than the recorded one', async () => {
  const { verifyPurchase } = await createCustomer('app_store');
  const subscription = stores.addSubscription();
  await verifyPurchase(subscription);
  await purchases
    .doc(getPurchaseId('app_store', subscription.storeToken))
    .update({ isEntitled: false, verifiedAt: NEXT_WEEK });

  expect((await verifyPurchase(subscription)).premium).toBe(false);
});

describe('App Store', () => {
  it.each([true, false])(
    'accepts a sandbox purchase with isAppReleased=%s',
    async isAppReleased => {
      const { verifyPurchase } = await createCustomer('app_store');
      const subscription = stores.addSubscription({ environment: 'Sandbox' });
      stores.conditions.isAppReleased = isAppReleased;

      expect((await verifyPurchase(subscription)).premium).toBe(true);
    },
  );

  it('treats a 401 from production alone as temporary', async () => {
    const { verifyPurchase } = await createCustomer('app_store');
    const subscription = stores.addSubscription();
    stores.conditions.isAppReleased = false;

    await expectRefusal(verifyPurchase(subscription), 'store_unreachable');
  });

  it("refuses a renewal's transaction id", async () => {
    const { verifyPurchase } = await createCustomer('app_store');
    const storeToken = '2002';
    stores.subscriptions.set(storeToken, stores.addSubscription());

    await expectRefusal(verifyPurchase({ storeToken }), 'purchase_invalid');
  });

  it("lets an account verify another's ended subscription without effect", async () => {
    const { accountToken } = await createCustomer('app_store');
    const { verifyPurchase } = await createCustomer('app_store');
    const subscription = stores.addSubscription({
      accountToken,
      state: 'expired',
      expiresAt: YESTERDAY,
    });

    expect(await verifyPurchase(subscription)).toEqual(NEVER_SUBSCRIBED);
  });

  it('moves a subscription to the account that paid for it last', async () => {
    const customer = await createCustomer('app_store');
    const newCustomer = await createCustomer('app_store');
    const { accountToken } = customer;
    const subscription = stores.addSubscription({ accountToken });
    await customer.verifyPurchase(subscription);
    subscription.accountToken = newCustomer.accountToken;

    await newCustomer.verifyPurchase(subscription);

    expect((await newCustomer.getEntitlement()).premium).toBe(true);
    expect((await customer.getEntitlement()).premium).toBe(false);
  });
});

describe('Google Play', () => {
  it('acknowledges a verified purchase', async () => {
    const { verifyPurchase } = await createCustomer('google_play');
    const subscription = stores.addSubscription();

    await verifyPurchase(subscription);

    expect(subscription.isAcknowledged).toBe(true);
  });

  it('grants premium when only the acknowledgement fails', async () => {
    const { verifyPurchase } = await createCustomer('google_play');
    const subscription = stores.addSubscription();
    stores.conditions.isAcknowledgementFailing = true;

    expect((await verifyPurchase(subscription)).premium).toBe(true);
  });

  it('refuses a purchase that awaits payment', async () => {
    const { verifyPurchase } = await createCustomer('google_play');
    const subscription = stores.addSubscription({ state: 'pending' });

    await expectRefusal(verifyPurchase(subscription), 'purchase_invalid');
  });

  it('ends the purchase that a linked one replaces', async () => {
    const { verifyPurchase } = await createCustomer('google_play');
    const yearly = stores.addSubscription();
    await verifyPurchase(yearly);
    const monthly = stores.addSubscription({
      productId: 'premium_monthly',
      expiresAt: yearly.expiresAt - 1,
      linkedPurchaseToken: yearly.storeToken,
    });

    expect((await verifyPurchase(monthly)).plan).toBe('monthly');
  });

  it('grants nothing for a replaced token that still reads as active', async () => {
    const customer = await createCustomer('google_play');
    const otherCustomer = await createCustomer('google_play');
    const replaced = stores.addSubscription();
    await customer.verifyPurchase(
      stores.addSubscription({ linkedPurchaseToken: replaced.storeToken }),
    );

    expect((await otherCustomer.verifyPurchase(replaced)).premium).toBe(false);
  });
});
