import { toTimestamp } from 'src/domain/dates';
import type { SyncStatus } from 'src/types/sync';
import { describeSyncStatus } from './statusText';

const NOW = toTimestamp('2027-01-08', '12:00');

const IDLE_STATUS: SyncStatus = {
  phase: 'upToDate',
  waitingCount: 0,
  refusedCount: 0,
  sentCount: 0,
  receivedCount: 0,
  lastSyncAt: toTimestamp('2027-01-08', '11:58'),
};

it.each<[Partial<SyncStatus>, string]>([
  [{}, 'Up to date · 2 minutes ago'],
  [{ lastSyncAt: NOW + 30_000 }, 'Up to date · just now'],
  [
    { lastSyncAt: toTimestamp('2027-01-07', '17:05') },
    'Up to date · yesterday at 17:05',
  ],
  [{ phase: 'waiting', waitingCount: 1 }, '1 change waiting'],
  [{ phase: 'syncing' }, 'Syncing…'],
  [{ phase: 'syncing', waitingCount: 3 }, 'Syncing 3 changes…'],
  [
    { phase: 'syncing', sentCount: 200, waitingCount: 800 },
    'Syncing · 200 of 1,000 changes sent',
  ],
  [{ phase: 'syncing', receivedCount: 250 }, 'Syncing · 250 changes received'],
  [{ phase: 'offline', waitingCount: 3 }, 'Offline · 3 changes waiting'],
  [{ phase: 'offline' }, 'Offline · synced 2 minutes ago'],
  [{ phase: 'offline', lastSyncAt: null }, 'Offline'],
  [{ phase: 'failed' }, 'Sync failed'],
  [{ phase: 'failed', refusedCount: 2 }, 'Sync failed · 2 changes refused'],
  [{ phase: 'paused' }, 'Paused — premium required'],
])('describes %j as "%s"', (changes, expectedText) => {
  expect(describeSyncStatus({ ...IDLE_STATUS, ...changes }, NOW)).toBe(
    expectedText,
  );
});
