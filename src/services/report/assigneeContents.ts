import { listAssignees } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { LocalDate } from 'src/types/common';
import type { IssueFilter } from 'src/types/filters';
import type { ReportContent } from 'src/types/report';
import type { Settings } from 'src/types/settings';
import { collectReportContent, getDefaultReportOptions } from './reportContent';

export interface AssigneeContents {
  projectName: string;
  /** One per assignee who has an issue to report, in name order. */
  contents: ReportContent[];
  /** The issues that are in none of the reports for lack of an assignee. */
  unassignedIssueCount: number;
}

/** Undefined when the project no longer exists. */
export function collectAssigneeContents(
  workspace: Workspace,
  projectId: string,
  settings: Settings,
  today: LocalDate,
): AssigneeContents | undefined {
  function collectContent(filter: IssueFilter): ReportContent | undefined {
    const scope = { projectId, filter, searchText: '' };
    const options = getDefaultReportOptions(settings, scope);
    return collectReportContent(workspace, options, today);
  }

  const unassigned = collectContent({ kind: 'unassigned' });
  if (!unassigned) {
    return undefined;
  }
  const contents = listAssignees(workspace, unassigned.groupId).flatMap(
    ({ id }) => collectContent({ kind: 'assignee', assigneeId: id }) ?? [],
  );
  return {
    projectName: unassigned.project.name,
    contents: contents.filter(content => content.issues.length > 0),
    unassignedIssueCount: unassigned.issues.length,
  };
}
