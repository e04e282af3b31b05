import type { Timestamp } from 'src/types/common';
import type { PhotoReference } from 'src/types/media';

export const MAX_MEDIA_BYTE_COUNT = 5 * 1024 * 1024;

export const TRANSFER_RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export interface TransferFailure {
  attemptCount: number;
  failedAt: Timestamp;
  errorText: string;
}

export function getRemoteKey({ groupId, id }: PhotoReference): string {
  return `${groupId}_${id}`;
}

export function hasExhaustedRetries(failure?: TransferFailure): boolean {
  return (failure?.attemptCount ?? 0) > TRANSFER_RETRY_DELAYS_MS.length;
}

/** Returns 0 when the retry is due, or when the clock has moved backwards. */
export function getRemainingRetryDelay(
  { attemptCount, failedAt }: TransferFailure,
  now: Timestamp,
): number {
  const retryAt = failedAt + TRANSFER_RETRY_DELAYS_MS[attemptCount - 1];
  return now < failedAt ? 0 : Math.max(retryAt - now, 0);
}
