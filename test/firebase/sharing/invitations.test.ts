import { createTestAccount, type TestAccount } from 'dev/accounts/testAccounts';
import { adminAuth } from 'dev/emulators/admin';
import { createSharingGateway } from 'src/adapters/firebase/sharingGateway';
import { MAX_INVITATIONS_PER_HOUR } from 'src/domain/sharing';
import {
  getOutcome,
  readStoredDocument,
  setUpActorClients,
  writeDocuments,
} from 'test/firebase/support/actorClients';
import { createSignedInClient } from 'test/firebase/support/testClients';
import { createMembership } from 'test/support/memberships';

const createActor = setUpActorClients();
let invitee: TestAccount;

beforeAll(async () => {
  invitee = await createTestAccount({ isPremium: true });
});

async function createOwner() {
  const owner = await createActor('owner');
  const gateway = createSharingGateway(owner.client);
  return {
    ...owner,
    invitationPath: `memberships/${owner.groupId}_${invitee.userId}`,
    inviteViewer: (email = invitee.email) =>
      gateway.inviteMember(owner.groupId, { email, role: 'viewer' }),
  };
}

function storeAttempts(userId: string, attemptCount: number, time: number) {
  return writeDocuments({
    [`invitationLimits/${userId}`]: {
      attemptTimes: Array(attemptCount).fill(time),
    },
  });
}

describe('inviting', () => {
  it('stores a pending membership that names the group and its owner', async () => {
    const owner = await createOwner();

    await owner.inviteViewer();

    expect(await readStoredDocument(owner.invitationPath)).toMatchObject({
      groupName: 'Block A',
      groupOwnerId: owner.userId,
      groupOwnerEmail: owner.account.email,
      userId: invitee.userId,
      role: 'viewer',
      status: 'pending',
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const owner = await createOwner();

    await owner.inviteViewer(` ${invitee.email.toUpperCase()} `);

    expect(await readStoredDocument(owner.invitationPath)).toMatchObject({
      inviteEmail: invitee.email,
    });
  });

  it('ignores a status in the request', async () => {
    const { client, groupId, invitationPath } = await createOwner();

    await client.callFunction('inviteMember', {
      groupId,
      email: invitee.email,
      role: 'viewer',
      status: 'accepted',
    });

    expect(await readStoredDocument(invitationPath)).toMatchObject({
      status: 'pending',
    });
  });

  it('explains an unknown address', async () => {
    const owner = await createOwner();

    await expect(
      owner.inviteViewer('nobody@example.com'),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('No account uses this address'),
    });
  });

  it('explains that the invitee lacks premium', async () => {
    const owner = await createOwner();
    const { email } = await createTestAccount({ isPremium: false });

    await expect(owner.inviteViewer(email)).rejects.toMatchObject({
      userMessage: expect.stringContaining('does not have premium'),
    });
  });

  it("explains that the address is the owner's", async () => {
    const owner = await createOwner();

    await expect(owner.inviteViewer(owner.account.email)).rejects.toMatchObject(
      {
        userMessage: expect.stringContaining('your own address'),
      },
    );
  });

  it.each([
    ['pending', 'already invited'],
    ['accepted', 'already a member'],
  ] as const)(
    'explains a duplicate that is %s',
    async (status, expectedText) => {
      const owner = await createOwner();
      await writeDocuments({
        [owner.invitationPath]: createMembership({ status }),
      });

      await expect(owner.inviteViewer()).rejects.toMatchObject({
        userMessage: expect.stringContaining(expectedText),
      });
    },
  );

  it('invites a revoked user again, with the new role', async () => {
    const owner = await createOwner();
    await writeDocuments({
      [owner.invitationPath]: createMembership({
        status: 'revoked',
        role: 'editor',
      }),
    });

    await owner.inviteViewer();

    expect(await readStoredDocument(owner.invitationPath)).toMatchObject({
      status: 'pending',
      role: 'viewer',
    });
  });
});

describe('the rate limit', () => {
  it('counts a failed look-up', async () => {
    const owner = await createOwner();
    await storeAttempts(owner.userId, MAX_INVITATIONS_PER_HOUR - 1, Date.now());

    await getOutcome(owner.inviteViewer('nobody@example.com'));

    expect(await getOutcome(owner.inviteViewer())).toBe('rate_limited');
  });

  it('hides whether an address has an account', async () => {
    const owner = await createOwner();
    await storeAttempts(owner.userId, MAX_INVITATIONS_PER_HOUR, Date.now());

    const outcome = await getOutcome(owner.inviteViewer('nobody@example.com'));

    expect(outcome).toBe('rate_limited');
  });

  it('ignores attempts that are older than an hour', async () => {
    const owner = await createOwner();
    const time = Date.now() - 61 * 60_000;
    await storeAttempts(owner.userId, MAX_INVITATIONS_PER_HOUR, time);

    expect(await getOutcome(owner.inviteViewer())).toBe('ok');
  });
});

describe('accepting', () => {
  async function inviteUnverifiedUser() {
    const owner = await createOwner();
    const account = await createTestAccount({
      isPremium: true,
      isEmailVerified: false,
    });
    await owner.inviteViewer(account.email);
    const client = await createSignedInClient(account);
    return { client, userId: account.userId, groupId: owner.groupId };
  }

  function acceptInvitation({
    client,
    groupId,
  }: Awaited<ReturnType<typeof inviteUnverifiedUser>>) {
    return getOutcome(createSharingGateway(client).acceptInvitation(groupId));
  }

  it('requires a verified address', async () => {
    const user = await inviteUnverifiedUser();

    expect(await acceptInvitation(user)).toBe('email_unverified');
  });

  it('succeeds when the address was verified after sign-in', async () => {
    const user = await inviteUnverifiedUser();
    await adminAuth.updateUser(user.userId, { emailVerified: true });

    expect(await acceptInvitation(user)).toBe('ok');
  });

  it('requires the address that was invited', async () => {
    const user = await createActor('pending');
    await writeDocuments({
      [`memberships/${user.membership.id}`]: {
        ...user.membership,
        inviteEmail: 'previous@example.com',
      },
    });

    expect(await acceptInvitation(user)).toBe('email_mismatch');
  });

  it("requires the invitee's premium", async () => {
    const user = await createActor('pending');
    await writeDocuments({ [`entitlements/${user.userId}`]: undefined });

    expect(await acceptInvitation(user)).toBe('premium_required');
  });

  it("requires the owner's premium", async () => {
    const user = await createActor('pending');
    await writeDocuments({ [`entitlements/${user.group.ownerId}`]: undefined });

    expect(await acceptInvitation(user)).toBe('owner_not_premium');
  });
});
