import { createInMemoryBilling } from 'test/fakes/fakeBilling';
import { launchAccountService, type AccountContext } from './accountContext';
import { pressButton, renderApp } from './renderApp';

/** Launches the app on the device and server of `context`, and opens Settings. */
export async function renderSettings(
  context: AccountContext = launchAccountService(),
) {
  const { device, gateway } = context;
  context.stopService();
  await renderApp(device, {
    accountGateway: gateway,
    billing: {
      ...createInMemoryBilling(gateway, device.controls),
      getEntitlement: async () => gateway.getEntitlement(gateway.getUserId()!),
    },
  });
  await pressButton('Settings');
  return context;
}
