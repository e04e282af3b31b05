import { compact } from 'es-toolkit';
import {
  buildSignaturePath,
  SIGNATURE_SIZE,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
} from 'src/domain/signature';
import { formatCount } from 'src/domain/text';
import type { ReportContent, Signature } from 'src/types/report';
import {
  createRow,
  createSpacer,
  createText,
  padBlock,
  RULE,
  stackBlocks,
  type Cell,
} from './blocks';
import { formatReportDate } from './cover';
import { createFieldRow } from './fields';
import { joinIsolated } from './joinIsolated';
import type { Section } from './paginate';

const SIGNATURE_SCALE = 0.8;
const GAP = 40;

function createSignatureCell(signature: Signature): Cell {
  const width = SIGNATURE_SIZE.width * SIGNATURE_SCALE;
  const height = SIGNATURE_SIZE.height * SIGNATURE_SCALE;
  const pathData = buildSignaturePath(signature);
  const html = `<svg class="signature" width="${width}" height="${height}" viewBox="${SIGNATURE_VIEW_BOX}"><path d="${pathData}" stroke-width="${SIGNATURE_STROKE_WIDTH}"/></svg>`;
  const label = createText('Signature', 'label', width, 'neutral');
  return {
    width,
    block: stackBlocks([{ html, height }, RULE, padBlock(label, 4, 0)]),
  };
}

/** Names what is signed, because it can be alone on the last page. */
export function createSignOffSection(
  signature: Signature,
  { options, project, counts, date }: ReportContent,
  width: number,
): Section {
  const { title, preparedBy } = options;
  const subject = joinIsolated([
    title,
    project.name,
    `${formatCount(counts.total, 'issue')}, ${counts.complete} complete`,
  ]);
  const signatureCell = createSignatureCell(signature);
  const fieldsWidth = width - signatureCell.width - GAP;
  const fields = compact([
    preparedBy !== null && { label: 'Prepared by', value: preparedBy },
    { label: 'Date', value: formatReportDate(date) },
  ]);
  const cells = [
    signatureCell,
    { width: fieldsWidth, block: createFieldRow(fields, fieldsWidth) },
  ];
  return {
    blocks: [
      createText('Sign-off', 'heading', width),
      padBlock(createText(subject, 'body', width, 'neutral'), 2, 8),
      createRow(cells, GAP, 'bottom'),
    ],
    separator: padBlock(RULE, 12, 20),
    createContinuation: () => createSpacer(0),
    isKeptTogether: true,
  };
}
