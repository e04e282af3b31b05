import { useStore } from 'zustand';
import { describeSyncStatus, getSentPercent } from 'src/domain/sync/statusText';
import { showError } from 'src/hooks/toasts';
import { useCurrentTime, useIsPremium } from 'src/hooks/useAppState';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';
import type { ColorName } from 'src/theme/colors';
import type { SyncPhase, SyncStatus } from 'src/types/sync';
import type { IconName } from './Icon';

interface PhaseStyle {
  icon: IconName;
  iconColor: ColorName;
}

const PHASE_STYLES: Record<SyncPhase, PhaseStyle> = {
  off: { icon: 'arrows-rotate', iconColor: 'mutedForeground' },
  paused: { icon: 'circle-pause', iconColor: 'warning' },
  offline: { icon: 'link-slash', iconColor: 'mutedForeground' },
  failed: { icon: 'circle-exclamation', iconColor: 'error' },
  syncing: { icon: 'arrows-rotate', iconColor: 'primary' },
  waiting: { icon: 'clock', iconColor: 'mutedForeground' },
  upToDate: { icon: 'circle-check', iconColor: 'primary' },
};

export interface SyncSummary extends SyncStatus, PhaseStyle {
  text: string;
  percent: number | null;
  /** Syncs, or opens the paywall for a user without premium. */
  requestSync(): void;
}

/** The sync status as the group list and the settings present it. */
export function useSyncSummary(): SyncSummary {
  const { sync } = useServices();
  const status = useStore(sync.status);
  const now = useCurrentTime();
  const isPremium = useIsPremium();
  const navigation = useAppNavigation();
  return {
    ...status,
    ...PHASE_STYLES[status.phase],
    text: describeSyncStatus(status, now),
    percent: getSentPercent(status),
    requestSync() {
      if (isPremium) {
        sync.syncNow().catch(showError);
      } else {
        navigation.navigate('Paywall', { reason: 'sync' });
      }
    },
  };
}
