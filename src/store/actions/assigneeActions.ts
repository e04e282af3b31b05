import { differenceBy } from 'es-toolkit';
import { assigneeSchema, parseChanges, parseInput } from 'src/domain/schemas';
import { foldText, joinDetails } from 'src/domain/text';
import type { Stores } from 'src/store/createStores';
import { listAssignees, listGroupIssues } from 'src/store/queries';
import type { Assignee, AssigneeFields } from 'src/types/records';
import type { RecordEditor } from './recordEditor';

export interface AssigneeActions {
  createAssignee(groupId: string, fields: AssigneeFields): Assignee;
  updateAssignee(assigneeId: string, changes: Partial<AssigneeFields>): void;
  /** Also unassigns the assignee's issues. */
  deleteAssignee(assigneeId: string): void;
  /** Skips those whose name and company the target has. Returns the copies. */
  copyAssignees(sourceGroupId: string, targetGroupId: string): Assignee[];
}

export function createAssigneeActions(
  stores: Stores,
  editor: RecordEditor,
): AssigneeActions {
  const { getActive } = stores.workspaces;

  function createAssignee(groupId: string, fields: AssigneeFields): Assignee {
    editor.getEditableRecord('groups', groupId);
    return editor.insertRecord('assignees', {
      ...editor.createBaseRecord(),
      ...parseInput(assigneeSchema, fields),
      groupId,
    });
  }

  return {
    createAssignee,
    updateAssignee: (assigneeId, changes) =>
      editor.updateRecord(
        'assignees',
        assigneeId,
        parseChanges(assigneeSchema, changes),
      ),
    deleteAssignee(assigneeId) {
      const { groupId } = editor.getEditableRecord('assignees', assigneeId);
      getActive().records.runBatch(() => {
        for (const issue of listGroupIssues(getActive(), groupId)) {
          if (issue.assigneeId === assigneeId) {
            editor.updateRecord('issues', issue.id, { assigneeId: null });
          }
        }
        editor.updateRecord('assignees', assigneeId, { deleted: true });
      });
    },
    copyAssignees: (sourceGroupId, targetGroupId) =>
      differenceBy(
        listAssignees(getActive(), sourceGroupId),
        listAssignees(getActive(), targetGroupId),
        ({ name, company }) => foldText(joinDetails([name, company])),
      ).map(assignee => createAssignee(targetGroupId, assignee)),
  };
}
