import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestDevice } from 'test/support/testDevice';

const UNREADABLE_TEXT = '1 saved item could not be read';

function createDamagedDevice() {
  const device = createTestDevice();
  device.adapters.openStorage('workspace-local').set('issues:1', '{damaged');
  return device;
}

it('opens on a full disk', async () => {
  await renderApp(createTestDevice({ isDiskFull: true }));

  expect(await screen.findByRole('heading', { name: 'Groups' })).toBeVisible();
});

it('says that the disk is full', async () => {
  await renderApp(createTestDevice({ isDiskFull: true }));

  expect(await screen.findByText('Storage is full')).toBeVisible();
});

it('hides the warning when the user returns after freeing space', async () => {
  const device = createTestDevice({ isDiskFull: true, isForeground: false });
  await renderApp(device);
  await screen.findByText('Storage is full');
  device.adapters.files.getFreeByteCount = async () => 5e9;

  await act(async () =>
    device.controls.setState({ isDiskFull: false, isForeground: true }),
  );

  expect(screen.queryByText('Storage is full')).toBeNull();
});

it('warns before the disk is full', async () => {
  const device = createTestDevice();
  device.adapters.files.getFreeByteCount = async () => 250e6;

  await renderApp(device);

  expect(await screen.findByText('Storage is running low')).toBeVisible();
});

it('reports a record that could not be read', async () => {
  await renderApp(createDamagedDevice());

  expect(await screen.findByText(UNREADABLE_TEXT)).toBeVisible();
});

it('stops reporting a record once the banner is dismissed', async () => {
  await renderApp(createDamagedDevice());

  await pressButton('Dismiss');

  expect(screen.queryByText(UNREADABLE_TEXT)).toBeNull();
});
