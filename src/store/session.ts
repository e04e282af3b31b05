import { NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import type { Account } from 'src/types/account';
import type { Entitlement } from 'src/types/billing';

/** Cached, so that launch never waits for the server. No backup includes it. */
export interface Session {
  account: Account | null;
  entitlement: Entitlement;
  /** True until the user says whether to move the local groups to `account`. */
  isMoveUndecided: boolean;
  /** The account whose session the server ended, until it signs in again. */
  revokedAccount: Account | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  ...NEVER_SUBSCRIBED,
  checkedAt: 0,
};

export const SIGNED_OUT_SESSION: Session = {
  account: null,
  entitlement: FREE_ENTITLEMENT,
  isMoveUndecided: false,
  revokedAccount: null,
};
