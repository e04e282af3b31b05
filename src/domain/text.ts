import { deburr, memoize } from 'es-toolkit';

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g;

const simplifyCharacters = memoize((text: string): string =>
  deburr(text.normalize('NFKD').replace(/[\u0300-\u036F]/g, ''))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-'),
);

/** Folds case, accents and typographic punctuation for comparison. */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII_PATTERN, simplifyCharacters).toLowerCase();
}

/** Like foldCharacters, and also folds spacing. */
export function foldText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}

/** "1,500" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 issue" or "1,500 issues" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "640 KB", "1.4 MB", "250 MB" or "1.5 GB", in decimal units. */
export function formatByteCount(byteCount: number): string {
  if (byteCount <= 999e3) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  if (byteCount <= 999e6) {
    return `${(byteCount / 1e6).toFixed(byteCount < 99e6 ? 1 : 0)} MB`;
  }
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

const collator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

/** Orders "Plot 2" before "Plot 10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
