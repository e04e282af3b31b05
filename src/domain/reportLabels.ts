import { sumBy } from 'es-toolkit';
import type { ReportContent, ReportPart } from 'src/types/report';
import { FILTER_LABELS } from './labels';
import { MAX_TEXT_LENGTHS } from './limits';
import { formatByteCount, formatCount, joinDetails } from './text';

function describeSearch(searchText: string): string {
  // The search field has no length limit, and the label must fit on the cover.
  const characters = Array.from(searchText.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_TEXT_LENGTHS.name).join('');
  const ellipsis = characters.length > MAX_TEXT_LENGTHS.name ? '…' : '';
  return `matching “${excerpt}${ellipsis}”`;
}

/** "All issues", "Assigned to Acme Roofing" or "Overdue · matching “leak”" */
export function describeScope({
  options: { filter, searchText },
  assigneeName,
  omittedIssueCount,
}: ReportContent): string {
  const labels = {
    ...FILTER_LABELS,
    all: omittedIssueCount > 0 ? FILTER_LABELS.not_complete : 'All issues',
    assignee: `${FILTER_LABELS.assignee} ${assigneeName}`,
  };
  return joinDetails([
    labels[filter.kind],
    omittedIssueCount > 0 && filter.kind !== 'all' ? 'not complete' : null,
    searchText && describeSearch(searchText),
  ]);
}

/** "Part 2 of 3", or null for a report that is not split. */
export function describePart(
  partNumber: number,
  partCount: number,
): string | null {
  return partCount > 1 ? `Part ${partNumber} of ${partCount}` : null;
}

/** "Issues 1–120" or "Issue 121" */
export function describeIssueRange({
  firstIssueNumber,
  lastIssueNumber,
}: Pick<ReportPart, 'firstIssueNumber' | 'lastIssueNumber'>): string {
  return firstIssueNumber === lastIssueNumber
    ? `Issue ${firstIssueNumber}`
    : `Issues ${firstIssueNumber}–${lastIssueNumber}`;
}

/** "9 pages · 1.4 MB" or "2 parts · 310 pages · 29.0 MB" */
export function describeSize(parts: ReportPart[]): string {
  const pageCount = sumBy(parts, part => part.pageCount);
  return joinDetails([
    parts.length > 1 ? formatCount(parts.length, 'part') : null,
    formatCount(pageCount, 'page'),
    formatByteCount(sumBy(parts, part => part.byteCount)),
  ]);
}
