import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import type { StorageOperation } from './loggedStorage';

export interface StorageLog {
  readLog(storageId: string): StorageOperation[];
  appendOperations(storageId: string, operations: StorageOperation[]): void;
}

/** Keeps each storage as JSON lines at the path that MMKV uses. */
export function createStorageLogFile(documentDirectory: string): StorageLog {
  const directory = `${documentDirectory}/mmkv`;
  const getPath = (storageId: string): string =>
    `${directory}/${encodeURIComponent(storageId)}`;
  mkdirSync(directory, { recursive: true });

  return {
    readLog(storageId) {
      const path = getPath(storageId);
      const lines = existsSync(path)
        ? readFileSync(path, 'utf8').split('\n')
        : [];
      return lines.slice(0, -1).map(line => JSON.parse(line));
    },
    appendOperations: (storageId, operations) =>
      appendFileSync(
        getPath(storageId),
        operations.map(operation => `${JSON.stringify(operation)}\n`).join(''),
      ),
  };
}
