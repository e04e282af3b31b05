import { hasErrorCode } from 'src/domain/errors';
import type { Session } from 'src/store/session';
import type { SyncPhase, SyncStatus } from 'src/types/sync';
import type { SyncActivity } from './syncSession';
import type { UnsentCounts } from './unsentCounter';

interface SyncConditions extends SyncActivity, UnsentCounts {
  isPremium: boolean;
  isConnected: boolean;
}

function getPhase(conditions: SyncConditions): SyncPhase {
  const { error } = conditions;
  if (!conditions.isPremium || hasErrorCode(error, 'premium_required')) {
    return 'paused';
  }
  if (!conditions.isConnected || hasErrorCode(error, 'unreachable')) {
    return 'offline';
  }
  if (error) {
    return 'failed';
  }
  if (conditions.isRunning) {
    return 'syncing';
  }
  if (conditions.refusedCount > 0) {
    return 'failed';
  }
  return conditions.waitingCount > 0 ? 'waiting' : 'upToDate';
}

export function getSessionStatus(conditions: SyncConditions): SyncStatus {
  const { waitingCount, refusedCount, sentCount, receivedCount, lastSyncAt } =
    conditions;
  return {
    phase: getPhase(conditions),
    waitingCount,
    refusedCount,
    sentCount,
    receivedCount,
    lastSyncAt,
  };
}

/** The status while the local workspace, which never syncs, is active. */
export function getLocalStatus({ entitlement }: Session): SyncStatus {
  const hasLapsed = !entitlement.premium && entitlement.expiresAt !== null;
  return {
    phase: hasLapsed ? 'paused' : 'off',
    waitingCount: 0,
    refusedCount: 0,
    sentCount: 0,
    receivedCount: 0,
    lastSyncAt: null,
  };
}
