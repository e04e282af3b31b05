import { createFakePurchase } from 'dev/standIns/fakePurchase';
import type { StoreTransaction } from 'src/adapters/native/specs/NativeBilling';
import { computeEntitlement, NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import { AppError } from 'src/domain/errors';
import type { PlatformName } from 'src/types/device';
import { readEntitlement } from './entitlementDocument';
import type { FirebaseClient } from './firebaseClient';
import { createStoreBilling } from './storeBilling';

jest.mock('./entitlementDocument', () => ({
  readEntitlement: jest.fn(),
  waitForEntitlement: jest.fn(),
}));

const PREMIUM = computeEntitlement([createFakePurchase('user')]);
const UNFINISHED: StoreTransaction = {
  transactionId: '1002',
  storeToken: '1001',
  productId: 'premium_yearly',
  isFinished: false,
};
const FINISHED = { ...UNFINISHED, isFinished: true };

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createServerError(code: string) {
  return new AppError(code, code, 'Refused.');
}

function createTestBilling({
  platform = 'ios' as PlatformName,
  entitlement = NEVER_SUBSCRIBED,
  transactions = [] as StoreTransaction[],
} = {}) {
  jest.mocked(readEntitlement).mockResolvedValue(entitlement);
  const store = {
    getProducts: jest.fn().mockResolvedValue([]),
    purchase: jest
      .fn()
      .mockResolvedValue({ status: 'purchased', transaction: UNFINISHED }),
    getTransactions: jest.fn().mockResolvedValue(transactions),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    onTransactionsChange: jest.fn(),
  };
  const server = {
    getAccountToken: jest.fn().mockResolvedValue('account-token'),
    verifyPurchase: jest.fn().mockResolvedValue(PREMIUM),
  };
  const client = {
    callFunction: (name: keyof typeof server, input: object) =>
      server[name](input),
  } as FirebaseClient;
  const billing = createStoreBilling(store, client, platform);
  return { billing, store, server };
}

describe('getPlans', () => {
  it("lists the yearly plan first, with the store's prices", async () => {
    const { billing, store } = createTestBilling();
    const monthly = { displayPrice: '5 €', price: 5, currencyCode: 'EUR' };
    const yearly = { displayPrice: '45 €', price: 45, currencyCode: 'EUR' };
    store.getProducts.mockResolvedValue([
      { productId: 'premium_monthly', ...monthly },
      { productId: 'premium_yearly', ...yearly },
    ]);

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', ...yearly },
      { id: 'monthly', ...monthly },
    ]);
  });

  it('rejects when the store sells neither plan', async () => {
    const { billing } = createTestBilling();

    await expect(billing.getPlans()).rejects.toMatchObject({
      code: 'product_unavailable',
    });
  });

  it('gives a native failure a readable message', async () => {
    const { billing, store } = createTestBilling();
    store.getProducts.mockRejectedValue(createNativeError('store_unreachable'));

    await expect(billing.getPlans()).rejects.toMatchObject({
      userMessage: expect.stringContaining('could not be reached'),
    });
  });
});

