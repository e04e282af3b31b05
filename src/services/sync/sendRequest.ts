import { noop } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Unsubscribe } from 'src/types/common';
import type { SyncGateway } from 'src/types/sync';
import type { SyncContext } from './syncContext';

export const REQUEST_TIMEOUT_MS = 60_000;

function findInterruption({
  adapters,
  signal,
  workspace,
}: SyncContext): Error | undefined {
  if (signal.aborted) {
    return createSyncError(
      'sync_stopped',
      `sync of userId=${workspace.id} has stopped`,
    );
  }
  if (!adapters.network.isConnected()) {
    return createSyncError('unreachable', 'network has isConnected=false');
  }
  return undefined;
}

/** Throws when sync has stopped or the device is offline. */
export function assertConnected(context: SyncContext): void {
  const error = findInterruption(context);
  if (error) {
    throw error;
  }
}

function subscribeToInterruption(
  context: SyncContext,
  listener: (error: Error) => void,
): Unsubscribe {
  function checkInterruption(): void {
    const error = findInterruption(context);
    if (error) {
      listener(error);
    }
  }
  context.signal.addEventListener('abort', checkInterruption);
  return combineSubscriptions([
    context.adapters.network.subscribe(checkInterruption),
    () => context.signal.removeEventListener('abort', checkInterruption),
  ]);
}

function throwTimeoutError(): never {
  throw createSyncError(
    'unreachable',
    `no response within REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`,
  );
}

/**
 * Every wait for the server goes through this function. It rejects on a
 * timeout, and as soon as sync stops or the device goes offline.
 */
export async function sendRequest<T>(
  context: SyncContext,
  send: (gateway: SyncGateway) => Promise<T>,
): Promise<T> {
  assertConnected(context);
  let unsubscribe: Unsubscribe = noop;
  const response = new Promise<T>((resolve, reject) => {
    unsubscribe = subscribeToInterruption(context, reject);
    send(context.adapters.syncGateway).then(resolve, reject);
  });
  const result = await pTimeout(response, {
    milliseconds: REQUEST_TIMEOUT_MS,
    fallback: throwTimeoutError,
  }).finally(unsubscribe);
  assertConnected(context);
  return result;
}
