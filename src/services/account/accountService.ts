import type { BackupService } from 'src/services/backup/backupService';
import type { MediaService } from 'src/services/media/mediaService';
import type { ServiceContext } from 'src/services/serviceContext';
import type { SyncService } from 'src/services/sync/syncService';
import type { ServiceAdapters } from 'src/types/adapters';
import { createAuthentication, type Authentication } from './authentication';

export interface AccountService extends Authentication {}

export function createAccountService(
  context: ServiceContext<ServiceAdapters>,
  _services: { backup: BackupService; media: MediaService; sync: SyncService },
): AccountService {
  return createAuthentication(context);
}
