import { StorageFullError } from 'src/domain/errors';
import type { DeviceAdapters } from 'src/types/device';
import { waitUntilProcessingResumes, type Controls } from './controls';

/** The adapters that do real work: on disk, in sharp and in Chromium. */
export type DiskAdapters = Pick<
  DeviceAdapters,
  'files' | 'openStorage' | 'imageResizer' | 'imageFlattener' | 'pdfConverter'
>;

/** Makes `adapters` fail or wait as the controls demand. */
export function addSimulatedFaults(
  adapters: DiskAdapters,
  controls: Controls,
): DiskAdapters {
  const { files, imageResizer, imageFlattener, pdfConverter } = adapters;

  function assertFreeSpace(): void {
    if (controls.getState().isDiskFull) {
      throw new StorageFullError('isDiskFull=true');
    }
  }

  function guardWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Promise<Result>,
  ): typeof write {
    return async (...args) => {
      assertFreeSpace();
      return write(...args);
    };
  }

  function guardProcessing<Args extends unknown[], Result>(
    process: (...args: Args) => Promise<Result>,
    failureControl?: 'isFlattenFailing' | 'isPdfFailing',
  ): typeof process {
    return guardWrite(async (...args) => {
      await waitUntilProcessingResumes(controls);
      if (failureControl && controls.getState()[failureControl]) {
        throw new Error(`${failureControl}=true`);
      }
      return process(...args);
    });
  }

  return {
    files: {
      ...files,
      writeFile: guardWrite(files.writeFile),
      writeBytes: guardWrite(files.writeBytes),
      appendFile: guardWrite(files.appendFile),
      copyFile: guardWrite(files.copyFile),
      getFreeByteCount: async () =>
        controls.getState().isDiskFull ? 0 : files.getFreeByteCount(),
    },
    openStorage(storageId) {
      const storage = adapters.openStorage(storageId);
      return {
        ...storage,
        set(key, value) {
          assertFreeSpace();
          storage.set(key, value);
        },
      };
    },
    imageResizer: { resizeImage: guardProcessing(imageResizer.resizeImage) },
    imageFlattener: {
      flattenImage: guardProcessing(
        imageFlattener.flattenImage,
        'isFlattenFailing',
      ),
    },
    pdfConverter: {
      convertHtml: guardProcessing(pdfConverter.convertHtml, 'isPdfFailing'),
    },
  };
}