describe('purchase', () => {
  it("passes the server's account token to the store", async () => {
    const { billing, store } = createTestBilling();

    await billing.purchase('monthly');

    expect(store.purchase).toHaveBeenCalledWith(
      'premium_monthly',
      'account-token',
    );
  });

  it.each([
    ['ios', 'app_store'],
    ['android', 'google_play'],
  ] as const)('on %s verifies with %s', async (platform, expectedStore) => {
    const { billing, server } = createTestBilling({ platform });

    await billing.purchase('yearly');

    expect(server.verifyPurchase).toHaveBeenCalledWith({
      store: expectedStore,
      storeToken: '1001',
    });
  });

  it('finishes a verified transaction', async () => {
    const { billing, store } = createTestBilling();

    await billing.purchase('yearly');

    expect(store.finishTransaction).toHaveBeenCalledWith('1002');
  });

  it('leaves the transaction unfinished when verification fails', async () => {
    const { billing, store, server } = createTestBilling();
    server.verifyPurchase.mockRejectedValue(createServerError('unreachable'));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({
      code: 'payment_unverified',
    });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it("reports that the store returned another account's subscription", async () => {
    const { billing, server } = createTestBilling();
    const error = createServerError('purchase_of_other_account');
    server.verifyPurchase.mockRejectedValue(error);

    await expect(billing.purchase('yearly')).rejects.toBe(error);
  });

  it('succeeds when only finishing fails', async () => {
    const { billing, store } = createTestBilling();
    store.finishTransaction.mockRejectedValue(createNativeError('store_error'));

    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: PREMIUM,
    });
  });

  it.each(['pending', 'cancelled'])('reports a %s purchase', async status => {
    const { billing, store } = createTestBilling();
    store.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  it.each([
    ['the account is premium', { entitlement: PREMIUM }],
    ['an earlier payment is unverified', { transactions: [UNFINISHED] }],
  ])('takes no payment when %s', async (_description, options) => {
    const { billing, store } = createTestBilling(options);

    const { status } = await billing.purchase('monthly');

    expect(status).toBe('purchased');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it("takes no payment over another account's subscription", async () => {
    const { billing, store, server } = createTestBilling({
      transactions: [FINISHED],
    });
    const error = createServerError('purchase_of_other_account');
    server.verifyPurchase.mockRejectedValue(error);

    await expect(billing.purchase('monthly')).rejects.toBe(error);
    expect(store.purchase).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it('grants premium for a payment that was left unverified', async () => {
    const { billing } = createTestBilling({ transactions: [UNFINISHED] });

    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  it("finishes a premium account's renewal", async () => {
    const { billing, store } = createTestBilling({
      entitlement: PREMIUM,
      transactions: [UNFINISHED],
    });

    await billing.getEntitlement();

    expect(store.finishTransaction).toHaveBeenCalledWith('1002');
  });

  it('does not verify a finished transaction while premium', async () => {
    const { billing, server } = createTestBilling({
      entitlement: PREMIUM,
      transactions: [FINISHED],
    });

    await billing.getEntitlement();

    expect(server.verifyPurchase).not.toHaveBeenCalled();
  });

  it('recovers a renewal that the server has missed', async () => {
    const { billing } = createTestBilling({
      entitlement: { ...PREMIUM, expiresAt: Date.now() - 1 },
      transactions: [FINISHED],
    });

    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  it("returns the account's entitlement on a device without a store", async () => {
    const { billing, store } = createTestBilling({ entitlement: PREMIUM });
    store.getTransactions.mockRejectedValue(createNativeError('store_error'));

    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  it.each(['purchase_of_other_account', 'purchase_invalid'])(
    'ignores a transaction that is refused with %s',
    async code => {
      const { billing, server } = createTestBilling({
        transactions: [FINISHED],
      });
      server.verifyPurchase.mockRejectedValue(createServerError(code));

      expect(await billing.getEntitlement()).toEqual(NEVER_SUBSCRIBED);
    },
  );

  it('rejects while a payment cannot be verified', async () => {
    const { billing, server } = createTestBilling({
      transactions: [UNFINISHED],
    });
    server.verifyPurchase.mockRejectedValue(createServerError('unreachable'));

    await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
  });
});

describe('restore', () => {
  it('verifies the transactions that syncing brings', async () => {
    const { billing, store } = createTestBilling();
    store.syncTransactions.mockImplementation(async () =>
      store.getTransactions.mockResolvedValue([FINISHED]),
    );

    expect(await billing.restore()).toEqual(PREMIUM);
  });

  it('continues past a refused transaction', async () => {
    const { billing, server } = createTestBilling({
      transactions: [{ ...FINISHED, storeToken: '900' }, FINISHED],
    });
    server.verifyPurchase.mockRejectedValueOnce(
      createServerError('purchase_of_other_account'),
    );

    expect(await billing.restore()).toEqual(PREMIUM);
  });
});
