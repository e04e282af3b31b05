import { groupBy } from 'es-toolkit';
import {
  isDraft,
  isMarkupDraft,
  isMembership,
  isReport,
} from 'src/domain/storedItemShape';
import type { Timestamp } from 'src/types/common';
import type { DeviceAdapters } from 'src/types/device';
import type { IssueDraft, MarkupDraft } from 'src/types/draft';
import type { Report } from 'src/types/report';
import type { Membership } from 'src/types/sharing';
import { openJsonStorage, type JsonStorage } from './jsonStorage';
import { loadRecordStore, type RecordStore } from './recordStore';
import { createStoredMap, type StoredMap } from './storedMap';
import { createStoredValue, type StoredValue } from './storedValue';

export const LOCAL_WORKSPACE_ID = 'local';

export interface WorkspaceMetadata {
  /** Null until a restored backup is imported or found to be absent. */
  initializedAt: Timestamp | null;
  /** Server time minus device time, in milliseconds. */
  serverClockOffset: number;
  lastProjectId: string | null;
  /** Shared groups whose owner is not premium. */
  pausedGroupIds: string[];
}

/** The data of one account on this device, or the data of no account. */
export interface Workspace {
  /** The account's user id, or LOCAL_WORKSPACE_ID. */
  id: string;
  /** Absolute, so it is never stored: it changes on update and on restore. */
  directory: string;
  storage: JsonStorage;
  records: RecordStore;
  metadata: StoredValue<WorkspaceMetadata>;
  drafts: StoredMap<IssueDraft>;
  markupDrafts: StoredMap<MarkupDraft>;
  reports: StoredMap<Report>;
  /** The account's own memberships of other people's groups. */
  memberships: StoredMap<Membership>;
}

export function toServerTime(
  { metadata }: Workspace,
  deviceTime: Timestamp,
): Timestamp {
  return deviceTime + metadata.getState().serverClockOffset;
}

export function loadWorkspace(
  adapters: Pick<DeviceAdapters, 'openStorage' | 'files'>,
  id: string,
): Workspace {
  const storage = openJsonStorage(adapters.openStorage(`workspace-${id}`));
  const keys = groupBy(storage.listKeys(), key =>
    key.substring(0, key.indexOf(':')),
  );
  return {
    id,
    directory: `${adapters.files.documentDirectory}/workspaces/${id}`,
    storage,
    records: loadRecordStore(storage, keys),
    metadata: createStoredValue<WorkspaceMetadata>(storage, 'metadata', {
      initializedAt: null,
      serverClockOffset: 0,
      lastProjectId: null,
      pausedGroupIds: [],
    }),
    drafts: createStoredMap(storage, 'drafts', keys.drafts, isDraft),
    markupDrafts: createStoredMap(
      storage,
      'markupDrafts',
      keys.markupDrafts,
      isMarkupDraft,
    ),
    reports: createStoredMap(storage, 'reports', keys.reports, isReport),
    memberships: createStoredMap(
      storage,
      'memberships',
      keys.memberships,
      isMembership,
    ),
  };
}
