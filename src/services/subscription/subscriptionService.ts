import PQueue from 'p-queue';
import { AppError, hasErrorCode } from 'src/domain/errors';
import type { AccountService } from 'src/services/account/accountService';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { isPremium } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { ServiceAdapters } from 'src/types/adapters';
import type { PlanId, PurchaseResult } from 'src/types/billing';
import type { Unsubscribe } from 'src/types/common';

export interface SubscriptionService {
  purchase(planId: PlanId): Promise<PurchaseResult['status']>;
  restore(): Promise<'restored' | 'not_found' | 'cancelled'>;
  /**
   * Checks the entitlement on launch, sign-in, foreground, reconnection and a
   * new store transaction. A failed check is repeated every minute.
   */
  start(): Unsubscribe;
}

export function createSubscriptionService(
  { adapters, stores }: ServiceContext<ServiceAdapters>,
  account: Pick<AccountService, 'applyEntitlement'>,
): SubscriptionService {
  const { billing, lifecycle, network } = adapters;
  const checkQueue = new PQueue({ concurrency: 1 });
  let isRetryDue = false;

  function getUserId(): string | undefined {
    return stores.session.getState().account?.userId;
  }

  async function checkEntitlement(): Promise<void> {
    const userId = getUserId();
    if (!userId || !network.isConnected() || !lifecycle.isForeground()) {
      return;
    }
    const cachedEntitlement = stores.session.getState().entitlement;
    isRetryDue = false;
    try {
      const status = await billing.getEntitlement();
      // An entitlement that arrived during the request may be the newer one.
      if (stores.session.getState().entitlement === cachedEntitlement) {
        account.applyEntitlement(status, userId);
      }
    } catch (error) {
      isRetryDue = true;
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  }

  function scheduleCheck(): void {
    const isCheckWaiting = checkQueue.size > 0;
    if (!isCheckWaiting) {
      runInBackground('checkEntitlement', () =>
        checkQueue.add(checkEntitlement),
      );
    }
  }

  return {
    async purchase(planId) {
      const userId = getUserId();
      try {
        const result = await billing.purchase(planId);
        if (result.status === 'purchased') {
          account.applyEntitlement(result.entitlement, userId);
        }
        return result.status;
      } catch (error) {
        // The store may have taken a payment that is not yet verified.
        isRetryDue = true;
        throw error;
      }
    },
    async restore() {
      const userId = getUserId();
      try {
        account.applyEntitlement(await billing.restore(), userId);
        return isPremium(stores) ? 'restored' : 'not_found';
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) {
          return 'cancelled';
        }
        throw error;
      }
    },
    start() {
      scheduleCheck();
      return combineSubscriptions([
        billing.subscribeToTransactions(scheduleCheck),
        lifecycle.subscribe(scheduleCheck),
        network.subscribe(scheduleCheck),
        stores.time.subscribe(() => isRetryDue && scheduleCheck()),
        stores.session.subscribe((session, previousSession) => {
          if (session.account?.userId !== previousSession.account?.userId) {
            scheduleCheck();
          }
        }),
      ]);
    },
  };
}
