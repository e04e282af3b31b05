import { act, screen } from '@testing-library/react-native';
import { AppError } from 'src/domain/errors';
import { FREE_ENTITLEMENT } from 'src/store/session';
import type { Membership, SharingGateway } from 'src/types/sharing';
import { createFakeSharingGateway } from 'test/fakes/fakeSharingGateway';
import {
  activateAccount,
  createMembership,
  markAllSynced,
} from 'test/support/memberships';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

interface MemberListOptions {
  members?: Partial<Membership>[];
  gateway?: Partial<SharingGateway>;
  isOnline?: boolean;
  isPremium?: boolean;
}

async function openMemberList({
  members = [],
  gateway,
  isOnline = true,
  isPremium = true,
}: MemberListOptions = {}) {
  const context = createTestContext({ isOnline });
  activateAccount(context);
  const groupId = context.actions.createGroup('Block A').id;
  markAllSynced(context);
  if (!isPremium) {
    context.stores.session.update({ entitlement: FREE_ENTITLEMENT });
  }
  const memberships = members.map(member =>
    createMembership({ groupId, ...member }),
  );
  await renderApp(context, {
    sharingGateway: { ...createFakeSharingGateway(memberships), ...gateway },
  });
  await pressButton(/^Block A,/);
  await pressButton('Share group');
  return context;
}

async function sendInvitation(email: string) {
  await pressButton('Invite');
  await enterText('Their account e-mail', email);
  await selectOption(/^Editor/);
  await pressButton('Send invitation');
}

function refuseRequest() {
  return Promise.reject(new AppError('refused', 'refused', 'The reason.'));
}

it('shows only the owner when every membership is revoked', async () => {
  await openMemberList({ members: [{ status: 'revoked' }] });

  expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
});

it('lists a new invitation with its role', async () => {
  await openMemberList();

  await sendInvitation(' Colleague@Example.com ');

  expect(
    await screen.findByRole('button', {
      name: /^colleague@example.com, Editor · invited/,
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['', 'Enter their e-mail address.'],
  ['colleague', 'Enter an e-mail address like name@example.com.'],
])('explains the invalid address "%s"', async (email, expectedMessage) => {
  await openMemberList();

  await sendInvitation(email);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed address beside the reason for a refusal', async () => {
  await openMemberList({ gateway: { inviteMember: refuseRequest } });

  await sendInvitation('colleague@example.com');

  expect(await screen.findByText('The reason.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('colleague@example.com')).toBeOnTheScreen();
});

it("changes a member's role", async () => {
  await openMemberList({ members: [{ role: 'viewer' }] });

  await pressButton('member@example.com, Viewer');
  await selectOption(/^Editor/);

  expect(
    await screen.findByRole('button', { name: 'member@example.com, Editor' }),
  ).toBeOnTheScreen();
});

it('shows why a role change was refused', async () => {
  await openMemberList({
    members: [{ role: 'viewer' }],
    gateway: { changeMemberRole: refuseRequest },
  });

  await pressButton('member@example.com, Viewer');
  await selectOption(/^Editor/);

  expect(await screen.findByText('The reason.')).toBeOnTheScreen();
});

it.each([
  { status: 'accepted', action: 'Remove member', isPremium: true },
  { status: 'accepted', action: 'Remove member', isPremium: false },
  { status: 'pending', action: 'Withdraw invitation', isPremium: true },
] as const)(
  'removes a membership with status=$status and isPremium=$isPremium',
  async ({ status, action, isPremium }) => {
    await openMemberList({ members: [{ status }], isPremium });

    await pressButton(/^member@example.com/);
    await pressButton(action);
    await pressButton(action);

    expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
  },
);

it('loads the members when the connection returns', async () => {
  const { controls } = await openMemberList({ members: [{}], isOnline: false });
  await screen.findByText('You are offline');

  await act(async () => controls.setState({ isOnline: true }));

  expect(await screen.findByText('member@example.com')).toBeOnTheScreen();
});

it('makes the list read-only when the connection drops', async () => {
  const { controls } = await openMemberList({ members: [{}] });

  await act(async () => controls.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^member@/ })).toBeNull();
});

it('loads the members on a retry after a failure', async () => {
  const subscribeToMemberships = jest
    .fn()
    .mockImplementationOnce((_group, observer) => observer.onError())
    .mockImplementation((_group, observer) => observer.onChange([]));
  await openMemberList({ gateway: { subscribeToMemberships } });

  await pressButton('Try again');

  expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
});

it('updates a loaded list on a retry after its subscription failed', async () => {
  const subscribeToMemberships = jest
    .fn()
    .mockImplementationOnce((_group, observer) => {
      observer.onChange([]);
      observer.onError();
    })
    .mockImplementation((_group, observer) =>
      observer.onChange([createMembership({})]),
    );
  await openMemberList({ gateway: { subscribeToMemberships } });

  await pressButton('Try again');

  expect(await screen.findByText('member@example.com')).toBeOnTheScreen();
});
