import { expect } from '@playwright/test';
import type { TestAccount } from 'dev/accounts/testAccounts';
import type { ServiceContext } from 'src/services/serviceContext';
import { SIGNED_OUT_SESSION } from 'src/store/session';
import { activateAccount } from 'test/support/memberships';
import type { PreviewApp } from './previewApp';

/** Allows for the sync debounce and for cold starts of several functions. */
export const SERVER_TIMEOUT = { timeout: 90_000 };

/** Runs `addData` in the account's workspace on a device that is not launched. */
export async function seedAccountWorkspace<Result>(
  app: PreviewApp,
  { userId }: TestAccount,
  addData: (context: ServiceContext) => Result | Promise<Result>,
) {
  const context = app.loadContext();
  activateAccount(context, { userId });
  const result = await addData(context);
  context.stores.session.update(SIGNED_OUT_SESSION);
  return result;
}

/** Starts on the member list. */
export async function inviteMember(
  app: PreviewApp,
  { email }: TestAccount,
  roleLabel: 'Viewer' | 'Editor',
) {
  await app.pressButton('Invite');
  await app.getField('Their account e-mail').fill(email);
  await app.getOption(new RegExp(`^${roleLabel}`)).click();
  await app.pressButton('Send invitation');
  await expect(app.getButton(new RegExp(`^${email}`))).toBeVisible(
    SERVER_TIMEOUT,
  );
}

/** Starts on the group list. */
export async function acceptInvitation(app: PreviewApp, groupName = 'Block A') {
  await app.pressButton(`Accept invitation to ${groupName}`);
  await expect(app.getButton(new RegExp(`^${groupName},`))).toBeVisible(
    SERVER_TIMEOUT,
  );
}
