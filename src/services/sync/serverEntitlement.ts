import { applyExpiry } from 'src/domain/entitlement';
import { createSyncError } from 'src/domain/sync/syncErrors';
import { toServerTime } from 'src/store/workspace';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './syncContext';

/** The cached entitlement can outlast the one that the rules read. */
export async function assertPremiumOnServer(
  context: SyncContext,
): Promise<void> {
  const { adapters, workspace } = context;
  const entitlement = await sendRequest(context, gateway =>
    gateway.fetchEntitlement(workspace.id),
  );
  const serverTime = toServerTime(workspace, adapters.clock.now());
  if (!entitlement || !applyExpiry(entitlement, serverTime).premium) {
    throw createSyncError(
      'premium_required',
      `userId=${workspace.id} is not premium on the server`,
    );
  }
}
