import { isPremium } from 'src/store/createStores';
import { createInMemoryBilling } from 'test/fakes/fakeBilling';
import { connectFakeSyncGateway } from 'test/fakes/fakeSyncGateway';
import { createFakeSyncServer } from 'test/fakes/fakeSyncServer';
import { launchAccountService, type AccountContext } from './accountContext';
import { pressButton, renderApp } from './renderApp';

/** Launches the app on the device and server of `context`, and opens Settings. */
export async function renderSettings(
  context: AccountContext = launchAccountService(),
) {
  const { device, gateway } = context;
  const getUserId = () => gateway.getUserId() ?? '';
  const syncServer = createFakeSyncServer();
  syncServer.setPremium(getUserId(), isPremium(context.stores));
  context.stopService();
  await renderApp(device, {
    accountGateway: gateway,
    syncGateway: connectFakeSyncGateway(syncServer, getUserId),
    billing: {
      ...createInMemoryBilling(gateway, device.controls),
      getEntitlement: async () => gateway.getEntitlement(getUserId()),
    },
  });
  await pressButton('Settings');
  return context;
}
