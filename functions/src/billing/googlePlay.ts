import { maxBy } from 'es-toolkit';
import { GoogleAuth } from 'google-auth-library';
import { findPlanId } from 'src/domain/plans';
import {
  assertSuccess,
  createInvalidPurchaseError,
  getSetting,
  requestStore,
  type StoreResponse,
  type StoreSubscription,
} from './storeApi';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A cancelled subscription lasts until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** A malformed or another app's token, an unknown one, and a long expired one. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

interface AccountIdentifiers {
  obfuscatedExternalAccountId?: string;
}

interface SubscriptionPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: AccountIdentifiers;
  /** Present after resubscribing in the Play Store instead of in the app. */
  outOfAppPurchaseContext?: {
    expiredExternalAccountIdentifiers?: AccountIdentifiers;
    expiredPurchaseToken?: string;
  };
  lineItems: {
    productId: string;
    /** Absent until the item is paid for. */
    expiryTime?: string;
    autoRenewingPlan?: { autoRenewEnabled?: boolean };
  }[];
}

const googleAuth = new GoogleAuth({ scopes: OAUTH_SCOPE });

/** Authenticates as the function's own service account. */
async function requestPurchases(
  method: 'GET' | 'POST',
  path: string,
): Promise<StoreResponse> {
  const apiUrl = getSetting('PLAY_API_URL');
  const packageName = getSetting('PLAY_PACKAGE_NAME');
  const accessToken = await googleAuth.getAccessToken();
  return requestStore(
    method,
    `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
    accessToken!,
  );
}

async function acknowledgePurchase(
  productId: string,
  purchaseToken: string,
): Promise<void> {
  const token = encodeURIComponent(purchaseToken);
  const path = `subscriptions/${productId}/tokens/${token}:acknowledge`;
  assertSuccess(await requestPurchases('POST', path));
}

function toSubscription(
  purchase: SubscriptionPurchase,
  purchaseToken: string,
): StoreSubscription {
  const { subscriptionState, outOfAppPurchaseContext } = purchase;
  const lineItem = maxBy(
    purchase.lineItems.filter(item => item.expiryTime),
    item => Date.parse(item.expiryTime!),
  );
  const plan = lineItem && findPlanId(lineItem.productId);
  if (!plan || UNPAID_STATES.includes(subscriptionState)) {
    throw createInvalidPurchaseError(
      `productId=${lineItem?.productId} with subscriptionState=${subscriptionState} is not a paid plan`,
    );
  }
  const isEntitled = ENTITLED_STATES.includes(subscriptionState);
  const needsAcknowledgement =
    isEntitled &&
    purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const identifiers =
    purchase.externalAccountIdentifiers ??
    outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    plan,
    isEntitled,
    expiresAt: Date.parse(lineItem.expiryTime!),
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    accountToken: identifiers?.obfuscatedExternalAccountId,
    replacedToken:
      purchase.linkedPurchaseToken ??
      outOfAppPurchaseContext?.expiredPurchaseToken,
    acknowledge: needsAcknowledgement
      ? () => acknowledgePurchase(lineItem.productId, purchaseToken)
      : undefined,
  };
}

export async function fetchPlaySubscription(
  purchaseToken: string,
): Promise<StoreSubscription> {
  const response = await requestPurchases(
    'GET',
    `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
  );
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    throw createInvalidPurchaseError(
      `Google Play refused purchaseToken with status=${response.status}`,
    );
  }
  assertSuccess(response);
  return toSubscription(JSON.parse(response.body), purchaseToken);
}

/** Reads a Pub/Sub push request. Throws when `body` is malformed. */
export function parsePlayNotification(body: {
  message: { data: string };
}): string | undefined {
  const { subscriptionNotification, voidedPurchaseNotification } = JSON.parse(
    Buffer.from(body.message.data, 'base64').toString(),
  );
  return (subscriptionNotification ?? voidedPurchaseNotification)
    ?.purchaseToken;
}
