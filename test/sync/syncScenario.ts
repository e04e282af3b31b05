import { addIssue, addProject } from 'dev/sampleData/builders';
import { EDIT_DEBOUNCE_MS } from 'src/services/sync/syncTriggers';
import { getIssue } from 'src/store/queries';
import type { MemberRole } from 'src/types/sharing';
import { connectFakeSyncGateway } from 'test/fakes/fakeSyncGateway';
import { createFakeSyncServer } from 'test/fakes/fakeSyncServer';
import type { TestDevice } from 'test/support/testDevice';
import { launchSyncDevice, type SyncDevice } from './syncDevice';

/** Lets every device finish the work that needs no timer. */
export function flushSync() {
  return jest.advanceTimersByTimeAsync(0);
}

export function advancePastDebounce() {
  return jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
}

export function reconnectDevice(device: SyncDevice) {
  device.setOnline(true);
  return flushSync();
}

/** An owner's phone and tablet with one synced issue. Requires fake timers. */
export async function createSyncScenario() {
  const server = createFakeSyncServer();

  async function launchDevice(userId = 'owner', testDevice?: TestDevice) {
    server.setPremium(userId, true);
    let activeUserId = userId;
    const gateway = connectFakeSyncGateway(server, () => activeUserId);
    const device = launchSyncDevice(userId, gateway, testDevice);
    device.stores.workspaces.subscribe(({ active }) => {
      activeUserId = active.id;
    });
    await flushSync();
    return device;
  }

  const phone = await launchDevice();
  const tablet = await launchDevice();
  const issue = addIssue(phone, addProject(phone).id);
  const { groupId, projectId } = issue;
  await advancePastDebounce();

  return {
    server,
    phone,
    tablet,
    issue,
    groupId,
    projectId,
    launchDevice,
    launchMember(role: MemberRole) {
      server.setMembership(groupId, 'member', { role });
      return launchDevice('member');
    },
    setTitle: ({ actions }: SyncDevice, title: string) =>
      actions.updateIssues([issue.id], { title }),
    getTitle: ({ workspace }: SyncDevice) =>
      getIssue(workspace, issue.id)?.title,
  };
}
