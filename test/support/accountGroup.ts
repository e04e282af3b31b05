import { AppError } from 'src/domain/errors';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  launchAccountService,
  signInAsPremium,
} from 'test/support/accountContext';
import { addGroupContent } from 'test/support/groupContent';
import { type TestDevice } from 'test/support/testDevice';
import type { DeletionRequest } from 'src/services/account/accountDeletion';

export const UNREACHABLE = new AppError(
  'unreachable',
  'isOnline=false',
  'Offline.',
);

/** Signs in a premium account that owns one group with content. */
export async function launchWithAccountGroup(device?: TestDevice) {
  const context = launchAccountService(device);
  const userId = await signInAsPremium(context);
  return {
    ...context,
    ...addGroupContent(context),
    workspace: context.stores.workspaces.getActive(),
    deleteAccount: (overrides: Partial<DeletionRequest> = {}) =>
      context.account.deleteAccount({
        userId,
        password: TEST_CREDENTIALS.password,
        shouldKeepGroups: true,
        ...overrides,
      }),
  };
}
