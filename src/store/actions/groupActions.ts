import { AppError } from 'src/domain/errors';
import { groupSchema, parseInput } from 'src/domain/schemas';
import type { Stores } from 'src/store/createStores';
import { assertWithinLimit } from 'src/store/freeLimits';
import type { Group } from 'src/types/records';
import type { RecordEditor } from './recordEditor';

export interface GroupActions {
  createGroup(name: string): Group;
  renameGroup(groupId: string, name: string): void;
  deleteGroup(groupId: string): void;
}

export function createGroupActions(
  stores: Stores,
  editor: RecordEditor,
): GroupActions {
  const { getActive } = stores.workspaces;

  function updateOwnedGroup(groupId: string, changes: Partial<Group>): void {
    const { ownerId } = editor.getEditableRecord('groups', groupId);
    if (ownerId !== getActive().id) {
      throw new AppError(
        'forbidden',
        `groupId=${groupId} belongs to ownerId=${ownerId}`,
        'Only the owner can rename or delete this group.',
      );
    }
    editor.updateRecord('groups', groupId, changes);
  }

  return {
    createGroup(name) {
      assertWithinLimit(stores, { kind: 'groups' });
      return editor.insertRecord('groups', {
        ...editor.createBaseRecord(),
        ...parseInput(groupSchema, { name }),
        ownerId: getActive().id,
      });
    },
    renameGroup: (groupId, name) =>
      updateOwnedGroup(groupId, parseInput(groupSchema, { name })),
    deleteGroup: groupId => updateOwnedGroup(groupId, { deleted: true }),
  };
}
