import { noop } from 'es-toolkit';
import { SIGNED_OUT_SESSION } from 'src/store/session';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  launchAccountService,
  listVisibleGroupNames,
} from 'test/support/accountContext';
import { launchWithAccountGroup, UNREACHABLE } from 'test/support/accountGroup';
import { createCrashingDevice } from 'test/support/faultInjection';
import { createTestDevice } from 'test/support/testDevice';
import { waitUntil } from 'test/support/waitUntil';

const { email, password } = TEST_CREDENTIALS;

it('deletes the account on the server', async () => {
  const { deleteAccount, gateway } = await launchWithAccountGroup();

  await deleteAccount();

  expect(gateway.hasUser(email)).toBe(false);
});

it('signs out after the deletion', async () => {
  const { deleteAccount, stores } = await launchWithAccountGroup();

  await deleteAccount();

  expect(stores.session.getState()).toEqual(SIGNED_OUT_SESSION);
});

it("removes the account's records, files and backup", async () => {
  const context = await launchWithAccountGroup();
  const { adapters, backup, workspace } = context;

  await context.deleteAccount({ shouldKeepGroups: false });

  expect(listVisibleGroupNames(context)).toEqual([]);
  expect(
    adapters.openStorage(`workspace-${workspace.id}`).getAllKeys(),
  ).toEqual([]);
  expect(await adapters.files.exists(workspace.directory)).toBe(false);
  expect(backup.clearWorkspaceBackup).toHaveBeenCalledWith(workspace.id);
});

it("keeps a free account's local groups", async () => {
  const context = launchAccountService();
  context.actions.createGroup('Block A');
  await context.account.createAccount(TEST_CREDENTIALS);

  await context.account.deleteAccount({
    userId: context.gateway.getUserId()!,
    password,
    shouldKeepGroups: false,
  });

  expect(listVisibleGroupNames(context)).toEqual(['Block A']);
});

it('refuses a wrong password', async () => {
  const { deleteAccount, gateway } = await launchWithAccountGroup();

  await expect(deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect(gateway.hasUser(email)).toBe(true);
});

it('finishes when the response of a completed deletion is lost', async () => {
  const { deleteAccount, gateway, stores } = await launchWithAccountGroup();
  const deleteServerAccount = gateway.deleteAccount;
  gateway.deleteAccount = async () => {
    await deleteServerAccount();
    throw UNREACHABLE;
  };

  await deleteAccount();

  expect(stores.workspaces.listIds()).toEqual(['local']);
});

it('removes the workspace at the next launch after a crash at any later write', async () => {
  // The first write after the server's response records the deletion.
  for (let writeCount = 1, hasCrashed = true; hasCrashed; writeCount++) {
    const device = createTestDevice();
    const crashingDevice = createCrashingDevice(device);
    const { deleteAccount, gateway, workspace } = await launchWithAccountGroup(
      crashingDevice,
    );
    gateway.deleteAccount = async () => crashingDevice.crashAfter(writeCount);
    await deleteAccount({ shouldKeepGroups: false }).catch(noop);
    hasCrashed = crashingDevice.hasCrashed();

    const { workspaces } = launchAccountService(device).stores;
    await waitUntil(() => !workspaces.operations.getState().deletedUserId);

    expect(workspaces.listIds()).toEqual(['local']);
    expect(await device.adapters.files.exists(workspace.directory)).toBe(false);
  }
});

it('recovers the groups of an account that was deleted elsewhere', async () => {
  const context = await launchWithAccountGroup();
  context.gateway.setAccount(null);

  await context.account.recoverRevokedGroups();

  expect(listVisibleGroupNames(context)).toEqual(['Block A']);
});

it('discards the workspace of an account that was deleted elsewhere', async () => {
  const { account, gateway, stores } = await launchWithAccountGroup();
  gateway.setAccount(null);

  await account.discardRevokedGroups();

  expect(stores.workspaces.listIds()).toEqual(['local']);
  expect(stores.session.getState()).toEqual(SIGNED_OUT_SESSION);
});
