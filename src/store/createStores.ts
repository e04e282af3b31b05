import { createStore, type StoreApi } from 'zustand/vanilla';
import { toLocalDate } from 'src/domain/dates';
import { getDefaultSettings } from 'src/domain/defaultSettings';
import { isSettings } from 'src/domain/settingsShape';
import type { LocalDate, Timestamp } from 'src/types/common';
import type { Clock, DeviceAdapters } from 'src/types/device';
import type { Settings } from 'src/types/settings';
import { openJsonStorage } from './jsonStorage';
import { SIGNED_OUT_SESSION, type Session } from './session';
import { createStoredValue, type StoredValue } from './storedValue';
import {
  createWorkspaceRegistry,
  type WorkspaceRegistry,
} from './workspaceRegistry';

export interface TimeState {
  now: Timestamp;
  today: LocalDate;
  timeZoneOffset: number;
}

/** A message from a service, which the UI shows as a toast. */
export interface Notice {
  tone: 'success' | 'info' | 'error';
  text: string;
}

export interface Stores {
  settings: StoredValue<Settings>;
  session: StoredValue<Session>;
  workspaces: WorkspaceRegistry;
  /** Updated every minute and on entering the foreground. */
  time: StoreApi<TimeState>;
  notices: StoreApi<{ latest: Notice | null }>;
}

export function readTime(clock: Clock): TimeState {
  const now = clock.now();
  return {
    now,
    today: toLocalDate(now),
    timeZoneOffset: new Date(now).getTimezoneOffset(),
  };
}

export function createStores(adapters: DeviceAdapters): Stores {
  const settingsStorage = openJsonStorage(adapters.openStorage('settings'));
  const sessionStorage = openJsonStorage(adapters.openStorage('session'));
  const defaultSettings = getDefaultSettings(adapters.system.getRegion());
  const session = createStoredValue(
    sessionStorage,
    'session',
    SIGNED_OUT_SESSION,
  );
  return {
    settings: createStoredValue(
      settingsStorage,
      'settings',
      defaultSettings,
      isSettings,
    ),
    session,
    workspaces: createWorkspaceRegistry(adapters, settingsStorage, session),
    time: createStore(() => readTime(adapters.clock)),
    notices: createStore<{ latest: Notice | null }>(() => ({ latest: null })),
  };
}

export function isPremium(stores: Stores): boolean {
  return stores.session.getState().entitlement.premium;
}

export function publishNotice(stores: Stores, notice: Notice): void {
  stores.notices.setState({ latest: notice });
}
