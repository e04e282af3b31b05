import type { ServiceContext } from 'src/services/serviceContext';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface MediaService {
  start(): Unsubscribe;
}

export function createMediaService(
  _context: ServiceContext<ServiceAdapters>,
): MediaService {
  return { start: () => () => {} };
}
