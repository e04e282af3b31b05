import type { ServiceContext } from 'src/services/serviceContext';
import type { Workspace } from 'src/store/workspace';
import type { DeviceAdapters } from 'src/types/device';
import type { SyncGateway, SyncProgress } from 'src/types/sync';
import type { SyncCursors } from './syncCursors';

export type SyncServiceContext = ServiceContext<
  DeviceAdapters & { syncGateway: SyncGateway }
>;

/**
 * Binds sync work to one account. The work writes to `workspace`, whose id is
 * the account's user id, and never to whichever workspace is active.
 */
export interface SyncContext extends SyncServiceContext {
  workspace: Workspace;
  cursors: SyncCursors;
  /** Aborted when `workspace` stops being the active workspace. */
  signal: AbortSignal;
  addProgress(name: keyof SyncProgress, recordCount: number): void;
}
