import dayjs from 'dayjs';

export const APP_ID = 'com.example.snagging';
export const YESTERDAY = dayjs().subtract(1, 'day').valueOf();
export const NEXT_WEEK = dayjs().add(1, 'week').valueOf();
export const NEXT_YEAR = dayjs().add(1, 'year').valueOf();

/** Each store's name for a state: App Store `status`, Play `subscriptionState`. */
const STATES = {
  active: { appStoreStatus: 1, playState: 'ACTIVE' },
  cancelled: { appStoreStatus: 1, playState: 'CANCELED' },
  expired: { appStoreStatus: 2, playState: 'EXPIRED' },
  billing_retry: { appStoreStatus: 3, playState: 'ON_HOLD' },
  grace: { appStoreStatus: 4, playState: 'IN_GRACE_PERIOD' },
  refunded: { appStoreStatus: 5, playState: 'EXPIRED' },
  pending: { appStoreStatus: undefined, playState: 'PENDING' },
} as const;

export interface MockSubscription {
  storeToken: string;
  state: keyof typeof STATES;
  appId: string;
  productId: string;
  /** When access ends: the end of the period or of grace, or the refund. */
  expiresAt: number;
  accountToken?: string;
  /** App Store only. */
  environment: 'Production' | 'Sandbox';
  /** Google Play only. */
  isAcknowledged: boolean;
  linkedPurchaseToken?: string;
  expiredPurchaseToken?: string;
}

/** A JWS whose signature is not the App Store's. */
function encodeJws(payload: object) {
  return [{ alg: 'ES256' }, payload, 'signature']
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

function willRenew({ state }: MockSubscription) {
  return ['active', 'grace', 'billing_retry'].includes(state);
}

function createLastTransaction(subscription: MockSubscription) {
  const { storeToken, state, expiresAt } = subscription;
  const periodEnds: Record<string, number> = {
    grace: YESTERDAY,
    refunded: NEXT_YEAR,
  };
  return {
    originalTransactionId: storeToken,
    status: STATES[state].appStoreStatus,
    signedTransactionInfo: encodeJws({
      originalTransactionId: storeToken,
      bundleId: subscription.appId,
      environment: subscription.environment,
      productId: subscription.productId,
      appAccountToken: subscription.accountToken,
      expiresDate: periodEnds[state] ?? expiresAt,
      revocationDate: state === 'refunded' ? expiresAt : undefined,
    }),
    signedRenewalInfo: encodeJws({
      autoRenewStatus: Number(willRenew(subscription)),
      gracePeriodExpiresDate: state === 'grace' ? expiresAt : undefined,
    }),
  };
}

/** The reply of the App Store's Get All Subscription Statuses. */
export function createAppStoreReply(subscription: MockSubscription) {
  return {
    bundleId: subscription.appId,
    environment: subscription.environment,
    data: [
      {
        subscriptionGroupIdentifier: '20000001',
        lastTransactions: [createLastTransaction(subscription)],
      },
    ],
  };
}

/** The reply of Google Play's purchases.subscriptionsv2.get. */
export function createPlayReply(subscription: MockSubscription) {
  const { state, accountToken, expiresAt, expiredPurchaseToken } = subscription;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state].playState}`,
    acknowledgementState: subscription.isAcknowledged
      ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      : 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: accountToken && {
      obfuscatedExternalAccountId: accountToken,
    },
    outOfAppPurchaseContext: expiredPurchaseToken && { expiredPurchaseToken },
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: state === 'pending' ? undefined : new Date(expiresAt),
        // Google's JSON leaves out a false value.
        autoRenewingPlan: willRenew(subscription)
          ? { autoRenewEnabled: true }
          : {},
      },
    ],
  };
}

export function createAppStoreNotification(subscription: MockSubscription) {
  return {
    signedPayload: encodeJws({
      version: '2.0',
      notificationType:
        subscription.state === 'refunded' ? 'REFUND' : 'DID_RENEW',
      data: createLastTransaction(subscription),
    }),
  };
}

export function createPlayNotification({
  appId,
  state,
  storeToken: purchaseToken,
}: MockSubscription) {
  const details =
    state === 'refunded'
      ? { voidedPurchaseNotification: { productType: 1, purchaseToken } }
      : { subscriptionNotification: { notificationType: 2, purchaseToken } };
  const json = JSON.stringify({
    version: '1.0',
    packageName: appId,
    ...details,
  });
  return { message: { data: Buffer.from(json).toString('base64') } };
}
