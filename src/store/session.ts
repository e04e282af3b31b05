import type { Account } from 'src/types/account';
import type { Entitlement } from 'src/types/billing';

/** Cached, so that launch never waits for the server. No backup includes it. */
export interface Session {
  account: Account | null;
  entitlement: Entitlement;
}

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  expiresAt: null,
  willRenew: false,
  checkedAt: 0,
};

export const SIGNED_OUT_SESSION: Session = {
  account: null,
  entitlement: FREE_ENTITLEMENT,
};
