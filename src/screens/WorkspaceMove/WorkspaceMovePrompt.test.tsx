import { act, screen } from '@testing-library/react-native';
import {
  addPremiumUser,
  launchAccountService,
} from 'test/support/accountContext';
import { pressButton } from 'test/support/renderApp';
import { renderSettings } from 'test/support/renderSettings';

async function renderQuestion() {
  const context = launchAccountService();
  const { actions, gateway } = context;
  actions.createGroup('Block A');
  await renderSettings(context);
  await act(async () => gateway.setAccount(addPremiumUser(gateway)));
  await screen.findByText('Bring your work with you?');
  return context;
}

it('hides the covered screen from accessibility', async () => {
  await renderQuestion();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

it('shows the moved group in the account', async () => {
  await renderQuestion();

  await pressButton('Move to my account');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Block A,/ }),
  ).toBeVisible();
});

it('offers the move in Settings after it was declined', async () => {
  await renderQuestion();
  await pressButton('Not now');

  await pressButton(/^Move 1 group to your account/);

  expect(await screen.findByText('Bring your work with you?')).toBeVisible();
});

it('explains a failure and offers a retry', async () => {
  const { device } = await renderQuestion();
  device.controls.setState({ isDiskFull: true });

  await pressButton('Move to my account');

  expect(
    await screen.findByText(/out of storage.*None of your work/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
