import { DAY_MS } from 'src/domain/durations';
import { getRole, listAllIssues, listGroups } from 'src/store/queries';
import {
  activateBackupAccount,
  createPremiumDevice,
  createReplacementDevice,
  launchDevice,
  restoreToNewDevice,
  runSession,
  USER_ID,
} from 'test/support/backupDevice';
import {
  createDeviceWithFallback,
  getSummary,
  openWorkspace,
} from 'test/support/backupRestore';
import { convertToSharedGroup, markAllSynced } from 'test/support/memberships';
import { createTestDevice } from 'test/support/testDevice';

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
