import { addIssue } from 'dev/sampleData/builders';
import {
  createPremiumDevice,
  runSession,
  USER_ID,
  type BackupDevice,
} from 'test/support/backupDevice';

/** Snapshot 1 holds one issue, and snapshot 2 holds two. */
export async function createDeviceWithFallback() {
  const device = await createPremiumDevice();
  await runSession(device);
  await runSession(device, () => addIssue(device, device.project.id));
  return device;
}

export function openWorkspace({ stores }: BackupDevice) {
  return stores.workspaces.openWorkspace(USER_ID);
}

export function getSummary({ backup }: BackupDevice) {
  return backup.restoreSummaries.getState()[USER_ID];
}
