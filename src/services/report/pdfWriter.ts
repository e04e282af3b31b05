import PQueue from 'p-queue';
import withTimeout from 'p-timeout';
import { AppError } from 'src/domain/errors';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { assertNotCancelled, type BuildControl } from './buildControl';
import { readDataUri, replaceImagePaths } from './imageUris';
import { renderReportHtml, type ReportHtml } from './layout/reportHtml';
import type { ReportPartInput } from './layout/reportPartInput';
import { listPartPhotos, readPartPhoto } from './partPhotos';
import { createProxyUri, replaceProxies } from './photoProxies';

const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_PER_PAGE_MS = 1000;
const READ_CONCURRENCY = 8;

export interface PdfWriter {
  /** Writes one part of a report to `path`, and resolves to its page count. */
  writePdf(
    input: ReportPartInput,
    path: string,
    control: BuildControl,
  ): Promise<number>;
}

/** The web view's PDF, which has proxies in place of the photos. */
interface PrintedPages {
  pdf: Uint8Array;
  pageCount: number;
}

export function createPdfWriter(context: ServiceContext): PdfWriter {
  const { files, pdfConverter } = context.adapters;
  // The converter cannot run twice at once, and only one part's photos may be
  // in memory.
  const partQueue = new PQueue({ concurrency: 1 });
  const readQueue = new PQueue({ concurrency: READ_CONCURRENCY });

  async function renderProxyHtml(input: ReportPartInput): Promise<ReportHtml> {
    const urisByPath = new Map(
      listPartPhotos(input).map(({ path }, index) => [
        path,
        createProxyUri(index),
      ]),
    );
    const { logo } = input.images;
    if (logo) {
      urisByPath.set(logo.path, await readDataUri(files, logo.path));
    }
    const { html, pageCount } = renderReportHtml(input);
    return { html: replaceImagePaths(html, urisByPath), pageCount };
  }

  async function printPages(input: ReportPartInput): Promise<PrintedPages> {
    const { html, pageCount: expectedPageCount } = await renderProxyHtml(input);
    const { paperSize } = input.content.options;
    const conversion = pdfConverter.convertHtml(html, paperSize);
    try {
      const { path, pageCount } = await withTimeout(conversion, {
        milliseconds: BASE_TIMEOUT_MS + TIMEOUT_PER_PAGE_MS * expectedPageCount,
      });
      if (pageCount < expectedPageCount) {
        throw new Error(
          `pageCount=${pageCount}, expectedPageCount=${expectedPageCount}`,
        );
      }
      return { pdf: await files.readBytes(path), pageCount };
    } finally {
      // A conversion that timed out can still write its file later.
      runInBackground('removePrintedPages', async () => {
        const pdfFile = await conversion.catch(() => null);
        return pdfFile && files.removePath(pdfFile.path);
      });
    }
  }

  async function writePart(
    input: ReportPartInput,
    path: string,
    control: BuildControl,
  ): Promise<number> {
    assertNotCancelled(control);
    const printing = printPages(input);
    const { photoSize } = input.content.options;
    const photoReads = listPartPhotos(input).map(photo =>
      readQueue.add(() => readPartPhoto(context, photo, photoSize)),
    );
    // A failed read must not free partQueue while the converter is running.
    await Promise.allSettled([printing, ...photoReads]);
    const { pdf, pageCount } = await printing;
    const photos = await Promise.all(photoReads);
    assertNotCancelled(control);
    await files.writeBytes(path, await replaceProxies(pdf, photos));
    return pageCount;
  }

  return {
    async writePdf(input, path, control) {
      try {
        return await partQueue.add(() => writePart(input, path, control));
      } catch (error) {
        if (error instanceof AppError) {
          throw error;
        }
        throw new AppError(
          'pdf_failed',
          `cannot write partNumber=${input.partNumber}: ${error}`,
          'The PDF could not be created. Your issues and photos are safe.',
        );
      }
    },
  };
}
