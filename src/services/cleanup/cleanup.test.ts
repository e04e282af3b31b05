import { randomUUID } from 'node:crypto';
import { existsSync, utimesSync } from 'node:fs';
import { addIssue } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import { createDraftService } from 'src/services/drafts/draftService';
import {
  getDerivedPath,
  getOriginalPath,
} from 'src/services/photos/photoPaths';
import {
  activateBackupAccount,
  addInspection,
  createPremiumDevice,
  launchDevice,
  runSession,
  type BackupDevice,
} from 'test/support/backupDevice';
import { getDocumentPath } from 'test/support/platformBackup';
import { createTestDevice } from 'test/support/testDevice';
import { writeTestFile } from 'test/support/testFiles';

const ID = '0b6f1c9e-52a4-4c57-9d0e-7a3f8e21c4d5';

async function createFreeDevice() {
  const device = launchDevice(createTestDevice());
  const inspection = await addInspection(device);
  const workspace = device.stores.workspaces.getActive();
  const originalPath = getOriginalPath(workspace, inspection.photo.id);
  return { ...device, ...inspection, workspace, originalPath };
}

/** Launches the app on each of `days`. Returns the last active workspace. */
async function launchOnDays(device: BackupDevice, days: number[]) {
  for (const day of days) {
    device.controls.setState({ clockOffsetMs: day * DAY_MS });
    await runSession(launchDevice(device));
  }
  return launchDevice(device).stores.workspaces.getActive();
}

async function addDraftPhoto(
  device: Awaited<ReturnType<typeof createFreeDevice>>,
) {
  device.controls.setState({ queuedPicks: [{ paths: [device.originalPath] }] });
  const { photoIds } = await createDraftService(device).addPhotos(
    { projectId: device.project.id, issueId: randomUUID() },
    'camera',
  );
  return getOriginalPath(device.workspace, photoIds[0]);
}

describe('tombstones', () => {
  it.each([
    [29, true],
    [31, false],
  ])('after %i days, a deleted project is stored: %s', async (day, isKept) => {
    const device = await createFreeDevice();
    device.actions.deleteProject(device.project.id);

    const { records } = await launchOnDays(device, [day]);

    expect(records.tables.issues.listEntries().length > 0).toBe(isKept);
  });

  it('removes the markup draft of a purged photo', async () => {
    const device = await createFreeDevice();
    device.workspace.markupDrafts.setItem({ id: device.photo.id, markup: [] });
    device.actions.deleteProject(device.project.id);

    const { markupDrafts } = await launchOnDays(device, [31]);

    expect(markupDrafts.getState()).toEqual({});
  });

  it.each([
    ['dirty', 1],
    ['failed', 1],
    ['synced', 0],
  ] as const)(
    "in an account's workspace, a %s deletion leaves %i entries",
    async (syncState, entryCount) => {
      const device = await createPremiumDevice();
      const { tables, writeEntry } =
        device.stores.workspaces.getActive().records;
      device.actions.deleteProject(device.project.id);
      writeEntry('projects', {
        ...tables.projects.getEntry(device.project.id)!,
        syncState,
      });

      const { records } = await launchOnDays(device, [31]);

      expect(records.tables.projects.listEntries()).toHaveLength(entryCount);
    },
  );

  it("frees the space of a deleted project's photos on the same day", async () => {
    const device = await createFreeDevice();
    await launchOnDays(device, [0]);
    device.actions.deleteProject(device.project.id);

    await launchOnDays(device, [0]);

    expect(existsSync(device.originalPath)).toBe(false);
  });

  it("never frees a deleted issue's number", async () => {
    const device = await createFreeDevice();
    const lastIssue = addIssue(device, device.project.id);
    device.actions.deleteIssues([device.issue.id, lastIssue.id]);

    const { records } = await launchOnDays(device, [31]);

    expect(records.tables.issues.listEntries()).toHaveLength(1);
    expect(records.getNextIssueNumber(device.project.id)).toBe(3);
  });

  it('removes the photos of the tombstone that it keeps', async () => {
    const device = await createFreeDevice();
    device.actions.deleteIssues([device.issue.id]);

    await launchOnDays(device, [31]);

    expect(existsSync(device.originalPath)).toBe(false);
  });

  it('frees the saved photos of a deleted project that has a draft', async () => {
    const device = await createFreeDevice();
    await addDraftPhoto(device);
    device.actions.deleteProject(device.project.id);

    await launchOnDays(device, [0]);

    expect(existsSync(device.originalPath)).toBe(false);
  });

  it("keeps a draft's photo in a deleted project", async () => {
    const device = await createFreeDevice();
    const path = await addDraftPhoto(device);
    device.actions.deleteProject(device.project.id);

    await launchOnDays(device, [31, 60]);

    expect(existsSync(path)).toBe(true);
  });
});

