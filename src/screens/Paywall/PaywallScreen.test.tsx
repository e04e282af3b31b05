import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { EXAMPLE_LEGAL_LINKS } from 'dev/legalLinks';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { AppError } from 'src/domain/errors';
import { TEST_CREDENTIALS } from 'test/fakes/fakeAccountGateway';
import { PREMIUM_STATUS } from 'test/support/accountContext';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from 'test/support/renderApp';
import {
  createTestContext,
  type TestDeviceOptions,
} from 'test/support/testDevice';

const SUBSCRIBE_YEARLY = 'Subscribe for £39.99 a year';

/** Opens the paywall by asking for a second group. */
async function openPaywall({
  isSignedIn = true,
  ...options
}: TestDeviceOptions & { isSignedIn?: boolean } = {}) {
  const context = createTestContext(options);
  addProject(context);
  const { accountGateway, billing } = await renderApp(context);
  const account = accountGateway.addUser();
  if (isSignedIn) {
    await act(async () => accountGateway.setAccount(account));
  }
  await pressButton('New group');
  return { controls: context.controls, accountGateway, billing, account };
}

async function submitCredentials(submitLabel: string, email: string) {
  await enterText('E-mail address', email);
  await enterText('Password', TEST_CREDENTIALS.password);
  await pressButton(submitLabel);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('offer', () => {
  it.each([
    ['The free plan holds one group', ['New group']],
    ['The free plan holds 3 projects', [/^Block A,/, 'New project']],
    [
      'The free plan holds 30 issues in a project',
      [/^Block A,/, /^Level 2,/, 'Snap issue'],
    ],
  ])('names the limit: %s', async (expectedText, buttonNames) => {
    const context = createTestContext();
    const { id, groupId } = addProject(context);
    addProject(context, { groupId, name: 'Level 3' });
    addProject(context, { groupId, name: 'Roof' });
    range(30).forEach(() => addIssue(context, id));
    await renderApp(context);

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('preselects the yearly plan and states its saving', async () => {
    await openPaywall();

    const name = 'Yearly, £39.99 a year, Save 33%';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('disables Subscribe while the prices load', async () => {
    await openPaywall({ isProcessingPaused: true });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('loads the prices on retry after the store was unreachable', async () => {
    const { controls } = await openPaywall({ billingBehavior: 'failing' });
    await screen.findByText('Prices are unavailable');
    await act(async () => controls.setState({ billingBehavior: 'active' }));

    await pressButton('Try again');

    expect(await screen.findByText(SUBSCRIBE_YEARLY)).toBeVisible();
  });

  it.each([
    ['Terms', EXAMPLE_LEGAL_LINKS.termsUrl],
    ['Privacy', EXAMPLE_LEGAL_LINKS.privacyUrl],
  ])('opens the %s link', async (name, expectedUrl) => {
    const { controls } = await openPaywall();

    await pressElement(screen.getByRole('link', { name }));

    expect(controls.getState().openedUrls).toEqual([expectedUrl]);
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { accountGateway, account } = await openPaywall();

    await selectOption(/^Monthly/);
    await pressButton('Subscribe for £4.99 a month');

    expect(accountGateway.getEntitlement(account.userId).plan).toBe('monthly');
  });

  it('continues the interrupted action afterwards', async () => {
    await openPaywall();

    await pressButton(SUBSCRIBE_YEARLY);
    await pressButton('Not now');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Group name')).toBeVisible();
  });

  it('accepts no second request while one is running', async () => {
    const { controls } = await openPaywall();
    controls.setState({ isProcessingPaused: true });

    await pressButton(SUBSCRIBE_YEARLY);

    expect(screen.getByRole('button', { name: /^Waiting/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('returns to the offer when the payment sheet is dismissed', async () => {
    await openPaywall({ billingBehavior: 'cancelled' });

    await pressButton(SUBSCRIBE_YEARLY);

    const button = screen.getByRole('button', { name: SUBSCRIBE_YEARLY });
    expect(button).toBeEnabled();
  });

  it('replaces the pending state when the payment is approved', async () => {
    const { controls } = await openPaywall({ billingBehavior: 'pending' });
    await pressButton(SUBSCRIBE_YEARLY);
    await findHeading('Waiting for approval');

    await act(async () => controls.setState({ billingBehavior: 'active' }));
    await pressButton('Not now');

    expect(await findHeading('Welcome to premium')).toBeVisible();
  });

  it.each([
    ['payment_unverified', 'Confirming your payment'],
    ['purchases_not_allowed', 'Purchase not completed'],
  ])('explains the failure %s', async (code, expectedHeading) => {
    const { billing } = await openPaywall();
    const error = new AppError(code, code, 'Refused.');
    jest.spyOn(billing, 'purchase').mockRejectedValue(error);

    await pressButton(SUBSCRIBE_YEARLY);

    expect(await findHeading(expectedHeading)).toBeVisible();
  });
});

describe('without an account', () => {
  it('continues the purchase after creating one', async () => {
    await openPaywall({ isSignedIn: false });

    await pressButton(SUBSCRIBE_YEARLY);
    await submitCredentials('Create account', 'new@example.com');
    await pressButton('Not now');

    expect(await findHeading('Welcome to premium')).toBeVisible();
  });

  it('buys nothing when the user goes back from sign-in', async () => {
    const { billing } = await openPaywall({ isSignedIn: false });
    const purchase = jest.spyOn(billing, 'purchase');

    await pressButton(SUBSCRIBE_YEARLY);
    await pressButton('Back');

    expect(purchase).not.toHaveBeenCalled();
  });

  it('buys nothing after signing in to a premium account', async () => {
    const app = await openPaywall({ isSignedIn: false });
    const purchase = jest.spyOn(app.billing, 'purchase');
    app.accountGateway.setEntitlement(app.account.userId, PREMIUM_STATUS);

    await pressButton(SUBSCRIBE_YEARLY);
    await pressButton('Sign in');
    await submitCredentials('Sign in', app.account.email);
    await pressButton('Not now');

    expect(await findHeading('You already have premium')).toBeVisible();
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await findHeading('Nothing to restore')).toBeVisible();
  });

  it('confirms a restored subscription', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue(PREMIUM_STATUS);

    await pressButton('Restore');
    await pressButton('Not now');

    expect(await findHeading('Premium restored')).toBeVisible();
  });
});
