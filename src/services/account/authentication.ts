import { noop } from 'es-toolkit';
import pTimeout from 'p-timeout';
import {
  accountEmailSchema,
  newAccountSchema,
  signInSchema,
} from 'src/domain/accountSchemas';
import { parseInput } from 'src/domain/schemas';
import type { ServiceContext } from 'src/services/serviceContext';
import { publishNotice, type Stores } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Credentials } from 'src/types/account';
import type { ServiceAdapters } from 'src/types/adapters';
import type { EntitlementStatus } from 'src/types/billing';
import type { Unsubscribe } from 'src/types/common';
import {
  cacheAccount,
  cacheEntitlement,
  clearSession,
  isSignedInAs,
} from './sessionCache';
import { startSessionUpdates } from './sessionUpdates';

const FIRST_ENTITLEMENT_TIMEOUT_MS = 10_000;

export interface Authentication {
  start(): Unsubscribe;
  /** Also signs in and sends the verification e-mail. */
  createAccount(credentials: Credentials): Promise<void>;
  /** Waits briefly for the entitlement, so the next screen shows the plan. */
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline. The account's workspace stays on disk. */
  signOut(): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Renews the ID token too. Resolves to true when the address is verified. */
  checkEmailVerification(): Promise<boolean>;
  sendPasswordResetEmail(email: string): Promise<void>;
  /**
   * Caches a status that the server returned for `userId`, which defaults to
   * the signed-in account. It is ignored unless that account is signed in.
   */
  applyEntitlement(status: EntitlementStatus, userId?: string): void;
}

async function waitForFirstEntitlement({ session }: Stores): Promise<void> {
  const isChecked = (): boolean => session.getState().entitlement.checkedAt > 0;
  if (isChecked()) {
    return;
  }
  let unsubscribe: Unsubscribe = noop;
  await pTimeout(
    new Promise<void>(resolve => {
      unsubscribe = session.subscribe(() => isChecked() && resolve());
    }),
    { milliseconds: FIRST_ENTITLEMENT_TIMEOUT_MS, message: false },
  );
  unsubscribe();
}

export function createAuthentication(
  context: ServiceContext<ServiceAdapters>,
): Authentication {
  const { adapters, stores } = context;
  const gateway = adapters.accountGateway;
  let isSigningOut = false;

  async function checkEmailVerification(): Promise<boolean> {
    const account = await gateway.refreshAccount();
    if (isSignedInAs(stores, account.userId)) {
      cacheAccount(stores, account);
    }
    return account.isEmailVerified;
  }

  function recheckUnverifiedEmail(): void {
    const { account } = stores.session.getState();
    if (
      adapters.lifecycle.isForeground() &&
      account?.isEmailVerified === false
    ) {
      // The request fails offline, and is repeated on entering the foreground.
      checkEmailVerification().catch(noop);
    }
  }

  return {
    checkEmailVerification,
    start() {
      recheckUnverifiedEmail();
      return combineSubscriptions([
        startSessionUpdates(context, () => isSigningOut),
        adapters.lifecycle.subscribe(recheckUnverifiedEmail),
      ]);
    },
    async createAccount(credentials) {
      const validCredentials = parseInput(newAccountSchema, credentials);
      cacheAccount(stores, await gateway.createAccount(validCredentials));
      await gateway.sendVerificationEmail().catch(() =>
        publishNotice(stores, {
          tone: 'info',
          text: 'Your account is ready, but the verification e-mail was not sent. You can resend it from Settings.',
        }),
      );
    },
    async signIn(credentials) {
      const validCredentials = parseInput(signInSchema, credentials);
      cacheAccount(stores, await gateway.signIn(validCredentials));
      await waitForFirstEntitlement(stores);
    },
    async signOut() {
      clearSession(stores);
      // While Firebase is still loading, it reports the stored user first.
      isSigningOut = true;
      try {
        await gateway.signOut();
      } finally {
        isSigningOut = false;
      }
    },
    sendVerificationEmail: () => gateway.sendVerificationEmail(),
    sendPasswordResetEmail: async email =>
      gateway.sendPasswordResetEmail(parseInput(accountEmailSchema, email)),
    applyEntitlement(
      status,
      userId = stores.session.getState().account?.userId,
    ) {
      if (userId) {
        cacheEntitlement(context, userId, status);
      }
    },
  };
}
