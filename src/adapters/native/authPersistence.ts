import { getReactNativePersistence } from 'firebase/auth';
import type { Persistence } from 'firebase/auth';
import { openStorage } from './keyValueStorage';

/** Keeps the Firebase session in a storage that no backup includes. */
export function createAuthPersistence(): Persistence {
  const storage = openStorage('credentials');
  return getReactNativePersistence({
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async key => storage.remove(key),
  });
}
