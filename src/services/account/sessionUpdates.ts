import { getUserMessage } from 'src/domain/errors';
import type { ServiceContext } from 'src/services/serviceContext';
import { publishNotice } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Account } from 'src/types/account';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';
import {
  cacheAccount,
  cacheEntitlement,
  expireStaleEntitlement,
  revokeSession,
} from './sessionCache';

/** Keeps the cached session equal to the server's account and entitlement. */
export function startSessionUpdates(
  context: ServiceContext<ServiceAdapters>,
  isSigningOut: () => boolean,
): Unsubscribe {
  const { adapters, stores } = context;
  const gateway = adapters.accountGateway;
  let userId: string | undefined;
  let unsubscribeFromEntitlement: Unsubscribe | undefined;

  /** A write fails on a full disk, and a listener has no caller to throw to. */
  function tryWrite(write: () => void): void {
    try {
      write();
    } catch (error) {
      publishNotice(stores, { tone: 'error', text: getUserMessage(error) });
    }
  }

  function stopEntitlementListener(): void {
    unsubscribeFromEntitlement?.();
    unsubscribeFromEntitlement = undefined;
  }

  function startEntitlementListener(): void {
    const subscribedUserId = userId;
    if (subscribedUserId) {
      unsubscribeFromEntitlement ??= gateway.subscribeToEntitlement(
        subscribedUserId,
        status =>
          tryWrite(() => cacheEntitlement(context, subscribedUserId, status)),
        stopEntitlementListener,
      );
    }
  }

  function handleAccountChange(account: Account | null): void {
    if (!isSigningOut()) {
      tryWrite(() =>
        account ? cacheAccount(stores, account) : revokeSession(stores),
      );
    }
    if (userId !== account?.userId) {
      userId = account?.userId;
      stopEntitlementListener();
      startEntitlementListener();
    }
  }

  function handleTimeChange(): void {
    tryWrite(() => expireStaleEntitlement(context));
    // Restarts a listener that an error has ended.
    startEntitlementListener();
  }

  handleTimeChange();
  return combineSubscriptions([
    stores.time.subscribe(handleTimeChange),
    gateway.subscribeToAccount(handleAccountChange),
    stopEntitlementListener,
  ]);
}
