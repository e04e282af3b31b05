import type { IssueFilter } from 'src/types/filters';
import type { IssueStatus, Priority, Role } from 'src/types/records';

export const STATUS_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  complete: 'Complete',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const FILTER_LABELS: Record<IssueFilter['kind'], string> = {
  all: 'All',
  overdue: 'Overdue',
  not_complete: 'Not complete',
  complete: 'Complete',
  assignee: 'Assigned to',
  unassigned: 'Not assigned',
};
