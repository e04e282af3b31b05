import { differenceBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { RecordKey, RecordTables } from 'src/store/recordStore';
import type { Workspace } from 'src/store/workspace';
import type { CollectionName } from 'src/types/records';
import { getSentReportDirectory } from './report/reportPaths';
import type { ServiceContext } from './serviceContext';

const CHILD_COLLECTIONS: Record<CollectionName, CollectionName[]> = {
  groups: ['projects', 'assignees'],
  projects: ['issues'],
  assignees: [],
  issues: ['photos'],
  photos: [],
};

/** Lists `key` and its descendants, tombstones included, parents first. */
export function listRecordTree(
  tables: RecordTables,
  key: RecordKey,
): RecordKey[] {
  const descendantKeys = CHILD_COLLECTIONS[key.collection].flatMap(collection =>
    tables[collection]
      .listChildEntries(key.id)
      .flatMap(({ record }) =>
        listRecordTree(tables, { collection, id: record.id }),
      ),
  );
  return [key, ...descendantKeys];
}

/** The server refuses a purged id, so the issue's draft is saved under another. */
function detachDraft({ drafts }: Workspace, issueId: string): void {
  const draft = Object.values(drafts.getState()).find(
    ({ id, replacementId }) => (replacementId ?? id) === issueId,
  );
  if (draft) {
    drafts.setItem({ ...draft, replacementId: createUuid() });
  }
}

/**
 * Removes a record and its descendants from this device without tombstones,
 * together with their drafts, sent reports and files. The entries are removed
 * synchronously, children first, so that an interrupted purge can be repeated.
 */
export async function purgeRecord(
  { adapters, photos }: ServiceContext,
  workspace: Workspace,
  key: RecordKey,
): Promise<void> {
  const { records, drafts, markupDrafts, reports } = workspace;
  const isInTree = (item: { groupId: string; projectId: string }): boolean =>
    item.groupId === key.id || item.projectId === key.id;
  const recordKeys = listRecordTree(records.tables, key).reverse();
  const purgedDrafts = Object.values(drafts.getState()).filter(isInTree);
  const purgedReports = Object.values(reports.getState()).filter(isInTree);

  detachDraft(workspace, key.id);
  purgedDrafts.forEach(draft => drafts.removeItem(draft.id));
  purgedReports.forEach(report => reports.removeItem(report.id));
  records.runBatch(() =>
    recordKeys.forEach(({ collection, id }) =>
      records.removeEntry(collection, id),
    ),
  );

  const purgedPhotos = [
    ...recordKeys.filter(({ collection }) => collection === 'photos'),
    ...purgedDrafts.flatMap(draft => draft.photos),
  ];
  const retainedPhotos = Object.values(drafts.getState()).flatMap(
    draft => draft.photos,
  );
  const unreferencedPhotos = differenceBy(
    purgedPhotos,
    retainedPhotos,
    photo => photo.id,
  );
  for (const { id } of unreferencedPhotos) {
    markupDrafts.removeItem(id);
    await photos.removePhotoFiles(workspace, id);
  }
  for (const { id } of purgedReports) {
    await adapters.files.removePath(getSentReportDirectory(workspace, id));
  }
}
