import { delay } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getRemoteKey } from 'src/domain/media';
import type { FileSystem } from 'src/types/device';
import type { MediaStore } from 'src/types/media';
import type { Controls } from './controls';

const SLOW_TRANSFER_MS = 5000;

/** Devices that are given the same `mediaDirectory` share their originals. */
export function createFakeMediaStore(
  files: FileSystem,
  mediaDirectory: string,
  controls: Controls,
): MediaStore {
  const getPath = (remoteKey: string): string =>
    `${mediaDirectory}/${remoteKey}.jpg`;

  async function simulateRequest(): Promise<void> {
    if (controls.getState().mediaBehavior === 'slow') {
      await delay(SLOW_TRANSFER_MS);
    }
    const { isOnline, mediaBehavior } = controls.getState();
    if (!isOnline || mediaBehavior === 'failing') {
      throw new Error(`isOnline=${isOnline} mediaBehavior=${mediaBehavior}`);
    }
  }

  async function createTemporaryCopy(sourcePath: string): Promise<string> {
    const path = `${files.cacheDirectory}/${createUuid()}.jpg`;
    await files.copyFile(sourcePath, path);
    return path;
  }

  return {
    async upload(localPath, photo) {
      await simulateRequest();
      const remoteKey = getRemoteKey(photo);
      const path = getPath(remoteKey);
      if (!(await files.exists(path))) {
        await files.createDirectory(mediaDirectory);
        await files.moveFile(await createTemporaryCopy(localPath), path);
      }
      return remoteKey;
    },
    async download(remoteKey) {
      await simulateRequest();
      return createTemporaryCopy(getPath(remoteKey));
    },
    async remove(remoteKey) {
      await simulateRequest();
      await files.removePath(getPath(remoteKey));
    },
  };
}
