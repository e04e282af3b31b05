import { v4 as createUuid } from 'uuid';
import { StorageFullError } from 'src/domain/errors';
import type { KeyValueStorage } from 'src/types/device';

const QUARANTINE_PREFIX = 'quarantine:';

export interface QuarantinedValue {
  /** Contains the key under which the value was stored. */
  key: string;
  text: string;
}

/** Keeps the values that fail to parse, so that no later write replaces them. */
export interface Quarantine {
  addKey(key: string): void;
  listValues(): QuarantinedValue[];
}

export function createQuarantine(storage: KeyValueStorage): Quarantine {
  // On a full disk a value stays under its own key until the next launch.
  const unmovedKeys = new Set<string>();

  return {
    addKey(key) {
      try {
        const text = storage.getString(key) ?? '';
        storage.set(`${QUARANTINE_PREFIX}${key}:${createUuid()}`, text);
        storage.remove(key);
      } catch (error) {
        if (!(error instanceof StorageFullError)) {
          throw error;
        }
        unmovedKeys.add(key);
      }
    },
    listValues: () =>
      storage
        .getAllKeys()
        .filter(
          key => key.startsWith(QUARANTINE_PREFIX) || unmovedKeys.has(key),
        )
        .map(key => ({ key, text: storage.getString(key) ?? '' })),
  };
}
