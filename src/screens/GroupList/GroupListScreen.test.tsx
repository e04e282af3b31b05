import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from 'test/support/renderApp';
import { renderSampleApp } from 'test/support/renderSampleApp';
import { createTestDevice } from 'test/support/testDevice';

async function enterGroupName(name: string) {
  await pressButton('New group');
  await enterText('Group name', name);
}

it('opens a group after creating it', async () => {
  await renderApp();
  await enterGroupName('  Block A ');

  await pressButton('Create group');

  expect(await screen.findByRole('heading', { name: 'Block A' })).toBeVisible();
});

it('keeps a name that is too long beside its error', async () => {
  await renderApp();
  await enterGroupName('x'.repeat(81));

  await pressButton('Create group');

  expect(await screen.findByText('Use 80 characters or fewer.')).toBeVisible();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue(
    'x'.repeat(81),
  );
});

it('keeps the name when the disk is full', async () => {
  const device = createTestDevice();
  await renderApp(device);
  await enterGroupName('Block A');
  device.controls.setState({ isDiskFull: true });

  await pressButton('Create group');

  expect(await screen.findByText(/out of storage/)).toBeVisible();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Block A');
});

it('asks before discarding a typed name', async () => {
  await renderApp();
  await enterGroupName('Block A');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

it('shows the project count and the overdue count of a group', async () => {
  await renderSampleApp();

  expect(
    screen.getByRole('button', { name: 'Block A, 2 projects, 2 overdue' }),
  ).toBeVisible();
});

it('opens the project that was viewed last', async () => {
  await renderSampleApp();

  await pressButton(/^Carry on with Level 2/);

  expect(await screen.findByRole('heading', { name: 'Level 2' })).toBeVisible();
});
