import fs from 'node:fs/promises';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { getRemoteKey } from 'src/domain/media';
import {
  getReducedDirectory,
  getReducedPath,
} from 'src/services/photos/photoPaths';
import { SIGNED_OUT_SESSION } from 'src/store/session';
import { createPhoto } from 'test/support/factories';
import {
  createMediaDevice,
  stopMediaServices,
  type MediaDevice,
} from 'test/support/mediaDevice';
import {
  activateAccount,
  convertToSharedGroup,
  markAllSynced,
} from 'test/support/memberships';
import { waitUntil } from 'test/support/waitUntil';

let device: MediaDevice;

beforeEach(() => {
  device = createMediaDevice();
});
afterEach(stopMediaServices);

it('uploads an original once its record has synced', async () => {
  device.start();
  const photo = await device.addLocalPhoto();

  markAllSynced(device);
  await waitUntil(() => device.getRemoteKey(photo.id));

  const path = await device.server.download(device.getRemoteKey(photo.id)!);
  expect(await fs.readFile(path, 'utf8')).toBe(photo.id);
});

it('uploads nothing before the record has synced', async () => {
  await device.addLocalPhoto();

  device.start();
  await device.waitForCount('pendingUpload', 1);

  expect(device.upload).not.toHaveBeenCalled();
});

describe.each<[string, (isBlocked: boolean) => void]>([
  ['offline', isBlocked => device.controls.setState({ isOnline: !isBlocked })],
  ['lapsed', isBlocked => setCachedPremium(device, !isBlocked)],
  [
    'a viewer',
    isBlocked =>
      convertToSharedGroup(
        device,
        device.project.groupId,
        isBlocked ? 'viewer' : 'editor',
      ),
  ],
  [
    'in a paused group',
    isBlocked =>
      device.workspace.metadata.update({
        pausedGroupIds: isBlocked ? [device.project.groupId] : [],
      }),
  ],
])('a user who is %s', (_description, setIsBlocked) => {
  beforeEach(async () => {
    await device.addSyncedPhoto();
    setIsBlocked(true);
    device.start();
    await device.waitForCount('pendingUpload', 1);
  });

  it('uploads nothing', () => {
    expect(device.upload).not.toHaveBeenCalled();
  });

  it('uploads when that ends', async () => {
    setIsBlocked(false);
    await device.waitForCount('pendingUpload', 0);

    expect(device.upload).toHaveBeenCalledTimes(1);
  });
});

it('never uploads a reduced copy', async () => {
  const { workspace } = device;
  const photo = await device.addSyncedPhoto();
  await fs.mkdir(getReducedDirectory(workspace));
  await fs.rename(
    device.getPath(photo.id),
    getReducedPath(workspace, photo.id),
  );

  device.start();
  await device.waitForCount('unavailable', 1);

  expect(device.upload).not.toHaveBeenCalled();
});

it('uploads a photo once when it is edited during the upload', async () => {
  const photo = await device.addSyncedPhoto();
  device.upload.mockImplementationOnce((...args) => {
    device.actions.updatePhoto(photo.id, { isAfter: true });
    return device.server.upload(...args);
  });

  device.start();
  await waitUntil(() => device.getRemoteKey(photo.id));

  expect(device.upload).toHaveBeenCalledTimes(1);
});

it('removes the upload of a photo that was deleted meanwhile', async () => {
  const photo = await device.addSyncedPhoto();
  const remove = jest.spyOn(device.adapters.mediaStore, 'remove');
  device.upload.mockImplementationOnce((...args) => {
    device.actions.deletePhoto(photo.id);
    return device.server.upload(...args);
  });

  device.start();
  await waitUntil(() => remove.mock.lastCall);

  expect(remove).toHaveBeenCalledWith(getRemoteKey(photo));
});

it('writes nothing to another account that shares the group', async () => {
  const photo = await device.addSyncedPhoto();
  const { tables } = device.workspace.records;
  device.upload.mockImplementationOnce(async () => {
    const { records } = activateAccount(device);
    for (const collection of [
      'groups',
      'projects',
      'issues',
      'photos',
    ] as const) {
      records.writeEntry(collection, tables[collection].listEntries()[0]);
    }
    convertToSharedGroup(device, photo.groupId, 'editor');
    return getRemoteKey(photo);
  });

  device.start();
  await device.waitForCount('unavailable', 1);

  const { records } = device.stores.workspaces.getActive();
  expect(records.tables.photos.getRecord(photo.id)?.remoteKey).toBeNull();
});

describe('countPendingUploads', () => {
  beforeEach(async () => {
    await device.addLocalPhoto();
    await device.addRemotePhoto();
    device.controls.setState({ isOnline: false });
    device.start();
    await device.waitForCount('pendingUpload', 1);
  });

  it('counts the originals that only this device has', () => {
    expect(device.media.countPendingUploads()).toBe(1);
  });

  it('leaves out the photos of a deleted group', async () => {
    device.actions.deleteGroup(device.project.groupId);
    await device.waitForCount('pendingDownload', 0);

    expect(device.media.countPendingUploads()).toBe(0);
  });

  it('is 0 in the local workspace', () => {
    device.stores.session.update(SIGNED_OUT_SESSION);
    const issue = addIssue(device, addProject(device).id);
    device.actions.addPhoto(issue.id, createPhoto());

    expect(device.media.countPendingUploads()).toBe(0);
  });
});
