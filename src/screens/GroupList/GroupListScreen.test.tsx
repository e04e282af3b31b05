import { screen } from '@testing-library/react-native';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { enterText, pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

it('opens a group after creating it', async () => {
  await renderApp();

  await pressButton('New group');
  await enterText('Group name', '  Block A ');
  await pressButton('Create group');

  expect(await screen.findByRole('heading', { name: 'Block A' })).toBeVisible();
});

it('opens the project that was viewed last', async () => {
  const context = createTestContext();
  await loadSampleData(context);
  await renderApp(context);

  await pressButton(/^Carry on with Level 2/);

  expect(
    await screen.findByRole('button', { name: /^#2 Basin trap leaks/ }),
  ).toBeVisible();
});
