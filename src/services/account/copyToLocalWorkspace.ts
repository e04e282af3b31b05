import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { ServiceContext } from 'src/services/serviceContext';
import { getGroup, listOwnedGroups } from 'src/store/queries';
import { createStoredValue } from 'src/store/storedValue';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { WorkspacePair } from './copyGroupFiles';
import { copyGroups } from './copyGroups';

/** Stored, so that a repeated copy derives the same ids and adds no duplicate. */
interface LocalCopy {
  idNamespace: string;
  /** The source ids of the groups in the last complete copy. */
  groupIds: string[];
}

function createLocalCopy(): LocalCopy {
  return { idNamespace: createUuid(), groupIds: [] };
}

/**
 * False once the user has moved the copy to an account, which takes its ids, or
 * has deleted part of it: a tombstone would win over the record in `source`.
 */
function isCopyReusable(
  { source, target }: WorkspacePair,
  { idNamespace, groupIds }: LocalCopy,
): boolean {
  const getTargetId = (sourceId: string): string =>
    deriveUuid(sourceId, idNamespace);
  const hasDeletedCopy = COLLECTION_NAMES.some(collection =>
    source.records.tables[collection].listEntries().some(({ record }) => {
      const copy = target.records.tables[collection].getEntry(
        getTargetId(record.id),
      );
      return copy?.record.deleted && !record.deleted;
    }),
  );
  return (
    !hasDeletedCopy && groupIds.every(id => getGroup(target, getTargetId(id)))
  );
}

/**
 * Copies an account's own groups to the local workspace. The copies get new
 * ids, because the server never accepts the id of a deleted group again.
 */
export async function copyToLocalWorkspace(
  context: ServiceContext,
  source: Workspace,
): Promise<void> {
  const target = context.stores.workspaces.openWorkspace(LOCAL_WORKSPACE_ID);
  const localCopy = createStoredValue(
    source.storage,
    'localCopy',
    createLocalCopy(),
  );
  const earlierCopy = localCopy.getState();
  localCopy.update(
    isCopyReusable({ source, target }, earlierCopy)
      ? earlierCopy
      : createLocalCopy(),
  );
  const { idNamespace } = localCopy.getState();

  await context.photos.waitForPreparedImages();
  await copyGroups(context, {
    source,
    target,
    getTargetId: sourceId => deriveUuid(sourceId, idNamespace),
  });
  localCopy.update({ groupIds: listOwnedGroups(source).map(({ id }) => id) });
}
