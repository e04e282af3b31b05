import fs from 'node:fs/promises';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { createMediaService } from 'src/services/media/mediaService';
import { getOriginalPath } from 'src/services/photos/photoPaths';
import { createServiceContext } from 'src/services/serviceContext';
import type { Unsubscribe } from 'src/types/common';
import type { TransferStatus } from 'src/types/media';
import { createPhoto } from './factories';
import { createFakeServiceAdapters } from './fakeServiceAdapters';
import { activateAccount, markAllSynced } from './memberships';
import { createTestDevice } from './testDevice';
import { writeTestFile } from './testFiles';
import { waitUntil } from './waitUntil';

const runningServices: Unsubscribe[] = [];

/** Pass it to `afterEach`. */
export function stopMediaServices() {
  runningServices.splice(0).forEach(stopService => stopService());
}

/** A premium account's device with one issue. Its media service is stopped. */
export function createMediaDevice() {
  const device = createTestDevice();
  const adapters = createFakeServiceAdapters(device);
  const server = { ...adapters.mediaStore };
  const context = createServiceContext(adapters);
  const workspace = activateAccount(context);
  const project = addProject(context);
  const issue = addIssue(context, project.id);
  const media = createMediaService(context);
  const getPath = (photoId: string) => getOriginalPath(workspace, photoId);

  /** The original's content is the photo's id. */
  async function addLocalPhoto(issueId = issue.id) {
    const content = createPhoto();
    writeTestFile(getPath(content.id), content.id);
    return context.actions.addPhoto(issueId, content);
  }

  return {
    ...device,
    ...context,
    workspace,
    project,
    issue,
    media,
    server,
    getPath,
    addLocalPhoto,
    upload: jest.spyOn(adapters.mediaStore, 'upload'),
    download: jest.spyOn(adapters.mediaStore, 'download'),
    prepareImages: jest
      .spyOn(context.photos, 'prepareImages')
      .mockReturnValue(),
    async addSyncedPhoto() {
      const photo = await addLocalPhoto();
      markAllSynced(context);
      return photo;
    },
    /** Adds a photo whose original is only on the server. */
    async addRemotePhoto(issueId?: string) {
      const photo = await addLocalPhoto(issueId);
      const remoteKey = await server.upload(getPath(photo.id), photo);
      await fs.rm(getPath(photo.id));
      context.actions.updatePhoto(photo.id, { remoteKey });
      markAllSynced(context);
      return { ...photo, remoteKey };
    },
    start() {
      runningServices.push(media.start());
    },
    /** Returns the media service of the relaunched app. */
    relaunch() {
      stopMediaServices();
      const relaunchedMedia = createMediaService(
        createServiceContext(adapters),
      );
      runningServices.push(relaunchedMedia.start());
      return relaunchedMedia;
    },
    getRemoteKey: (photoId: string) =>
      workspace.records.tables.photos.getRecord(photoId)?.remoteKey,
    waitForCount: (status: TransferStatus, expectedCount: number) =>
      waitUntil(
        () => media.getTransferCounts(project.id)[status] === expectedCount,
      ),
  };
}

export type MediaDevice = ReturnType<typeof createMediaDevice>;
