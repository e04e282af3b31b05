import { existsSync } from 'node:fs';
import { DAY_MS } from 'src/domain/durations';
import {
  cacheAccount,
  cacheEntitlement,
} from 'src/services/account/sessionCache';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { listAllIssues } from 'src/store/queries';
import {
  activateBackupAccount,
  addInspection,
  createPremiumDevice,
  createReplacementDevice,
  getSnapshotFilePath,
  restoreToNewDevice,
  runSession,
  USER_ID,
} from 'test/support/backupDevice';
import {
  createDeviceWithFallback,
  getSummary,
  openWorkspace,
} from 'test/support/backupRestore';
import { readBackupSet } from 'test/support/platformBackup';
import {
  replaceInFile,
  truncateFile,
  writeTestFile,
} from 'test/support/testFiles';

async function createNewerFormatDevice() {
  const source = await createDeviceWithFallback();
  replaceInFile(
    getSnapshotFilePath(source, 2),
    '"formatVersion":1',
    '"formatVersion":2',
  );
  return { ...createReplacementDevice(source), photo: source.photo };
}

describe('a damaged snapshot', () => {
  it.each([
    ['truncated', (path: string) => truncateFile(path)],
    ['empty', (path: string) => writeTestFile(path, '')],
    ['altered', (path: string) => replaceInFile(path, '"medium"', '"urgent"')],
  ])('falls back to the previous one when it is %s', async (_, damageFile) => {
    const source = await createDeviceWithFallback();
    damageFile(getSnapshotFilePath(source, 2));

    const target = await restoreToNewDevice(source);

    expect(listAllIssues(openWorkspace(target))).toEqual([source.issue]);
    expect(getSummary(target).integrity).toBe('fallback');
  });

  it('yields its readable records when the fallback is damaged too', async () => {
    const source = await createDeviceWithFallback();
    truncateFile(getSnapshotFilePath(source, 1));
    truncateFile(getSnapshotFilePath(source, 2));

    const target = await restoreToNewDevice(source);

    expect(getSummary(target)).toMatchObject({
      integrity: 'partial',
      issueCount: 2,
    });
  });

  it('imports no record whose id is a path', async () => {
    const source = await createPremiumDevice();
    await runSession(source);
    replaceInFile(
      getSnapshotFilePath(source, 1),
      source.photo.id,
      '../../../mmkv',
    );

    const target = await restoreToNewDevice(source);

    expect(openWorkspace(target).records.tables.photos.listEntries()).toEqual(
      [],
    );
  });

  it('restores no logo outside the settings directory', async () => {
    const source = await createPremiumDevice();
    await runSession(source);
    replaceInFile(getSnapshotFilePath(source, 1), 'settings/logo', '../logo');

    const target = await restoreToNewDevice(source);

    expect(target.stores.settings.getState().logoUri).toBeNull();
  });

  it('is imported on a retry after a read error', async () => {
    const target = createReplacementDevice(await createDeviceWithFallback());
    const readFile = jest
      .spyOn(target.adapters.files, 'readFile')
      .mockRejectedValue(new Error('EIO'));
    await expect(target.backup.restoreBackups()).rejects.toThrow('EIO');
    readFile.mockRestore();

    await target.backup.restoreBackups();

    expect(getSummary(target).issueCount).toBe(2);
  });
});

describe('a snapshot of a newer format', () => {
  it('is refused with a message, although its fallback is readable', async () => {
    const { backup } = await createNewerFormatDevice();

    await expect(backup.restoreBackups()).rejects.toMatchObject({
      code: 'newer_format',
      userMessage: expect.stringContaining('Update the app'),
    });
  });

  it('stays intact when the user signs in as premium and adds records', async () => {
    const device = await createNewerFormatDevice();
    const expectedContent = readBackupSet(device, 'Android 12 cloud');
    cacheAccount(device.stores, {
      userId: USER_ID,
      email: 'site@example.com',
      isEmailVerified: true,
    });
    cacheEntitlement(device, USER_ID, {
      premium: true,
      plan: 'monthly',
      expiresAt: Date.now() + DAY_MS,
      willRenew: true,
    });

    await runSession(device, () => addInspection(device));

    expect(readBackupSet(device, 'Android 12 cloud')).toBe(expectedContent);
  });

  it('keeps its restored photos safe from cleanup', async () => {
    const device = await createNewerFormatDevice();
    activateBackupAccount(device);
    await runSession(device);
    device.controls.setState({ clockOffsetMs: 60 * DAY_MS });

    await runSession(device);

    expect(
      existsSync(getOriginalPath(openWorkspace(device), device.photo.id)),
    ).toBe(true);
  });
});
