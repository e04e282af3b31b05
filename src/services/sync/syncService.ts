import type { ServiceContext } from 'src/services/serviceContext';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface SyncService {
  start(): Unsubscribe;
}

export function createSyncService(
  _context: ServiceContext<ServiceAdapters>,
): SyncService {
  return { start: () => () => {} };
}
