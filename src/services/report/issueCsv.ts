import Papa from 'papaparse';
import { toLocalDate } from 'src/domain/dates';
import { PRIORITY_LABELS, STATUS_LABELS } from 'src/domain/labels';
import type { ReportIssue } from 'src/types/report';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

// The default pattern of papaparse misses a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS: Record<string, (issue: ReportIssue) => string | number | null> =
  {
    number: issue => issue.number,
    title: issue => issue.title,
    status: issue => STATUS_LABELS[issue.status],
    priority: issue => PRIORITY_LABELS[issue.priority],
    location: issue => issue.location,
    assignee: issue => issue.assigneeName,
    'due date': issue => issue.dueDate,
    'completed date': ({ completedAt }) =>
      completedAt === null ? null : toLocalDate(completedAt),
    'photo count': issue => issue.photos.length,
  };

export function buildIssueCsv(issues: ReportIssue[]): string {
  const valueGetters = Object.values(COLUMNS);
  const table = {
    fields: Object.keys(COLUMNS),
    data: issues.map(issue => valueGetters.map(getValue => getValue(issue))),
  };
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN })
  );
}
