import { asyncNoop, memoize, noop } from 'es-toolkit';
import { createLoggedStorage } from 'dev/standIns/loggedStorage';
import { createServiceContext } from 'src/services/serviceContext';
import { createSyncService } from 'src/services/sync/syncService';
import type { SyncGateway } from 'src/types/sync';
import { activateAccount } from 'test/support/memberships';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from 'test/support/testDevice';

/** A device on which sync does no disk I/O, so fake timers drive all of it. */
export function createMemoryDevice(options?: TestDeviceOptions): TestDevice {
  const device = createTestDevice(options);
  return {
    ...device,
    adapters: {
      ...device.adapters,
      openStorage: memoize((_storageId: string) =>
        createLoggedStorage([], noop),
      ),
      files: { ...device.adapters.files, removePath: asyncNoop },
    },
  };
}

/**
 * Starts the real sync service for a premium account. Passing a stopped device
 * imitates a relaunch.
 */
export function launchSyncDevice(
  userId: string,
  syncGateway: SyncGateway,
  { adapters, controls, rootDirectory }: TestDevice = createMemoryDevice(),
) {
  const context = createServiceContext({ ...adapters, syncGateway });
  const workspace = activateAccount(context, { userId });
  const sync = createSyncService(context);
  const noticeTexts: string[] = [];
  context.stores.notices.subscribe(({ latest }) =>
    noticeTexts.push(latest!.text),
  );
  return {
    ...context,
    controls,
    rootDirectory,
    workspace,
    sync,
    noticeTexts,
    stop: sync.start(),
    setOnline: (isOnline: boolean) => controls.setState({ isOnline }),
  };
}

export type SyncDevice = ReturnType<typeof launchSyncDevice>;
