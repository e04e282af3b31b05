import type { Timestamp } from './common';
import type { IssueFilter } from './filters';

/** A report that was shared or printed. */
export interface Report {
  id: string;
  groupId: string;
  projectId: string;
  createdAt: Timestamp;
}

export type ReportRouteParams = {
  ReportBuilder: { projectId: string; filter: IssueFilter; searchText: string };
  AssigneeReports: { projectId: string };
  RecentReports: { projectId: string };
  SentReport: { reportId: string };
};
