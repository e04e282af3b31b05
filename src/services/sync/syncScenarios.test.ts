import { addIssue } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import { clearSession } from 'src/services/account/sessionCache';
import { createBackupService } from 'src/services/backup/backupService';
import { createDraftService } from 'src/services/drafts/draftService';
import { listAllIssues, listGroups } from 'src/store/queries';
import {
  createReplacementDevice,
  launchDevice as launchBackupDevice,
  restoreToNewDevice,
} from 'test/support/backupDevice';
import { activateAccount } from 'test/support/memberships';
import { createTestDevice } from 'test/support/testDevice';
import { installFakeTimers } from 'test/sync/fakeTimers';
import type { SyncDevice } from 'test/sync/syncDevice';
import {
  createSyncScenario,
  flushSync,
  advancePastDebounce,
  reconnectDevice,
} from 'test/sync/syncScenario';

installFakeTimers();

function listTitles({ workspace }: SyncDevice) {
  return listAllIssues(workspace).map(issue => issue.title);
}

describe('a device that is offline for 31 days', () => {
  async function deleteWhileTabletIsOffline() {
    const scenario = await createSyncScenario();
    scenario.tablet.setOnline(false);
    scenario.phone.actions.deleteIssues([scenario.issue.id]);
    addIssue(scenario.phone, scenario.projectId, { title: 'From the phone' });
    await advancePastDebounce();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    return scenario;
  }

  it('drops a record whose tombstone was purged, and keeps its own new one', async () => {
    const { server, phone, tablet, projectId } =
      await deleteWhileTabletIsOffline();
    await server.purgeTombstones();
    addIssue(tablet, projectId, { title: 'From the tablet' });

    await reconnectDevice(tablet);

    expect(listTitles(tablet)).toEqual(['From the phone', 'From the tablet']);
    expect(listTitles(phone)).toEqual(listTitles(tablet));
  });

  it('does not restore a purged record by editing it', async () => {
    const { server, phone, tablet, setTitle } =
      await deleteWhileTabletIsOffline();
    await server.purgeTombstones();
    setTitle(tablet, 'Edited');

    await reconnectDevice(tablet);

    expect([phone, tablet].map(listTitles)).toEqual([
      ['From the phone'],
      ['From the phone'],
    ]);
  });

  it('saves the draft of a purged issue as a new issue', async () => {
    const { server, phone, tablet, issue, projectId } =
      await deleteWhileTabletIsOffline();
    const drafts = createDraftService(tablet);
    const target = { projectId, issueId: issue.id };
    drafts.changeFields(target, { title: 'From the draft' });
    await server.purgeTombstones();
    await reconnectDevice(tablet);

    await drafts.saveIssue(target);
    await advancePastDebounce();

    expect(listTitles(phone)).toEqual(['From the phone', 'From the draft']);
  });

  it('notices a purge that runs during its pull', async () => {
    const { server, tablet } = await deleteWhileTabletIsOffline();
    const { fetchPage } = tablet.adapters.syncGateway;
    jest
      .spyOn(tablet.adapters.syncGateway, 'fetchPage')
      .mockImplementationOnce(async query => {
        await server.purgeTombstones();
        return fetchPage(query);
      });

    await reconnectDevice(tablet);

    expect(listTitles(tablet)).toEqual(['From the phone']);
  });

  it('is the only device that pulls everything after the purge', async () => {
    const { server, phone } = await deleteWhileTabletIsOffline();
    await server.purgeTombstones();

    await phone.sync.syncNow();

    expect(phone.sync.status.getState().receivedCount).toBe(0);
  });
});

it('announces that the deletion of a project has ended a draft', async () => {
  const { phone, tablet, issue, projectId } = await createSyncScenario();
  createDraftService(tablet).changeFields(
    { projectId, issueId: issue.id },
    { title: 'Unsaved' },
  );

  phone.actions.deleteProject(projectId);
  await advancePastDebounce();

  expect(tablet.noticeTexts).toEqual([
    'Something you edited had been deleted on another device.',
  ]);
});

