import hashText from '@emotion/hash';
import { StorageFullError } from 'src/domain/errors';
import type { KeyValueStorage } from 'src/types/device';

const QUARANTINE_PREFIX = 'quarantine:';

export interface QuarantinedValue {
  /** Distinguishes the values that one key has held. */
  id: string;
  /** The key under which the value was stored. */
  key: string;
  text: string;
}

/** Keeps the values that fail to parse, so that no later write replaces them. */
export interface Quarantine {
  /** On a full disk, the value stays under `key` until releaseKey. */
  addKey(key: string): void;
  /** Makes `key` safe to write. Throws when its value cannot be moved yet. */
  releaseKey(key: string): void;
  listValues(): QuarantinedValue[];
}

export function createQuarantine(storage: KeyValueStorage): Quarantine {
  const unmovedKeys = new Set<string>();

  function readUnmovedValue(key: string): QuarantinedValue {
    const text = storage.getString(key) ?? '';
    // The hash makes a move that is repeated after a crash write the same id.
    return { id: `${QUARANTINE_PREFIX}${key}:${hashText(text)}`, key, text };
  }

  function readMovedValue(id: string): QuarantinedValue {
    const key = id.slice(QUARANTINE_PREFIX.length, id.lastIndexOf(':'));
    return { id, key, text: storage.getString(id) ?? '' };
  }

  function releaseKey(key: string): void {
    if (unmovedKeys.has(key)) {
      const { id, text } = readUnmovedValue(key);
      storage.set(id, text);
      storage.remove(key);
      unmovedKeys.delete(key);
    }
  }

  return {
    releaseKey,
    addKey(key) {
      unmovedKeys.add(key);
      try {
        releaseKey(key);
      } catch (error) {
        if (!(error instanceof StorageFullError)) {
          throw error;
        }
      }
    },
    listValues: () => [
      ...storage
        .getAllKeys()
        .filter(key => key.startsWith(QUARANTINE_PREFIX))
        .map(readMovedValue),
      ...[...unmovedKeys].map(readUnmovedValue),
    ],
  };
}
