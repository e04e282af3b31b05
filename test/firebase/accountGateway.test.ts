import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  applyActionCode,
  confirmPasswordReset,
  connectAuthEmulator,
  getIdTokenResult,
  inMemoryPersistence,
} from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromCache,
  onSnapshot,
} from 'firebase/firestore';
import {
  createTestAccount,
  createUniqueEmail,
  setServerPremium,
} from 'dev/accounts/testAccounts';
import { adminAuth } from 'dev/emulators/admin';
import {
  getEmulatorAddress,
  LOOPBACK_HOST,
  PROJECT_ID,
} from 'dev/emulators/config';
import { createAccountGateway } from 'src/adapters/firebase/accountGateway';
import { createFirebaseClient } from 'src/adapters/firebase/firebaseClient';
import type { AccountGateway } from 'src/types/account';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import { waitUntil } from 'test/support/waitUntil';
import {
  closeClients,
  createSignedInClient,
  createSignedOutClient,
} from './support/testClients';

afterEach(closeClients);
afterEach(() => jest.useRealTimers());

function createSignedOutGateway() {
  return createAccountGateway(createSignedOutClient());
}

async function createSignedInGateway({
  isPremium = false,
  isEmailVerified = true,
} = {}) {
  const account = await createTestAccount({ isPremium, isEmailVerified });
  const client = await createSignedInClient(account);
  return { ...account, client, gateway: createAccountGateway(client) };
}

/** The emulator lists the codes that a real project would send by e-mail. */
async function readEmailedCode(email: string) {
  const response = await fetch(
    `http://${getEmulatorAddress(
      'auth',
    )}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as {
    oobCodes: { email: string; oobCode: string }[];
  };
  return oobCodes.find(code => code.email === email)!.oobCode;
}

function recordPremiumValues(gateway: AccountGateway, userId: string) {
  const values: boolean[] = [];
  gateway.subscribeToEntitlement(
    userId,
    status => values.push(status.premium),
    () => {},
  );
  return values;
}

it('creates an unverified account', async () => {
  const email = createUniqueEmail();

  const account = await createSignedOutGateway().createAccount({
    email,
    password: 'test-password',
  });

  const { uid: userId } = await adminAuth.getUserByEmail(email);
  expect(account).toEqual({ userId, email, isEmailVerified: false });
});

it.each([
  ['signIn', { password: 'wrong' }, 'wrong_credentials'],
  ['signIn', { email: 'unknown@example.com' }, 'wrong_credentials'],
  ['signIn', { email: 'no-domain' }, 'invalid_email'],
  ['createAccount', {}, 'email_in_use'],
  [
    'createAccount',
    { email: 'weak@example.com', password: '1' },
    'weak_password',
  ],
] as const)('rejects %s with %j as %s', async (method, overrides, code) => {
  const account = await createTestAccount({ isPremium: false });

  await expect(
    createSignedOutGateway()[method]({ ...account, ...overrides }),
  ).rejects.toMatchObject({ code });
});

it('rejects the sign-in of a disabled account', async () => {
  const account = await createTestAccount({ isPremium: false });
  await adminAuth.updateUser(account.userId, { disabled: true });

  await expect(createSignedOutGateway().signIn(account)).rejects.toMatchObject({
    code: 'account_disabled',
  });
});

it('names only the password when reauthentication fails', async () => {
  const { gateway } = await createSignedInGateway();

  await expect(gateway.reauthenticate('wrong')).rejects.toMatchObject({
    userMessage: 'That password isn’t right. Try again.',
  });
});

it('reports a dropped connection as unreachable', async () => {
  // After a failed request, the SDK leaves its 30 s timeout running.
  jest.useFakeTimers();
  const server = createServer(request => request.destroy());
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'test' },
    persistence: inMemoryPersistence,
  });
  connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${port}`, {
    disableWarnings: true,
  });

  const result = createAccountGateway(client)
    .signIn(TEST_CREDENTIALS)
    .finally(() => server.close());

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});

it('puts a verified address into the ID token', async () => {
  const { client, email, gateway } = await createSignedInGateway({
    isEmailVerified: false,
  });
  await gateway.sendVerificationEmail();
  await applyActionCode(client.auth, await readEmailedCode(email));

  const account = await gateway.refreshAccount();

  const { claims } = await getIdTokenResult(client.auth.currentUser!);
  expect(account.isEmailVerified).toBe(true);
  expect(claims.email_verified).toBe(true);
});

it('sends a link that sets a new password', async () => {
  const { email, userId } = await createTestAccount({ isPremium: false });
  const client = createSignedOutClient();
  const gateway = createAccountGateway(client);
  const password = 'new-password';

  await gateway.sendPasswordResetEmail(email);
  await confirmPasswordReset(
    client.auth,
    await readEmailedCode(email),
    password,
  );

  expect(await gateway.signIn({ email, password })).toMatchObject({ userId });
});

it('does not reveal through a reset that an address is unknown', async () => {
  await expect(
    createSignedOutGateway().sendPasswordResetEmail('unknown@example.com'),
  ).resolves.toBeUndefined();
});

it('ends the session of an account that was deleted elsewhere', async () => {
  const { gateway, userId } = await createSignedInGateway();
  const listener = jest.fn();
  gateway.subscribeToAccount(listener);
  await adminAuth.deleteUser(userId);

  await expect(gateway.refreshAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  await waitUntil(() => listener.mock.calls.length > 1);
  expect(listener).toHaveBeenLastCalledWith(null);
});

it('reports an absent entitlement as free, and then a purchase', async () => {
  const { gateway, userId } = await createSignedInGateway();
  const premiumValues = recordPremiumValues(gateway, userId);
  await waitUntil(() => premiumValues.length === 1);

  await setServerPremium(userId, true);

  await waitUntil(() => premiumValues.length > 1);
  expect(premiumValues.slice(0, 2)).toEqual([false, true]);
});

it('does not report the empty offline cache as a lapse', async () => {
  const { client, gateway, userId } = await createSignedInGateway({
    isPremium: true,
  });
  await disableNetwork(client.getFirestore());
  const premiumValues = recordPremiumValues(gateway, userId);
  await new Promise(resolve =>
    onSnapshot(
      doc(client.getFirestore(), 'entitlements', userId),
      resolve,
      resolve,
    ),
  );

  await enableNetwork(client.getFirestore());

  await waitUntil(() => premiumValues.includes(true));
  expect(premiumValues).not.toContain(false);
});

it("discards the account's cached documents on sign-out", async () => {
  const { client, gateway, userId } = await createSignedInGateway({
    isPremium: true,
  });
  const listener = jest.fn();
  gateway.subscribeToAccount(listener);
  const premiumValues = recordPremiumValues(gateway, userId);
  await waitUntil(() => premiumValues.length > 0);

  await gateway.signOut();
  await waitUntil(() => listener.mock.lastCall[0] === null);

  await expect(
    getDocFromCache(doc(client.getFirestore(), 'entitlements', userId)),
  ).rejects.toMatchObject({ code: 'unavailable' });
});
