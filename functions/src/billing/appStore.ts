import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { findPlanId } from 'src/domain/plans';
import {
  assertSuccess,
  createInvalidPurchaseError,
  getSetting,
  requestStore,
  type StoreResponse,
  type StoreSubscription,
} from './storeApi';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;

/** InvalidTransactionId, OriginalTransactionIdNotFound, TransactionIdNotFound */
const UNKNOWN_TRANSACTION_CODES = [4000006, 4040005, 4040010];

interface LastTransaction {
  originalTransactionId: string;
  status: number;
  signedTransactionInfo: string;
  signedRenewalInfo: string;
}

interface StatusResponse {
  data: { lastTransactions: LastTransaction[] }[];
}

interface TransactionInfo {
  originalTransactionId: string;
  bundleId: string;
  environment: string;
  productId: string;
  expiresDate: number;
  revocationDate?: number;
  appAccountToken?: string;
}

interface RenewalInfo {
  autoRenewStatus: number;
  gracePeriodExpiresDate?: number;
}

async function createBearerToken(): Promise<string> {
  return new SignJWT({ bid: getSetting('APP_STORE_BUNDLE_ID') })
    .setProtectedHeader({
      alg: 'ES256',
      typ: 'JWT',
      kid: getSetting('APP_STORE_KEY_ID'),
    })
    .setIssuer(getSetting('APP_STORE_ISSUER_ID'))
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(getSetting('APP_STORE_PRIVATE_KEY'), 'ES256'));
}

function isUnknownTransaction({ status, body }: StoreResponse): boolean {
  return (
    (status === 400 || status === 404) &&
    UNKNOWN_TRANSACTION_CODES.includes(JSON.parse(body).errorCode)
  );
}

/**
 * App Review and TestFlight pay in the sandbox with the release build, so a
 * transaction that production lacks is looked up there. Production replies 401
 * to every request until the app's first release.
 */
async function requestStatuses(
  transactionId: string,
): Promise<{ environment: string; response: StoreResponse }> {
  const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
  const bearerToken = await createBearerToken();
  const requestFrom = (urlSetting: string): Promise<StoreResponse> =>
    requestStore('GET', getSetting(urlSetting) + path, bearerToken);

  const production = await requestFrom('APP_STORE_API_URL');
  if (production.status === 401 || isUnknownTransaction(production)) {
    const sandbox = await requestFrom('APP_STORE_SANDBOX_API_URL');
    if (!isUnknownTransaction(sandbox)) {
      return { environment: 'Sandbox', response: sandbox };
    }
  }
  return { environment: 'Production', response: production };
}

/** The JWS signatures are not verified, because TLS authenticates the API. */
function toSubscription(
  { status, signedTransactionInfo, signedRenewalInfo }: LastTransaction,
  expectedEnvironment: string,
): StoreSubscription {
  const transaction = decodeJwt<TransactionInfo>(signedTransactionInfo);
  const renewal = decodeJwt<RenewalInfo>(signedRenewalInfo);
  const { bundleId, environment, productId } = transaction;
  const plan = findPlanId(productId);
  if (
    !plan ||
    bundleId !== getSetting('APP_STORE_BUNDLE_ID') ||
    environment !== expectedEnvironment
  ) {
    throw createInvalidPurchaseError(
      `Unexpected productId=${productId}, bundleId=${bundleId} or environment=${environment}`,
    );
  }
  const isInGrace = status === STATUS_GRACE_PERIOD;
  const adjustedExpiry = isInGrace
    ? renewal.gracePeriodExpiresDate
    : transaction.revocationDate;
  return {
    plan,
    isEntitled: status === STATUS_ACTIVE || isInGrace,
    expiresAt: adjustedExpiry ?? transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
    accountToken: transaction.appAccountToken?.toLowerCase(),
  };
}

export async function fetchAppStoreSubscription(
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const { environment, response } = await requestStatuses(
    originalTransactionId,
  );
  if (isUnknownTransaction(response)) {
    throw createInvalidPurchaseError(
      `originalTransactionId=${originalTransactionId} is unknown`,
    );
  }
  assertSuccess(response);
  // The API also accepts a renewal's id, which must not count as a second purchase.
  const lastTransaction = (JSON.parse(response.body) as StatusResponse).data
    .flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === originalTransactionId);
  if (!lastTransaction) {
    throw createInvalidPurchaseError(
      `No subscription has originalTransactionId=${originalTransactionId}`,
    );
  }
  return toSubscription(lastTransaction, environment);
}

/** Reads a version 2 notification. Throws when `body` is malformed. */
export function parseAppStoreNotification(body: {
  signedPayload: string;
}): string | undefined {
  const { data } = decodeJwt<{ data?: Partial<LastTransaction> }>(
    body.signedPayload,
  );
  return (
    data?.signedTransactionInfo &&
    decodeJwt<TransactionInfo>(data.signedTransactionInfo).originalTransactionId
  );
}
