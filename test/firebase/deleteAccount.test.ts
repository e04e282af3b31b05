import { randomUUID } from 'node:crypto';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { createTestAccount, type TestAccount } from 'dev/accounts/testAccounts';
import { adminAuth, adminFirestore } from 'dev/emulators/admin';
import { getFakePurchasePath } from 'dev/standIns/fakePurchase';
import { createAccountGateway } from 'src/adapters/firebase/accountGateway';
import { deleteAccountData } from '../../functions/src/account/deleteAccountData';
import { deleteAccount } from '../../functions/src/account/endpoints';
import { readStoredDocument } from './support/actorClients';
import {
  closeClients,
  createSignedInClient,
  createSignedOutClient,
} from './support/testClients';

afterEach(closeClients);
afterEach(() => jest.restoreAllMocks());

async function hasUser({ userId }: TestAccount) {
  const { users } = await adminAuth.getUsers([{ uid: userId }]);
  return users.length > 0;
}

/** Returns the paths of a new group, of its issue and of its membership. */
async function seedSharedGroup(owner: TestAccount, member: TestAccount) {
  const groupId = randomUUID();
  const paths = {
    group: `groups/${groupId}`,
    issue: `groups/${groupId}/issues/${randomUUID()}`,
    membership: `memberships/${groupId}_${member.userId}`,
  };
  await adminFirestore
    .doc(paths.group)
    .set({ ownerId: owner.userId, name: 'Block A', deleted: false });
  await adminFirestore.doc(paths.issue).set({ title: 'Crack in plaster' });
  await adminFirestore
    .doc(paths.membership)
    .set({ groupId, userId: member.userId, status: 'accepted' });
  return paths;
}

async function seedColleagues() {
  const user = await createTestAccount({ isPremium: true });
  const colleague = await createTestAccount({ isPremium: true });
  return {
    user,
    colleague,
    ownPaths: await seedSharedGroup(user, colleague),
    colleaguePaths: await seedSharedGroup(colleague, user),
  };
}

describe('after the app deletes an account', () => {
  let seeded: Awaited<ReturnType<typeof seedColleagues>>;

  beforeAll(async () => {
    seeded = await seedColleagues();
    const client = await createSignedInClient(seeded.user);
    await createAccountGateway(client).deleteAccount();
  });

  it('has no user', async () => {
    expect(await hasUser(seeded.user)).toBe(false);
  });

  it('has no entitlement or purchase', async () => {
    const { userId } = seeded.user;

    expect(await readStoredDocument(`entitlements/${userId}`)).toBeUndefined();
    expect(
      await readStoredDocument(getFakePurchasePath(userId)),
    ).toBeUndefined();
  });

  it('has only a nameless stub of its group', async () => {
    const { group, issue } = seeded.ownPaths;

    expect(await readStoredDocument(group)).toMatchObject({
      name: '',
      deleted: true,
    });
    expect(await readStoredDocument(issue)).toBeUndefined();
  });

  it('has revoked the members of its group', async () => {
    expect(await readStoredDocument(seeded.ownPaths.membership)).toMatchObject({
      status: 'revoked',
    });
  });

  it("has left other people's groups", async () => {
    expect(
      await readStoredDocument(seeded.colleaguePaths.membership),
    ).toBeUndefined();
  });

  it("has not changed other people's data", async () => {
    const { colleague, colleaguePaths } = seeded;

    expect(await readStoredDocument(colleaguePaths.issue)).toBeDefined();
    expect(
      await readStoredDocument(`entitlements/${colleague.userId}`),
    ).toMatchObject({ premium: true });
  });
});

it('refuses a signed-out caller', async () => {
  await expect(
    createAccountGateway(createSignedOutClient()).deleteAccount(),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('refuses a caller who signed in six minutes ago', async () => {
  const user = await createTestAccount({ isPremium: false });
  const token = { auth_time: Date.now() / 1000 - 6 * 60 };
  const request = { data: {}, auth: { uid: user.userId, token } };

  await expect(
    deleteAccount.run(request as CallableRequest),
  ).rejects.toMatchObject({ details: { code: 'recent_sign_in_required' } });
  expect(await hasUser(user)).toBe(true);
});

it('completes a deletion that failed after marking the group as deleted', async () => {
  const { user, ownPaths } = await seedColleagues();
  jest
    .spyOn(adminFirestore, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('deadline exceeded'));
  await expect(deleteAccountData(user.userId)).rejects.toThrow('deadline');

  await createAccountGateway(await createSignedInClient(user)).deleteAccount();

  expect(await readStoredDocument(ownPaths.issue)).toBeUndefined();
});

it('accepts a repeated deletion', async () => {
  const { userId } = await createTestAccount({ isPremium: false });
  await deleteAccountData(userId);

  await expect(deleteAccountData(userId)).resolves.toBeUndefined();
});
