import PQueue from 'p-queue';
import withTimeout from 'p-timeout';
import { AppError } from 'src/domain/errors';
import { runInBackground } from 'src/services/runInBackground';
import type { DeviceAdapters, PdfFile } from 'src/types/device';
import { assertNotCancelled, type BuildControl } from './buildControl';
import { embedImages } from './embedImages';
import { renderReportHtml } from './layout/reportHtml';
import type { ReportPartInput } from './layout/reportPartInput';

const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_PER_PAGE_MS = 1000;

export interface PdfWriter {
  /** Resolves to a temporary file, which the caller moves or removes. */
  writePdf(input: ReportPartInput, control: BuildControl): Promise<PdfFile>;
}

export function createPdfWriter(adapters: DeviceAdapters): PdfWriter {
  const { files, pdfConverter } = adapters;
  // The converter cannot run twice at once. The HTML is built inside the queue
  // too, so that only one part's HTML is in memory.
  const queue = new PQueue({ concurrency: 1 });

  async function convertPart(
    input: ReportPartInput,
    control: BuildControl,
  ): Promise<PdfFile> {
    assertNotCancelled(control);
    const { html, pageCount } = renderReportHtml(input);
    const embeddedHtml = await embedImages(adapters, html);
    assertNotCancelled(control);
    const { paperSize } = input.content.options;
    const conversion = pdfConverter.convertHtml(embeddedHtml, paperSize);
    try {
      const pdf = await withTimeout(conversion, {
        milliseconds: BASE_TIMEOUT_MS + TIMEOUT_PER_PAGE_MS * pageCount,
      });
      if (pdf.pageCount < pageCount) {
        throw new Error(`pageCount=${pdf.pageCount}, expected ${pageCount}`);
      }
      return pdf;
    } catch (error) {
      // A conversion that timed out can still write its file later.
      runInBackground('removeRejectedPdf', async () => {
        const rejectedPdf = await conversion.catch(() => null);
        return rejectedPdf && files.removePath(rejectedPdf.path);
      });
      throw error;
    }
  }

  return {
    async writePdf(input, control) {
      try {
        return await queue.add(() => convertPart(input, control));
      } catch (error) {
        if (error instanceof AppError) {
          throw error;
        }
        throw new AppError(
          'pdf_failed',
          `cannot convert partNumber=${input.partNumber}: ${error}`,
          'The PDF could not be created. Your issues and photos are safe.',
        );
      }
    },
  };
}
