import type { LocalDate } from 'src/types/common';
import type { IssueCounts, IssueFilter } from 'src/types/filters';
import type { Issue } from 'src/types/records';

export function isOverdue(
  issue: Pick<Issue, 'status' | 'dueDate'>,
  today: LocalDate,
): boolean {
  return (
    issue.status !== 'complete' &&
    issue.dueDate !== null &&
    issue.dueDate < today
  );
}

export function filterIssues(
  issues: readonly Issue[],
  filter: IssueFilter,
  today: LocalDate,
): readonly Issue[] {
  switch (filter.kind) {
    case 'all':
      return issues;
    case 'overdue':
      return issues.filter(issue => isOverdue(issue, today));
    case 'not_complete':
      return issues.filter(issue => issue.status !== 'complete');
    case 'complete':
      return issues.filter(issue => issue.status === 'complete');
    case 'assignee':
      return issues.filter(issue => issue.assigneeId === filter.assigneeId);
    case 'unassigned':
      return issues.filter(issue => issue.assigneeId === null);
  }
}

export function countIssues(
  issues: readonly Issue[],
  today: LocalDate,
): IssueCounts {
  const statusCounts = { open: 0, in_progress: 0, complete: 0 };
  let overdue = 0;
  let dueToday = 0;
  let unassigned = 0;
  for (const issue of issues) {
    statusCounts[issue.status] += 1;
    if (isOverdue(issue, today)) {
      overdue += 1;
    }
    if (issue.dueDate === today && issue.status !== 'complete') {
      dueToday += 1;
    }
    if (issue.assigneeId === null) {
      unassigned += 1;
    }
  }
  return {
    total: issues.length,
    open: statusCounts.open,
    inProgress: statusCounts.in_progress,
    complete: statusCounts.complete,
    notComplete: issues.length - statusCounts.complete,
    overdue,
    dueToday,
    unassigned,
  };
}

/** Rounds down, so that 100 means that every issue is complete. */
export function getCompletePercent(counts: IssueCounts): number {
  return counts.total === 0
    ? 0
    : Math.floor((counts.complete * 100) / counts.total);
}
