import type { EntitlementStatus } from './billing';
import type { Unsubscribe } from './common';

export interface Account {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Methods reject with an AppError. */
export interface AccountGateway {
  /** Reports the stored session once it has loaded, then every change. */
  subscribeToAccount(listener: (account: Account | null) => void): Unsubscribe;
  /** Reports only what the server confirms. `onError` ends the subscription. */
  subscribeToEntitlement(
    userId: string,
    listener: (status: EntitlementStatus) => void,
    onError: () => void,
  ): Unsubscribe;
  createAccount(credentials: Credentials): Promise<Account>;
  signIn(credentials: Credentials): Promise<Account>;
  signOut(): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  sendPasswordResetEmail(email: string): Promise<void>;
  /** Reloads the account, and renews the ID token that the server reads. */
  refreshAccount(): Promise<Account>;
  reauthenticate(password: string): Promise<void>;
  /** Deletes the account and its data on the server, after `reauthenticate`. */
  deleteAccount(): Promise<void>;
}
