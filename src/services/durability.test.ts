import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addIssue } from 'dev/sampleData/builders';
import {
  getIssue,
  getPhoto,
  listAllIssues,
  listPhotos,
} from 'src/store/queries';
import type { Mark } from 'src/types/markup';
import {
  addInspection,
  createPremiumDevice,
  createReplacementDevice,
  launchDevice,
  readEntries,
  restoreToNewDevice,
  USER_ID,
} from 'test/support/backupDevice';
import { FAULT_KINDS, runWithEachFault } from 'test/support/faultInjection';
import { getDocumentPath, readBackupSet } from 'test/support/platformBackup';
import type { TestDevice } from 'test/support/testDevice';
import { writeTestFile } from 'test/support/testFiles';
import { createDraftService } from './drafts/draftService';

const SET_NAME = 'Android 12 cloud';
const ARROW: Mark[] = [
  {
    tool: 'arrow',
    color: 'blue',
    points: [
      { x: 0.1, y: 0.1 },
      { x: 0.5, y: 0.5 },
    ],
  },
];

function launchApp(device: TestDevice) {
  const app = launchDevice(device);
  const getWorkspace = () => app.stores.workspaces.openWorkspace(USER_ID);
  return { ...app, getWorkspace, drafts: createDraftService(app) };
}

/** Nothing is quarantined, and every visible photo can be drawn. */
async function expectReadableData(device: TestDevice) {
  const { photos, getWorkspace } = launchApp(device);
  const workspace = getWorkspace();
  expect(workspace.storage.listQuarantinedValues()).toEqual([]);
  for (const issue of listAllIssues(workspace)) {
    for (const photo of listPhotos(workspace, issue.id)) {
      expect(
        await photos.getImagePath(workspace, photo, 'flattened'),
      ).not.toBeNull();
    }
  }
}

beforeAll(() => {
  // Background tasks log the injected faults.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(FAULT_KINDS)('a %s at each write', kind => {
  it('of saving an issue loses neither its text nor its photo', async () => {
    const source = await createPremiumDevice();
    const target = { projectId: source.project.id, issueId: randomUUID() };
    const { drafts } = launchApp(source);
    const paths = [
      writeTestFile(`${source.rootDirectory}/camera.jpg`, source.jpeg),
    ];
    source.controls.setState({ queuedPicks: [{ paths }] });
    drafts.changeFields(target, { title: 'Leak' });
    await drafts.addPhotos(target, 'camera');

    const runs = await runWithEachFault(
      source,
      kind,
      async (device, confirm) => {
        const app = launchApp(device);
        await app.drafts.saveIssue(target);
        confirm();
        await app.photos.waitForPreparedImages();
      },
    );

    for (const { device, isConfirmed } of runs) {
      const app = launchApp(device);
      if (!isConfirmed) {
        await app.drafts.saveIssue(target);
        await app.photos.waitForPreparedImages();
      }
      expect(listAllIssues(app.getWorkspace())).toMatchObject([
        { number: 1 },
        { number: 2, title: 'Leak' },
      ]);
      expect(listPhotos(app.getWorkspace(), target.issueId)).toHaveLength(1);
      await expectReadableData(device);
    }
  });

  it('of saving markup leaves the new marks, or the old if unconfirmed', async () => {
    const source = await createPremiumDevice();
    const params = { issueId: source.issue.id, photoId: source.photo.id };

    const runs = await runWithEachFault(
      source,
      kind,
      async (device, confirm) => {
        const app = launchApp(device);
        await app.drafts.saveMarkup(params, ARROW);
        confirm();
        await app.photos.waitForPreparedImages();
      },
    );

    for (const { device, isConfirmed } of runs) {
      const photo = getPhoto(launchApp(device).getWorkspace(), params.photoId);
      expect(
        isConfirmed ? [ARROW] : [ARROW, source.photo.markup],
      ).toContainEqual(photo?.markup);
      await expectReadableData(device);
    }
  });

  it('of deleting a project deletes all of it or none', async () => {
    const source = await createPremiumDevice();
    const otherInspection = await addInspection(source);

    const runs = await runWithEachFault(
      source,
      kind,
      async (device, confirm) => {
        launchApp(device).actions.deleteProject(source.project.id);
        confirm();
      },
    );

    for (const { device, isConfirmed } of runs) {
      const workspace = launchApp(device).getWorkspace();
      expect(getPhoto(workspace, source.photo.id)).toEqual(
        isConfirmed ? undefined : source.photo,
      );
      expect(getIssue(workspace, otherInspection.issue.id)).toEqual(
        otherInspection.issue,
      );
      await expectReadableData(device);
    }
  });

  it('of a snapshot leaves the new backup, or the last if unconfirmed', async () => {
    const source = await createPremiumDevice({ platform: 'android' });
    const workspace = source.stores.workspaces.getActive();
    await source.backup.prepareBackup();
    addIssue(source, source.project.id);
    await source.backup.prepareBackup();
    const lastEntries = readEntries(workspace);
    await addInspection(source);
    const newEntries = readEntries(workspace);

    const runs = await runWithEachFault(
      source,
      kind,
      async (device, confirm) => {
        const { backup } = launchApp(device);
        backup.backupInfos.subscribe(confirm);
        await backup.prepareBackup();
      },
    );

    for (const { device, isConfirmed } of runs) {
      const { stores, backup } = await restoreToNewDevice(device, SET_NAME);
      const summary = backup.restoreSummaries.getState()[USER_ID];
      expect(
        isConfirmed ? [newEntries] : [newEntries, lastEntries],
      ).toContainEqual(readEntries(stores.workspaces.openWorkspace(USER_ID)));
      expect(summary.photoCounts.reduced).toBeGreaterThanOrEqual(
        isConfirmed ? 2 : 1,
      );
      expect(stores.settings.getState().logoUri).not.toBeNull();
    }
  });

  it('of a restore lets the next launch restore everything', async () => {
    const source = await createPremiumDevice({ platform: 'android' });
    await source.backup.prepareBackup();
    const replacement = createReplacementDevice(source, SET_NAME);

    const runs = await runWithEachFault(replacement, kind, async device =>
      launchApp(device).backup.restoreBackups(),
    );

    for (const { device } of runs) {
      const app = launchApp(device);
      await app.backup.restoreBackups();
      expect(readEntries(app.getWorkspace())).toEqual(
        readEntries(source.stores.workspaces.getActive()),
      );
      expect(app.stores.settings.getState()).toEqual(
        source.stores.settings.getState(),
      );
      expect(readFileSync(getDocumentPath(device, source.logoUri))).toEqual(
        readFileSync(getDocumentPath(source, source.logoUri)),
      );
      expect(readBackupSet(device, SET_NAME)).toBe(
        readBackupSet(source, SET_NAME),
      );
      await expectReadableData(device);
    }
  });
});
