import { issueSchema, parseChanges, parseInput } from 'src/domain/schemas';
import type { Stores } from 'src/store/createStores';
import { assertWithinLimit } from 'src/store/freeLimits';
import { getAssignee } from 'src/store/queries';
import type { Clock } from 'src/types/device';
import type { Issue, IssueFields, IssueStatus } from 'src/types/records';
import type { RecordEditor } from './recordEditor';

export interface IssueActions {
  /** `issueId` lets a draft fix the id before the issue is saved. */
  createIssue(projectId: string, fields: IssueFields, issueId?: string): Issue;
  updateIssues(
    issueIds: readonly string[],
    changes: Partial<IssueFields>,
  ): void;
  /** Undoes a status change, including the original completion time. */
  restoreStatuses(previousIssues: readonly Issue[]): void;
  deleteIssues(issueIds: readonly string[]): void;
}

export function createIssueActions(
  stores: Stores,
  editor: RecordEditor,
  clock: Clock,
): IssueActions {
  const { getActive } = stores.workspaces;

  function getCompletedAt(status: IssueStatus): Issue['completedAt'] {
    return status === 'complete' ? clock.now() : null;
  }

  // An assignee can be deleted while a draft still refers to it.
  function resolveAssigneeId(
    groupId: string,
    assigneeId: string | null,
  ): string | null {
    const assignee = getAssignee(getActive(), assigneeId);
    return assignee?.groupId === groupId ? assigneeId : null;
  }

  function updateIssue(issueId: string, fields: Partial<IssueFields>): void {
    const issue = editor.getEditableRecord('issues', issueId);
    const changes: Partial<Issue> = { ...fields };
    if (fields.status && fields.status !== issue.status) {
      changes.completedAt = getCompletedAt(fields.status);
    }
    if (fields.assigneeId) {
      changes.assigneeId = resolveAssigneeId(issue.groupId, fields.assigneeId);
    }
    editor.updateRecord('issues', issueId, changes);
  }

  return {
    createIssue(projectId, input, issueId) {
      const { groupId } = editor.getEditableRecord('projects', projectId);
      assertWithinLimit(stores, { kind: 'issues', groupId, projectId });
      const fields = parseInput(issueSchema, input);
      const baseRecord = editor.createBaseRecord();
      const { id: userId, records } = getActive();
      if (issueId && records.tables.issues.getEntry(issueId)) {
        throw new Error(`issueId=${issueId} already exists`);
      }
      return editor.insertRecord('issues', {
        ...baseRecord,
        ...fields,
        id: issueId ?? baseRecord.id,
        groupId,
        projectId,
        number: records.getNextIssueNumber(projectId),
        assigneeId: resolveAssigneeId(groupId, fields.assigneeId),
        completedAt: getCompletedAt(fields.status),
        createdBy: userId,
      });
    },
    updateIssues(issueIds, changes) {
      const fields = parseChanges(issueSchema, changes);
      getActive().records.runBatch(() =>
        issueIds.forEach(issueId => updateIssue(issueId, fields)),
      );
    },
    restoreStatuses: previousIssues =>
      getActive().records.runBatch(() => {
        for (const { id, status, completedAt } of previousIssues) {
          editor.updateRecord('issues', id, { status, completedAt });
        }
      }),
    deleteIssues: issueIds =>
      getActive().records.runBatch(() => {
        for (const issueId of issueIds) {
          editor.updateRecord('issues', issueId, { deleted: true });
        }
      }),
  };
}
