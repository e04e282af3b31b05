import { AppError } from 'src/domain/errors';
import { describePart } from 'src/domain/reportLabels';
import type { FileSystem } from 'src/types/device';
import type { ReportContent, ReportIssue, ReportPart } from 'src/types/report';
import { assertNotCancelled, type BuildControl } from './buildControl';
import type { ReportImages } from './layout/reportPartInput';
import type { PdfWriter } from './pdfWriter';
import { getReportFileName } from './reportFileName';
import { getPartPath } from './reportPaths';
import {
  estimatePartByteCount,
  MAX_PART_BYTE_COUNT,
  splitIssues,
} from './splitIssues';

/** After an oversized part, the next attempt aims at this size. */
const RETRY_PART_BYTE_COUNT = MAX_PART_BYTE_COUNT * 0.85;

interface PartsJob {
  files: FileSystem;
  pdfWriter: PdfWriter;
  content: ReportContent;
  images: ReportImages;
  outputDirectory: string;
  control: BuildControl;
}

async function writePart(
  { files, pdfWriter, content, images, outputDirectory, control }: PartsJob,
  issues: ReportIssue[],
  partNumber: number,
  partCount: number,
): Promise<ReportPart> {
  const input = { content, images, issues, partNumber, partCount };
  const path = getPartPath(outputDirectory, partNumber);
  const pageCount = await pdfWriter.writePdf(input, path, control);
  assertNotCancelled(control);
  control.onProgress?.(partNumber / partCount);
  const partLabel = describePart(partNumber, partCount);
  return {
    number: partNumber,
    fileName: getReportFileName(content, 'pdf', partLabel),
    pageCount,
    byteCount: await files.getByteCount(path),
    firstIssueNumber: issues[0].number,
    lastIssueNumber: issues[issues.length - 1].number,
  };
}

/** Scales the budget by the ratio of the estimated size to the actual one. */
function getReducedBudget(
  issues: ReportIssue[],
  images: ReportImages,
  byteCount: number,
): number {
  if (issues.length === 1) {
    throw new AppError(
      'issue_too_large',
      `byteCount=${byteCount} of one issue exceeds MAX_PART_BYTE_COUNT=${MAX_PART_BYTE_COUNT}`,
      `Issue #${issues[0].number} is too large to e-mail. Choose small photos.`,
    );
  }
  const estimateRatio = estimatePartByteCount(issues, images) / byteCount;
  return RETRY_PART_BYTE_COUNT * estimateRatio;
}

/**
 * Writes PDFs of at most MAX_PART_BYTE_COUNT. Embedded system fonts and emoji
 * can exceed the estimate, and the issues are then split again.
 */
export async function writeReportParts(
  job: PartsJob,
  byteBudget: number = MAX_PART_BYTE_COUNT,
): Promise<ReportPart[]> {
  const { files, content, images, outputDirectory } = job;
  const issueLists = splitIssues(content.issues, images, byteBudget);
  const parts: ReportPart[] = [];
  await files.createDirectory(outputDirectory);
  for (const [index, issues] of issueLists.entries()) {
    const part = await writePart(job, issues, index + 1, issueLists.length);
    if (part.byteCount > MAX_PART_BYTE_COUNT) {
      const reducedBudget = getReducedBudget(issues, images, part.byteCount);
      await files.removePath(outputDirectory);
      return writeReportParts(job, reducedBudget);
    }
    parts.push(part);
  }
  return parts;
}
