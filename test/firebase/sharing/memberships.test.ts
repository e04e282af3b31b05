import { disableNetwork } from 'firebase/firestore';
import { createSharingGateway } from 'src/adapters/firebase/sharingGateway';
import {
  getOutcome,
  readStoredDocument,
  setUpActorClients,
} from 'test/firebase/support/actorClients';
import { createSignedInClient } from 'test/firebase/support/testClients';
import { waitUntil } from 'test/support/waitUntil';

const createActor = setUpActorClients();

it.each([
  ['acceptInvitation', 'pending', 'accepted'],
  ['declineInvitation', 'pending', 'revoked'],
  ['declineInvitation', 'editor', 'accepted'],
  ['leaveGroup', 'editor', 'revoked'],
  ['leaveGroup', 'lapsedEditor', 'revoked'],
] as const)('%s by %s stores status=%s', async (method, actorName, status) => {
  const { client, groupId, membership } = await createActor(actorName);

  const result = await createSharingGateway(client)[method](groupId);

  expect(result.status).toBe(status);
  expect(await readStoredDocument(`memberships/${membership.id}`)).toEqual(
    result,
  );
});

it("stores a member's new role", async () => {
  const { client, colleague } = await createActor('owner');

  await createSharingGateway(client).changeMemberRole(colleague, 'editor');

  expect(await readStoredDocument(`memberships/${colleague.id}`)).toMatchObject(
    {
      role: 'editor',
      status: 'accepted',
    },
  );
});

it('revokes a removed member', async () => {
  const { client, colleague, userId } = await createActor('owner');

  await createSharingGateway(client).removeMember(colleague);

  expect(await readStoredDocument(`memberships/${colleague.id}`)).toMatchObject(
    {
      status: 'revoked',
      revokedBy: userId,
    },
  );
});

it('refuses a new role for a removed member', async () => {
  const { client, colleague } = await createActor('owner');
  const gateway = createSharingGateway(client);
  await gateway.removeMember(colleague);

  const outcome = await getOutcome(
    gateway.changeMemberRole(colleague, 'editor'),
  );

  expect(outcome).toBe('not_found');
});

describe('subscribeToMemberships', () => {
  it("reports the group's memberships to its owner", async () => {
    const { client, group, colleague } = await createActor('owner');
    const observer = { onChange: jest.fn(), onError: jest.fn() };

    const unsubscribe = createSharingGateway(client).subscribeToMemberships(
      group,
      observer,
    );
    await waitUntil(() => observer.onChange.mock.lastCall);
    unsubscribe();

    expect(observer.onChange).toHaveBeenCalledWith([colleague]);
  });

  it('reports an error, not an empty group, without a connection', async () => {
    const { account, group } = await createActor('owner');
    const client = await createSignedInClient(account);
    await disableNetwork(client.getFirestore());
    const observer = { onChange: jest.fn(), onError: jest.fn() };

    const unsubscribe = createSharingGateway(client).subscribeToMemberships(
      group,
      observer,
    );
    await waitUntil(() => observer.onError.mock.lastCall);
    unsubscribe();

    expect(observer.onChange).not.toHaveBeenCalled();
  });
});
