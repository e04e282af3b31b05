import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createTestAccount, setServerPremium } from 'dev/accounts/testAccounts';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { createFakeMediaStore } from 'dev/standIns/fakeMediaStore';
import { BACKUP_EXCLUSION_FILE_NAME } from 'dev/standIns/nodeFileSystem';
import { createSharingGateway } from 'src/adapters/firebase/sharingGateway';
import { createSyncGateway } from 'src/adapters/firebase/syncGateway';
import { addDays } from 'src/domain/dates';
import { getBackupDirectory } from 'src/services/backup/backupPaths';
import { createServices, startServices } from 'src/services/createServices';
import {
  collectReportContent,
  getDefaultReportOptions,
} from 'src/services/report/reportContent';
import { getGroup, getIssue, getRole } from 'src/store/queries';
import {
  closeClients,
  createSignedInClient,
} from 'test/firebase/support/testClients';
import { createFakeServiceAdapters } from 'test/support/fakeServiceAdapters';
import { activateAccount } from 'test/support/memberships';
import {
  createTemporaryDirectory,
  createTestDevice,
} from 'test/support/testDevice';
import { waitUntil } from 'test/support/waitUntil';

const mediaDirectory = createTemporaryDirectory();
const stopFunctions: (() => Promise<void>)[] = [];

/** Runs every service of a new premium account. */
async function launchApp() {
  const account = await createTestAccount({ isPremium: true });
  const client = await createSignedInClient(account);
  const device = createTestDevice({ notificationPermission: 'granted' });
  const services = createServices({
    ...createFakeServiceAdapters(device),
    syncGateway: createSyncGateway(client),
    sharingGateway: createSharingGateway(client),
    mediaStore: createFakeMediaStore(
      device.adapters.files,
      mediaDirectory,
      device.controls,
    ),
  });
  const workspace = activateAccount(services, { userId: account.userId });
  const stopServices = startServices(services);
  stopFunctions.push(async () => {
    stopServices();
    await services.backup.waitUntilIdle();
  });
  return { ...services, workspace, email: account.email };
}

type App = Awaited<ReturnType<typeof launchApp>>;

let owner: App;
let issue: ReturnType<typeof addIssue>;
let photoId: string;

beforeAll(async () => {
  owner = await launchApp();
  const dueDate = addDays(owner.stores.time.getState().today, 2);
  issue = addIssue(owner, addProject(owner).id, { dueDate });
  photoId = (await addPhoto(owner, issue.id)).id;
  const { photos } = owner.workspace.records.tables;
  await waitUntil(() => photos.getRecord(photoId)?.remoteKey, 90_000);
  await owner.sync.syncNow();
});

afterAll(async () => {
  await Promise.all(stopFunctions.map(stopApp => stopApp()));
  await closeClients();
});

async function joinGroup(member: App) {
  const { email, photos, sharing, workspace } = member;
  await owner.sharing.inviteMember(issue.groupId, { email, role: 'viewer' });
  await sharing.acceptInvitation(issue.groupId);
  await waitUntil(() => photos.getSourcePath(workspace, photoId));
  await member.sync.syncNow();
  await photos.waitForPreparedImages();
}

async function launchMember() {
  const member = await launchApp();
  await joinGroup(member);
  return member;
}

async function removeMember({ workspace, sync }: App) {
  await owner.sharing.removeMember({
    groupId: issue.groupId,
    userId: workspace.id,
  });
  await sync.syncNow();
}

async function shareReport({ reports, stores, workspace }: App) {
  const options = getDefaultReportOptions(stores.settings.getState(), {
    projectId: issue.projectId,
    filter: { kind: 'all' },
    searchText: '',
  });
  const content = collectReportContent(workspace, options, '2027-01-08')!;
  const [report] = await reports.buildReports([content]);
  await reports.shareReport(report, report.parts);
}

function listFilePaths(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => !path.endsWith(BACKUP_EXCLUSION_FILE_NAME))
    .map(path => `${directory}/${path}`)
    .filter(path => statSync(path).isFile());
}

function listEntries({ workspace }: App) {
  return Object.values(workspace.records.tables).flatMap<object>(table =>
    table.listEntries(),
  );
}

describe("removal deletes from the member's device", () => {
  it("the group's records", async () => {
    const member = await launchMember();

    await removeMember(member);

    expect(listEntries(member)).toEqual([]);
  });

  it('its photos and sent reports', async () => {
    const member = await launchMember();
    await shareReport(member);
    expect(listFilePaths(member.workspace.directory).join()).toContain('.pdf');

    await removeMember(member);

    expect(listFilePaths(member.workspace.directory)).toEqual([]);
  });

  it('its reminders', async () => {
    const member = await launchMember();
    const { listPending } = member.adapters.reminders;
    await waitUntil(async () => (await listPending()).length === 1);

    await removeMember(member);
    await waitUntil(async () => (await listPending()).length !== 1);

    expect(await listPending()).toEqual([]);
  });

  it('its records and photo copies in the next backup', async () => {
    const member = await launchMember();
    const directory = getBackupDirectory(
      member.adapters.files,
      member.workspace.id,
    );
    const listGroupFiles = () =>
      listFilePaths(directory).filter(
        path =>
          path.includes(photoId) || readFileSync(path).includes(issue.title),
      );
    await member.backup.prepareBackup();
    expect(listGroupFiles()).toHaveLength(2);

    await removeMember(member);
    await member.backup.prepareBackup();

    expect(listGroupFiles()).toEqual([]);
  });
});

it('deletes the group from the device of a lapsed member who leaves', async () => {
  const member = await launchMember();
  await setServerPremium(member.workspace.id, false);
  setCachedPremium(member, false);

  await member.sharing.leaveGroup(issue.groupId);
  await waitUntil(() => !getGroup(member.workspace, issue.groupId));

  expect(listEntries(member)).toEqual([]);
});

it('restores the group when a removed member joins again', async () => {
  const member = await launchMember();
  await removeMember(member);

  await joinGroup(member);

  expect(getIssue(member.workspace, issue.id)?.title).toBe(issue.title);
});

it("applies a new role on the member's device", async () => {
  const { workspace, sync } = await launchMember();
  const { groupId } = issue;

  await owner.sharing.changeMemberRole(
    { groupId, userId: workspace.id },
    'editor',
  );
  await sync.syncNow();

  expect(getRole(workspace, groupId)).toBe('editor');
});
