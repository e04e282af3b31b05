import { existsSync } from 'node:fs';
import { addIssue } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import {
  cacheAccount,
  cacheEntitlement,
} from 'src/services/account/sessionCache';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { getRole, listAllIssues, listGroups } from 'src/store/queries';
import {
  activateBackupAccount,
  addInspection,
  createPremiumDevice,
  createReplacementDevice,
  getSnapshotFilePath,
  launchDevice,
  restoreToNewDevice,
  runSession,
  USER_ID,
  type BackupDevice,
} from 'test/support/backupDevice';
import { convertToSharedGroup, markAllSynced } from 'test/support/memberships';
import { readBackupSet } from 'test/support/platformBackup';
import { createTestDevice } from 'test/support/testDevice';
import {
  replaceInFile,
  truncateFile,
  writeTestFile,
} from 'test/support/testFiles';

/** Snapshot 1 holds one issue, and snapshot 2 holds two. */
async function createDeviceWithFallback() {
  const device = await createPremiumDevice();
  await runSession(device);
  await runSession(device, () => addIssue(device, device.project.id));
  return device;
}

async function createNewerFormatDevice() {
  const source = await createDeviceWithFallback();
  replaceInFile(
    getSnapshotFilePath(source, 2),
    '"formatVersion":1',
    '"formatVersion":2',
  );
  return { ...createReplacementDevice(source), photo: source.photo };
}

function openWorkspace({ stores }: BackupDevice) {
  return stores.workspaces.openWorkspace(USER_ID);
}

function getSummary({ backup }: BackupDevice) {
  return backup.restoreSummaries.getState()[USER_ID];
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

  it('stays intact when the user signs in as premium and carries on', async () => {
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

it('reports no progress on a launch with nothing to import', async () => {
  const { backup } = launchDevice(await createDeviceWithFallback());
  const onProgress = jest.fn();

  await backup.restoreBackups(onProgress);

  expect(onProgress).not.toHaveBeenCalled();
});

it('lets a new install launch on a full disk', async () => {
  const { backup } = launchDevice(createTestDevice({ isDiskFull: true }));

  await expect(backup.restoreBackups()).resolves.toBeUndefined();
});

it('reports progress from 0 to 100', async () => {
  const { backup } = createReplacementDevice(await createDeviceWithFallback());
  const onProgress = jest.fn();

  await backup.restoreBackups(onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 50, 100]);
});

it('imports a snapshot only once', async () => {
  const target = await restoreToNewDevice(await createDeviceWithFallback());
  target.backup.restoreSummaries.removeItem(USER_ID);
  const relaunched = launchDevice(target);

  await relaunched.backup.restoreBackups();

  expect(getSummary(relaunched)).toBeUndefined();
});

it('keeps the groups that were added before a postponed restore', async () => {
  const target = createReplacementDevice(await createDeviceWithFallback());
  activateBackupAccount(target);
  target.actions.createGroup('New site');

  await target.backup.restoreBackups();

  expect(listGroups(openWorkspace(target))).toMatchObject([
    { name: 'Block A' },
    { name: 'New site' },
  ]);
});

it('adds its unsent edits to a record that synced before a postponed restore', async () => {
  const source = await createPremiumDevice();
  markAllSynced(source);
  const { id } = source.issue;
  const pulledEntry = openWorkspace(source).records.tables.issues.getEntry(id)!;
  await runSession(source, () =>
    source.actions.updateIssues([id], { title: 'Unsent title' }),
  );
  const target = createReplacementDevice(source);
  const { records } = openWorkspace(target);
  records.writeEntry('issues', pulledEntry);

  await target.backup.restoreBackups();

  expect(records.tables.issues.getEntry(id)).toMatchObject({
    record: { title: 'Unsent title' },
    syncState: 'dirty',
  });
});

it('keeps a setting that was changed before a postponed restore', async () => {
  const target = createReplacementDevice(await createDeviceWithFallback());
  target.stores.settings.update({ companyName: 'New name' });

  await target.backup.restoreBackups();

  expect(target.stores.settings.getState()).toMatchObject({
    companyName: 'New name',
    reminderTime: '07:30',
  });
});

it('restores the role in a shared group', async () => {
  const source = await createPremiumDevice();
  const { groupId } = source.project;
  convertToSharedGroup(source, groupId, 'editor');
  await runSession(source);

  const target = await restoreToNewDevice(source);

  expect(getRole(openWorkspace(target), groupId)).toBe('editor');
});

it('restores no sync cursor', async () => {
  const source = await createPremiumDevice();
  openWorkspace(source).storage.writeValue('syncCursors', {
    [source.project.groupId]: {},
  });
  await runSession(source);

  const target = await restoreToNewDevice(source);

  expect(openWorkspace(target).storage.listKeys()).not.toContain('syncCursors');
});

describe('two accounts on one device', () => {
  async function restoreTwoAccounts() {
    const source = await createDeviceWithFallback();
    activateBackupAccount(source, 'user0');
    source.controls.setState({ clockOffsetMs: DAY_MS });
    await runSession(source, () => {
      source.actions.createGroup('Second account');
      source.stores.settings.update({ companyName: 'Newer name' });
    });
    return restoreToNewDevice(source);
  }

  it('restores each into its own workspace', async () => {
    const { backup } = await restoreTwoAccounts();

    expect(backup.restoreSummaries.getState()).toMatchObject({
      [USER_ID]: { groupCount: 1, issueCount: 2 },
      user0: { groupCount: 1, issueCount: 0 },
    });
  });

  it('takes the settings from the newest snapshot', async () => {
    const { stores } = await restoreTwoAccounts();

    expect(stores.settings.getState().companyName).toBe('Newer name');
  });
});

it('puts a quarantined record back from the last snapshot', async () => {
  const source = await createDeviceWithFallback();
  source.adapters
    .openStorage(`workspace-${USER_ID}`)
    .set(`projects:${source.project.id}`, '{damaged');
  const device = launchDevice(source);

  await runSession(device);

  expect(listAllIssues(openWorkspace(device))).toHaveLength(2);
});