describe('two accounts on one device', () => {
  function switchAccount(device: SyncDevice, userId: string) {
    clearSession(device.stores);
    return activateAccount(device, { userId });
  }

  it("does not send one account's changes as the other", async () => {
    const { server, phone, tablet, issue, groupId, setTitle, getTitle } =
      await createSyncScenario();
    server.setPremium('member', true);
    server.setMembership(groupId, 'member');
    setTitle(phone, 'Edited');

    switchAccount(phone, 'member');
    await advancePastDebounce();

    expect(getTitle(tablet)).toBe(issue.title);
    expect(phone.sync.status.getState().phase).toBe('upToDate');
  });

  it('sends the changes when their account signs in again', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    setTitle(phone, 'Edited');
    switchAccount(phone, 'other');
    await advancePastDebounce();

    switchAccount(phone, 'owner');
    await flushSync();

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('discards a page that arrives after the account has changed', async () => {
    const { phone, tablet, issue, setTitle, getTitle } =
      await createSyncScenario();
    const { fetchPage } = tablet.adapters.syncGateway;
    jest
      .spyOn(tablet.adapters.syncGateway, 'fetchPage')
      .mockImplementationOnce(async query => {
        const page = await fetchPage(query);
        switchAccount(tablet, 'other');
        return page;
      });

    setTitle(phone, 'Edited');
    await advancePastDebounce();

    const { id, records } = tablet.stores.workspaces.getActive();
    expect(id).toBe('other');
    expect(records.tables.issues.listEntries()).toEqual([]);
    expect(getTitle(tablet)).toBe(issue.title);
  });

  it('never sends the local workspace', async () => {
    const { phone, tablet } = await createSyncScenario();
    clearSession(phone.stores);
    phone.actions.createGroup('Private');

    activateAccount(phone, { userId: 'owner' });
    await advancePastDebounce();

    expect(listGroups(tablet.workspace)).toMatchObject([{ name: 'Block A' }]);
  });
});

describe('a device that is restored from a backup', () => {
  async function backUpUnsentIssue() {
    const scenario = await createSyncScenario();
    const source = await scenario.launchDevice('owner', createTestDevice());
    source.setOnline(false);
    addIssue(source, scenario.projectId, { title: 'Unsent' });
    await createBackupService(source).prepareBackup();
    const launchRestoredDevice = async () =>
      scenario.launchDevice(
        'owner',
        await restoreToNewDevice(source, 'Android 12 cloud'),
      );
    return { ...scenario, source, launchRestoredDevice };
  }

  it('sends its unsent work without reverting newer edits', async () => {
    const { phone, setTitle, launchRestoredDevice } = await backUpUnsentIssue();
    setTitle(phone, 'Newer');
    await advancePastDebounce();

    const restoredDevice = await launchRestoredDevice();

    expect(listTitles(restoredDevice)).toEqual(['Newer', 'Unsent']);
    expect(listTitles(phone)).toEqual(['Newer', 'Unsent']);
  });

  it('does not duplicate work that was sent after the backup', async () => {
    const { phone, source, issue, launchRestoredDevice } =
      await backUpUnsentIssue();
    await reconnectDevice(source);

    await launchRestoredDevice();

    expect(listTitles(phone)).toEqual([issue.title, 'Unsent']);
  });

  it('drops a purged record that a postponed restore adds after a sync', async () => {
    const { server, phone, source, issue, launchDevice } =
      await backUpUnsentIssue();
    phone.actions.deleteIssues([issue.id]);
    await advancePastDebounce();
    await server.purgeTombstones(Date.now() + 31 * DAY_MS);
    const device = createReplacementDevice(source, 'Android 12 cloud');
    (await launchDevice('owner', device)).stop();

    await launchBackupDevice(device).backup.restoreBackups();

    expect(listTitles(await launchDevice('owner', device))).toEqual(['Unsent']);
  });

  it('drops a record that was deleted and purged after the backup', async () => {
    const { server, phone, issue, launchRestoredDevice } =
      await backUpUnsentIssue();
    phone.actions.deleteIssues([issue.id]);
    await advancePastDebounce();
    await server.purgeTombstones(Date.now() + 31 * DAY_MS);

    const restoredDevice = await launchRestoredDevice();

    expect(listTitles(restoredDevice)).toEqual(['Unsent']);
  });
});
