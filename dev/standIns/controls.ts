import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImageSource, PlatformName, ShareRequest } from 'src/types/device';
import type { NotificationPermission, Reminder } from 'src/types/reminders';

export interface QueuedPick {
  /** An empty list cancels the picker. */
  paths: string[];
  /** The files are written but never reported, as when Android kills the app. */
  isResultDropped?: boolean;
}

export type BillingBehavior =
  | 'active'
  | 'expired'
  | 'cancelled'
  | 'pending'
  | 'failing';
export type MediaBehavior = 'working' | 'slow' | 'failing';

/** The simulated conditions of a device, and what the app asked it to do. */
export interface ControlState {
  platform: PlatformName;
  region: string;
  clockOffsetMs: number;
  fontScale: number;
  isOnline: boolean;
  isForeground: boolean;
  isDiskFull: boolean;
  isFlattenFailing: boolean;
  isPdfFailing: boolean;
  /** While true, image, PDF and store work waits, so its progress stays on screen. */
  isProcessingPaused: boolean;
  deniedSources: ImageSource[];
  queuedPicks: QueuedPick[];
  notificationPermission: NotificationPermission;
  canScheduleExactly: boolean;
  billingBehavior: BillingBehavior;
  mediaBehavior: MediaBehavior;
  shareRequests: ShareRequest[];
  printedPaths: string[];
  openedUrls: string[];
  deliveredReminders: Reminder[];
  pressedReminder: { id: string } | null;
}

export type Controls = StoreApi<ControlState>;

export function createControls(
  overrides: Partial<ControlState> = {},
): Controls {
  return createStore<ControlState>(() => ({
    platform: 'ios',
    region: 'GB',
    clockOffsetMs: 0,
    fontScale: 1,
    isOnline: true,
    isForeground: true,
    isDiskFull: false,
    isFlattenFailing: false,
    isPdfFailing: false,
    isProcessingPaused: false,
    deniedSources: [],
    queuedPicks: [],
    notificationPermission: 'undetermined',
    canScheduleExactly: true,
    billingBehavior: 'active',
    mediaBehavior: 'working',
    shareRequests: [],
    printedPaths: [],
    openedUrls: [],
    deliveredReminders: [],
    pressedReminder: null,
    ...overrides,
  }));
}

export function subscribeToControl<Name extends keyof ControlState>(
  controls: Controls,
  name: Name,
  listener: (value: ControlState[Name]) => void,
): () => void {
  return controls.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}

export function waitUntilProcessingResumes(controls: Controls): Promise<void> {
  if (!controls.getState().isProcessingPaused) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = subscribeToControl(
      controls,
      'isProcessingPaused',
      () => {
        unsubscribe();
        resolve();
      },
    );
  });
}
