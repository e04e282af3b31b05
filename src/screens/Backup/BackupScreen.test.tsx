import { screen } from '@testing-library/react-native';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { addInspection, launchDevice } from 'test/support/backupDevice';
import { pressButton, renderApp } from 'test/support/renderApp';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from 'test/support/testDevice';

async function createDevice(options?: TestDeviceOptions) {
  const device = launchDevice(createTestDevice(options));
  setCachedPremium(device, true);
  await addInspection(device);
  return device;
}

async function openBackupScreen(device?: TestDevice) {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton(/^Automatic backup/);
}

it('tells a free user that their work is left out of the phone’s backups', async () => {
  await openBackupScreen();

  expect(screen.getByText('Your work is on this device only')).toBeVisible();
  expect(screen.getByText(/left out of your phone’s backups/)).toBeVisible();
});

it.each([
  ['ios', 'Full size'],
  ['android', 'Reduced copies'],
] as const)(
  'shows the photo coverage on %s',
  async (platform, expectedText) => {
    await openBackupScreen(await createDevice({ platform }));
    await screen.findByText(/^Prepared /);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it.each([
  ['ios', 'Check that iCloud Backup is on'],
  ['android', 'Check that Google backup is on'],
] as const)('names the system backup on %s', async (platform, expectedText) => {
  await openBackupScreen(await createDevice({ platform }));
  await screen.findByText(/^Prepared /);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows a paused backup, without originals, after a lapse', async () => {
  const device = await createDevice({ platform: 'ios' });
  await device.backup.prepareBackup();
  setCachedPremium(device, false);

  await openBackupScreen(device);

  expect(screen.getByText('Backup is paused')).toBeVisible();
  expect(screen.getByText('Reduced copies')).toBeVisible();
});

it('prepares the backup on a retry after space is freed', async () => {
  const device = await createDevice();
  device.controls.setState({ isDiskFull: true });
  await openBackupScreen(device);
  await screen.findByText('Backup needs attention');
  device.controls.setState({ isDiskFull: false });

  await pressButton('Try again');

  expect(await screen.findByText('Backup is on')).toBeVisible();
});
