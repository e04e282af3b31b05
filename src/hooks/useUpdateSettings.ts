import type { Settings } from 'src/types/settings';
import { tryAction } from './toasts';
import { useServices } from './useServices';

/** Returns a function that saves `changes`, and shows the error if it cannot. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const { settings } = useServices().stores;
  return changes => tryAction(() => settings.update(changes));
}
