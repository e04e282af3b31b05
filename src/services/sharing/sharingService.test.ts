import { createServiceContext } from 'src/services/serviceContext';
import { createFakeSharingGateway } from 'test/fakes/fakeSharingGateway';
import { createFakeServiceAdapters } from 'test/support/fakeServiceAdapters';
import {
  activateAccount,
  createMembership,
  markAllSynced,
} from 'test/support/memberships';
import { createTestDevice } from 'test/support/testDevice';
import { createSharingService } from './sharingService';

const FIELDS = { email: 'member@example.com', role: 'viewer' } as const;

function createSharingContext() {
  const invitation = createMembership({ status: 'pending' });
  const gateway = createFakeSharingGateway([invitation]);
  const context = createServiceContext({
    ...createFakeServiceAdapters(createTestDevice()),
    sharingGateway: gateway,
  });
  const { memberships } = activateAccount(context, {
    userId: invitation.userId,
  });
  memberships.setItem(invitation);
  const syncNow = jest.fn(async () => markAllSynced(context));
  const sharing = createSharingService(context, { syncNow });
  return { context, gateway, invitation, memberships, sharing, syncNow };
}

it('pushes a new group before inviting to it', async () => {
  const { context, gateway, sharing } = createSharingContext();
  const group = context.actions.createGroup('Block A');

  await sharing.inviteMember(group.id, FIELDS);

  expect(gateway.listMemberships(group.id)).toHaveLength(1);
});

it('invites although the sync of other records fails', async () => {
  const { context, gateway, sharing, syncNow } = createSharingContext();
  const group = context.actions.createGroup('Block A');
  syncNow.mockImplementation(async () => {
    markAllSynced(context);
    throw new Error('another record was refused');
  });

  await sharing.inviteMember(group.id, FIELDS);

  expect(gateway.listMemberships(group.id)).toHaveLength(1);
});

it('refuses to invite to a group that cannot be pushed', async () => {
  const { context, sharing, syncNow } = createSharingContext();
  const group = context.actions.createGroup('Block A');
  syncNow.mockRejectedValue(new Error('unreachable'));

  await expect(sharing.inviteMember(group.id, FIELDS)).rejects.toMatchObject({
    code: 'group_not_synced',
  });
});

it('keeps a removal that arrives before the reply to an acceptance', async () => {
  const { invitation, memberships, sharing } = createSharingContext();
  const updatedAt = invitation.updatedAt + 1000;

  const request = sharing.acceptInvitation(invitation.groupId);
  memberships.setItem({ ...invitation, status: 'revoked', updatedAt });
  await request;

  expect(memberships.getState()[invitation.id].status).toBe('revoked');
});

it('stores no membership for an account that signs in before the reply', async () => {
  const { context, invitation, sharing } = createSharingContext();

  const request = sharing.acceptInvitation(invitation.groupId);
  const otherWorkspace = activateAccount(context);
  await request;

  expect(otherWorkspace.memberships.getState()).toEqual({});
});
