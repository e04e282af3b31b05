import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { noop, range } from 'es-toolkit';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { purgeRecord } from 'src/services/purgeRecord';
import { createPhoto } from 'test/support/factories';
import {
  createMediaDevice,
  stopMediaServices,
  type MediaDevice,
} from 'test/support/mediaDevice';
import {
  activateAccount,
  convertToSharedGroup,
} from 'test/support/memberships';
import { waitUntil } from 'test/support/waitUntil';
import { TRANSFER_CONCURRENCY } from './transferQueue';

let device: MediaDevice;
let photoId: string;

function waitForDownloads(expectedCount: number) {
  return waitUntil(
    () => device.prepareImages.mock.calls.length === expectedCount,
  );
}

beforeEach(async () => {
  device = createMediaDevice();
  photoId = (await device.addRemotePhoto()).id;
});
afterEach(stopMediaServices);

describe('downloading ahead of use', () => {
  it('stores a missing original', async () => {
    device.start();
    await waitForDownloads(1);

    expect(readFileSync(device.getPath(photoId), 'utf8')).toBe(photoId);
  });

  it('counts a new record as not ready before its file is inspected', () => {
    device.start();

    device.actions.addPhoto(device.issue.id, createPhoto());

    expect(device.media.getTransferCounts(device.project.id).unavailable).toBe(
      1,
    );
  });

  it('starts when another device has uploaded the original', async () => {
    const remoteKey = device.getRemoteKey(photoId);
    device.actions.updatePhoto(photoId, { remoteKey: null });
    device.start();
    await device.waitForCount('unavailable', 1);

    device.actions.updatePhoto(photoId, { remoteKey });
    await waitForDownloads(1);

    expect(existsSync(device.getPath(photoId))).toBe(true);
  });

  it('starts when the issue arrives after its photo', async () => {
    const { records } = device.workspace;
    const issueEntry = records.tables.issues.getEntry(device.issue.id)!;
    await device.addRemotePhoto(addIssue(device, device.project.id).id);
    records.removeEntry('issues', device.issue.id);
    device.start();
    await waitForDownloads(1);

    records.writeEntry('issues', issueEntry);
    await waitForDownloads(2);

    expect(existsSync(device.getPath(photoId))).toBe(true);
  });

  it('runs again for a photo that was purged and pulled again', async () => {
    const { workspace } = device;
    const entry = workspace.records.tables.photos.getEntry(photoId)!;
    device.start();
    await waitForDownloads(1);
    await purgeRecord(device, workspace, { collection: 'photos', id: photoId });

    workspace.records.writeEntry('photos', entry);
    await waitForDownloads(2);

    expect(existsSync(device.getPath(photoId))).toBe(true);
  });

  it('continues for a lapsed owner', async () => {
    setCachedPremium(device, false);

    device.start();
    await waitForDownloads(1);

    expect(existsSync(device.getPath(photoId))).toBe(true);
  });

  it('stops for a lapsed member', async () => {
    convertToSharedGroup(device, device.project.groupId, 'editor');
    setCachedPremium(device, false);

    device.start();
    await device.waitForCount('pendingDownload', 1);

    expect(device.download).not.toHaveBeenCalled();
  });

  it('serves the project last opened before the others', async () => {
    await Promise.all(range(9).map(() => device.addRemotePhoto()));
    const project = addProject(device, { groupId: device.project.groupId });
    const photo = await device.addRemotePhoto(addIssue(device, project.id).id);
    device.workspace.metadata.update({ lastProjectId: project.id });

    device.start();
    await waitForDownloads(11);

    const index = device.download.mock.calls.flat().indexOf(photo.remoteKey);
    expect(index).toBeLessThanOrEqual(TRANSFER_CONCURRENCY);
  });

  it('checks no file of a known photo, at launch or after an edit', async () => {
    await Promise.all(range(9).map(() => device.addRemotePhoto()));
    device.controls.setState({ isOnline: false });
    const exists = jest.spyOn(device.adapters.files, 'exists');
    device.start();

    device.actions.renameGroup(device.project.groupId, 'Block B');
    device.actions.deletePhoto(photoId);
    await device.waitForCount('pendingDownload', 9);

    expect(exists).not.toHaveBeenCalled();
  });
});

describe('downloadAllOriginals', () => {
  it("stores the owner's originals without premium", async () => {
    setCachedPremium(device, false);

    await device.media.downloadAllOriginals();

    expect(existsSync(device.getPath(photoId))).toBe(true);
  });

  it("leaves out other people's groups", async () => {
    convertToSharedGroup(device, device.project.groupId, 'editor');

    await device.media.downloadAllOriginals();

    expect(device.download).not.toHaveBeenCalled();
  });

  it('rejects when a download fails', async () => {
    device.controls.setState({ mediaBehavior: 'failing' });

    await expect(device.media.downloadAllOriginals()).rejects.toMatchObject({
      code: 'download_failed',
    });
  });

  it('shares a download with the background queue', async () => {
    device.start();

    await device.media.downloadAllOriginals();
    await device.waitForCount('pendingDownload', 0);

    expect(device.download).toHaveBeenCalledTimes(1);
  });

  it("ignores a remoteKey that names another photo's original", async () => {
    const { remoteKey } = await device.addRemotePhoto();
    device.actions.updatePhoto(photoId, { remoteKey });

    await device.media.downloadAllOriginals();

    expect(readFileSync(device.getPath(photoId), 'utf8')).toBe(photoId);
  });

  it('keeps no file of a group that was purged during the download', async () => {
    const groupKey = {
      collection: 'groups',
      id: device.project.groupId,
    } as const;
    device.download.mockImplementationOnce(async remoteKey => {
      await purgeRecord(device, device.workspace, groupKey);
      return device.server.download(remoteKey);
    });

    await device.media.downloadAllOriginals();

    expect(existsSync(device.getPath(photoId))).toBe(false);
  });

  it('keeps no file when the account changes during the download', async () => {
    const { documentDirectory, cacheDirectory } = device.adapters.files;
    device.download.mockImplementationOnce(remoteKey => {
      activateAccount(device);
      return device.server.download(remoteKey);
    });

    await device.media.downloadAllOriginals().catch(noop);

    const imagePaths = [documentDirectory, cacheDirectory]
      .flatMap(directory =>
        readdirSync(directory, { recursive: true, encoding: 'utf8' }),
      )
      .filter(path => path.endsWith('.jpg'));
    expect(imagePaths).toEqual([]);
  });
});
