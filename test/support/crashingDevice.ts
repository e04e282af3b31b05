import type { TestDevice } from './testDevice';

/**
 * Wraps `device` so that, after `crashAfter(n)`, only `n` more writes succeed.
 * Every later write throws, which leaves the disk as a killed process would.
 */
export function createCrashingDevice(device: TestDevice) {
  const { files, openStorage } = device.adapters;
  let remainingWriteCount = Infinity;

  function countWrite() {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) {
      throw new Error('simulated crash');
    }
  }

  function guardWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Result,
  ) {
    return (...args: Args) => {
      countWrite();
      return write(...args);
    };
  }

  const adapters: TestDevice['adapters'] = {
    ...device.adapters,
    openStorage(storageId) {
      const storage = openStorage(storageId);
      return {
        ...storage,
        set: guardWrite(storage.set),
        remove: guardWrite(storage.remove),
      };
    },
    files: {
      ...files,
      moveFile: guardWrite(files.moveFile),
      removePath: guardWrite(files.removePath),
      async copyFile(sourcePath, destinationPath) {
        if (remainingWriteCount === 0) {
          await files.writeFile(destinationPath, 'truncated', 'utf8');
        }
        countWrite();
        await files.copyFile(sourcePath, destinationPath);
      },
    },
  };

  return {
    ...device,
    adapters,
    crashAfter(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    hasCrashed: () => remainingWriteCount < 0,
  };
}
