import { act, screen } from '@testing-library/react-native';
import { addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { createEntry } from 'src/domain/editing';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { connectFakeSyncGateway } from 'test/fakes/fakeSyncGateway';
import { createFakeSyncServer } from 'test/fakes/fakeSyncServer';
import { activateAccount } from 'test/support/memberships';
import { pressButton, renderApp } from 'test/support/renderApp';
import { createTestContext } from 'test/support/testDevice';

function createAccountDevice() {
  const device = createTestContext();
  const workspace = activateAccount(device);
  const server = createFakeSyncServer();
  server.setPremium(workspace.id, true);
  const syncGateway = connectFakeSyncGateway(server, () => workspace.id);
  return { device, workspace, syncGateway, project: addProject(device) };
}

it('shows a free user no sync status on the group list', async () => {
  await renderApp();

  expect(screen.queryByText(/sync|^Off|^Paused|^Up to date/i)).toBeNull();
});

it('opens the paywall from the row of a free user', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(/^Sync, Off/);

  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();
});

it('shows the pause on the group list after a lapse', async () => {
  const { device, syncGateway } = createAccountDevice();
  setCachedPremium(device, false);

  await renderApp(device, { syncGateway });

  expect(
    await screen.findByText('Paused — premium required'),
  ).toBeOnTheScreen();
});

it('goes from offline to up to date on reconnect', async () => {
  const { device, syncGateway } = createAccountDevice();
  device.controls.setState({ isOnline: false });
  await renderApp(device, { syncGateway });
  await screen.findByText('Offline · 2 changes waiting');

  await act(async () => device.controls.setState({ isOnline: true }));

  expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
});

it('syncs when the user retries a failure', async () => {
  const { device, syncGateway } = createAccountDevice();
  jest
    .spyOn(syncGateway, 'writeGroup')
    .mockRejectedValueOnce(createSyncError('permission_denied', 'denied'));
  await renderApp(device, { syncGateway });

  await pressButton('Retry sync');

  expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
});

it('discards a refused change after confirmation', async () => {
  const { device, workspace, syncGateway, project } = createAccountDevice();
  workspace.records.writeEntry(
    'projects',
    createEntry('projects', { ...project, name: '' }, Date.now()),
  );
  await renderApp(device, { syncGateway });
  await pressButton('Settings');

  await pressButton('Discard changes');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', { name: /^Sync, Up to date/ }),
  ).toBeOnTheScreen();
});
