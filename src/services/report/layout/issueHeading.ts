import { compact, sumBy } from 'es-toolkit';
import type { ReportIssue } from 'src/types/report';
import {
  createRow,
  createText,
  padBlock,
  stackBlocks,
  type Block,
  type Cell,
} from './blocks';
import { measureText } from './measureText';
import { STATUS_STYLES, type StatusStyle } from './statusStyles';

const GAP = 10;
const BADGE_SIZE = 30;
const BADGE_PADDING = 14;
const CHIP_HEIGHT = 22;
/** The width of a chip's icon and padding. */
const CHIP_INSET = 36;
/** Centres the chips and the title's first line on the badge. */
const TOP_OFFSET = (BADGE_SIZE - CHIP_HEIGHT) / 2;

function createNumberBadge(issueNumber: number): Cell {
  const textWidth = measureText(String(issueNumber), 'strong');
  return {
    width: Math.max(BADGE_SIZE, Math.ceil(textWidth) + BADGE_PADDING),
    block: {
      html: `<div class="number strong" style="height:${BADGE_SIZE}px">${issueNumber}</div>`,
      height: BADGE_SIZE,
    },
  };
}

function createChip({ label, tone, iconHtml }: StatusStyle): Cell {
  const html = `<div class="status chip strongLabel filled ${tone}" style="height:${CHIP_HEIGHT}px">${iconHtml}${label}</div>`;
  return {
    width: Math.ceil(measureText(label, 'strongLabel')) + CHIP_INSET,
    block: padBlock({ html, height: CHIP_HEIGHT }, TOP_OFFSET, 0),
  };
}

/** The issue's number, title and status. */
export function createIssueHeading(issue: ReportIssue, width: number): Block {
  const badge = createNumberBadge(issue.number);
  const chips = compact([
    issue.isOverdue && STATUS_STYLES.overdue,
    STATUS_STYLES[issue.status],
  ]).map(createChip);
  const titleWidth = width - sumBy([badge, ...chips], cell => cell.width + GAP);
  const title = createText(issue.title, 'heading', titleWidth);
  const cells = [
    badge,
    { width: titleWidth, block: padBlock(title, TOP_OFFSET, 0) },
    ...chips,
  ];
  return padBlock(createRow(cells, GAP), 0, GAP);
}

export function createContinuedHeading(
  issue: ReportIssue,
  width: number,
): Block {
  const texts = stackBlocks([
    createText(`#${issue.number} (continued)`, 'heading', width),
    createText(issue.title, 'label', width, 'neutral'),
  ]);
  return padBlock(texts, 0, GAP);
}
