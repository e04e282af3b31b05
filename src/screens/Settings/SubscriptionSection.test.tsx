import { act, screen } from '@testing-library/react-native';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

it('offers a lapsed subscriber the paywall', async () => {
  const context = createTestContext();
  setCachedPremium(context, false);
  await renderApp(context);
  await pressButton('Settings');

  await pressButton(/^Renew premium/);

  expect(await screen.findByText('Snagging Audit Premium')).toBeVisible();
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)(
  'manages the subscription in the %s store',
  async (platform, url) => {
    const context = createTestContext({ platform });
    setCachedPremium(context, true);
    await renderApp(context);
    await pressButton('Settings');

    await pressButton(/^Manage subscription/);

    expect(context.controls.getState().openedUrls).toEqual([url]);
  },
);

it('asks for sign-in before restoring', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Restore purchases');

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

it.each([
  ['active', /has no active subscription/],
  ['failing', /The store could not be reached/],
] as const)(
  'explains why a %s store restored nothing',
  async (billingBehavior, expectedText) => {
    const context = createTestContext({ billingBehavior });
    const { accountGateway } = await renderApp(context);
    await act(async () => accountGateway.setAccount(accountGateway.addUser()));
    await pressButton('Settings');

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
