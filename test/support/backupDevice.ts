import { randomUUID } from 'node:crypto';
import { keyBy, mapValues } from 'es-toolkit';
import sharp from 'sharp';
import {
  addAssignee,
  addIssue,
  addProject,
  CENTER_CIRCLE,
} from 'dev/sampleData/builders';
import { createBackupService } from 'src/services/backup/backupService';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import {
  createServiceContext,
  type ServiceContext,
} from 'src/services/serviceContext';
import type { Workspace } from 'src/store/workspace';
import type { PhotoContent, RecordEntry, BaseRecord } from 'src/types/records';
import { activateAccount } from './memberships';
import {
  copyBackupSet,
  getDocumentPath,
  getSetPlatform,
  type BackupSetName,
} from './platformBackup';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './testDevice';
import { writeTestFile } from './testFiles';

export const USER_ID = 'user1';

/** Loads the stores and the backup service. A second call is a relaunch. */
export function launchDevice({
  rootDirectory,
  controls,
  adapters,
}: TestDevice) {
  const context = createServiceContext(adapters);
  const backup = createBackupService(context);
  return { rootDirectory, controls, ...context, backup };
}

export type BackupDevice = ReturnType<typeof launchDevice>;

/** Like activateAccount, with the same default account on every device. */
export function activateBackupAccount(
  context: ServiceContext,
  userId = USER_ID,
) {
  activateAccount(context, { userId });
}

function createPlainImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Adds a marked photo whose original is `jpeg`, without resizing it. */
export function addStoredPhoto(
  { actions, stores }: ServiceContext,
  issueId: string,
  jpeg: Buffer,
  overrides: Partial<PhotoContent> = {},
) {
  const id = randomUUID();
  writeTestFile(getOriginalPath(stores.workspaces.getActive(), id), jpeg);
  return actions.addPhoto(issueId, {
    id,
    createdAt: Date.now(),
    width: 1000,
    height: 750,
    markup: CENTER_CIRCLE,
    isAfter: false,
    ...overrides,
  });
}

/** Stores one record of every kind, changed settings and a logo. */
export async function addInspection(context: ServiceContext) {
  const project = addProject(context);
  const assignee = addAssignee(context, project.groupId);
  const issue = addIssue(context, project.id, {
    description: 'Façade “north”\nsecond line 🏠',
    assigneeId: assignee.id,
  });
  const jpeg = await createPlainImage(1000, 750).jpeg().toBuffer();
  const photo = addStoredPhoto(context, issue.id, jpeg);
  const logoUri = `settings/logo-${randomUUID()}.png`;
  writeTestFile(
    `${context.adapters.files.documentDirectory}/${logoUri}`,
    await createPlainImage(16, 16).png().toBuffer(),
  );
  context.stores.settings.update({
    logoUri,
    companyName: 'Northgate Surveys',
    reminderTime: '07:30',
  });
  return { project, assignee, issue, photo, jpeg, logoUri };
}

/** A premium account's device that holds an inspection and no backup yet. */
export async function createPremiumDevice(options?: TestDeviceOptions) {
  const device = launchDevice(createTestDevice(options));
  activateBackupAccount(device);
  return { ...device, ...(await addInspection(device)) };
}

/** A new device, under another root path, that the system has set up. */
export function createReplacementDevice(
  source: { rootDirectory: string },
  setName: BackupSetName = 'iCloud',
) {
  const device = createTestDevice({ platform: getSetPlatform(setName) });
  copyBackupSet(source, device, setName);
  return launchDevice(device);
}

export async function restoreToNewDevice(
  ...args: Parameters<typeof createReplacementDevice>
) {
  const device = createReplacementDevice(...args);
  await device.backup.restoreBackups();
  return device;
}

/** Starts the backup service, calls `runInForeground`, and leaves the app. */
export async function runSession(
  { backup, controls }: BackupDevice,
  runInForeground: () => unknown = () => {},
) {
  const stop = backup.start();
  await backup.waitUntilIdle();
  await runInForeground();
  controls.setState({ isForeground: false });
  await backup.waitUntilIdle();
  stop();
  controls.setState({ isForeground: true });
}

export function readEntries({ records }: Workspace) {
  return mapValues(records.tables, table =>
    keyBy<RecordEntry<BaseRecord>, string>(
      table.listEntries(),
      entry => entry.record.id,
    ),
  );
}

export function getSnapshotFilePath(
  device: { rootDirectory: string },
  sequence: number,
  workspaceId = USER_ID,
) {
  return getDocumentPath(
    device,
    `backup/${workspaceId}/snapshot-${sequence}.jsonl`,
  );
}
