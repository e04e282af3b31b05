import pTimeout from 'p-timeout';
import { createSyncError } from 'src/domain/sync/syncErrors';
import type { SyncGateway } from 'src/types/sync';
import type { SyncContext } from './syncContext';

export const REQUEST_TIMEOUT_MS = 60_000;

function createStoppedError({ workspace }: SyncContext): Error {
  return createSyncError(
    'sync_stopped',
    `sync of userId=${workspace.id} has stopped`,
  );
}

export function assertRunning(context: SyncContext): void {
  if (context.signal.aborted) {
    throw createStoppedError(context);
  }
}

/**
 * Every wait for the server goes through this function. It applies the timeout,
 * and after a stop it neither sends a request nor returns a response.
 */
export async function sendRequest<T>(
  context: SyncContext,
  send: (gateway: SyncGateway) => Promise<T>,
): Promise<T> {
  const { adapters, signal } = context;
  assertRunning(context);
  if (!adapters.network.isConnected()) {
    throw createSyncError('unreachable', 'network has isConnected=false');
  }
  let rejectAsStopped = (): void => {};
  const response = new Promise<T>((resolve, reject) => {
    rejectAsStopped = () => reject(createStoppedError(context));
    send(adapters.syncGateway).then(resolve, reject);
  });
  signal.addEventListener('abort', rejectAsStopped);
  try {
    const result = await pTimeout(response, {
      milliseconds: REQUEST_TIMEOUT_MS,
      fallback: () => {
        throw createSyncError(
          'unreachable',
          `no response within REQUEST_TIMEOUT_MS=${REQUEST_TIMEOUT_MS}`,
        );
      },
    });
    assertRunning(context);
    return result;
  } finally {
    signal.removeEventListener('abort', rejectAsStopped);
  }
}
