import { createFakeMediaStore } from 'dev/standIns/fakeMediaStore';
import { createSimulatedReminders } from 'dev/standIns/simulatedReminders';
import { createFakeAccountGateway } from 'test/fakes/fakeAccountGateway';
import { createInMemoryBilling } from 'test/fakes/fakeBilling';
import { createFakeSharingGateway } from 'test/fakes/fakeSharingGateway';
import { createFakeSyncGateway } from 'test/fakes/fakeSyncGateway';
import type { TestDevice } from './testDevice';

/** Adds a fake of every server and store adapter to `device`. */
export function createFakeServiceAdapters({
  adapters,
  controls,
  rootDirectory,
}: TestDevice) {
  const accountGateway = createFakeAccountGateway();
  return {
    ...adapters,
    accountGateway,
    syncGateway: createFakeSyncGateway(),
    sharingGateway: createFakeSharingGateway(),
    billing: createInMemoryBilling(accountGateway, controls),
    mediaStore: createFakeMediaStore(
      adapters.files,
      `${rootDirectory}/media`,
      controls,
    ),
    reminders: createSimulatedReminders(controls, adapters.clock),
  };
}
