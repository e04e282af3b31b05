import {
  createLoggedStorage,
  type StorageOperation,
} from 'dev/standIns/loggedStorage';
import type { DiskAdapters } from 'dev/standIns/simulatedFaults';
import type { KeyValueStorage } from 'src/types/device';
import type { DeviceClient } from './deviceClient';

export interface Directories {
  dataDirectory: string;
  documentDirectory: string;
  cacheDirectory: string;
}

function encodeBase64(bytes: Uint8Array): Promise<string> {
  const reader = new FileReader();
  return new Promise(resolve => {
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.readAsDataURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  });
}

export function createRemoteDiskAdapters(
  { callProcedure, callProcedureSync }: DeviceClient,
  { dataDirectory, documentDirectory, cacheDirectory }: Directories,
): DiskAdapters {
  function bindProcedure<Result>(
    name: string,
  ): (...args: unknown[]) => Promise<Result> {
    return (...args) => callProcedure(name, ...args);
  }

  function getUri(path: string): string {
    const segments = path.slice(dataDirectory.length).split('/');
    return `/data${segments.map(encodeURIComponent).join('/')}`;
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const response = await fetch(getUri(path), { cache: 'no-store' });
    if (!response.ok) {
      throw new Error(`cannot read path=${path}: status=${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  // The writes of one task share a request, which ends before the next paint.
  function openStorage(storageId: string): KeyValueStorage {
    const pendingOperations: StorageOperation[] = [];
    return createLoggedStorage(
      callProcedureSync('readLog', storageId),
      operation => {
        if (pendingOperations.length === 0) {
          queueMicrotask(() =>
            callProcedureSync(
              'appendOperations',
              storageId,
              pendingOperations.splice(0),
            ),
          );
        }
        pendingOperations.push(operation);
      },
    );
  }

  return {
    files: {
      documentDirectory,
      cacheDirectory,
      getUri,
      exists: bindProcedure('exists'),
      getByteCount: bindProcedure('getByteCount'),
      listDirectory: bindProcedure('listDirectory'),
      createDirectory: bindProcedure('createDirectory'),
      readFile: bindProcedure('readFile'),
      readBytes,
      writeFile: bindProcedure('writeFile'),
      writeBytes: async (path, bytes) =>
        callProcedure('writeBytes', path, await encodeBase64(bytes)),
      appendFile: bindProcedure('appendFile'),
      moveFile: bindProcedure('moveFile'),
      copyFile: bindProcedure('copyFile'),
      removePath: bindProcedure('removePath'),
      setExcludedFromBackup: bindProcedure('setExcludedFromBackup'),
      getFreeByteCount: bindProcedure('getFreeByteCount'),
    },
    openStorage,
    imageResizer: { resizeImage: bindProcedure('resizeImage') },
    imageFlattener: { flattenImage: bindProcedure('flattenImage') },
    pdfConverter: { convertHtml: bindProcedure('convertHtml') },
  };
}
