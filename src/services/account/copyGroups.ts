import { identity, partition, uniq } from 'es-toolkit';
import { mergeRecord } from 'src/domain/sync/mergeRecord';
import { getProtectedIds } from 'src/services/cleanup/protectedIds';
import { listRecordTree } from 'src/services/purgeRecord';
import { getSentReportDirectory } from 'src/services/report/reportPaths';
import type { ServiceContext } from 'src/services/serviceContext';
import { listOwnedGroups } from 'src/store/queries';
import type { RecordKey } from 'src/store/recordStore';
import type { StoredMap } from 'src/store/storedMap';
import type { Workspace } from 'src/store/workspace';
import type {
  CollectionName,
  EntryOf,
  RecordsByCollection,
} from 'src/types/records';
import {
  copyPhotoFiles,
  copyReportFiles,
  type WorkspacePair,
} from './copyGroupFiles';

interface CopyRequest extends WorkspacePair {
  /** Must give the same result on every attempt. By default, ids are kept. */
  getTargetId?(sourceId: string): string;
  onProgress?(percent: number): void;
}

/** The target id of each copied record, by source id. */
type TargetIds = Map<string | null, string>;

const QUOTED_UUID_PATTERN = /"([0-9a-f-]{36})"/g;

/** Replaces every key and value in `value` that is the id of a copied record. */
function replaceIds<T>(value: T, targetIds: TargetIds): T {
  const json = JSON.stringify(value).replace(
    QUOTED_UUID_PATTERN,
    (_match, id) => `"${targetIds.get(id) ?? id}"`,
  );
  return JSON.parse(json);
}

/** The fields that tie a record to an account. */
function getAccountFields(workspaceId: string): {
  [C in CollectionName]: Partial<RecordsByCollection[C]>;
} {
  return {
    groups: { ownerId: workspaceId },
    projects: {},
    assignees: {},
    issues: { createdBy: workspaceId },
    photos: { remoteKey: null },
  };
}

function copyEntry<C extends CollectionName>(
  { source, target }: WorkspacePair,
  collection: C,
  id: string,
  targetIds: TargetIds,
): void {
  const sourceEntry = source.records.tables[collection].getEntry(id);
  if (!sourceEntry) {
    return;
  }
  const copy: EntryOf<C> = {
    record: {
      ...replaceIds(sourceEntry.record, targetIds),
      ...getAccountFields(target.id)[collection],
    },
    editedAt: sourceEntry.editedAt,
    syncState: 'dirty',
    hasSynced: false,
  };
  const earlierCopy = target.records.tables[collection].getEntry(
    copy.record.id,
  );
  target.records.writeEntry(
    collection,
    earlierCopy
      ? {
          ...earlierCopy,
          ...mergeRecord(collection, earlierCopy, copy),
          syncState: 'dirty',
        }
      : copy,
  );
}

/** Frees the space of a failed copy, keeping the files that `target` refers to. */
async function removeUnreferencedCopies(
  { adapters, photos }: ServiceContext,
  target: Workspace,
  photoIds: string[],
  reportIds: string[],
): Promise<void> {
  const protectedIds = getProtectedIds(target);
  for (const id of photoIds) {
    if (!target.records.tables.photos.getEntry(id) && !protectedIds.has(id)) {
      await photos.removePhotoFiles(target, id);
    }
  }
  for (const id of reportIds) {
    if (!(id in target.reports.getState())) {
      await adapters.files.removePath(getSentReportDirectory(target, id));
    }
  }
}

/**
 * Copies the groups that `source` owns to `target`, with their records, drafts,
 * sent reports and files. Repeating it completes an interrupted copy, and keeps
 * the edits that were made on either side in between.
 */
export async function copyGroups(
  context: ServiceContext,
  { getTargetId = identity, onProgress, ...workspaces }: CopyRequest,
): Promise<void> {
  const { files } = context.adapters;
  const { source, target } = workspaces;
  // Tombstones are included, so that no issue number is reused.
  const recordKeys: RecordKey[] = listOwnedGroups(source).flatMap(({ id }) =>
    listRecordTree(source.records.tables, { collection: 'groups', id }),
  );
  const targetIds: TargetIds = new Map(
    recordKeys.map(({ id }) => [id, getTargetId(id)]),
  );
  const listCopiedItems = <T extends { groupId: string }>(
    items: StoredMap<T>,
  ): T[] =>
    Object.values(items.getState()).filter(item => targetIds.has(item.groupId));
  const drafts = listCopiedItems(source.drafts);
  const reports = listCopiedItems(source.reports);
  const photoIds = uniq(
    [
      ...recordKeys.filter(({ collection }) => collection === 'photos'),
      ...drafts.flatMap(draft => draft.photos),
    ].map(({ id }) => id),
  );
  const markupDrafts = Object.values(source.markupDrafts.getState()).filter(
    ({ id }) => photoIds.includes(id),
  );

  try {
    for (const report of reports) {
      await copyReportFiles(files, workspaces, report.id);
    }
    for (const [index, id] of photoIds.entries()) {
      await copyPhotoFiles(files, workspaces, id, targetIds.get(id) ?? id);
      onProgress?.(((index + 1) / photoIds.length) * 100);
    }
  } catch (error) {
    await removeUnreferencedCopies(
      context,
      target,
      photoIds.map(id => targetIds.get(id) ?? id),
      reports.map(report => report.id),
    );
    throw error;
  }

  const [groupKeys, descendantKeys] = partition(
    recordKeys,
    ({ collection }) => collection === 'groups',
  );
  // Groups come last, so that a partial copy is neither shown nor synced.
  target.records.runBatch(() =>
    [...descendantKeys, ...groupKeys].forEach(({ collection, id }) =>
      copyEntry(workspaces, collection, id, targetIds),
    ),
  );
  replaceIds(drafts, targetIds).forEach(target.drafts.setItem);
  replaceIds(markupDrafts, targetIds).forEach(target.markupDrafts.setItem);
  replaceIds(reports, targetIds).forEach(target.reports.setItem);
  const lastProjectId = targetIds.get(source.metadata.getState().lastProjectId);
  if (lastProjectId) {
    target.metadata.update({ lastProjectId });
  }
}
