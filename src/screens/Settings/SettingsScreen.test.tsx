import { act, screen } from '@testing-library/react-native';
import { EXAMPLE_LEGAL_LINKS } from 'dev/legalLinks';
import { createStores } from 'src/store/createStores';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  LAPSED_STATUS,
  launchAccountService,
  signInAsPremium,
} from 'test/support/accountContext';
import { pressButton, selectOption } from 'test/support/renderApp';
import { renderSettings } from 'test/support/renderSettings';

async function renderPremiumSettings() {
  const context = launchAccountService();
  await signInAsPremium(context);
  context.actions.createGroup('Block A');
  context.device.controls.setState({ isOnline: false });
  return renderSettings(context);
}

async function openVerificationSheet() {
  const context = launchAccountService();
  await context.account.createAccount(TEST_CREDENTIALS);
  await renderSettings(context);
  await pressButton('Verify');
  return context;
}

it('stores the chosen appearance', async () => {
  const { adapters } = await renderSettings();

  await selectOption('Dark');

  expect(createStores(adapters).settings.getState().appearance).toBe('dark');
});

it.each([
  ['Terms of use', EXAMPLE_LEGAL_LINKS.termsUrl],
  ['Privacy policy', EXAMPLE_LEGAL_LINKS.privacyUrl],
])('opens "%s"', async (label, expectedUrl) => {
  const { device } = await renderSettings();

  await pressButton(label);

  expect(device.controls.getState().openedUrls).toEqual([expectedUrl]);
});

it('shows a lapse as soon as the server reports it', async () => {
  const { gateway } = await renderPremiumSettings();

  await act(async () =>
    gateway.setEntitlement(gateway.getUserId()!, LAPSED_STATUS),
  );

  expect(await screen.findByText(/^Premium ended/)).toBeVisible();
});

it('says what signing out hides and leaves unsent', async () => {
  await renderPremiumSettings();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/1 group will be hidden.*Not synced yet: 1 change/),
  ).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  await renderPremiumSettings();
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(await screen.findByText('Not signed in')).toBeVisible();
});

it('resends the verification e-mail', async () => {
  const { gateway } = await openVerificationSheet();

  await pressButton('Resend e-mail');

  expect(gateway.sentEmails).toHaveLength(2);
});

it.each([
  [true, 'E-mail address verified'],
  [false, /^Not verified yet/],
])('reports isEmailVerified=%s', async (isEmailVerified, expectedText) => {
  const { gateway } = await openVerificationSheet();
  gateway.addUser({ userId: gateway.getUserId(), isEmailVerified });

  await pressButton('I’ve opened the link');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('recovers the groups of a session that the server ended', async () => {
  const { gateway } = await renderPremiumSettings();
  await act(async () => gateway.setAccount(null));

  await pressButton(/^Recover your groups/);
  await pressButton('Recover groups');

  expect(
    await screen.findByRole('button', { name: /^Block A,/ }),
  ).toBeVisible();
});

it('removes the groups of an ended session on request', async () => {
  const { adapters, gateway } = await renderPremiumSettings();
  await act(async () => gateway.setAccount(null));

  await pressButton(/^Remove your groups/);
  await pressButton('Remove groups');
  await screen.findByText(/^No groups yet/);

  expect(createStores(adapters).workspaces.listIds()).toEqual(['local']);
});
