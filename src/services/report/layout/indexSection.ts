import { formatDate } from 'src/domain/dates';
import { FILTER_LABELS } from 'src/domain/labels';
import type { ReportIssue } from 'src/types/report';
import {
  createElementBlock,
  createText,
  stackBlocks,
  type Block,
} from './blocks';
import type { Section } from './paginate';
import { STATUS_STYLES, type StatusStyle } from './statusStyles';
import { createTableSection, type Column } from './table';
import { TEXT_STYLES } from './textStyles';

interface IndexRow {
  issue: ReportIssue;
  pageNumber: number;
}

function createStatusLine({ label, tone, iconHtml }: StatusStyle): Block {
  return createElementBlock(
    {
      tag: 'p',
      className: `status cell ${tone}`,
      innerHtml: iconHtml + label,
    },
    TEXT_STYLES.cell.lineHeight,
  );
}

function createDueCell({ issue }: IndexRow, width: number): Block {
  const text = issue.dueDate ? formatDate(issue.dueDate) : '–';
  return issue.isOverdue
    ? stackBlocks([
        createText(text, 'strongCell', width, 'error'),
        createStatusLine(STATUS_STYLES.overdue),
      ])
    : createText(text, 'cell', width);
}

const COLUMNS: Column<IndexRow>[] = [
  {
    heading: 'No.',
    width: 34,
    createCell: ({ issue }, width) =>
      createText(String(issue.number), 'strongCell', width),
  },
  {
    heading: 'Issue',
    createCell: ({ issue }, width) =>
      createText(issue.title, 'strongCell', width),
  },
  {
    heading: 'Location',
    width: 96,
    createCell: ({ issue }, width) =>
      createText(issue.location ?? '–', 'cell', width),
  },
  {
    heading: 'Assignee',
    width: 104,
    createCell: ({ issue }, width) =>
      createText(issue.assigneeName ?? FILTER_LABELS.unassigned, 'cell', width),
  },
  { heading: 'Due', width: 82, createCell: createDueCell },
  {
    heading: 'Status',
    width: 84,
    createCell: ({ issue }) => createStatusLine(STATUS_STYLES[issue.status]),
  },
  {
    heading: 'Page',
    width: 32,
    isRightAligned: true,
    createCell: ({ pageNumber }, width) =>
      createText(String(pageNumber), 'cell', width),
  },
];

export function createIndexSection(rows: IndexRow[], width: number): Section {
  return createTableSection({ title: 'Index', columns: COLUMNS, rows }, width);
}
