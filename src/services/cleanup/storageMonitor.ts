import { createStore } from 'zustand/vanilla';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { ServiceContext } from 'src/services/serviceContext';
import type { JsonStorage } from 'src/store/jsonStorage';
import type { QuarantinedValue } from 'src/store/quarantine';
import { createStoredValue, type ReadonlyStore } from 'src/store/storedValue';
import { listQuarantinedSettings } from './protectedIds';

const FULL_BYTE_COUNT = 100e6;
const LOW_BYTE_COUNT = 400e6;

export type SpaceLevel = 'sufficient' | 'low' | 'full';

export interface StorageStatus {
  spaceLevel: SpaceLevel;
  /** Quarantined values that the user has not dismissed. */
  unreadableCount: number;
  /** How many of those are records that a snapshot or sync has put back. */
  recoveredCount: number;
}

export interface StorageMonitor {
  status: ReadonlyStore<StorageStatus>;
  checkFreeSpace(): Promise<void>;
  /** Covers the settings and the active workspace; omits dismissed values. */
  listUnreadableValues(): QuarantinedValue[];
  checkUnreadableValues(): void;
  /** Stops reporting the values, which stay in quarantine. */
  dismissUnreadableValues(): void;
}

function getSpaceLevel(freeByteCount: number): SpaceLevel {
  if (freeByteCount < FULL_BYTE_COUNT) {
    return 'full';
  }
  return freeByteCount < LOW_BYTE_COUNT ? 'low' : 'sufficient';
}

export function createStorageMonitor(
  context: ServiceContext,
  storage: JsonStorage,
): StorageMonitor {
  const { getActive } = context.stores.workspaces;
  const dismissed = createStoredValue<{ ids: string[] }>(
    storage,
    'dismissedQuarantine',
    { ids: [] },
  );
  const status = createStore<StorageStatus>(() => ({
    spaceLevel: 'sufficient',
    unreadableCount: 0,
    recoveredCount: 0,
  }));

  function listUnreadableValues(): QuarantinedValue[] {
    const dismissedIds = new Set(dismissed.getState().ids);
    return [
      ...listQuarantinedSettings(context),
      ...getActive().storage.listQuarantinedValues(),
    ].filter(value => !dismissedIds.has(value.id));
  }

  function isRecovered({ key }: QuarantinedValue): boolean {
    const [prefix, id] = key.split(':');
    return COLLECTION_NAMES.some(
      name => name === prefix && getActive().records.tables[name].getEntry(id),
    );
  }

  function checkUnreadableValues(): void {
    const values = listUnreadableValues();
    status.setState({
      unreadableCount: values.length,
      recoveredCount: values.filter(isRecovered).length,
    });
  }

  return {
    status,
    listUnreadableValues,
    checkUnreadableValues,
    async checkFreeSpace() {
      const freeByteCount = await context.adapters.files.getFreeByteCount();
      status.setState({ spaceLevel: getSpaceLevel(freeByteCount) });
    },
    dismissUnreadableValues() {
      const ids = listUnreadableValues().map(value => value.id);
      dismissed.update({ ids: [...dismissed.getState().ids, ...ids] });
      checkUnreadableValues();
    },
  };
}
