import { cpSync } from 'node:fs';
import { pickBy } from 'es-toolkit';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { Workspace } from 'src/store/workspace';
import sampleStore from 'test/samples/format1/store.json';
import { launchDevice, USER_ID } from 'test/support/backupDevice';
import { getDocumentPath } from 'test/support/platformBackup';
import { createTestDevice } from 'test/support/testDevice';

// The samples stand for data on users' phones. A change that fails these tests
// needs a migration, not new samples.

const SAMPLE_SETTINGS = sampleStore.settings.settings;

function getSampleItems(prefixes: string[]) {
  return pickBy(sampleStore[`workspace-${USER_ID}`], (_, key) =>
    prefixes.includes(key.split(':')[0]),
  );
}

function getLoadedEntries({ records }: Workspace) {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap(name =>
      records.tables[name]
        .listEntries()
        .map(entry => [`${name}:${entry.record.id}`, entry]),
    ),
  );
}

function openSampleStore() {
  const device = createTestDevice();
  for (const [storageId, values] of Object.entries(sampleStore)) {
    const storage = device.adapters.openStorage(storageId);
    for (const [key, value] of Object.entries(values)) {
      storage.set(key, JSON.stringify(value));
    }
  }
  return launchDevice(device);
}

async function restoreSampleSnapshot() {
  const device = launchDevice(createTestDevice());
  cpSync('test/samples/format1/backup', getDocumentPath(device, 'backup'), {
    recursive: true,
  });
  await device.backup.restoreBackups();
  return device;
}

describe.each([
  ['store', openSampleStore],
  ['snapshot', restoreSampleSnapshot],
])('a format 1 %s', (_, openSample) => {
  it('yields every entry', async () => {
    const { workspaces } = (await openSample()).stores;

    expect(getLoadedEntries(workspaces.openWorkspace(USER_ID))).toEqual(
      getSampleItems([...COLLECTION_NAMES]),
    );
  });

  it('yields the membership', async () => {
    const { workspaces } = (await openSample()).stores;

    const { memberships } = workspaces.openWorkspace(USER_ID);
    expect(Object.values(memberships.getState())).toEqual(
      Object.values(getSampleItems(['memberships'])),
    );
  });

  it('yields the settings', async () => {
    const { settings } = (await openSample()).stores;

    expect(settings.getState()).toMatchObject(SAMPLE_SETTINGS);
  });
});

it('quarantines nothing in a format 1 store', () => {
  const { adapters } = openSampleStore();

  const keys = Object.keys(sampleStore).flatMap(storageId =>
    adapters.openStorage(storageId).getAllKeys(),
  );
  expect(keys).toEqual(Object.values(sampleStore).flatMap(Object.keys));
});

it('finds a format 1 snapshot intact, with its reduced photo', async () => {
  const { backup } = await restoreSampleSnapshot();

  expect(backup.restoreSummaries.getState()[USER_ID]).toMatchObject({
    integrity: 'intact',
    issueCount: 2,
    photoCounts: { reduced: 1, missing: 0 },
  });
});
