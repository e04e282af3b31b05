import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { MINUTE_MS } from 'src/domain/durations';
import { OFFLINE_GRACE_MS } from 'src/domain/entitlement';
import { isPremium, readTime } from 'src/store/createStores';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  LAPSED_STATUS,
  launchAccountService,
  PREMIUM_STATUS,
  signInAsPremium,
  type AccountContext,
} from 'test/support/accountContext';

const GRACE_END_TIME = PREMIUM_STATUS.expiresAt! + OFFLINE_GRACE_MS;

function setTime({ adapters, device, stores }: AccountContext, now: number) {
  device.controls.setState({ clockOffsetMs: now - Date.now() });
  stores.time.setState(readTime(adapters.clock));
}

it('activates a workspace when the account is first premium', async () => {
  const context = launchAccountService();

  const userId = await signInAsPremium(context);

  expect(context.stores.workspaces.getActive().id).toBe(userId);
});

it('applies a lapse at once', async () => {
  const context = launchAccountService();
  const userId = await signInAsPremium(context);

  context.gateway.setEntitlement(userId, LAPSED_STATUS);

  expect(isPremium(context.stores)).toBe(false);
});

it('keeps the workspace active after a lapse', async () => {
  const context = launchAccountService();
  const userId = await signInAsPremium(context);

  context.gateway.setEntitlement(userId, LAPSED_STATUS);

  expect(context.stores.workspaces.getActive().id).toBe(userId);
});

it.each([
  [-MINUTE_MS, true],
  [MINUTE_MS, false],
])(
  'at %d ms from the end of the offline grace period has premium=%s',
  async (offsetMs, expectedPremium) => {
    const context = launchAccountService();
    await signInAsPremium(context);

    setTime(context, GRACE_END_TIME + offsetMs);

    expect(isPremium(context.stores)).toBe(expectedPremium);
  },
);

it('expires a stale entitlement at launch', async () => {
  const context = launchAccountService();
  await signInAsPremium(context);
  const clockOffsetMs = GRACE_END_TIME + MINUTE_MS - Date.now();
  context.device.controls.setState({ clockOffsetMs });

  const relaunched = launchAccountService(context.device);

  expect(isPremium(relaunched.stores)).toBe(false);
});

it('starts the next account as free before the server answers', async () => {
  const context = launchAccountService();
  const { gateway } = context;
  await signInAsPremium(context);
  gateway.subscribeToEntitlement = () => () => {};

  gateway.setAccount(gateway.addUser({ email: 'other@example.com' }));

  expect(isPremium(context.stores)).toBe(false);
});

it('ignores a status that arrives for the previous account', async () => {
  const context = launchAccountService();
  const { account } = context;
  const previousUserId = await signInAsPremium(context, 'other@example.com');
  await account.signOut();
  await account.createAccount(TEST_CREDENTIALS);

  account.applyEntitlement(PREMIUM_STATUS, previousUserId);

  expect(isPremium(context.stores)).toBe(false);
});

it('keeps a cached entitlement that has no account', () => {
  const context = launchAccountService();
  setCachedPremium(context, true);

  context.gateway.setAccount(null);

  expect(isPremium(context.stores)).toBe(true);
});

it('restarts a failed entitlement listener within a minute', () => {
  const context = launchAccountService();
  const subscribe = jest.spyOn(context.gateway, 'subscribeToEntitlement');
  context.gateway.setAccount(context.gateway.addUser());
  const [userId, , reportError] = subscribe.mock.calls[0];
  reportError();
  context.gateway.setEntitlement(userId, PREMIUM_STATUS);

  setTime(context, Date.now() + MINUTE_MS);

  expect(isPremium(context.stores)).toBe(true);
});

it('publishes an error when a full disk refuses the entitlement', async () => {
  const { account, device, gateway, stores } = launchAccountService();
  await account.createAccount(TEST_CREDENTIALS);
  device.controls.setState({ isDiskFull: true });

  gateway.setEntitlement(gateway.getUserId()!, PREMIUM_STATUS);

  expect(stores.notices.getState().latest?.text).toMatch(/out of storage/);
});
