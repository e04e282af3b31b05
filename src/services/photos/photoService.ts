import PQueue from 'p-queue';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { runInBackground } from 'src/services/runInBackground';
import type { Stores } from 'src/store/createStores';
import type { ReadonlyStore } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { DeviceAdapters, ResizeOptions } from 'src/types/device';
import type { PhotoContent } from 'src/types/records';
import type { PhotoSize } from 'src/types/settings';
import { createDerivedImages, type DerivedImages } from './derivedImages';
import {
  getDerivedDirectory,
  getDerivedNamePrefix,
  getOriginalPath,
  getOriginalsDirectory,
  getReducedPath,
} from './photoPaths';
import { resizeUserImage } from './resizeUserImage';

const ORIGINAL_OPTIONS: ResizeOptions = {
  maxLongEdge: 2048,
  quality: 80,
  format: 'jpeg',
};

export const REPORT_VARIANTS = {
  small: 'reportSmall',
  large: 'reportLarge',
} as const satisfies Record<PhotoSize, string>;

export interface PhotoService extends DerivedImages {
  /** The photo whose original arrived last; images reload when it changes. */
  arrivals: ReadonlyStore<{ photoId: string | null }>;
  /** Stores a resized copy of `sourcePath`, which the caller still owns. */
  importPhoto(workspace: Workspace, sourcePath: string): Promise<PhotoContent>;
  /** Moves `path` in as the original, replacing a reduced copy. */
  addOriginal(
    workspace: Workspace,
    photoId: string,
    path: string,
  ): Promise<void>;
  /**
   * In the background, builds the thumbnail and the report copy of a saved
   * photo, and removes the files that were derived from its earlier marks.
   */
  prepareImages(workspace: Workspace, photoId: string): void;
  waitForPreparedImages(): Promise<void>;
  removePhotoFiles(workspace: Workspace, photoId: string): Promise<void>;
}

export function createPhotoService(
  adapters: DeviceAdapters,
  stores: Stores,
): PhotoService {
  const { files, clock } = adapters;
  const derivedImages = createDerivedImages(adapters);
  const arrivals = createStore<{ photoId: string | null }>(() => ({
    photoId: null,
  }));
  // One photo at a time, so that an image on screen never waits behind many.
  const preparationQueue = new PQueue({ concurrency: 1 });

  async function moveOriginal(
    workspace: Workspace,
    photoId: string,
    path: string,
  ): Promise<void> {
    await files.createDirectory(getOriginalsDirectory(workspace));
    await files.moveFile(path, getOriginalPath(workspace, photoId));
  }

  async function removeCopies(
    workspace: Workspace,
    photoId: string,
  ): Promise<void> {
    await files.removePath(getDerivedDirectory(workspace, photoId));
    await files.removePath(getReducedPath(workspace, photoId));
  }

  async function buildCurrentImages(
    workspace: Workspace,
    photoId: string,
  ): Promise<void> {
    const photo = workspace.records.tables.photos.getRecord(photoId);
    if (!photo) {
      return;
    }
    const directory = getDerivedDirectory(workspace, photoId);
    for (const file of await files.listDirectory(directory)) {
      if (!file.name.startsWith(getDerivedNamePrefix(photo))) {
        await files.removePath(file.path);
      }
    }
    const reportVariant = REPORT_VARIANTS[stores.settings.getState().photoSize];
    await derivedImages.getImagePath(workspace, photo, 'thumbnail');
    await derivedImages.getImagePath(workspace, photo, reportVariant);
  }

  return {
    ...derivedImages,
    arrivals,
    async importPhoto(workspace, sourcePath) {
      const id = createUuid();
      const createdAt = clock.now();
      const { path, width, height } = await resizeUserImage(
        adapters,
        sourcePath,
        ORIGINAL_OPTIONS,
      );
      await moveOriginal(workspace, id, path);
      return { id, createdAt, width, height, markup: [], isAfter: false };
    },
    async addOriginal(workspace, photoId, path) {
      await moveOriginal(workspace, photoId, path);
      await removeCopies(workspace, photoId);
      arrivals.setState({ photoId });
    },
    prepareImages: (workspace, photoId) =>
      runInBackground(`prepareImages photoId=${photoId}`, () =>
        preparationQueue.add(() => buildCurrentImages(workspace, photoId)),
      ),
    waitForPreparedImages: () => preparationQueue.onIdle(),
    async removePhotoFiles(workspace, photoId) {
      await removeCopies(workspace, photoId);
      await files.removePath(getOriginalPath(workspace, photoId));
    },
  };
}
