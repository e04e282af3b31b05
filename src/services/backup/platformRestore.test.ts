import { readFileSync, rmSync } from 'node:fs';
import sharp from 'sharp';
import { addIssue } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { clearSession } from 'src/services/account/sessionCache';
import {
  activateBackupAccount,
  addInspection,
  addStoredPhoto,
  createPremiumDevice,
  launchDevice,
  readEntries,
  restoreToNewDevice,
  runSession,
  USER_ID,
} from 'test/support/backupDevice';
import {
  CLOUD_SET_NAMES,
  getDocumentPath,
  getSetPlatform,
  listBackupSet,
  readBackupSet,
  TRANSFER_SET_NAMES,
  type BackupSetName,
} from 'test/support/platformBackup';
import { createTestDevice } from 'test/support/testDevice';
import { writeTestFile } from 'test/support/testFiles';

async function createBackedUpDevice(setName: BackupSetName) {
  const device = await createPremiumDevice({
    platform: getSetPlatform(setName),
  });
  await runSession(device);
  return device;
}

describe.each([...CLOUD_SET_NAMES, ...TRANSFER_SET_NAMES])('%s', setName => {
  it('restores every entry, with its marks, sync state and tombstones', async () => {
    const source = await createBackedUpDevice(setName);
    await runSession(source, () =>
      source.actions.deleteIssues([addIssue(source, source.project.id).id]),
    );

    const target = await restoreToNewDevice(source, setName);

    const { workspaces } = launchDevice(target).stores;
    expect(readEntries(workspaces.openWorkspace(USER_ID))).toEqual(
      readEntries(source.stores.workspaces.getActive()),
    );
  });

  it('restores the settings and the logo', async () => {
    const source = await createBackedUpDevice(setName);

    const target = await restoreToNewDevice(source, setName);

    expect(target.stores.settings.getState()).toEqual(
      source.stores.settings.getState(),
    );
    expect(readFileSync(getDocumentPath(target, source.logoUri))).toEqual(
      readFileSync(getDocumentPath(source, source.logoUri)),
    );
  });

  it('summarises the work that awaits sign-in', async () => {
    const source = await createBackedUpDevice(setName);
    const target = await restoreToNewDevice(source, setName);

    await runSession(target);

    expect(target.backup.restoreSummaries.getState()).toMatchObject({
      [USER_ID]: {
        groupCount: 1,
        projectCount: 1,
        issueCount: 1,
        photoCount: 1,
      },
    });
  });

  it('holds no credential or entitlement', async () => {
    const device = await createBackedUpDevice(setName);

    device.adapters.openStorage('credentials').set('user', 'refreshToken');

    expect(readBackupSet(device, setName)).not.toMatch(
      /refreshToken|entitlement|premium/,
    );
  });
});

describe.each(CLOUD_SET_NAMES)('%s and the entitlement', setName => {
  const platform = getSetPlatform(setName);

  it("holds nothing of a free user's", async () => {
    const device = launchDevice(createTestDevice({ platform }));
    await runSession(device);

    await addInspection(device);
    writeTestFile(getDocumentPath(device, 'workspaces/local/reports/1/a.pdf'));
    await device.backup.prepareBackup();

    expect(listBackupSet(device, setName)).toEqual([]);
  });

  it('restores the last snapshot after a lapse', async () => {
    const source = await createBackedUpDevice(setName);
    const expectedEntries = readEntries(source.stores.workspaces.getActive());
    await runSession(source, () => {
      setCachedPremium(source, false);
      source.actions.deleteProject(source.project.id);
    });

    const { stores, photos } = await restoreToNewDevice(source, setName);

    const workspace = stores.workspaces.openWorkspace(USER_ID);
    expect(readEntries(workspace)).toEqual(expectedEntries);
    expect(
      await photos.getSourcePath(workspace, source.photo.id),
    ).not.toBeNull();
  });
});

describe('photos', () => {
  async function readRestoredPhoto(setName: BackupSetName) {
    const source = await createBackedUpDevice(setName);
    const { stores, photos } = await restoreToNewDevice(source, setName);
    const workspace = stores.workspaces.openWorkspace(USER_ID);
    const path = await photos.getSourcePath(workspace, source.photo.id);
    return { original: source.jpeg, restored: readFileSync(path!) };
  }

  it('come back as originals on iOS', async () => {
    const { original, restored } = await readRestoredPhoto('iCloud');

    expect(restored).toEqual(original);
  });

  it('come back as reduced copies on Android', async () => {
    const { restored } = await readRestoredPhoto('Android 12 cloud');

    expect(await sharp(restored).metadata()).toMatchObject({ width: 900 });
  });

  it('are counted by their source in the summary', async () => {
    const source = await createPremiumDevice({ platform: 'android' });
    const uploadedPhoto = addStoredPhoto(source, source.issue.id, source.jpeg);
    source.actions.updatePhoto(uploadedPhoto.id, { remoteKey: 'key' });
    addStoredPhoto(source, source.issue.id, Buffer.from('not a JPEG'));
    await runSession(source);

    const { backup } = await restoreToNewDevice(source, 'Android 12 cloud');

    expect(backup.restoreSummaries.getState()[USER_ID].photoCounts).toEqual({
      original: 0,
      uploaded: 1,
      reduced: 1,
      missing: 1,
    });
  });
});

describe('iOS exclusion flags', () => {
  const listWorkspaceFiles = (device: { rootDirectory: string }) =>
    listBackupSet(device, 'iCloud').filter(path => !path.startsWith('backup/'));

  it('include the originals and no derived image while premium', async () => {
    const device = await createBackedUpDevice('iCloud');

    await device.photos.getImagePath(
      device.stores.workspaces.getActive(),
      device.photo,
      'thumbnail',
    );

    expect(listWorkspaceFiles(device)).toEqual([
      `workspaces/${USER_ID}/photos/${device.photo.id}.jpg`,
    ]);
  });

  it('exclude the originals as soon as premium lapses', async () => {
    const device = await createBackedUpDevice('iCloud');
    const stop = device.backup.start();
    await device.backup.waitUntilIdle();

    setCachedPremium(device, false);
    await device.backup.waitUntilIdle();
    stop();

    expect(listWorkspaceFiles(device)).toEqual([]);
  });

  it('include the originals again on renewal', async () => {
    const device = await createBackedUpDevice('iCloud');
    await runSession(device, () => setCachedPremium(device, false));

    await runSession(device, () => activateBackupAccount(device));

    expect(listWorkspaceFiles(device)).toHaveLength(1);
  });

  it("keep a signed-out account's originals included", async () => {
    const device = await createBackedUpDevice('iCloud');

    await runSession(device, () => clearSession(device.stores));

    expect(listWorkspaceFiles(device)).toHaveLength(1);
  });

  it('keep restored originals included until the user signs in', async () => {
    const device = await restoreToNewDevice(
      await createBackedUpDevice('iCloud'),
    );

    await runSession(device);

    expect(listWorkspaceFiles(device)).toHaveLength(1);
  });

  it('cover a directory that was removed and created again', async () => {
    const device = launchDevice(createTestDevice());

    await runSession(device, async () => {
      rmSync(getDocumentPath(device, 'workspaces'), { recursive: true });
      await addInspection(device);
    });

    expect(listBackupSet(device, 'iCloud')).toEqual([]);
  });
});
