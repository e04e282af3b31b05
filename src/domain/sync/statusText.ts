import { formatDayAndTime, toLocalDate } from 'src/domain/dates';
import { MINUTE_MS } from 'src/domain/durations';
import { formatCount, formatNumber, joinDetails } from 'src/domain/text';
import type { Timestamp } from 'src/types/common';
import type { SyncStatus } from 'src/types/sync';

/** "just now", "2 minutes ago", or after an hour "today at 09:32" */
function formatSyncTime(time: Timestamp, now: Timestamp): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount < 1) {
    return 'just now';
  }
  return minuteCount < 60
    ? `${formatCount(minuteCount, 'minute')} ago`
    : formatDayAndTime(time, toLocalDate(now));
}

/** Null unless a push of several changes is under way; a pull has no total. */
export function getSentPercent({
  phase,
  sentCount,
  waitingCount,
}: SyncStatus): number | null {
  return phase === 'syncing' && sentCount > 0 && waitingCount > 0
    ? (100 * sentCount) / (sentCount + waitingCount)
    : null;
}

function describeProgress(status: SyncStatus): string {
  const { sentCount, receivedCount, waitingCount } = status;
  if (getSentPercent(status) !== null) {
    const total = formatCount(sentCount + waitingCount, 'change');
    return `Syncing · ${formatNumber(sentCount)} of ${total} sent`;
  }
  if (waitingCount > 0) {
    return `Syncing ${formatCount(waitingCount, 'change')}…`;
  }
  // After a push, the received records are the device's own.
  return receivedCount > 0 && sentCount === 0
    ? `Syncing · ${formatCount(receivedCount, 'change')} received`
    : 'Syncing…';
}

export function describeSyncStatus(status: SyncStatus, now: Timestamp): string {
  const { waitingCount, refusedCount, lastSyncAt } = status;
  const waitingText = `${formatCount(waitingCount, 'change')} waiting`;
  const timeText = lastSyncAt === null ? null : formatSyncTime(lastSyncAt, now);
  switch (status.phase) {
    case 'off':
      return 'Off · premium syncs your devices';
    case 'paused':
      return 'Paused — premium required';
    case 'offline':
      return joinDetails([
        'Offline',
        waitingCount > 0 ? waitingText : timeText && `synced ${timeText}`,
      ]);
    case 'failed':
      return joinDetails([
        'Sync failed',
        refusedCount > 0
          ? `${formatCount(refusedCount, 'change')} refused`
          : null,
      ]);
    case 'syncing':
      return describeProgress(status);
    case 'waiting':
      return waitingText;
    case 'upToDate':
      return joinDetails(['Up to date', timeText]);
  }
}
