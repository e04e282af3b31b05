import { AppError } from 'src/domain/errors';
import type { PurchaseDocument } from 'src/types/billing';

/** A subscription as its store reports it now. */
export interface StoreSubscription
  extends Pick<
    PurchaseDocument,
    'plan' | 'isEntitled' | 'expiresAt' | 'willRenew'
  > {
  /** Absent when the purchase was made outside the app. */
  accountToken?: string;
  /** The store token of the subscription that this one supersedes. */
  replacedToken?: string;
  /** Present while the store awaits the server's acknowledgement. */
  acknowledge?(): Promise<void>;
}

/** Reads a setting that functions/.env.example lists, or a secret. */
export function getSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`The setting ${name} is missing`);
  }
  return value;
}

/** A permanent refusal: repeating the request gives the same result. */
export function createInvalidPurchaseError(message: string): AppError {
  return new AppError(
    'purchase_invalid',
    message,
    'The store has no record of this subscription.',
  );
}

/** A failure that says nothing about the purchase, so the caller retries. */
export function createStoreUnavailableError(message: string): AppError {
  return new AppError(
    'store_unreachable',
    message,
    'The store is not responding. Please try again in a moment.',
  );
}

export interface StoreResponse {
  isSuccess: boolean;
  status: number;
  body: string;
}

/** Resolves for any HTTP status. Rejects on a network failure or a timeout. */
export async function requestStore(
  method: 'GET' | 'POST',
  url: string,
  bearerToken: string,
): Promise<StoreResponse> {
  const timeoutMs = Number(getSetting('STORE_TIMEOUT_MS'));
  try {
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${bearerToken}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    return { isSuccess: response.ok, status: response.status, body };
  } catch (error) {
    throw createStoreUnavailableError(
      `The request to host=${new URL(url).host} failed: ${error}`,
    );
  }
}

export function assertSuccess({ isSuccess, status }: StoreResponse): void {
  if (!isSuccess) {
    throw createStoreUnavailableError(`The store replied status=${status}`);
  }
}
