import { groupBy, pick } from 'es-toolkit';
import { AppError } from 'src/domain/errors';
import { countIssues, filterIssues, isOverdue } from 'src/domain/filters';
import { FILTER_LABELS, PRIORITY_LABELS } from 'src/domain/labels';
import { searchIssues } from 'src/domain/search';
import {
  getAssignee,
  getGroup,
  getProject,
  listAssignees,
  listIssues,
  listPhotos,
} from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { LocalDate } from 'src/types/common';
import type { Issue, Photo, PhotoContent, Priority } from 'src/types/records';
import type {
  ReportBreakdown,
  ReportContent,
  ReportIssue,
  ReportOptions,
  ReportScope,
} from 'src/types/report';
import type { Settings } from 'src/types/settings';

const DESCENDING_PRIORITIES: Priority[] = ['high', 'medium', 'low'];

/** The remembered options. A summary and a signature are never among them. */
export function getDefaultReportOptions(
  settings: Settings,
  scope: ReportScope,
): ReportOptions {
  return {
    ...scope,
    title: 'Snagging report',
    preparedBy: settings.preparedBy,
    summary: null,
    signature: null,
    includeCompleted: settings.includeCompleted,
    photoSize: settings.photoSize,
    paperSize: settings.paperSize,
    companyName: settings.companyName,
    logoUri: settings.includeLogo ? settings.logoUri : null,
  };
}

function toPhotoContent(photo: Photo): PhotoContent {
  const { id, createdAt, width, height, markup, isAfter } = photo;
  return { id, createdAt, width, height, markup, isAfter };
}

function toReportIssue(
  workspace: Workspace,
  issue: Issue,
  today: LocalDate,
): ReportIssue {
  return {
    number: issue.number,
    title: issue.title,
    description: issue.description,
    location: issue.location,
    priority: issue.priority,
    status: issue.status,
    dueDate: issue.dueDate,
    completedAt: issue.completedAt,
    isOverdue: isOverdue(issue, today),
    assigneeName: getAssignee(workspace, issue.assigneeId)?.name ?? null,
    photos: listPhotos(workspace, issue.id).map(toPhotoContent),
  };
}

/** Counts by assignee, or by priority when that would give a single row. */
function createBreakdown(
  workspace: Workspace,
  groupId: string,
  issues: readonly Issue[],
  today: LocalDate,
): ReportBreakdown {
  function countCategories(
    categories: { id: string; name: string }[],
    getCategoryId: (issue: Issue) => string,
  ): ReportBreakdown['rows'] {
    const issuesById = groupBy(issues, getCategoryId);
    return categories
      .filter(({ id }) => id in issuesById)
      .map(({ id, name }) => ({
        label: name,
        counts: countIssues(issuesById[id], today),
      }));
  }

  const unassigned = { id: 'unassigned', name: FILTER_LABELS.unassigned };
  const assigneeRows = countCategories(
    [...listAssignees(workspace, groupId), unassigned],
    issue => (getAssignee(workspace, issue.assigneeId) ?? unassigned).id,
  );
  if (assigneeRows.length > 1) {
    return { heading: 'Assignee', rows: assigneeRows };
  }
  const priorityRows = countCategories(
    DESCENDING_PRIORITIES.map(id => ({ id, name: PRIORITY_LABELS[id] })),
    issue => issue.priority,
  );
  return { heading: 'Priority', rows: priorityRows };
}

/** Undefined when the project, or the filter's assignee, no longer exists. */
export function collectReportContent(
  workspace: Workspace,
  options: ReportOptions,
  today: LocalDate,
): ReportContent | undefined {
  const { projectId, filter, searchText } = options;
  const project = getProject(workspace, projectId);
  const group = project && getGroup(workspace, project.groupId);
  const assigneeName =
    filter.kind === 'assignee'
      ? getAssignee(workspace, filter.assigneeId)?.name
      : null;
  if (!project || !group || assigneeName === undefined) {
    return undefined;
  }
  const includeCompleted =
    options.includeCompleted || filter.kind === 'complete';
  const matchingIssues = filterIssues(
    searchIssues(listIssues(workspace, projectId), searchText),
    filter,
    today,
  );
  const issues = includeCompleted
    ? matchingIssues
    : filterIssues(matchingIssues, { kind: 'not_complete' }, today);
  return {
    options: { ...options, includeCompleted },
    date: today,
    groupId: group.id,
    groupName: group.name,
    project: pick(project, ['name', 'siteAddress', 'reference']),
    assigneeName,
    issues: issues.map(issue => toReportIssue(workspace, issue, today)),
    counts: countIssues(issues, today),
    breakdown: createBreakdown(workspace, group.id, issues, today),
    omittedIssueCount: matchingIssues.length - issues.length,
  };
}

export function assertHasIssues({ issues, options }: ReportContent): void {
  if (issues.length === 0) {
    throw new AppError(
      'no_issues',
      `filter=${options.filter.kind} selects no issue of projectId=${options.projectId}`,
      'No issues match',
    );
  }
}