describe('unreferenced files', () => {
  it.each([
    `workspaces/local/photos/${ID}.jpg`,
    `workspaces/local/reduced/${ID}.jpg`,
    `workspaces/local/derived/${ID}/a-thumbnail.jpg`,
    `workspaces/local/reports/${ID}/1.pdf`,
    `settings/logo-${ID}.png`,
  ])('removes %s a week after finding it', async relativePath => {
    const device = await createFreeDevice();
    const path = writeTestFile(getDocumentPath(device, relativePath));

    await launchOnDays(device, [0, 7]);

    expect(existsSync(path)).toBe(false);
  });

  it('keeps a file during the grace period, whatever its modification time', async () => {
    const device = await createFreeDevice();
    const path = writeTestFile(getOriginalPath(device.workspace, ID));
    utimesSync(path, 0, 0);

    await launchOnDays(device, [0, 6]);

    expect(existsSync(path)).toBe(true);
  });

  it('keeps the files of a saved photo and the logo', async () => {
    const device = await createFreeDevice();
    const paths = [
      device.originalPath,
      writeTestFile(
        getDerivedPath(device.workspace, device.photo, 'thumbnail'),
      ),
      getDocumentPath(device, device.logoUri),
    ];

    await launchOnDays(device, [0, 60]);

    expect(paths.filter(path => existsSync(path))).toEqual(paths);
  });

  it('removes an image that was derived from earlier marks', async () => {
    const device = await createFreeDevice();
    const path = writeTestFile(
      getDerivedPath(device.workspace, device.photo, 'flattened'),
    );
    device.actions.updatePhoto(device.photo.id, { markup: [] });

    await launchOnDays(device, [0, 7]);

    expect(existsSync(path)).toBe(false);
  });

  it("keeps a draft's photo", async () => {
    const device = await createFreeDevice();
    const path = await addDraftPhoto(device);

    await launchOnDays(device, [0, 60]);

    expect(existsSync(path)).toBe(true);
  });

  it("keeps a quarantined record's photo", async () => {
    const device = await createFreeDevice();
    device.adapters
      .openStorage('workspace-local')
      .set(`photos:${device.photo.id}`, '{damaged');

    await launchOnDays(device, [0, 60]);

    expect(existsSync(device.originalPath)).toBe(true);
  });

  it('keeps the logo of quarantined settings', async () => {
    const device = await createFreeDevice();
    device.adapters
      .openStorage('settings')
      .set('settings', `{"logoUri":"${device.logoUri}",`);

    await launchOnDays(device, [0, 60]);

    expect(existsSync(getDocumentPath(device, device.logoUri))).toBe(true);
  });

  it('keeps a file that a workspace move copied before its record', async () => {
    const device = await createFreeDevice();
    activateBackupAccount(device);
    const path = writeTestFile(
      getOriginalPath(device.stores.workspaces.getActive(), device.photo.id),
    );

    await launchOnDays(device, [0, 60]);

    expect(existsSync(path)).toBe(true);
  });
});

describe('temporary files', () => {
  it.each([
    [`cache/${ID}.JPEG`, 2, false],
    [`cache/PDF_${ID}42.pdf`, 2, false],
    ['documents/staging/incomplete', 2, false],
    [`cache/${ID}.jpg`, 0, true],
    [`cache/picker/${ID}.jpg`, 2, true],
    [`cache/rn_image_picker_lib_temp_${ID}.jpg`, 2, true],
    [`cache/reports/${ID}/1.pdf`, 2, true],
    ['cache/http-cache/journal', 2, true],
  ])('%s after %i days exists: %s', async (relativePath, day, isKept) => {
    const device = launchDevice(createTestDevice());
    const path = writeTestFile(`${device.rootDirectory}/${relativePath}`);

    await launchOnDays(device, [day]);

    expect(existsSync(path)).toBe(isKept);
  });
});
