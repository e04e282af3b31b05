import type { Stores } from 'src/store/createStores';
import type { Clock } from 'src/types/device';
import { createAssigneeActions, type AssigneeActions } from './assigneeActions';
import { createGroupActions, type GroupActions } from './groupActions';
import { createIssueActions, type IssueActions } from './issueActions';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createProjectActions, type ProjectActions } from './projectActions';
import { createRecordEditor } from './recordEditor';

/**
 * Every edit that a user can make to the active workspace. An action validates
 * its input, enforces the role and the free limits, and writes to storage
 * before it returns. It throws an AppError on refusal.
 */
export type Actions = GroupActions &
  ProjectActions &
  AssigneeActions &
  IssueActions &
  PhotoActions;

export function createActions(stores: Stores, clock: Clock): Actions {
  const editor = createRecordEditor(stores, clock);
  return {
    ...createGroupActions(stores, editor),
    ...createProjectActions(stores, editor),
    ...createAssigneeActions(stores, editor),
    ...createIssueActions(stores, editor, clock),
    ...createPhotoActions(stores, editor),
  };
}
