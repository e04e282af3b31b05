import { screen } from '@testing-library/react-native';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  launchAccountService,
  signInAsPremium,
} from 'test/support/accountContext';
import { enterText, pressButton, selectOption } from 'test/support/renderApp';
import { renderSettings } from 'test/support/renderSettings';

async function renderDeleteAccount() {
  const context = launchAccountService();
  await signInAsPremium(context);
  context.actions.createGroup('Block A');
  await renderSettings(context);
  await pressButton('Delete account');
  return context;
}

async function confirmDeletion(password = TEST_CREDENTIALS.password) {
  await pressButton('Delete account');
  await enterText('Password', password);
  await pressButton('Delete for good');
}

async function returnToGroupList() {
  await screen.findByText('Not signed in');
  await pressButton('Back');
}

it('links to the store, where the subscription is cancelled', async () => {
  const { device } = await renderDeleteAccount();

  await pressButton('Manage');

  expect(device.controls.getState().openedUrls).toEqual([
    'https://apps.apple.com/account/subscriptions',
  ]);
});

it('keeps the groups by default', async () => {
  await renderDeleteAccount();

  await confirmDeletion();
  await returnToGroupList();

  expect(
    await screen.findByRole('button', { name: /^Block A,/ }),
  ).toBeVisible();
});

it('removes the groups on request', async () => {
  await renderDeleteAccount();
  await selectOption(/^Delete my groups too/);

  await confirmDeletion();
  await returnToGroupList();

  expect(await screen.findByText(/^No groups yet/)).toBeVisible();
});

it('says that the password is wrong', async () => {
  await renderDeleteAccount();

  await confirmDeletion('wrong');

  expect(await screen.findByText(/^Wrong e-mail address/)).toBeOnTheScreen();
});

it('keeps the account after a wrong password', async () => {
  const { gateway } = await renderDeleteAccount();

  await confirmDeletion('wrong');
  await screen.findByText(/^Wrong e-mail address/);

  expect(gateway.hasUser(TEST_CREDENTIALS.email)).toBe(true);
});
