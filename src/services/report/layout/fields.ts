import type { Tone } from 'src/theme/colors';
import {
  createRow,
  createText,
  getColumnWidth,
  stackBlocks,
  type Block,
} from './blocks';

const COLUMN_GAP = 12;

export interface Field {
  label: string;
  value: string;
  tone?: Tone;
}

/** Labelled values in equal columns. */
export function createFieldRow(
  fields: Field[],
  rowWidth: number,
  columnCount: number = fields.length,
): Block {
  const width = getColumnWidth(rowWidth, columnCount, COLUMN_GAP);
  const cells = fields.map(({ label, value, tone }) => ({
    width,
    block: stackBlocks([
      createText(label, 'label', width, 'neutral'),
      createText(value, 'strong', width, tone),
    ]),
  }));
  return createRow(cells, COLUMN_GAP);
}
