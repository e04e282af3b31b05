import type { ServiceContext } from 'src/services/serviceContext';

import type { Unsubscribe } from 'src/types/common';

export interface BackupService {
  start(): Unsubscribe;
}

export function createBackupService(_context: ServiceContext): BackupService {
  return { start: () => () => {} };
}
