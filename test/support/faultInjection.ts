import { cpSync, readFileSync, writeFileSync, appendFileSync } from 'node:fs';
import { StorageFullError } from 'src/domain/errors';
import type { DeviceAdapters } from 'src/types/device';
import { createTestDevice, type TestDevice } from './testDevice';

export const FAULT_KINDS = ['crash', 'full disk'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

/**
 * After `failAfter(n)`, only `n` more writes succeed. A write that is not atomic
 * leaves half of its data. A full disk still allows file removal.
 */
function injectFault(adapters: DeviceAdapters, kind: FaultKind) {
  const { files, imageResizer, imageFlattener } = adapters;
  let writeCount = 0;
  let faultIndex = Infinity;

  function guardWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Result,
    writeHalf?: (...args: Args) => void,
  ) {
    return (...args: Args) => {
      const writeIndex = writeCount++;
      if (writeIndex < faultIndex) {
        return write(...args);
      }
      if (writeIndex === faultIndex) {
        writeHalf?.(...args);
      }
      const message = `injected ${kind} at faultIndex=${faultIndex}`;
      throw kind === 'crash'
        ? new Error(message)
        : new StorageFullError(message);
    };
  }

  function guardAsyncWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Promise<Result>,
    writeHalf?: (...args: NoInfer<Args>) => void,
  ) {
    return async (...args: Args) => guardWrite(write, writeHalf)(...args);
  }

  const takeHalf = (data: Buffer) => data.subarray(0, data.length / 2);
  const faultyAdapters: DeviceAdapters = {
    ...adapters,
    openStorage(storageId) {
      const storage = adapters.openStorage(storageId);
      const { set, remove } = storage;
      return { ...storage, set: guardWrite(set), remove: guardWrite(remove) };
    },
    files: {
      ...files,
      createDirectory: guardAsyncWrite(files.createDirectory),
      moveFile: guardAsyncWrite(files.moveFile),
      removePath:
        kind === 'crash' ? guardAsyncWrite(files.removePath) : files.removePath,
      writeFile: guardAsyncWrite(files.writeFile, (path, text) =>
        writeFileSync(path, takeHalf(Buffer.from(text))),
      ),
      writeBytes: guardAsyncWrite(files.writeBytes, (path, bytes) =>
        writeFileSync(path, takeHalf(Buffer.from(bytes))),
      ),
      appendFile: guardAsyncWrite(files.appendFile, (path, text) =>
        appendFileSync(path, takeHalf(Buffer.from(text))),
      ),
      copyFile: guardAsyncWrite(files.copyFile, (sourcePath, path) =>
        writeFileSync(path, takeHalf(readFileSync(sourcePath))),
      ),
    },
    imageResizer: { resizeImage: guardAsyncWrite(imageResizer.resizeImage) },
    imageFlattener: {
      flattenImage: guardAsyncWrite(imageFlattener.flattenImage),
    },
  };
  return {
    faultyAdapters,
    failAfter(remainingWriteCount: number) {
      faultIndex = writeCount + remainingWriteCount;
    },
    hasFaulted: () => writeCount > faultIndex,
  };
}

/** After `crashAfter(n)`, the disk ends as if the app was killed `n` writes later. */
export function createCrashingDevice(device: TestDevice) {
  const { faultyAdapters, failAfter, hasFaulted } = injectFault(
    device.adapters,
    'crash',
  );
  return {
    ...device,
    adapters: faultyAdapters,
    crashAfter: failAfter,
    hasCrashed: hasFaulted,
  };
}

/**
 * Runs `operation` on a copy of `source` once for each of its writes, failing
 * that write, and a last time with no fault. Each run's `device` works again.
 * `isConfirmed` is true when the user would have been told of success.
 */
export async function runWithEachFault(
  source: TestDevice,
  kind: FaultKind,
  operation: (device: TestDevice, confirm: () => void) => Promise<unknown>,
) {
  const runs: { device: TestDevice; isConfirmed: boolean }[] = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const device = createTestDevice(source.controls.getState());
    cpSync(source.rootDirectory, device.rootDirectory, { recursive: true });
    const { faultyAdapters, failAfter, hasFaulted } = injectFault(
      device.adapters,
      kind,
    );
    failAfter(faultIndex);
    const run = { device, isConfirmed: false };
    runs.push(run);
    await operation({ ...device, adapters: faultyAdapters }, () => {
      run.isConfirmed = kind === 'full disk' || !hasFaulted();
    }).catch(error => {
      if (!hasFaulted()) {
        throw error;
      }
    });
    if (!hasFaulted()) {
      return runs;
    }
  }
}
