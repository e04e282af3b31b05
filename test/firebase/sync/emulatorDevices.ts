import type { TestAccount } from 'dev/accounts/testAccounts';
import { adminFirestore } from 'dev/emulators/admin';
import { createSyncGateway } from 'src/adapters/firebase/syncGateway';
import type { Membership } from 'src/types/sharing';
import {
  closeClients,
  createSignedInClient,
} from 'test/firebase/support/testClients';
import { createMembership } from 'test/support/memberships';
import { launchSyncDevice, type SyncDevice } from 'test/sync/syncDevice';

const runningDevices: SyncDevice[] = [];

/** Starts the sync service over the real gateway, and waits for its first sync. */
export async function launchEmulatorDevice(account: TestAccount) {
  const client = await createSignedInClient(account);
  const device = launchSyncDevice(account.userId, createSyncGateway(client));
  runningDevices.push(device);
  await device.sync.syncNow();
  return { ...device, client };
}

/** Pass it to `afterEach`. */
export async function closeEmulatorDevices() {
  runningDevices.splice(0).forEach(device => device.stop());
  await closeClients();
}

export async function setMembership(
  groupId: string,
  { userId }: TestAccount,
  fields: Pick<Membership, 'role' | 'status'>,
) {
  const membership = createMembership({ groupId, userId, ...fields });
  await adminFirestore.doc(`memberships/${membership.id}`).set(membership);
}
