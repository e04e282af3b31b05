import { randomUUID } from 'node:crypto';
import { existsSync, truncateSync } from 'node:fs';
import { range } from 'es-toolkit';
import { addProject } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import { listGroups } from 'src/store/queries';
import {
  activateBackupAccount,
  getSnapshotFilePath,
  launchDevice,
  readEntries,
  restoreToNewDevice,
  USER_ID,
  type BackupDevice,
} from 'test/support/backupDevice';
import { addBulkIssues } from 'test/support/bulkIssues';
import { markAllSynced } from 'test/support/memberships';
import { listBackupSet, measureBackupSet } from 'test/support/platformBackup';
import { createTestDevice } from 'test/support/testDevice';
import { writeTestFile } from 'test/support/testFiles';

const SET_NAME = 'Android 12 cloud';
const MAX_SET_BYTE_COUNT = 20e6;

/** Its resizer writes files of `copyByteCount` without decoding anything. */
function createAndroidDevice(copyByteCount = 400_000) {
  const device = launchDevice(createTestDevice({ platform: 'android' }));
  const { files, imageResizer } = device.adapters;
  const resizeImage = jest
    .spyOn(imageResizer, 'resizeImage')
    .mockImplementation(async () => {
      const path = writeTestFile(`${files.cacheDirectory}/${randomUUID()}.jpg`);
      truncateSync(path, copyByteCount);
      return { path, width: 900, height: 675, byteCount: copyByteCount };
    });
  activateBackupAccount(device);
  return { ...device, resizeImage };
}

/** Adds a group whose issues have one photo each, from oldest to newest. */
function addPhotos(device: BackupDevice, photoCount: number) {
  return addBulkIssues(device, addProject(device), {
    issueCount: photoCount,
    photoCount,
  });
}

/** Adds a group whose records take about 8 MB. */
function addLargeGroup(device: BackupDevice, name: string) {
  const { clockOffsetMs } = device.controls.getState();
  device.controls.setState({ clockOffsetMs: clockOffsetMs + DAY_MS });
  const groupId = device.actions.createGroup(name).id;
  addBulkIssues(device, addProject(device, { groupId }), {
    issueCount: 500,
    photoCount: 0,
    description: '壁'.repeat(5000),
  });
}

function listCopiedIds(device: BackupDevice) {
  return listBackupSet(device, SET_NAME).flatMap(
    path => /photos\/(.+)\.jpg$/.exec(path)?.[1] ?? [],
  );
}

it('holds 10,000 issues and 1,500 photo records in under 20 MB', async () => {
  const source = createAndroidDevice(80_000);
  range(50).forEach(() =>
    addBulkIssues(source, addProject(source), {
      issueCount: 200,
      photoCount: 30,
    }),
  );

  await source.backup.prepareBackup();
  await source.backup.prepareBackup();

  const target = await restoreToNewDevice(source, SET_NAME);
  expect(measureBackupSet(source, SET_NAME)).toBeLessThan(MAX_SET_BYTE_COUNT);
  expect(readEntries(target.stores.workspaces.openWorkspace(USER_ID))).toEqual(
    readEntries(source.stores.workspaces.getActive()),
  );
});

describe('photos that exceed the budget', () => {
  it('are copied newest first', async () => {
    const device = createAndroidDevice();
    const photoIds = addPhotos(device, 60);

    await device.backup.prepareBackup();

    expect(listCopiedIds(device)).toEqual(photoIds.slice(-49).sort());
  });

  it('are copied first when they are not uploaded, however old', async () => {
    const device = createAndroidDevice();
    const [oldestId, ...newerIds] = addPhotos(device, 60);
    newerIds.forEach(id => device.actions.updatePhoto(id, { remoteKey: id }));

    await device.backup.prepareBackup();

    expect(listCopiedIds(device)).toContain(oldestId);
  });

  it('are not resized again by the next run', async () => {
    const device = createAndroidDevice();
    addPhotos(device, 60);
    await device.backup.prepareBackup();
    device.resizeImage.mockClear();

    await device.backup.prepareBackup();

    expect(device.resizeImage).not.toHaveBeenCalled();
  });

  it.each([USER_ID, 'user2'])(
    'displace older copies within the budget when %s adds them',
    async userId => {
      const device = createAndroidDevice();
      addPhotos(device, 60);
      await device.backup.prepareBackup();
      activateBackupAccount(device, userId);
      device.controls.setState({ clockOffsetMs: DAY_MS });
      const newIds = addPhotos(device, 10);
      const { moveFile } = device.adapters.files;
      const byteCounts: number[] = [];
      device.adapters.files.moveFile = async (...paths) => {
        await moveFile(...paths);
        byteCounts.push(measureBackupSet(device, SET_NAME));
      };

      await device.backup.prepareBackup();

      expect(listCopiedIds(device)).toEqual(expect.arrayContaining(newIds));
      expect(Math.max(...byteCounts)).toBeLessThan(MAX_SET_BYTE_COUNT);
    },
  );
});

describe('records that exceed the budget', () => {
  it('lose their fallback first', async () => {
    const device = createAndroidDevice();
    addLargeGroup(device, 'First');
    addLargeGroup(device, 'Second');
    await device.backup.prepareBackup();

    await device.backup.prepareBackup();

    expect(existsSync(getSnapshotFilePath(device, 1))).toBe(false);
    expect(existsSync(getSnapshotFilePath(device, 2))).toBe(true);
  });

  it('lose the least recently edited group that is fully synced', async () => {
    const source = createAndroidDevice();
    addLargeGroup(source, 'Synced, oldest');
    addLargeGroup(source, 'Synced');
    markAllSynced(source);
    source.controls.setState({ clockOffsetMs: -10 * DAY_MS });
    addLargeGroup(source, 'Unsynced');

    await source.backup.prepareBackup();

    const { stores, backup } = await restoreToNewDevice(source, SET_NAME);
    expect(listGroups(stores.workspaces.openWorkspace(USER_ID))).toMatchObject([
      { name: 'Synced' },
      { name: 'Unsynced' },
    ]);
    expect(backup.restoreSummaries.getState()[USER_ID].omittedGroupCount).toBe(
      1,
    );
  });

  it('are all kept, with a warning, when none is synced', async () => {
    const device = createAndroidDevice();
    ['First', 'Second', 'Third'].forEach(name => addLargeGroup(device, name));

    await device.backup.prepareBackup();

    expect(device.backup.backupInfos.getState()[USER_ID]).toMatchObject({
      omittedGroupCount: 0,
      isOverBudget: true,
    });
  });
});
