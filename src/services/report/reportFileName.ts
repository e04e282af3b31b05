import { compact } from 'es-toolkit';
import sanitizeFileName from 'sanitize-filename';
import { FILTER_LABELS } from 'src/domain/labels';
import type { ReportContent } from 'src/types/report';

/** Two names, the date and the part label fit in a file name of 255 bytes. */
const MAX_NAME_BYTE_COUNT = 100;
const MAX_BYTES_PER_CODE_UNIT = 3;

const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

function truncateName(name: string): string {
  let truncatedName = '';
  let byteCount = 0;
  for (const character of name) {
    const isAscii = character <= '~';
    byteCount += isAscii ? 1 : character.length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_NAME_BYTE_COUNT) {
      break;
    }
    truncatedName += character;
  }
  return truncatedName;
}

function cleanName(name: string): string {
  // A hyphen keeps "Flat 3/4" distinct from "Flat 34".
  const hyphenatedName = name.replace(/[/\\|]|:(?! )/g, '-');
  const safeName = sanitizeFileName(hyphenatedName)
    .replace(BIDI_CONTROL_PATTERN, '')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return truncateName(safeName).trim();
}

/** "Level 2 - Acme Roofing - 2027-01-08.pdf" */
export function getReportFileName(
  { project, assigneeName, options: { filter }, date }: ReportContent,
  extension: 'pdf' | 'csv',
  partLabel: string | null = null,
): string {
  const segments = compact([
    cleanName(project.name) || 'Report',
    filter.kind !== 'all' &&
      cleanName(assigneeName ?? FILTER_LABELS[filter.kind]),
    date,
    partLabel,
  ]);
  return `${segments.join(' - ')}.${extension}`;
}
