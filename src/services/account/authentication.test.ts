import { isPremium } from 'src/store/createStores';
import {
  createFakeAccountGateway,
  TEST_CREDENTIALS,
} from 'test/fakes/fakeAccountGateway';
import {
  launchAccountService,
  listVisibleGroupNames,
  PREMIUM_STATUS,
  signInAsPremium,
} from 'test/support/accountContext';
import { UNREACHABLE } from 'test/support/accountGroup';
import { waitUntil } from 'test/support/waitUntil';

afterEach(() => jest.useRealTimers());

describe('createAccount', () => {
  it('sends a verification e-mail to the normalised address', async () => {
    const { account, gateway } = launchAccountService();

    await account.createAccount({
      ...TEST_CREDENTIALS,
      email: ' Site@Example.COM ',
    });

    expect(gateway.sentEmails).toEqual([
      { kind: 'verification', email: 'site@example.com' },
    ]);
  });

  it('signs in even when the verification e-mail fails', async () => {
    const { account, gateway, stores } = launchAccountService();
    jest.spyOn(gateway, 'sendVerificationEmail').mockRejectedValue(UNREACHABLE);

    await account.createAccount(TEST_CREDENTIALS);

    expect(stores.session.getState().account?.email).toBe('site@example.com');
  });

  it.each([
    [{ email: ' ' }, 'Enter your e-mail address.'],
    [{ email: 'site@' }, 'Enter an e-mail address like name@example.com.'],
    [{ password: '1234567' }, 'Use at least 8 characters.'],
  ])('refuses %j', async (overrides, userMessage) => {
    const { account } = launchAccountService();

    await expect(
      account.createAccount({ ...TEST_CREDENTIALS, ...overrides }),
    ).rejects.toMatchObject({ userMessage });
  });
});

describe('signIn', () => {
  it.each([
    'Site@Example.com',
    ' site@example.com\n',
    '\u200Bsite@example.com\u00A0',
  ])('accepts the address %j', async email => {
    const { account, gateway, stores } = launchAccountService();
    const user = gateway.addUser();

    await account.signIn({ ...TEST_CREDENTIALS, email });

    expect(stores.session.getState().account).toEqual(user);
  });

  it('keeps the spaces of a password', async () => {
    const { account, gateway, stores } = launchAccountService();
    const user = gateway.addUser({ password: ' two words ' });

    await account.signIn({ email: user.email, password: ' two words ' });

    expect(stores.session.getState().account).toEqual(user);
  });

  it('leaves the local groups visible to a free account', async () => {
    const context = launchAccountService();
    context.actions.createGroup('Block A');
    context.gateway.addUser();

    await context.account.signIn(TEST_CREDENTIALS);

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });

  it.each([
    [2_000, true],
    [60_000, false],
  ])(
    'resolves with an entitlement delay of %d ms as premium=%s',
    async (delayMs, expectedPremium) => {
      jest.useFakeTimers();
      const { account, gateway, stores } = launchAccountService();
      gateway.addUser();
      gateway.subscribeToEntitlement = (_userId, listener) => {
        const timer = setTimeout(() => listener(PREMIUM_STATUS), delayMs);
        return () => clearTimeout(timer);
      };

      const result = account
        .signIn(TEST_CREDENTIALS)
        .then(() => isPremium(stores));
      await jest.runAllTimersAsync();

      expect(await result).toBe(expectedPremium);
    },
  );
});

describe('e-mail verification', () => {
  it('is checked again at launch, which renews the ID token', async () => {
    const { account, device, gateway } = launchAccountService();
    await account.createAccount(TEST_CREDENTIALS);
    const refreshAccount = jest.spyOn(gateway, 'refreshAccount');

    launchAccountService(device, gateway);

    expect(refreshAccount).toHaveBeenCalledTimes(1);
  });

  it('is checked again on entering the foreground', async () => {
    const { account, device, gateway, stores } = launchAccountService();
    await account.createAccount(TEST_CREDENTIALS);
    const unverifiedUser = stores.session.getState().account;
    device.controls.setState({ isForeground: false });
    gateway.addUser({ ...unverifiedUser, isEmailVerified: true });

    device.controls.setState({ isForeground: true });
    await waitUntil(() => stores.session.getState().account !== unverifiedUser);

    expect(stores.session.getState().account?.isEmailVerified).toBe(true);
  });
});

describe('with a premium account that owns a group', () => {
  async function launchWithGroup() {
    const context = launchAccountService();
    await signInAsPremium(context);
    context.actions.createGroup('Block A');
    return context;
  }

  it('shows the group at launch, before Firebase reports the session', async () => {
    const { device } = await launchWithGroup();

    const relaunched = launchAccountService(device, createFakeAccountGateway());

    expect(listVisibleGroupNames(relaunched)).toEqual(['Block A']);
  });

  it('hides the group on sign-out', async () => {
    const context = await launchWithGroup();

    await context.account.signOut();

    expect(listVisibleGroupNames(context)).toEqual([]);
  });

  it('hides the group from the next account', async () => {
    const context = await launchWithGroup();
    await context.account.signOut();

    await signInAsPremium(context, 'other@example.com');

    expect(listVisibleGroupNames(context)).toEqual([]);
  });

  it('shows the group again after signing out and in', async () => {
    const context = await launchWithGroup();
    await context.account.signOut();

    await context.account.signIn(TEST_CREDENTIALS);

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
  });

  it('ignores the stored user that Firebase reports during a sign-out', async () => {
    const { account, gateway, stores } = await launchWithGroup();
    const user = stores.session.getState().account;
    gateway.signOut = async () => {
      gateway.setAccount(user);
      gateway.setAccount(null);
    };

    await account.signOut();

    expect(stores.session.getState()).toMatchObject({
      account: null,
      revokedAccount: null,
    });
  });

  it('records a session that the server ended', async () => {
    const { gateway, stores } = await launchWithGroup();

    gateway.setAccount(null);

    expect(stores.session.getState()).toMatchObject({
      account: null,
      entitlement: { premium: false },
      revokedAccount: { email: 'site@example.com' },
    });
  });

  it('shows the group again after an ended session is renewed', async () => {
    const context = await launchWithGroup();
    context.gateway.setAccount(null);

    await context.account.signIn(TEST_CREDENTIALS);

    expect(listVisibleGroupNames(context)).toEqual(['Block A']);
    expect(context.stores.session.getState().revokedAccount).toBeNull();
  });
});
