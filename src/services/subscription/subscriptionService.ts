import PQueue from 'p-queue';
import { applyExpiry, OFFLINE_GRACE_MS } from 'src/domain/entitlement';
import { AppError, hasErrorCode } from 'src/domain/errors';
import type { AccountService } from 'src/services/account/accountService';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { isPremium } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { ServiceAdapters } from 'src/types/adapters';
import type {
  EntitlementStatus,
  PlanId,
  PurchaseResult,
} from 'src/types/billing';
import type { Unsubscribe } from 'src/types/common';

export interface SubscriptionService {
  purchase(planId: PlanId): Promise<PurchaseResult['status']>;
  restore(): Promise<'restored' | 'not_found' | 'cancelled'>;
  /** Checks with the server. While that fails, the cached entitlement holds. */
  refreshEntitlement(): Promise<void>;
  start(): Unsubscribe;
}

export function createSubscriptionService(
  { adapters, stores }: ServiceContext<ServiceAdapters>,
  account: Pick<AccountService, 'applyEntitlement'>,
): SubscriptionService {
  const { billing, clock, lifecycle, network } = adapters;
  let purchaseRevision = 0;
  let isRetryDue = false;
  // One at a time, so that an older reply cannot overwrite a newer one.
  const refreshQueue = new PQueue({ concurrency: 1 });

  function getUserId(): string | undefined {
    return stores.session.getState().account?.userId;
  }

  /** Discards the result when `userId` has signed out in the meantime. */
  function applyResult(
    userId: string | undefined,
    status: EntitlementStatus,
  ): void {
    if (userId === getUserId()) {
      account.applyEntitlement(applyExpiry(status, clock.now()));
    }
  }

  async function checkEntitlement(): Promise<void> {
    const userId = getUserId();
    if (!userId || !network.isConnected()) {
      return;
    }
    const initialRevision = purchaseRevision;
    isRetryDue = false;
    try {
      const status = await billing.getEntitlement();
      // A purchase or restore that finished meanwhile has the newer status.
      if (purchaseRevision === initialRevision) {
        applyResult(userId, status);
      }
    } catch (error) {
      isRetryDue = true;
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  }

  async function refreshEntitlement(): Promise<void> {
    const isCheckWaiting = refreshQueue.size > 0;
    await (isCheckWaiting
      ? refreshQueue.onIdle()
      : refreshQueue.add(checkEntitlement));
  }

  function refreshInBackground(): void {
    if (lifecycle.isForeground()) {
      runInBackground('refreshEntitlement', refreshEntitlement);
    }
  }

  async function expireStaleEntitlement(): Promise<void> {
    const { entitlement } = stores.session.getState();
    const status = applyExpiry(entitlement, clock.now() - OFFLINE_GRACE_MS);
    if (entitlement.premium && !status.premium) {
      account.applyEntitlement(status);
    }
  }

  function handleTimeChange(): void {
    const { entitlement } = stores.session.getState();
    const isRenewalDue =
      entitlement.premium && !applyExpiry(entitlement, clock.now()).premium;
    runInBackground('expireStaleEntitlement', expireStaleEntitlement);
    if (isRenewalDue || isRetryDue) {
      refreshInBackground();
    }
  }

  return {
    refreshEntitlement,
    async purchase(planId) {
      const userId = getUserId();
      try {
        const result = await billing.purchase(planId);
        if (result.status === 'purchased') {
          purchaseRevision += 1;
          applyResult(userId, result.entitlement);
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
        const status = await billing.restore();
        purchaseRevision += 1;
        applyResult(userId, status);
        return isPremium(stores) ? 'restored' : 'not_found';
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) {
          return 'cancelled';
        }
        throw error;
      }
    },
    start() {
      runInBackground('expireStaleEntitlement', expireStaleEntitlement);
      refreshInBackground();
      return combineSubscriptions([
        billing.subscribeToTransactions(refreshInBackground),
        lifecycle.subscribe(refreshInBackground),
        network.subscribe(refreshInBackground),
        stores.time.subscribe(handleTimeChange),
        stores.session.subscribe((session, previousSession) => {
          if (session.account?.userId !== previousSession.account?.userId) {
            refreshInBackground();
          }
        }),
      ]);
    },
  };
}
