import { isPlainObject } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';

export type ReadonlyStore<T> = Omit<StoreApi<T>, 'setState'>;

/** A zustand store that is persisted under one key. */
export interface StoredValue<T> extends ReadonlyStore<T> {
  /** Writes to storage first, so a failed write leaves the state unchanged. */
  update(changes: Partial<T>): void;
}

export function createStoredValue<T extends object>(
  storage: JsonStorage,
  key: string,
  defaults: T,
): StoredValue<T> {
  const { setState, ...store } = createStore<T>(() => ({
    ...defaults,
    ...storage.readValue<T>(key, isPlainObject),
  }));
  return {
    ...store,
    update(changes) {
      storage.writeValue(key, { ...store.getState(), ...changes });
      setState(changes);
    },
  };
}
