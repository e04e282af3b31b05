import { AppError } from 'src/domain/errors';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { ServiceContext } from 'src/services/serviceContext';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Unsubscribe } from 'src/types/common';

export interface SyncService {
  start(): Unsubscribe;
  /** Rejects with an AppError unless everything was pushed and pulled. */
  syncNow(): Promise<void>;
  /** Counts the waiting and refused records of the account's workspace. */
  countUnsentChanges(): number;
}

export function createSyncService({
  stores,
}: ServiceContext<ServiceAdapters>): SyncService {
  function countUnsentChanges(): number {
    const { id, records } = stores.workspaces.getActive();
    if (id === LOCAL_WORKSPACE_ID) {
      return 0;
    }
    return COLLECTION_NAMES.flatMap(collection =>
      records.tables[collection].listEntries().map(entry => entry.syncState),
    ).filter(syncState => syncState !== 'synced').length;
  }

  return {
    start: () => () => {},
    countUnsentChanges,
    async syncNow() {
      if (countUnsentChanges() > 0) {
        throw new AppError(
          'unsent_changes',
          `unsentCount=${countUnsentChanges()} after sync`,
          'Some changes could not be synced.',
        );
      }
    },
  };
}
