import { sumBy } from 'es-toolkit';
import type { ReportIssue } from 'src/types/report';
import type { ReportImages } from './layout/reportPartInput';

/** Base64 encoding keeps a file of this size under a 25 MB mail limit. */
export const MAX_PART_BYTE_COUNT = 18e6;

// These overestimate the PDF, and so also keep a part's HTML below the 15 MB at
// which Android's converter fails.
const COVER_BYTE_COUNT = 200_000;
const BYTES_PER_ISSUE = 5000;
const BYTES_PER_CHARACTER = 8;

function estimateIssueByteCount(
  { photos, description }: ReportIssue,
  images: ReportImages,
): number {
  return (
    BYTES_PER_ISSUE +
    BYTES_PER_CHARACTER * (description?.length ?? 0) +
    sumBy(photos, photo => images.photos.get(photo.id)?.byteCount ?? 0)
  );
}

export function estimatePartByteCount(
  issues: ReportIssue[],
  images: ReportImages,
): number {
  return (
    COVER_BYTE_COUNT +
    (images.logo?.byteCount ?? 0) +
    sumBy(issues, issue => estimateIssueByteCount(issue, images))
  );
}

/** Splits between issues, so that each part's estimate fits `byteBudget`. */
export function splitIssues(
  issues: ReportIssue[],
  images: ReportImages,
  byteBudget: number,
): ReportIssue[][] {
  const parts: ReportIssue[][] = [];
  let freeByteCount = 0;
  for (const issue of issues) {
    const byteCount = estimateIssueByteCount(issue, images);
    if (byteCount > freeByteCount) {
      parts.push([]);
      freeByteCount = byteBudget - estimatePartByteCount([], images);
    }
    parts[parts.length - 1].push(issue);
    freeByteCount -= byteCount;
  }
  return parts;
}
