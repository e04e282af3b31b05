import { existsSync } from 'node:fs';
import { addIssue } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { purgeRecord } from 'src/services/purgeRecord';
import {
  activateBackupAccount,
  createPremiumDevice,
  getSnapshotFilePath,
  launchDevice,
  restoreToNewDevice,
  runSession,
  USER_ID,
  type BackupDevice,
} from 'test/support/backupDevice';
import { listBackupSet, readBackupSet } from 'test/support/platformBackup';
import { BACKUP_DEBOUNCE_MS } from './backupService';

function listBackupFiles(device: BackupDevice) {
  return listBackupSet(device, 'Android 12 cloud').map(path =>
    path.replace(`backup/${USER_ID}/`, ''),
  );
}

describe('scheduling', () => {
  let device: Awaited<ReturnType<typeof createPremiumDevice>>;
  let stop: () => void;

  async function advanceTime(durationMs: number) {
    jest.advanceTimersByTime(durationMs);
    await device.backup.waitUntilIdle();
  }

  async function enterBackground() {
    device.controls.setState({ isForeground: false });
    await device.backup.waitUntilIdle();
  }

  const getInfo = () => device.backup.backupInfos.getState()[USER_ID];

  beforeEach(async () => {
    device = await createPremiumDevice();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    stop = device.backup.start();
    await advanceTime(BACKUP_DEBOUNCE_MS);
  });

  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  it('writes a snapshot after launch', () => {
    expect(getInfo()).toMatchObject({ sequence: 1, issueCount: 1 });
  });

  it('writes one snapshot for a run of edits', async () => {
    addIssue(device, device.project.id);
    await advanceTime(BACKUP_DEBOUNCE_MS - 1);
    addIssue(device, device.project.id);

    await advanceTime(BACKUP_DEBOUNCE_MS);

    expect(getInfo()).toMatchObject({ sequence: 2, issueCount: 3 });
  });

  it('writes a snapshot after a change of settings', async () => {
    device.stores.settings.update({ companyName: 'Acme' });

    await advanceTime(BACKUP_DEBOUNCE_MS);

    expect(getInfo().sequence).toBe(2);
  });

  it('writes a snapshot without timers on entering the background', async () => {
    addIssue(device, device.project.id);

    await enterBackground();

    expect(getInfo().issueCount).toBe(2);
  });

  it('writes nothing on entering the background without edits', async () => {
    await enterBackground();

    expect(getInfo().sequence).toBe(1);
  });

  it('changes nothing in the backup after a lapse', async () => {
    const expectedContent = readBackupSet(device, 'Android 12 cloud');
    setCachedPremium(device, false);
    device.actions.deleteGroup(device.project.groupId);

    await advanceTime(BACKUP_DEBOUNCE_MS);

    expect(readBackupSet(device, 'Android 12 cloud')).toBe(expectedContent);
  });

  it('writes a snapshot when premium is renewed', async () => {
    setCachedPremium(device, false);
    addIssue(device, device.project.id);
    await advanceTime(BACKUP_DEBOUNCE_MS);

    setCachedPremium(device, true);
    await advanceTime(BACKUP_DEBOUNCE_MS);

    expect(getInfo().issueCount).toBe(2);
  });

  it('reports a full disk', async () => {
    device.controls.setState({ isDiskFull: true });

    await device.backup.prepareBackup();

    expect(device.backup.activity.getState().failureMessage).toMatch(
      'out of storage',
    );
  });

  it('repeats a failed snapshot on entering the background', async () => {
    addIssue(device, device.project.id);
    device.controls.setState({ isDiskFull: true });
    await advanceTime(BACKUP_DEBOUNCE_MS);
    device.controls.setState({ isDiskFull: false });

    await enterBackground();

    expect(getInfo().issueCount).toBe(2);
  });
});

it('keeps the newest snapshot and one fallback', async () => {
  const device = await createPremiumDevice();

  await Promise.all([1, 2, 3].map(device.backup.prepareBackup));

  expect(
    listBackupFiles(device).filter(name => name.endsWith('.jsonl')),
  ).toEqual(['snapshot-2.jsonl', 'snapshot-3.jsonl']);
});

it('never copies an unchanged photo or logo again', async () => {
  const source = await createPremiumDevice();
  await source.backup.prepareBackup();
  source.actions.updatePhoto(source.photo.id, { markup: [] });
  const resizeImage = jest.spyOn(source.adapters.imageResizer, 'resizeImage');
  const copyFile = jest.spyOn(source.adapters.files, 'copyFile');

  await launchDevice(source).backup.prepareBackup();

  expect(existsSync(getSnapshotFilePath(source, 2))).toBe(true);
  expect(resizeImage).not.toHaveBeenCalled();
  expect(copyFile).not.toHaveBeenCalled();
});

it('drops a purged group from the snapshot, the fallback and the copies', async () => {
  const device = await createPremiumDevice();
  await device.backup.prepareBackup();
  const { groupId } = device.project;
  await purgeRecord(device, device.stores.workspaces.getActive(), {
    collection: 'groups',
    id: groupId,
  });

  await device.backup.prepareBackup();

  expect(readBackupSet(device, 'Android 12 cloud')).not.toContain(groupId);
  expect(listBackupFiles(device)).not.toContain(
    `photos/${device.photo.id}.jpg`,
  );
});

describe('clearWorkspaceBackup', () => {
  it('leaves only a non-empty marker, even with a snapshot under way', async () => {
    const device = await createPremiumDevice();
    const { backup } = device;

    await Promise.all([
      backup.prepareBackup(),
      backup.clearWorkspaceBackup(USER_ID),
      backup.prepareBackup(),
    ]);

    expect(listBackupFiles(device)).toEqual(['cleared.json']);
    expect(readBackupSet(device, 'Android 12 cloud')).toContain('clearedAt');
  });

  it('lets an account that signs in again be backed up', async () => {
    const device = await createPremiumDevice();
    await device.backup.clearWorkspaceBackup(USER_ID);
    device.stores.workspaces.removeWorkspace(USER_ID);
    activateBackupAccount(device);

    await device.backup.prepareBackup();

    expect(listBackupFiles(device)).toContain('snapshot-1.jsonl');
  });

  it('leaves nothing for a new device to import', async () => {
    const source = await createPremiumDevice();
    await runSession(source);

    await source.backup.clearWorkspaceBackup(USER_ID);

    const target = await restoreToNewDevice(source);
    expect(target.stores.workspaces.listIds()).toEqual(['local']);
  });
});
