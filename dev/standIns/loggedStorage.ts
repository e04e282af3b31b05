import type { KeyValueStorage } from 'src/types/device';

/** A key and its new value; null removes the key. */
export type StorageOperation = [key: string, value: string | null];

/** Like MMKV, it reads from memory and appends each write to a log. */
export function createLoggedStorage(
  log: StorageOperation[],
  appendOperation: (operation: StorageOperation) => void,
): KeyValueStorage {
  const values = new Map<string, string>();

  function applyOperation([key, value]: StorageOperation): void {
    if (value === null) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
  }

  function writeOperation(operation: StorageOperation): void {
    appendOperation(operation);
    applyOperation(operation);
  }

  log.forEach(applyOperation);
  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => writeOperation([key, value]),
    remove: key => writeOperation([key, null]),
  };
}
