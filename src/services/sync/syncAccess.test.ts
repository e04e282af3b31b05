import { noop } from 'es-toolkit';
import { addAssignee, addIssue } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { getGroup, getIssue, getRole, listIssues } from 'src/store/queries';
import type { MemberRole } from 'src/types/sharing';
import type { GroupDocument } from 'src/types/sync';
import type { FakeSyncServer } from 'test/fakes/fakeSyncServer';
import { installFakeTimers } from 'test/sync/fakeTimers';
import type { SyncDevice } from 'test/sync/syncDevice';
import {
  createSyncScenario,
  flushSync,
  advancePastDebounce,
  reconnectDevice,
} from 'test/sync/syncScenario';
import { PAUSED_GROUP_POLL_INTERVAL_MS } from './syncSession';

installFakeTimers();

function setPremium(
  server: FakeSyncServer,
  device: SyncDevice,
  isPremium: boolean,
) {
  server.setPremium(device.workspace.id, isPremium);
  setCachedPremium(device, isPremium);
  return flushSync();
}

describe('a lapse with unsent changes', () => {
  async function lapseWithEdit() {
    const scenario = await createSyncScenario();
    scenario.setTitle(scenario.phone, 'Edited');
    await setPremium(scenario.server, scenario.phone, false);
    await advancePastDebounce();
    return scenario;
  }

  it('pauses sync and keeps the changes', async () => {
    const { phone, getTitle } = await lapseWithEdit();

    expect(phone.sync.status.getState()).toMatchObject({
      phase: 'paused',
      waitingCount: 1,
    });
    expect(getTitle(phone)).toBe('Edited');
  });

  it('rejects syncNow', async () => {
    const { phone } = await lapseWithEdit();

    await expect(phone.sync.syncNow()).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('sends the changes on renewal', async () => {
    const { server, phone, groupId } = await lapseWithEdit();

    await setPremium(server, phone, true);

    expect(server.listRecords(groupId, 'issues')).toMatchObject([
      { title: 'Edited' },
    ]);
  });

  it('still deletes a group on the server', async () => {
    const { server, phone, groupId } = await lapseWithEdit();

    phone.actions.deleteGroup(groupId);
    await advancePastDebounce();

    expect(
      server.readDocument<GroupDocument>(`groups/${groupId}`)?.deleted,
    ).toBe(true);
  });
});

describe("the lapse of a shared group's owner", () => {
  async function lapseOwner() {
    const scenario = await createSyncScenario();
    const editor = await scenario.launchMember('editor');
    await setPremium(scenario.server, scenario.phone, false);
    scenario.setTitle(editor, 'Edited');
    await advancePastDebounce();
    return { ...scenario, editor };
  }

  it("pauses the group and keeps the member's copy", async () => {
    const { editor, groupId, getTitle } = await lapseOwner();

    expect(editor.workspace.metadata.getState().pausedGroupIds).toEqual([
      groupId,
    ]);
    expect(getTitle(editor)).toBe('Edited');
  });

  it('resumes the group at the next poll after the owner renews', async () => {
    const { server, phone, editor, getTitle } = await lapseOwner();

    await setPremium(server, phone, true);
    await jest.advanceTimersByTimeAsync(PAUSED_GROUP_POLL_INTERVAL_MS);

    expect(editor.workspace.metadata.getState().pausedGroupIds).toEqual([]);
    expect(getTitle(phone)).toBe('Edited');
  });
});

describe('memberships', () => {
  it('mirrors an invitation without pulling its group', async () => {
    const { server, groupId, launchDevice } = await createSyncScenario();
    const { workspace } = await launchDevice('member');

    server.setMembership(groupId, 'member', { status: 'pending' });
    await flushSync();

    expect(Object.values(workspace.memberships.getState())).toMatchObject([
      { groupId, status: 'pending' },
    ]);
    expect(getGroup(workspace, groupId)).toBeUndefined();
  });

  it('applies a change of role at once', async () => {
    const { server, groupId, launchMember } = await createSyncScenario();
    const member = await launchMember('viewer');

    server.setMembership(groupId, 'member', { role: 'editor' });
    await flushSync();

    expect(getRole(member.workspace, groupId)).toBe('editor');
  });

  it.each([true, false])(
    'removes a revoked group from a member with isPremium=%s',
    async isPremium => {
      const { server, groupId, launchMember } = await createSyncScenario();
      const member = await launchMember('viewer');
      await setPremium(server, member, isPremium);

      server.setMembership(groupId, 'member', { status: 'revoked' });
      await flushSync();

      expect(member.workspace.records.tables.issues.listEntries()).toEqual([]);
      expect(member.noticeTexts).toEqual([
        '“Block A” is no longer shared with you.',
      ]);
    },
  );

  it('shows no notice to a member who left', async () => {
    const { server, groupId, launchMember } = await createSyncScenario();
    const member = await launchMember('viewer');

    server.setMembership(groupId, 'member', {
      status: 'revoked',
      revokedBy: 'member',
    });
    await flushSync();

    expect(member.noticeTexts).toEqual([]);
  });

  it('pulls the whole group for a member who rejoins', async () => {
    const { server, groupId, issue, getTitle, launchMember } =
      await createSyncScenario();
    const member = await launchMember('viewer');
    server.setMembership(groupId, 'member', { status: 'revoked' });
    await flushSync();

    server.setMembership(groupId, 'member');
    await flushSync();

    expect(getTitle(member)).toBe(issue.title);
  });

  it("removes a deleted group from the owner's other device", async () => {
    const { phone, tablet, groupId } = await createSyncScenario();

    phone.actions.deleteGroup(groupId);
    await advancePastDebounce();

    expect(tablet.workspace.records.tables.groups.listEntries()).toEqual([]);
  });
});

describe('the unsent changes of an editor who became a viewer', () => {
  async function refuseChanges() {
    const scenario = await createSyncScenario();
    const member = await scenario.launchMember('editor');
    member.setOnline(false);
    scenario.setTitle(member, 'Edited');
    addIssue(member, scenario.projectId, { title: 'Added' });
    scenario.server.setMembership(scenario.groupId, 'member', {
      role: 'viewer',
    });
    await reconnectDevice(member);
    const listTitles = ({ workspace }: SyncDevice) =>
      listIssues(workspace, scenario.projectId).map(issue => issue.title);
    return { ...scenario, member, listTitles };
  }

  it('are marked failed and kept', async () => {
    const { member, listTitles } = await refuseChanges();

    expect(member.sync.status.getState()).toMatchObject({
      phase: 'failed',
      refusedCount: 2,
    });
    expect(listTitles(member)).toEqual(['Edited', 'Added']);
  });

  it('are announced once', async () => {
    const { member } = await refuseChanges();

    member.setOnline(false);
    await reconnectDevice(member);

    expect(member.noticeTexts).toEqual([
      '2 changes could not be synced. Your work is still on this device.',
    ]);
  });

  it('are sent by a retry once the role is restored', async () => {
    const { server, phone, member, groupId, listTitles } =
      await refuseChanges();
    server.setMembership(groupId, 'member', { role: 'editor' });

    await member.sync.syncNow();
    await flushSync();

    expect(listTitles(phone)).toEqual(['Edited', 'Added']);
  });

  it("are replaced by the server's records when discarded", async () => {
    const { member, issue, listTitles } = await refuseChanges();

    await member.sync.discardRefusedChanges();

    expect(listTitles(member)).toEqual([issue.title]);
    expect(member.sync.status.getState().phase).toBe('upToDate');
  });
});

describe('an editor who is made a viewer while offline', () => {
  async function launchOfflineEditor() {
    const scenario = await createSyncScenario();
    const member = await scenario.launchMember('editor');
    member.setOnline(false);
    function setRole(role: MemberRole) {
      scenario.server.setMembership(scenario.groupId, 'member', { role });
      return reconnectDevice(member);
    }
    return { ...scenario, member, setRole };
  }

  it('keeps an assignment to a refused assignee on editing the issue again', async () => {
    const { phone, member, groupId, issue, setRole, setTitle } =
      await launchOfflineEditor();
    const assigneeId = addAssignee(member, groupId).id;
    member.actions.updateIssues([issue.id], { assigneeId });
    await setRole('viewer');
    await setRole('editor');

    setTitle(member, 'Edited');
    await advancePastDebounce();

    expect(getIssue(phone.workspace, issue.id)).toMatchObject({ assigneeId });
  });

  it('undoes a discarded deletion without waiting for a pull', async () => {
    const { member, projectId, issue, setRole, getTitle } =
      await launchOfflineEditor();
    member.actions.deleteProject(projectId);
    await setRole('viewer');
    member.setOnline(false);

    await member.sync.discardRefusedChanges().catch(noop);

    expect(getTitle(member)).toBe(issue.title);
  });
});
