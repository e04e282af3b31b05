import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakePurchase } from 'dev/standIns/fakePurchase';
import { computeEntitlement, NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import { AppError } from 'src/domain/errors';
import { createAuthentication } from 'src/services/account/authentication';
import { createServiceContext } from 'src/services/serviceContext';
import { isPremium } from 'src/store/createStores';
import type { EntitlementStatus } from 'src/types/billing';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import { createFakeServiceAdapters } from 'test/support/fakeServiceAdapters';
import {
  createTestDevice,
  type TestDeviceOptions,
} from 'test/support/testDevice';
import { createSubscriptionService } from './subscriptionService';

// The account service's listener is not started, so that every entitlement in
// these tests comes from the subscription service.
function createSignedOutDevice(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const context = createServiceContext(createFakeServiceAdapters(device));
  const account = createAuthentication(context);
  const subscription = createSubscriptionService(context, account);
  return { ...device, ...context, account, subscription };
}

async function createSignedInDevice(options?: TestDeviceOptions) {
  const device = createSignedOutDevice(options);
  await device.account.createAccount(TEST_CREDENTIALS);
  return device;
}

function grantServerPremium({
  adapters: { accountGateway },
}: ReturnType<typeof createSignedOutDevice>) {
  const userId = accountGateway.getUserId()!;
  const entitlement = computeEntitlement([createFakePurchase(userId)]);
  accountGateway.setEntitlement(userId, entitlement);
}

describe('purchase', () => {
  it('caches the purchased plan', async () => {
    const { subscription, stores } = await createSignedInDevice();

    await subscription.purchase('monthly');

    expect(stores.session.getState().entitlement).toMatchObject({
      premium: true,
      plan: 'monthly',
    });
  });

  it.each(['cancelled', 'pending'] as const)(
    'grants nothing for a %s purchase',
    async billingBehavior => {
      const device = await createSignedInDevice({ billingBehavior });

      const status = await device.subscription.purchase('yearly');

      expect(status).toBe(billingBehavior);
      expect(isPremium(device.stores)).toBe(false);
    },
  );

  it('keeps premium when an earlier check replies after the purchase', async () => {
    const { adapters, subscription, stores } = await createSignedInDevice();
    let resolveCheck!: (status: EntitlementStatus) => void;
    jest
      .spyOn(adapters.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise(resolve => (resolveCheck = resolve)));
    subscription.start();

    await subscription.purchase('yearly');
    resolveCheck(NEVER_SUBSCRIBED);
    await flushPromises();

    expect(isPremium(stores)).toBe(true);
  });

  it('checks again in the next minute after a failure', async () => {
    const device = await createSignedInDevice();
    device.subscription.start();
    jest
      .spyOn(device.adapters.billing, 'purchase')
      .mockRejectedValue(new AppError('payment_unverified', 'timeout', ''));
    await expect(device.subscription.purchase('yearly')).rejects.toThrow();
    await flushPromises();
    grantServerPremium(device);

    device.stores.time.setState({ now: Date.now() + 60_000 });
    await flushPromises();

    expect(isPremium(device.stores)).toBe(true);
  });
});

describe('restore', () => {
  it('reports a subscription that it finds', async () => {
    const device = await createSignedInDevice();
    grantServerPremium(device);

    expect(await device.subscription.restore()).toBe('restored');
  });

  it('reports that there is no subscription', async () => {
    const { subscription } = await createSignedInDevice();

    expect(await subscription.restore()).toBe('not_found');
  });

  it("reports that the user closed the store's prompt", async () => {
    const { adapters, subscription } = await createSignedInDevice();
    jest
      .spyOn(adapters.billing, 'restore')
      .mockRejectedValue(new AppError('cancelled', 'userCancelled', ''));

    expect(await subscription.restore()).toBe('cancelled');
  });
});

describe('entitlement check', () => {
  it('runs on launch', async () => {
    const device = await createSignedInDevice();
    grantServerPremium(device);

    device.subscription.start();
    await flushPromises();

    expect(isPremium(device.stores)).toBe(true);
  });

  it.each(['isForeground', 'isOnline'])(
    'runs when %s becomes true',
    async controlName => {
      const device = await createSignedInDevice({ [controlName]: false });
      device.subscription.start();
      await flushPromises();
      grantServerPremium(device);

      device.controls.setState({ [controlName]: true });
      await flushPromises();

      expect(isPremium(device.stores)).toBe(true);
    },
  );

  it('runs only once an account signs in', async () => {
    const { account, adapters, subscription } = createSignedOutDevice();
    const getEntitlement = jest.spyOn(adapters.billing, 'getEntitlement');
    subscription.start();

    await account.createAccount(TEST_CREDENTIALS);
    await flushPromises();

    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('grants premium when a pending purchase is approved', async () => {
    const device = await createSignedInDevice({ billingBehavior: 'pending' });
    await device.subscription.purchase('yearly');
    device.subscription.start();

    device.controls.setState({ billingBehavior: 'active' });
    await flushPromises();

    expect(isPremium(device.stores)).toBe(true);
  });

  it.each([
    ['expired', false],
    ['cancelled', true],
    ['failing', true],
  ] as const)(
    'with a %s store leaves premium=%s',
    async (billingBehavior, expectedPremium) => {
      const { controls, subscription, stores } = await createSignedInDevice();
      await subscription.purchase('yearly');
      subscription.start();

      controls.setState({ billingBehavior });
      await flushPromises();

      expect(isPremium(stores)).toBe(expectedPremium);
    },
  );
});
