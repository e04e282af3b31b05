import { getCompletePercent } from 'src/domain/filters';
import { formatNumber } from 'src/domain/text';
import type { IssueCounts } from 'src/types/filters';
import type { ReportBreakdown } from 'src/types/report';
import {
  createRow,
  createText,
  getColumnWidth,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import type { Section } from './paginate';
import { STATUS_STYLES, type StatusStyle } from './statusStyles';
import { createTableSection, type Column } from './table';

const TILE_GAP = 12;
const PERCENT_LABEL_WIDTH = 92;
const COUNT_COLUMN_WIDTH = 84;

type BreakdownRow = ReportBreakdown['rows'][number];

function createTile(count: number, style: StatusStyle, width: number): Block {
  const texts = stackBlocks([
    createText(formatNumber(count), 'headline', width),
    createText(style.label, 'strong', width),
  ]);
  const { html, height } = padBlock(texts, 18, 19);
  return {
    html: `<div class="tile filled ${style.tone}">${html}</div>`,
    height,
  };
}

function createProgressBar(percent: number, width: number): Block {
  const height = 8;
  const html = `<div class="track"><div style="width:${percent}%;height:${height}px"></div></div>`;
  const label = `${percent}% complete`;
  const cells = [
    { width: width - PERCENT_LABEL_WIDTH - TILE_GAP, block: { html, height } },
    {
      width: PERCENT_LABEL_WIDTH,
      block: createText(label, 'label', PERCENT_LABEL_WIDTH, 'neutral'),
      isRightAligned: true,
    },
  ];
  return createRow(cells, TILE_GAP, 'middle');
}

/** One tile per status, above a bar that shows the completed share. */
export function createCountTiles(counts: IssueCounts, rowWidth: number): Block {
  const styles = Object.values(STATUS_STYLES);
  const width = getColumnWidth(rowWidth, styles.length, TILE_GAP);
  const cells = styles.map(style => ({
    width,
    block: createTile(counts[style.countName], style, width),
  }));
  return stackBlocks([
    padBlock(createRow(cells, TILE_GAP), 0, 20),
    createProgressBar(getCompletePercent(counts), rowWidth),
  ]);
}

function createCountColumn({
  label,
  countName,
}: StatusStyle): Column<BreakdownRow> {
  return {
    heading: label,
    width: COUNT_COLUMN_WIDTH,
    isRightAligned: true,
    createCell: ({ counts }, width) =>
      countName === 'overdue' && counts.overdue > 0
        ? createText(String(counts.overdue), 'strong', width, 'error')
        : createText(String(counts[countName]), 'body', width),
  };
}

export function createBreakdownSection(
  { heading, rows }: ReportBreakdown,
  tableWidth: number,
): Section {
  const columns: Column<BreakdownRow>[] = [
    {
      heading,
      createCell: (row, width) => createText(row.label, 'body', width),
    },
    ...Object.values(STATUS_STYLES).map(createCountColumn),
  ];
  const title = `Issues by ${heading.toLowerCase()}`;
  return createTableSection({ title, columns, rows }, tableWidth);
}
