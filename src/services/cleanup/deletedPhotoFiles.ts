import { listRecordTree } from 'src/services/purgeRecord';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Workspace } from 'src/store/workspace';
import { listFinalTombstones } from './finalTombstones';
import { getProtectedIds } from './protectedIds';

/**
 * Returns a function that removes the photo files under each final tombstone,
 * so that deleting a project frees its space before its records are purged.
 */
export function createDeletedPhotoRemover({
  photos,
}: ServiceContext): (workspace: Workspace) => Promise<void> {
  const processedIds = new Set<string>();

  return async workspace => {
    const tombstones = listFinalTombstones(workspace).filter(
      ({ id }) => !processedIds.has(id),
    );
    for (const tombstone of tombstones) {
      const protectedIds = getProtectedIds(workspace);
      const treeKeys = listRecordTree(workspace.records.tables, tombstone);
      const photoKeys = treeKeys.filter(
        key => key.collection === 'photos' && !protectedIds.has(key.id),
      );
      for (const { id } of photoKeys) {
        await photos.removePhotoFiles(workspace, id);
      }
      processedIds.add(tombstone.id);
    }
  };
}
