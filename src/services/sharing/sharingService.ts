import type { ServiceContext } from 'src/services/serviceContext';
import type { SyncService } from 'src/services/sync/syncService';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface SharingService {
  start(): Unsubscribe;
}

export function createSharingService(
  _context: ServiceContext<ServiceAdapters>,
  _sync: SyncService,
): SharingService {
  return { start: () => () => {} };
}
