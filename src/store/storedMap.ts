import { isPlainObject, keyBy, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';
import type { ReadonlyStore } from './storedValue';

/** A zustand store of a few items by id, each persisted under its own key. */
export interface StoredMap<T> extends ReadonlyStore<Record<string, T>> {
  setItem(item: T): void;
  removeItem(id: string): void;
}

/**
 * `keys` lists the stored keys of the form `{name}:{id}`. An item that has no
 * id or that fails `isValid` is quarantined.
 */
export function createStoredMap<T extends { id: string }>(
  storage: JsonStorage,
  name: string,
  keys: readonly string[] = [],
  isValid: (item: T) => boolean = () => true,
): StoredMap<T> {
  const isItem = (value: unknown): boolean =>
    isPlainObject(value) && typeof value.id === 'string' && isValid(value as T);
  const items = keys.flatMap(key => storage.readValue<T>(key, isItem) ?? []);
  const { setState, ...store } = createStore<Record<string, T>>(() =>
    keyBy(items, item => item.id),
  );
  return {
    ...store,
    setItem(item) {
      storage.writeValue(`${name}:${item.id}`, item);
      setState({ [item.id]: item });
    },
    removeItem(id) {
      storage.removeValue(`${name}:${id}`);
      setState(omit(store.getState(), [id]), true);
    },
  };
}
