import { createFakePurchase } from 'dev/standIns/fakePurchase';
import { computeEntitlement } from 'src/domain/entitlement';
import { createAccountService } from 'src/services/account/accountService';
import { createDraftService } from 'src/services/drafts/draftService';
import { createServiceContext } from 'src/services/serviceContext';
import { listGroups } from 'src/store/queries';
import {
  createFakeAccountGateway,
  TEST_CREDENTIALS,
  type FakeAccountGateway,
} from 'test/fakes/fakeAccountGateway';
import { createFakeServiceAdapters } from './fakeServiceAdapters';
import { createTestDevice, type TestDevice } from './testDevice';

export const PREMIUM_STATUS = computeEntitlement([createFakePurchase('user')]);
export const LAPSED_STATUS = computeEntitlement([
  createFakePurchase('user', 'expired'),
]);

/**
 * Starts the account service alone, with mocks of backup, media and sync.
 * Passing the same device again imitates a relaunch.
 */
export function launchAccountService(
  device: TestDevice = createTestDevice(),
  gateway: FakeAccountGateway = createFakeAccountGateway(),
) {
  const context = createServiceContext({
    ...createFakeServiceAdapters(device),
    accountGateway: gateway,
  });
  const services = {
    backup: { clearWorkspaceBackup: jest.fn(async (_id: string) => {}) },
    drafts: createDraftService(context),
    media: { downloadAllOriginals: jest.fn(async () => {}) },
    sync: { syncNow: jest.fn(async () => {}) },
  };
  const account = createAccountService(context, services);
  const stopService = account.start();
  return { ...context, ...services, account, device, gateway, stopService };
}

export type AccountContext = ReturnType<typeof launchAccountService>;

export function addPremiumUser(gateway: FakeAccountGateway, email?: string) {
  const user = gateway.addUser({ email });
  gateway.setEntitlement(user.userId, PREMIUM_STATUS);
  return user;
}

/** Returns the user id of a new premium account. */
export async function signInAsPremium(
  { account, gateway }: AccountContext,
  email = TEST_CREDENTIALS.email,
) {
  const { userId } = addPremiumUser(gateway, email);
  await account.signIn({ ...TEST_CREDENTIALS, email });
  return userId;
}

export function listVisibleGroupNames({ stores }: AccountContext) {
  return listGroups(stores.workspaces.getActive()).map(group => group.name);
}
