export type IssueFilter =
  | { kind: 'all' | 'overdue' | 'not_complete' | 'complete' | 'unassigned' }
  | { kind: 'assignee'; assigneeId: string };

export type IssueSort = 'number' | 'dueDate' | 'priority' | 'location';

export interface IssueCounts {
  total: number;
  open: number;
  inProgress: number;
  complete: number;
  notComplete: number;
  overdue: number;
  dueToday: number;
  unassigned: number;
}
