import { createTestAccount, type TestAccount } from 'dev/accounts/testAccounts';
import {
  getOutcome,
  setUpActorClients,
} from 'test/firebase/support/actorClients';
import { listOutcomes } from 'test/firebase/support/actors';

const SIGNED_OUT = { signedOut: 'unauthenticated' };

const PREMIUM_OWNER_OUTCOMES = listOutcomes('forbidden', {
  ...SIGNED_OUT,
  owner: 'ok',
  lapsedOwner: 'premium_required',
});

const NON_MEMBER_OUTCOMES = {
  ...SIGNED_OUT,
  stranger: 'not_found',
  freeStranger: 'not_found',
  owner: 'not_found',
  lapsedOwner: 'not_found',
  ownerOfDeletedGroup: 'not_found',
};

const OUTCOMES = {
  inviteMember: PREMIUM_OWNER_OUTCOMES,
  changeMemberRole: PREMIUM_OWNER_OUTCOMES,
  removeMember: listOutcomes('forbidden', {
    ...SIGNED_OUT,
    owner: 'ok',
    lapsedOwner: 'ok',
  }),
  deleteGroup: listOutcomes('forbidden', {
    ...SIGNED_OUT,
    owner: 'ok',
    lapsedOwner: 'ok',
    ownerOfDeletedGroup: 'ok',
  }),
  acceptInvitation: listOutcomes('ok', {
    ...NON_MEMBER_OUTCOMES,
    revoked: 'not_found',
    editorOfDeletedGroup: 'not_found',
  }),
  declineInvitation: listOutcomes('ok', NON_MEMBER_OUTCOMES),
  leaveGroup: listOutcomes('ok', NON_MEMBER_OUTCOMES),
};

const createActor = setUpActorClients();
let invitee: TestAccount;

beforeAll(async () => {
  invitee = await createTestAccount({ isPremium: true });
});

/** Sends the fields of every function; each function ignores the others'. */
function callFunction(
  { client, groupId, colleague }: Awaited<ReturnType<typeof createActor>>,
  functionName: string,
  overrides: object = {},
) {
  return getOutcome(
    client.callFunction(functionName, {
      groupId,
      userId: colleague.userId,
      email: invitee.email,
      role: 'editor',
      ...overrides,
    }),
  );
}

describe.each(Object.entries(OUTCOMES))('%s', (functionName, outcomes) => {
  it.each(outcomes)('answers %s with %s', async (actorName, expected) => {
    const actor = await createActor(actorName);

    expect(await callFunction(actor, functionName)).toBe(expected);
  });

  it('refuses a groupId that is a path', async () => {
    const owner = await createActor('owner');
    const groupId = `${owner.groupId}/issues/${owner.groupId}`;

    const outcome = await callFunction(owner, functionName, { groupId });

    expect(outcome).toBe('invalid_input');
  });
});

it.each([
  ['inviteMember', { role: 'owner' }],
  ['inviteMember', { email: 'not an address' }],
  ['inviteMember', { email: null }],
  ['changeMemberRole', { role: 'owner' }],
  ['changeMemberRole', { userId: 'user/nested/path' }],
  ['removeMember', { userId: '' }],
])('%s refuses %j', async (functionName, overrides) => {
  const owner = await createActor('owner');

  const outcome = await callFunction(owner, functionName, overrides);

  expect(outcome).toBe('invalid_input');
});

it('refuses a viewer who grants themselves a role', async () => {
  const viewer = await createActor('viewer');

  const outcome = await callFunction(viewer, 'changeMemberRole', {
    userId: viewer.userId,
  });

  expect(outcome).toBe('forbidden');
});
