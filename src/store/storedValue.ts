import { isPlainObject } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './jsonStorage';

export type ReadonlyStore<T> = Omit<StoreApi<T>, 'setState'>;

/** A zustand store that is persisted under one key. */
export interface StoredValue<T> extends ReadonlyStore<T> {
  /** Writes to storage first, so a failed write leaves the state unchanged. */
  update(changes: Partial<T>): void;
}

function hasTypeOfDefault(value: unknown, defaultValue: unknown): boolean {
  return (
    defaultValue === null ||
    (value !== null &&
      typeof value === typeof defaultValue &&
      Array.isArray(value) === Array.isArray(defaultValue))
  );
}

/**
 * `defaults` supplies the fields that the stored value lacks. That value is
 * quarantined when it fails `isValid`, or when a field differs in type from a
 * default that is not null.
 */
export function createStoredValue<T extends object>(
  storage: JsonStorage,
  key: string,
  defaults: T,
  isValid: (value: T) => boolean = () => true,
): StoredValue<T> {
  function isStoredValueValid(storedValue: unknown): boolean {
    if (!isPlainObject(storedValue)) {
      return false;
    }
    const value: T = { ...defaults, ...storedValue };
    const fields = Object.keys(defaults) as (keyof T)[];
    return (
      fields.every(field => hasTypeOfDefault(value[field], defaults[field])) &&
      isValid(value)
    );
  }

  const { setState, ...store } = createStore<T>(() => ({
    ...defaults,
    ...storage.readValue<T>(key, isStoredValueValid),
  }));
  return {
    ...store,
    update(changes) {
      storage.writeValue(key, { ...store.getState(), ...changes });
      setState(changes);
    },
  };
}
