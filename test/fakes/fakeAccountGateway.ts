import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import { AppError } from 'src/domain/errors';
import type { Account, AccountGateway, Credentials } from 'src/types/account';
import type { EntitlementStatus } from 'src/types/billing';

export const TEST_CREDENTIALS: Credentials = {
  email: 'site@example.com',
  password: 'test-password',
};

interface FakeUser {
  account: Account;
  password: string;
}

export function createUnauthenticatedError() {
  return new AppError(
    'unauthenticated',
    'no user is signed in',
    'Sign in to continue.',
  );
}

/**
 * An in-memory account server. It reports no session until one starts or ends,
 * like Firebase while it loads, so a session that a test has cached stays.
 */
export function createFakeAccountGateway() {
  const usersByEmail = new Map<string, FakeUser>();
  const session = createStore<{ account?: Account | null }>(() => ({}));
  const entitlements = createStore<Record<string, EntitlementStatus>>(
    () => ({}),
  );
  const sentEmails: { kind: 'verification' | 'reset'; email: string }[] = [];

  const getAccount = () => session.getState().account ?? null;
  const setAccount = (account: Account | null) => session.setState({ account });
  const getEntitlement = (userId: string) =>
    entitlements.getState()[userId] ?? NEVER_SUBSCRIBED;

  function addUser({
    email = TEST_CREDENTIALS.email,
    password = TEST_CREDENTIALS.password,
    userId = randomUUID(),
    isEmailVerified = true,
  }: Partial<Account & Credentials> = {}): Account {
    const account = { userId, email, isEmailVerified };
    usersByEmail.set(email, { account, password });
    return account;
  }

  function requireUser() {
    const user = usersByEmail.get(getAccount()?.email ?? '');
    if (!user) {
      throw createUnauthenticatedError();
    }
    return user;
  }

  function checkCredentials({ email, password }: Credentials) {
    const user = usersByEmail.get(email);
    if (user?.password !== password) {
      throw new AppError(
        'wrong_credentials',
        `email=${email}`,
        'Wrong e-mail address or password.',
      );
    }
    return user.account;
  }

  const gateway: AccountGateway = {
    subscribeToAccount(listener) {
      if (session.getState().account !== undefined) {
        listener(getAccount());
      }
      return session.subscribe(() => listener(getAccount()));
    },
    subscribeToEntitlement(userId, listener) {
      listener(getEntitlement(userId));
      return entitlements.subscribe(() => listener(getEntitlement(userId)));
    },
    async createAccount(credentials) {
      if (usersByEmail.has(credentials.email)) {
        throw new AppError(
          'email_in_use',
          `email=${credentials.email}`,
          'That address is in use.',
        );
      }
      const account = addUser({ ...credentials, isEmailVerified: false });
      setAccount(account);
      return account;
    },
    async signIn(credentials) {
      const account = checkCredentials(credentials);
      setAccount(account);
      return account;
    },
    signOut: async () => setAccount(null),
    async sendVerificationEmail() {
      const { email } = requireUser().account;
      sentEmails.push({ kind: 'verification', email });
    },
    async sendPasswordResetEmail(email) {
      sentEmails.push({ kind: 'reset', email });
    },
    async refreshAccount() {
      const { account } = requireUser();
      setAccount(account);
      return account;
    },
    async reauthenticate(password) {
      checkCredentials({ email: requireUser().account.email, password });
    },
    async deleteAccount() {
      const { email, userId } = requireUser().account;
      entitlements.setState({ [userId]: NEVER_SUBSCRIBED });
      usersByEmail.delete(email);
    },
  };

  return {
    ...gateway,
    sentEmails,
    /** Registers a user, or replaces the one with the same address. */
    addUser,
    hasUser: (email: string) => usersByEmail.has(email),
    getUserId: () => getAccount()?.userId,
    /** Starts a session, or ends it as the server does. */
    setAccount,
    getEntitlement,
    setEntitlement: (userId: string, status: EntitlementStatus) =>
      entitlements.setState({ [userId]: status }),
  };
}

export type FakeAccountGateway = ReturnType<typeof createFakeAccountGateway>;
