import { screen } from '@testing-library/react-native';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import { enterText, pressButton } from 'test/support/renderApp';
import { renderSettings } from 'test/support/renderSettings';

async function fillForm(
  mode: 'Sign in' | 'Create account',
  password = TEST_CREDENTIALS.password,
) {
  const context = await renderSettings();
  await pressButton(mode);
  await enterText('E-mail address', ' Site@Example.com ');
  await enterText('Password', password);
  return context;
}

it('returns to Settings with the account after signing in', async () => {
  const { gateway } = await fillForm('Sign in');
  gateway.addUser();

  await pressButton('Sign in');

  expect(await screen.findByText('site@example.com')).toBeVisible();
});

it('shows a refusal', async () => {
  await fillForm('Sign in', 'wrong');

  await pressButton('Sign in');

  expect(await screen.findByText(/Wrong e-mail address/)).toBeVisible();
});

it('keeps the typed password after a refusal', async () => {
  await fillForm('Sign in', 'wrong');

  await pressButton('Sign in');
  await screen.findByText(/Wrong e-mail address/);

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
});

it('applies the password rule after switching to a new account', async () => {
  await fillForm('Sign in', 'short');
  await pressButton('Create account');

  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

it('asks a new account to verify its address', async () => {
  await fillForm('Create account');

  await pressButton('Create account');

  expect(await screen.findByRole('button', { name: 'Verify' })).toBeVisible();
});

it('sends a reset link to the typed address', async () => {
  const { gateway } = await fillForm('Sign in');
  await pressButton('Forgot password?');

  await pressButton('Send link');

  expect(await screen.findByText('Check your inbox')).toBeVisible();
  expect(gateway.sentEmails).toEqual([
    { kind: 'reset', email: 'site@example.com' },
  ]);
});

it('reveals the password on request', async () => {
  await fillForm('Sign in');

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it.each([
  ['Sign in', 'current-password'],
  ['Create account', 'new-password'],
] as const)(
  'gives password managers in "%s" the hint %s',
  async (mode, hint) => {
    await fillForm(mode);

    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', hint);
  },
);
