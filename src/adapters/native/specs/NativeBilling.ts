import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The store's localised text of the recurring price. */
  displayPrice: string;
  /** In major units of `currencyCode`. */
  price: number;
  currencyCode: string;
};

export type StoreTransaction = {
  /** The argument of `finishTransaction`. */
  transactionId: string;
  productId: string;
  /**
   * The value that the server verifies: the original transaction id (App
   * Store) or the purchase token (Google Play). Renewals share it.
   */
  storeToken: string;
  /** Finished (App Store) or acknowledged (Google Play). */
  isFinished: boolean;
};

export type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present only when `status` is `purchased`. */
  transaction?: StoreTransaction;
};

/**
 * Auto-renewing subscriptions of StoreKit 2 and Google Play Billing. On Google
 * Play, each product id names a subscription with one base plan.
 *
 * Every method rejects with an Error whose `code` is one of:
 * - `store_unreachable`: no network, or the store's service is down.
 * - `purchases_not_allowed`: the device or the store account cannot pay.
 * - `product_unavailable`: the store does not sell `productId`.
 * - `already_owned`: the Google Play account has this subscription.
 * - `cancelled`: the user closed the sign-in prompt of `syncTransactions`.
 * - `store_error`: any other failure.
 */
export interface Spec extends TurboModule {
  /** Omits each id that the store does not sell. The order is unspecified. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;

  /**
   * Opens the store's payment sheet. `accountToken` is a UUID, sent as
   * `appAccountToken` or `obfuscatedAccountId`. Leaves the transaction
   * unfinished.
   */
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<StorePurchaseResult>;

  /**
   * Lists the store account's current subscriptions and every unfinished
   * transaction, without prompting. Omits purchases that await payment.
   */
  getTransactions(): Promise<StoreTransaction[]>;

  /**
   * Calls `AppStore.sync()`, which prompts for sign-in, so call it only for
   * "Restore purchases". Resolves at once on Android.
   */
  syncTransactions(): Promise<void>;

  /**
   * Finishes or acknowledges a transaction that the server has verified.
   * Succeeds when it is already finished.
   */
  finishTransaction(transactionId: string): Promise<void>;

  /**
   * Fires when a transaction arrives outside `purchase`, such as a renewal or
   * an approved pending purchase. Read it with `getTransactions`.
   */
  readonly onTransactionsChange: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
