import { screen } from '@testing-library/react-native';
import {
  activateBackupAccount,
  createPremiumDevice,
  createReplacementDevice,
  getSnapshotFilePath,
} from 'test/support/backupDevice';
import { pressButton, renderApp } from 'test/support/renderApp';
import { replaceInFile } from 'test/support/testFiles';

const SIGN_IN_TEXT = 'Sign in to see your restored work';

async function createNewPhone() {
  const source = await createPremiumDevice({ platform: 'android' });
  await source.backup.prepareBackup();
  return createReplacementDevice(source, 'Android 12 cloud');
}

it('replaces the splash screen with the progress of a restore', async () => {
  const device = await createNewPhone();
  const hideSplash = jest.spyOn(device.adapters.system, 'hideSplash');
  device.adapters.files.copyFile = () => new Promise(() => {});

  await renderApp(device);

  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(hideSplash).toHaveBeenCalled();
});

it('names the account to sign in to after a restore', async () => {
  await renderApp(await createNewPhone());

  expect(await screen.findByText(SIGN_IN_TEXT)).toBeVisible();
  expect(screen.getByText('It belongs to site@example.com')).toBeVisible();
});

it('says when the restored work belongs to another account', async () => {
  const device = await createNewPhone();
  activateBackupAccount(device, 'user2');

  await renderApp(device);

  expect(await screen.findByText(/is in another account/)).toBeVisible();
});

it('tells the signed-in user which photos are reduced', async () => {
  const device = await createNewPhone();
  activateBackupAccount(device);

  await renderApp(device);

  expect(await screen.findByText('Your work is back')).toBeVisible();
  expect(
    screen.getByText('1 photo came back at a reduced size.'),
  ).toBeVisible();
});

it('hides the summary once it is dismissed', async () => {
  const device = await createNewPhone();
  activateBackupAccount(device);
  await renderApp(device);

  await pressButton('Dismiss restore summary');

  expect(screen.queryByText('Your work is back')).toBeNull();
});

it('finishes a restore on a retry after space is freed', async () => {
  const device = await createNewPhone();
  device.controls.setState({ isDiskFull: true });
  await renderApp(device);
  await screen.findByText(/out of storage/);
  device.controls.setState({ isDiskFull: false });

  await pressButton('Try again');

  expect(await screen.findByText(SIGN_IN_TEXT)).toBeVisible();
});

it('lets the user postpone a backup that needs a newer app', async () => {
  const device = await createNewPhone();
  replaceInFile(
    getSnapshotFilePath(device, 1),
    '"formatVersion":1',
    '"formatVersion":2',
  );
  await renderApp(device);
  await screen.findByText('Update needed');

  await pressButton('Restore later');

  expect(await screen.findByRole('heading', { name: 'Groups' })).toBeVisible();
});
