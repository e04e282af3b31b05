import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import type { ServiceContext } from 'src/services/serviceContext';
import { createStoredValue } from 'src/store/storedValue';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import { copyGroups } from './copyGroups';

/** Stored, so that a repeated copy derives the same ids and adds no duplicate. */
function getIdNamespace({ storage }: Workspace): string {
  const localCopy = createStoredValue(storage, 'localCopy', {
    idNamespace: createUuid(),
  });
  const { idNamespace } = localCopy.getState();
  localCopy.update({ idNamespace });
  return idNamespace;
}

/**
 * Copies an account's own groups to the local workspace. The copies get new
 * ids, because the server never accepts the id of a deleted group again.
 */
export async function copyToLocalWorkspace(
  { adapters, photos, stores }: ServiceContext,
  source: Workspace,
): Promise<void> {
  const idNamespace = getIdNamespace(source);
  await photos.waitForPreparedImages();
  await copyGroups(adapters.files, {
    source,
    target: stores.workspaces.openWorkspace(LOCAL_WORKSPACE_ID),
    getTargetId: sourceId => deriveUuid(sourceId, idNamespace),
  });
}
