import type { ServiceContext } from 'src/services/serviceContext';
import type { BackupService } from 'src/services/backup/backupService';
import type { MediaService } from 'src/services/media/mediaService';
import type { SyncService } from 'src/services/sync/syncService';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface AccountService {
  start(): Unsubscribe;
}

export function createAccountService(
  _context: ServiceContext<ServiceAdapters>,
  _services: { backup: BackupService; media: MediaService; sync: SyncService },
): AccountService {
  return { start: () => () => {} };
}
