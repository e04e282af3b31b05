import type { ServiceContext } from 'src/services/serviceContext';
import type { AccountService } from 'src/services/account/accountService';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface SubscriptionService {
  start(): Unsubscribe;
}

export function createSubscriptionService(
  _context: ServiceContext<ServiceAdapters>,
  _account: AccountService,
): SubscriptionService {
  return { start: () => () => {} };
}
