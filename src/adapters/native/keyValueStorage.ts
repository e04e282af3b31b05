import { createMMKV } from 'react-native-mmkv';
import { StorageFullError } from 'src/domain/errors';
import type { KeyValueStorage } from 'src/types/device';

// MMKV gives no cause: it refuses a write when it cannot enlarge its file.
const REFUSED_WRITE_MESSAGE = 'Failed to set value for key';

/** Opens the files `mmkv/{storageId}` and `mmkv/{storageId}.crc`. */
export function openStorage(storageId: string): KeyValueStorage {
  // The default strategy discards every key of a file that fails its checksum.
  const mmkv = createMMKV({
    id: storageId,
    recoveryStrategy: 'recover-on-error',
  });

  function createStorageFullError(key: string): StorageFullError {
    return new StorageFullError(
      `MMKV refused a write: storageId=${storageId} key=${key}`,
    );
  }

  return {
    getString: key => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => {
      try {
        mmkv.set(key, value);
      } catch (error) {
        throw String(error).includes(REFUSED_WRITE_MESSAGE)
          ? createStorageFullError(key)
          : error;
      }
    },
    remove: key => {
      // A removal appends to the file, and returns false when it is refused.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw createStorageFullError(key);
      }
    },
  };
}
