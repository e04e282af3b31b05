import { useStore } from 'zustand';
import { formatDayAndTime } from 'src/domain/dates';
import type { BackupInfo } from 'src/types/backup';
import { useIsPremium, useToday } from './useAppState';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export type BackupState = 'on' | 'failed' | 'paused' | 'premium_required';

export interface BackupStatus {
  state: BackupState;
  /** Undefined until the active workspace has a snapshot. */
  info: BackupInfo | undefined;
  /** "prepared today at 09:32" */
  progressText: string;
  isPreparing: boolean;
  failureMessage: string | null;
}

export function useBackupStatus(): BackupStatus {
  const { backup } = useServices();
  const workspaceId = useWorkspace().id;
  const isPremium = useIsPremium();
  const today = useToday();
  const activity = useStore(backup.activity);
  const info: BackupInfo | undefined = useStore(backup.backupInfos)[
    workspaceId
  ];

  function getState(): BackupState {
    if (isPremium) {
      return activity.failureMessage ? 'failed' : 'on';
    }
    return info ? 'paused' : 'premium_required';
  }

  function getProgressText(): string {
    if (activity.isPreparing) {
      return 'preparing…';
    }
    return info
      ? `prepared ${formatDayAndTime(info.preparedAt, today)}`
      : 'not prepared yet';
  }

  return {
    ...activity,
    info,
    state: getState(),
    progressText: getProgressText(),
  };
}
