import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { FREE_LIMITS } from 'src/domain/limits';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import {
  addPremiumUser,
  launchAccountService,
} from 'test/support/accountContext';
import { openProject, pressButton } from 'test/support/renderApp';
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

describe('after subscribing at the issue limit', () => {
  async function subscribeAtIssueLimit() {
    const context = launchAccountService();
    const project = addProject(context);
    range(FREE_LIMITS.issues).forEach(() => addIssue(context, project.id));
    await context.account.createAccount(TEST_CREDENTIALS);
    await renderSettings(context);
    await pressButton('Back');
    await openProject();
    await pressButton('New issue');
    await pressButton(/^Subscribe for/);
  }

  it.each([
    ['Move to my account', 'New issue'],
    ['Not now', 'Groups'],
  ])('continues from "%s" to the screen "%s"', async (answer, name) => {
    await subscribeAtIssueLimit();

    await pressButton(answer);
    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });
});
