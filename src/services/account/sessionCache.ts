import { isEqual } from 'es-toolkit';
import { applyExpiry, OFFLINE_GRACE_MS } from 'src/domain/entitlement';
import type { ServiceContext } from 'src/services/serviceContext';
import { publishNotice, type Stores } from 'src/store/createStores';
import { FREE_ENTITLEMENT, SIGNED_OUT_SESSION } from 'src/store/session';
import type { Account } from 'src/types/account';
import type { EntitlementStatus } from 'src/types/billing';

export function isSignedInAs({ session }: Stores, userId: string): boolean {
  return session.getState().account?.userId === userId;
}

/** A different account starts as free, in the same write that caches it. */
export function cacheAccount(stores: Stores, account: Account): void {
  const { account: cachedAccount, revokedAccount } = stores.session.getState();
  if (!isSignedInAs(stores, account.userId)) {
    stores.session.update({
      account,
      entitlement: FREE_ENTITLEMENT,
      isMoveUndecided: true,
      revokedAccount:
        revokedAccount?.userId === account.userId ? null : revokedAccount,
    });
  } else if (!isEqual(account, cachedAccount)) {
    stores.session.update({ account });
  }
}

export function clearSession({ session }: Stores): void {
  const { revokedAccount } = session.getState();
  session.update({ ...SIGNED_OUT_SESSION, revokedAccount });
}

/** Handles a session that ended without the user signing out. */
export function revokeSession(stores: Stores): void {
  const { account } = stores.session.getState();
  if (!account) {
    return;
  }
  if (stores.workspaces.listIds().includes(account.userId)) {
    stores.session.update({ ...SIGNED_OUT_SESSION, revokedAccount: account });
  } else {
    clearSession(stores);
  }
  publishNotice(stores, {
    tone: 'info',
    text: 'You have been signed out. Your work is still on this device.',
  });
}

/** Does nothing unless `userId` is signed in. */
export function cacheEntitlement(
  { adapters, stores }: ServiceContext,
  userId: string,
  status: EntitlementStatus,
): void {
  if (!isSignedInAs(stores, userId)) {
    return;
  }
  const now = adapters.clock.now();
  const entitlement = applyExpiry(status, now - OFFLINE_GRACE_MS);
  // The workspace comes first, so that no premium service starts in `local`.
  if (entitlement.premium) {
    stores.workspaces.openWorkspace(userId);
  }
  stores.session.update({
    entitlement: { ...entitlement, checkedAt: now },
  });
}

export function expireStaleEntitlement({
  adapters,
  stores,
}: ServiceContext): void {
  const { entitlement } = stores.session.getState();
  const status = applyExpiry(
    entitlement,
    adapters.clock.now() - OFFLINE_GRACE_MS,
  );
  if (status.premium !== entitlement.premium) {
    stores.session.update({ entitlement: { ...entitlement, ...status } });
  }
}
