import { screen } from '@testing-library/react-native';
import { createFakeSharingGateway } from 'test/fakes/fakeSharingGateway';
import { activateAccount, createMembership } from 'test/support/memberships';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

const ACCEPT_LABEL = 'Accept invitation to Block A';
const DECLINE_LABEL = 'Decline invitation to Block A';

async function renderInvitation({
  isEmailVerified = true,
  isOnline = true,
} = {}) {
  const context = createTestContext({ isOnline });
  const workspace = activateAccount(context, { isEmailVerified });
  const invitation = createMembership({
    userId: workspace.id,
    role: 'editor',
    status: 'pending',
  });
  workspace.memberships.setItem(invitation);
  const sharingGateway = createFakeSharingGateway([invitation]);
  await renderApp(context, { sharingGateway });
  return {
    getServerStatus: () =>
      sharingGateway.listMemberships(invitation.groupId)[0].status,
  };
}

it('names the owner and the role', async () => {
  await renderInvitation();

  expect(
    screen.getByText('owner@example.com invited you as an editor'),
  ).toBeOnTheScreen();
});

it.each([
  [ACCEPT_LABEL, 'accepted'],
  [DECLINE_LABEL, 'revoked'],
])('"%s" ends the invitation with status=%s', async (label, expectedStatus) => {
  const { getServerStatus } = await renderInvitation();

  await pressButton(label);

  expect(getServerStatus()).toBe(expectedStatus);
  expect(screen.queryByText('Invitations')).toBeNull();
});

it('asks an unverified user to verify before accepting', async () => {
  await renderInvitation({ isEmailVerified: false });

  expect(screen.getByRole('button', { name: 'Verify' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ACCEPT_LABEL })).toBeDisabled();
});

it('explains that accepting needs a connection', async () => {
  await renderInvitation({ isOnline: false });

  await pressButton(ACCEPT_LABEL);

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
});
