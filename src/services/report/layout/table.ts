import {
  addRuleBelow,
  createRow,
  createSpacer,
  createText,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import type { Section } from './paginate';

const COLUMN_GAP = 10;
const ROW_PADDING = 7;

export interface Column<Row> {
  heading: string;
  /** Exactly one column omits it, and takes the remaining width. */
  width?: number;
  isRightAligned?: boolean;
  createCell(row: Row, width: number): Block;
}

interface Table<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** A table that repeats its title and column headings on each page. */
export function createTableSection<Row>(
  { title, columns, rows }: Table<Row>,
  tableWidth: number,
): Section {
  const remainingWidth = columns.reduce(
    (width, column) => width - (column.width ?? 0),
    tableWidth - COLUMN_GAP * (columns.length - 1),
  );

  function createTableRow(
    createCell: (column: Column<Row>, width: number) => Block,
  ): Block {
    const cells = columns.map(column => {
      const { width = remainingWidth, isRightAligned } = column;
      return { width, isRightAligned, block: createCell(column, width) };
    });
    const row = createRow(cells, COLUMN_GAP);
    return addRuleBelow(padBlock(row, ROW_PADDING, ROW_PADDING));
  }

  function createHeader(text: string): Block {
    return stackBlocks([
      padBlock(createText(text, 'heading', tableWidth), 0, 2),
      createTableRow(({ heading }, width) =>
        createText(heading, 'strongLabel', width, 'neutral'),
      ),
    ]);
  }

  return {
    blocks: [
      createHeader(title),
      ...rows.map(row =>
        createTableRow((column, width) => column.createCell(row, width)),
      ),
    ],
    separator: createSpacer(26),
    createContinuation: () => createHeader(`${title} (continued)`),
    isKeptTogether: false,
  };
}
