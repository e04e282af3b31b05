import { range } from 'es-toolkit';
import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { getGroup, getIssue, listIssues, listPhotos } from 'src/store/queries';
import type { ChangeRecord } from 'src/types/sync';
import { createPhoto } from 'test/support/factories';
import { installFakeTimers } from 'test/sync/fakeTimers';
import { createMemoryDevice } from 'test/sync/syncDevice';
import {
  createSyncScenario,
  advancePastDebounce,
  reconnectDevice,
} from 'test/sync/syncScenario';
import { PULL_PAGE_SIZE } from './pullRecords';

installFakeTimers();

describe('push', () => {
  it('sends parents first and issues in number order', async () => {
    const { phone, groupId } = await createSyncScenario();
    const writeChange = jest.spyOn(phone.adapters.syncGateway, 'writeChange');
    const project = addProject(phone, { groupId });
    phone.actions.addPhoto(addIssue(phone, project.id).id, createPhoto());
    addIssue(phone, project.id);
    addAssignee(phone, groupId);

    await advancePastDebounce();

    const records: ChangeRecord[] = JSON.parse(
      writeChange.mock.calls[0][2].payload,
    );
    expect(records).toMatchObject([
      { collection: 'projects' },
      { collection: 'assignees' },
      { record: { number: 1 } },
      { record: { number: 2 } },
      { collection: 'photos' },
    ]);
  });

  it('keeps an edit that is made while the record is being sent', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    const { writeChange } = phone.adapters.syncGateway;
    jest
      .spyOn(phone.adapters.syncGateway, 'writeChange')
      .mockImplementationOnce((...args) => {
        setTitle(phone, 'Second');
        return writeChange(...args);
      });
    setTitle(phone, 'First');

    await advancePastDebounce();
    await advancePastDebounce();

    expect([phone, tablet].map(getTitle)).toEqual(['Second', 'Second']);
  });
});

describe('pull', () => {
  it('reads no record when nothing has changed', async () => {
    const { phone } = await createSyncScenario();
    const fetchPage = jest.spyOn(phone.adapters.syncGateway, 'fetchPage');

    await phone.sync.syncNow();

    expect(fetchPage).not.toHaveBeenCalled();
  });

  it('gives a new member every page of records that were written in one millisecond', async () => {
    const { phone, projectId, launchMember } = await createSyncScenario();
    range(PULL_PAGE_SIZE).forEach(() => addIssue(phone, projectId));
    await advancePastDebounce();

    const viewer = await launchMember('viewer');

    expect(listIssues(viewer.workspace, projectId)).toHaveLength(
      PULL_PAGE_SIZE + 1,
    );
  });

  it('resumes an interrupted pull after its last page', async () => {
    const { phone, tablet, projectId } = await createSyncScenario();
    tablet.setOnline(false);
    range(PULL_PAGE_SIZE + 1).forEach(() => addIssue(phone, projectId));
    await advancePastDebounce();
    const { fetchPage } = tablet.adapters.syncGateway;
    jest
      .spyOn(tablet.adapters.syncGateway, 'fetchPage')
      .mockImplementationOnce(fetchPage)
      .mockRejectedValueOnce(createSyncError('unreachable', 'interrupted'));
    await reconnectDevice(tablet);

    await tablet.sync.syncNow();

    expect(tablet.sync.status.getState().receivedCount).toBe(1);
  });

  it('replaces a record that has become unreadable', async () => {
    const { tablet, issue, getTitle, launchDevice } =
      await createSyncScenario();
    tablet.stop();
    tablet.adapters
      .openStorage('workspace-owner')
      .set(`issues:${issue.id}`, '{');

    const relaunchedTablet = await launchDevice('owner', tablet);

    expect(getTitle(relaunchedTablet)).toBe(issue.title);
  });
});

describe('concurrent edits', () => {
  it.each([-DAY_MS, DAY_MS])(
    'keeps the later edit when a clock is off by %i ms',
    async clockOffsetMs => {
      const { phone, setTitle, getTitle, launchDevice } =
        await createSyncScenario();
      const skewedDevice = await launchDevice(
        'owner',
        createMemoryDevice({ clockOffsetMs }),
      );
      const [first, second] =
        clockOffsetMs > 0 ? [skewedDevice, phone] : [phone, skewedDevice];
      first.setOnline(false);
      setTitle(first, 'Earlier');
      await advancePastDebounce();
      setTitle(second, 'Later');
      await advancePastDebounce();

      await reconnectDevice(first);

      expect([first, second].map(getTitle)).toEqual(['Later', 'Later']);
    },
  );

  it('keeps the later name of a group', async () => {
    const { phone, tablet, groupId } = await createSyncScenario();
    tablet.setOnline(false);
    tablet.actions.renameGroup(groupId, 'Earlier');
    await advancePastDebounce();
    phone.actions.renameGroup(groupId, 'Later');
    await advancePastDebounce();

    await reconnectDevice(tablet);

    expect(getGroup(tablet.workspace, groupId)?.name).toBe('Later');
  });

  it('tells the user when the server renumbers their issue', async () => {
    const { phone, tablet, projectId } = await createSyncScenario();
    tablet.setOnline(false);
    const { id } = addIssue(tablet, projectId);
    addIssue(phone, projectId);
    await advancePastDebounce();

    await reconnectDevice(tablet);

    expect(getIssue(tablet.workspace, id)?.number).toBe(3);
    expect(tablet.noticeTexts).toEqual([
      'Issue #2 is now #3, because another device had used its number.',
    ]);
  });

  it('keeps every photo when two devices together pass the limit', async () => {
    const { phone, tablet, issue } = await createSyncScenario();
    for (const { actions } of [phone, tablet]) {
      range(6).forEach(() => actions.addPhoto(issue.id, createPhoto()));
    }

    await advancePastDebounce();

    expect(listPhotos(phone.workspace, issue.id)).toHaveLength(12);
  });

  it('tells the user when a deletion overrides their edit', async () => {
    const { phone, tablet, issue, setTitle, getTitle } =
      await createSyncScenario();
    tablet.setOnline(false);
    phone.actions.deleteIssues([issue.id]);
    await advancePastDebounce();
    setTitle(tablet, 'Edited');

    await reconnectDevice(tablet);

    expect(getTitle(tablet)).toBeUndefined();
    expect(tablet.noticeTexts).toEqual([
      'Something you edited had been deleted on another device.',
    ]);
  });

  it('leaves nothing waiting beneath a project that another device deleted', async () => {
    const { phone, tablet, projectId } = await createSyncScenario();
    tablet.setOnline(false);
    tablet.actions.addPhoto(addIssue(tablet, projectId).id, createPhoto());
    phone.actions.deleteProject(projectId);
    await advancePastDebounce();

    await reconnectDevice(tablet);

    expect(tablet.sync.status.getState().phase).toBe('upToDate');
    expect(tablet.noticeTexts).toEqual([
      'Something you edited had been deleted on another device.',
    ]);
  });
});
