import type { LocalDate, Timestamp } from './common';
import type { IssueCounts, IssueFilter } from './filters';
import type { Point } from './markup';
import type { IssueFields, PhotoContent, ProjectFields } from './records';
import type { PaperSize, PhotoSize } from './settings';

/** The state of the issue list from which a report was opened. */
export interface ReportScope {
  projectId: string;
  filter: IssueFilter;
  searchText: string;
}

/** Pen strokes, normalised to the signature box. */
export type Signature = Point[][];

export interface ReportTexts {
  title: string;
  preparedBy: string | null;
  summary: string | null;
}

export interface ReportOptions extends ReportScope, ReportTexts {
  includeCompleted: boolean;
  photoSize: PhotoSize;
  paperSize: PaperSize;
  companyName: string | null;
  /** Relative to the document directory. Null leaves the logo out. */
  logoUri: string | null;
  signature: Signature | null;
}

export interface ReportIssue extends Omit<IssueFields, 'assigneeId'> {
  number: number;
  completedAt: Timestamp | null;
  isOverdue: boolean;
  assigneeName: string | null;
  photos: PhotoContent[];
}

/** The table of counts on the cover. */
export interface ReportBreakdown {
  heading: string;
  rows: { label: string; counts: IssueCounts }[];
}

/** A snapshot of everything that a report shows, and of nothing else. */
export interface ReportContent {
  options: ReportOptions;
  date: LocalDate;
  groupId: string;
  groupName: string;
  project: ProjectFields;
  /** The name of the assignee that the filter selects. */
  assigneeName: string | null;
  issues: ReportIssue[];
  counts: IssueCounts;
  breakdown: ReportBreakdown;
  /** The matching issues that `includeCompleted: false` leaves out. */
  omittedIssueCount: number;
}

/** One PDF file of a report. */
export interface ReportPart {
  /** Starts at 1. */
  number: number;
  /** The name under which the file is shared. */
  fileName: string;
  pageCount: number;
  byteCount: number;
  firstIssueNumber: number;
  lastIssueNumber: number;
}

/** A built report. The workspace stores it once it is shared or printed. */
export interface Report extends ReportScope {
  id: string;
  groupId: string;
  createdAt: Timestamp;
  title: string;
  projectName: string;
  /** The filter and the search text in words. */
  scopeLabel: string;
  includeCompleted: boolean;
  photoSize: PhotoSize;
  isSigned: boolean;
  issueCount: number;
  missingPhotoCount: number;
  parts: ReportPart[];
}

export type ReportRouteParams = {
  ReportBuilder: ReportScope;
  AssigneeReports: { projectId: string };
  RecentReports: { projectId: string };
  SentReport: { reportId: string };
};
