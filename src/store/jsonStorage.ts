import { AppError } from 'src/domain/errors';
import type { KeyValueStorage } from 'src/types/device';
import { createQuarantine, type QuarantinedValue } from './quarantine';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export interface JsonStorage {
  listKeys(): string[];
  /** Quarantines a value that is not JSON or that fails `isValid`. */
  readValue<T>(
    key: string,
    isValid: (value: unknown) => boolean,
  ): T | undefined;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  listQuarantinedValues(): QuarantinedValue[];
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Throws a `newer_format` AppError, without writing, for a newer format. */
export function openJsonStorage(storage: KeyValueStorage): JsonStorage {
  let storedVersion = storage.getString(FORMAT_VERSION_KEY);
  if (Number(storedVersion) > FORMAT_VERSION) {
    throw new AppError(
      'newer_format',
      `formatVersion=${storedVersion} exceeds FORMAT_VERSION=${FORMAT_VERSION}`,
      'Your work was saved by a newer version of Snagging Audit. Update the app to open it. Nothing has been changed.',
    );
  }
  const quarantine = createQuarantine(storage);

  return {
    listKeys: () => storage.getAllKeys(),
    readValue<T>(key: string, isValid: (value: unknown) => boolean) {
      const text = storage.getString(key);
      if (text === undefined) {
        return undefined;
      }
      const value = parseJson(text);
      if (isValid(value)) {
        return value as T;
      }
      quarantine.addKey(key);
      return undefined;
    },
    writeValue(key, value) {
      // The version accompanies the first value, so that opening needs no space.
      if (storedVersion === undefined) {
        storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
        storedVersion = String(FORMAT_VERSION);
      }
      quarantine.releaseKey(key);
      storage.set(key, JSON.stringify(value));
    },
    removeValue(key) {
      quarantine.releaseKey(key);
      storage.remove(key);
    },
    listQuarantinedValues: quarantine.listValues,
  };
}
