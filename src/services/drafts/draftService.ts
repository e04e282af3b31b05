import type { ServiceContext } from 'src/services/serviceContext';

import type { Unsubscribe } from 'src/types/common';

export interface DraftService {
  start(): Unsubscribe;
}

export function createDraftService(_context: ServiceContext): DraftService {
  return { start: () => () => {} };
}
