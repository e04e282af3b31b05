import type { ServiceContext } from 'src/services/serviceContext';
import { openJsonStorage, type JsonStorage } from 'src/store/jsonStorage';
import { createStoredMap, type StoredMap } from 'src/store/storedMap';
import type { BackupInfo, RestoreSummary } from 'src/types/backup';

export interface BackupContext extends ServiceContext {
  /** Device-wide, so that reading it loads no inactive workspace. */
  maintenanceStorage: JsonStorage;
  backupInfos: StoredMap<BackupInfo>;
  restoreSummaries: StoredMap<RestoreSummary>;
}

export function createBackupContext(context: ServiceContext): BackupContext {
  const storage = openJsonStorage(context.adapters.openStorage('maintenance'));

  function loadMap<T extends { id: string; issueCount: number }>(
    name: string,
  ): StoredMap<T> {
    const keys = storage.listKeys().filter(key => key.startsWith(`${name}:`));
    return createStoredMap<T>(storage, name, keys, item =>
      Number.isInteger(item.issueCount),
    );
  }

  return {
    ...context,
    maintenanceStorage: storage,
    backupInfos: loadMap('backupInfos'),
    restoreSummaries: loadMap('restoreSummaries'),
  };
}
