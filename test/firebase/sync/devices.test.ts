import { createTestAccount, setServerPremium } from 'dev/accounts/testAccounts';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import {
  addAssignee,
  addIssue,
  addProject,
  CENTER_CIRCLE,
} from 'dev/sampleData/builders';
import { getGroup, getIssue, getPhoto, listIssues } from 'src/store/queries';
import type { MemberRole } from 'src/types/sharing';
import { createPhoto } from 'test/support/factories';
import { waitUntil } from 'test/support/waitUntil';
import {
  closeEmulatorDevices,
  launchEmulatorDevice,
  setMembership,
} from './emulatorDevices';

// The SDK logs each write that the rules deny.
beforeAll(() => setLogLevel('silent'));

afterEach(closeEmulatorDevices);

async function createSyncedIssue() {
  const account = await createTestAccount({ isPremium: true });
  const phone = await launchEmulatorDevice(account);
  const issue = addIssue(phone, addProject(phone).id);
  await phone.sync.syncNow();
  return { account, phone, issue, groupId: issue.groupId };
}

async function addMember(groupId: string, role: MemberRole) {
  const account = await createTestAccount({ isPremium: true });
  await setMembership(groupId, account, { role, status: 'accepted' });
  return { account, ...(await launchEmulatorDevice(account)) };
}

it('delivers a photo and its marks to a listening device', async () => {
  const { account, phone, issue } = await createSyncedIssue();
  const tablet = await launchEmulatorDevice(account);
  const { id } = phone.actions.addPhoto(
    issue.id,
    createPhoto({ markup: CENTER_CIRCLE }),
  );

  await phone.sync.syncNow();
  await waitUntil(() => getPhoto(tablet.workspace, id));

  expect(getPhoto(tablet.workspace, id)?.markup).toEqual(CENTER_CIRCLE);
});

it('gives unique numbers to issues that two devices push at once', async () => {
  const { account, phone, issue } = await createSyncedIssue();
  const tablet = await launchEmulatorDevice(account);
  addIssue(phone, issue.projectId);
  addIssue(tablet, issue.projectId);

  await Promise.all([phone.sync.syncNow(), tablet.sync.syncNow()]);
  await phone.sync.syncNow();

  const issues = listIssues(phone.workspace, issue.projectId);
  expect(issues.map(({ number }) => number)).toEqual([1, 2, 3]);
});

it('unassigns an issue whose assignee another device deleted', async () => {
  const { account, phone, issue, groupId } = await createSyncedIssue();
  const assignee = addAssignee(phone, groupId);
  await phone.sync.syncNow();
  const tablet = await launchEmulatorDevice(account);
  tablet.setOnline(false);
  tablet.actions.deleteAssignee(assignee.id);
  phone.actions.updateIssues([issue.id], { assigneeId: assignee.id });
  await phone.sync.syncNow();

  tablet.setOnline(true);
  await tablet.sync.syncNow();
  await phone.sync.syncNow();

  expect(getIssue(phone.workspace, issue.id)?.assigneeId).toBeNull();
});

it('delivers a renamed group to a listening member', async () => {
  const { phone, groupId } = await createSyncedIssue();
  const viewer = await addMember(groupId, 'viewer');

  phone.actions.renameGroup(groupId, 'Block B');
  await phone.sync.syncNow();
  await waitUntil(
    () => getGroup(viewer.workspace, groupId)?.name !== 'Block A',
  );

  expect(getGroup(viewer.workspace, groupId)?.name).toBe('Block B');
});

it('removes a deleted group from a listening member', async () => {
  const { phone, groupId } = await createSyncedIssue();
  const editor = await addMember(groupId, 'editor');

  phone.actions.deleteGroup(groupId);
  await phone.sync.syncNow();
  await waitUntil(() => !getGroup(editor.workspace, groupId));

  expect(editor.workspace.records.tables.issues.listEntries()).toEqual([]);
});

it('refuses the unsent edit of an editor who became a viewer', async () => {
  const { issue, groupId } = await createSyncedIssue();
  const member = await addMember(groupId, 'editor');
  member.setOnline(false);
  member.actions.updateIssues([issue.id], { title: 'Edited' });
  await setMembership(groupId, member.account, {
    role: 'viewer',
    status: 'accepted',
  });

  member.setOnline(true);

  await expect(member.sync.syncNow()).rejects.toMatchObject({
    code: 'unsent_changes',
  });
  expect(member.sync.status.getState().refusedCount).toBe(1);
});

it('pauses when the server knows of a lapse before the device', async () => {
  const { account, phone } = await createSyncedIssue();

  await setServerPremium(account.userId, false);

  await expect(phone.sync.syncNow()).rejects.toMatchObject({
    code: 'premium_required',
  });
  expect(phone.sync.status.getState().phase).toBe('paused');
});

it('pauses a shared group when its owner lapses', async () => {
  const { account, groupId } = await createSyncedIssue();
  const editor = await addMember(groupId, 'editor');

  await setServerPremium(account.userId, false);
  await editor.sync.syncNow();

  expect(editor.workspace.metadata.getState().pausedGroupIds).toEqual([
    groupId,
  ]);
});

it('fails an offline read instead of returning no documents', async () => {
  const { account, phone } = await createSyncedIssue();
  phone.stop();

  await disableNetwork(phone.client.getFirestore());

  await expect(
    phone.adapters.syncGateway.fetchOwnedGroups(account.userId),
  ).rejects.toMatchObject({
    code: 'unreachable',
  });
});
