import { isPlainObject } from 'es-toolkit';
import type { ServiceContext } from 'src/services/serviceContext';
import { openJsonStorage, type JsonStorage } from 'src/store/jsonStorage';
import { createStoredMap, type StoredMap } from 'src/store/storedMap';
import type {
  BackupInfo,
  RecordCounts,
  RestoreSummary,
} from 'src/types/backup';

export interface BackupContext extends ServiceContext {
  /** Device-wide, so that reading it loads no inactive workspace. */
  maintenanceStorage: JsonStorage;
  backupInfos: StoredMap<BackupInfo>;
  restoreSummaries: StoredMap<RestoreSummary>;
}

function hasRecordCounts(counts: RecordCounts): boolean {
  const { projectCount, issueCount, photoCount } = counts;
  return [projectCount, issueCount, photoCount].every(Number.isInteger);
}

function isBackupInfo(info: BackupInfo): boolean {
  return (
    hasRecordCounts(info) &&
    [info.groupIds, info.copiedPhotos].every(Array.isArray) &&
    [info.coverage, info.coverageWithOriginals].every(coverage =>
      isPlainObject(coverage?.photoCounts),
    )
  );
}

function isRestoreSummary(summary: RestoreSummary): boolean {
  return hasRecordCounts(summary) && isPlainObject(summary.photoCounts);
}

export function createBackupContext(context: ServiceContext): BackupContext {
  const storage = openJsonStorage(context.adapters.openStorage('maintenance'));

  function loadMap<T extends { id: string }>(
    name: string,
    isValid: (item: T) => boolean,
  ): StoredMap<T> {
    const keys = storage.listKeys().filter(key => key.startsWith(`${name}:`));
    return createStoredMap<T>(storage, name, keys, isValid);
  }

  return {
    ...context,
    maintenanceStorage: storage,
    backupInfos: loadMap('backupInfos', isBackupInfo),
    restoreSummaries: loadMap('restoreSummaries', isRestoreSummary),
  };
}
