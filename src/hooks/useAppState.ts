import { useStore } from 'zustand';
import type { Session } from 'src/store/session';
import type { LocalDate, Timestamp } from 'src/types/common';
import type { Settings } from 'src/types/settings';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useServices().stores.settings, settings => settings[name]);
}

export function useSession(): Session {
  return useStore(useServices().stores.session);
}

export function useIsPremium(): boolean {
  return useSession().entitlement.premium;
}

export function useToday(): LocalDate {
  return useStore(useServices().stores.time, time => time.today);
}

/** Updates once a minute. */
export function useCurrentTime(): Timestamp {
  return useStore(useServices().stores.time, time => time.now);
}
