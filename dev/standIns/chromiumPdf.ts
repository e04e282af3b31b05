import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { chromium, type Browser, type Page } from 'playwright-core';
import { findChromiumPath } from 'dev/chromium';
import type { PdfFile } from 'src/types/device';
import type { PaperSize } from 'src/types/settings';

export type ConvertHtml = (
  html: string,
  paperSize: PaperSize,
  outputDirectory: string,
) => Promise<PdfFile>;

export type PrintPage = (page: Page, paperSize: PaperSize) => Promise<Buffer>;

export interface ChromiumPdf {
  convertHtml: ConvertHtml;
  close(): Promise<void>;
}

/** Relies on Chromium leaving its page objects uncompressed. */
export function countPdfPages(pdf: Buffer): number {
  return pdf.toString('latin1').split(/\/Type \/Page\b/).length - 1;
}

const printWithPlaywright: PrintPage = (page, paperSize) =>
  page.pdf({ format: paperSize, printBackground: true });

/** Launches Chromium on the first conversion. Several devices can share it. */
export function createChromiumPdf(
  printPage: PrintPage = printWithPlaywright,
): ChromiumPdf {
  let browser: Promise<Browser> | undefined;
  // Like the phones, a conversion reuses a renderer process that is running.
  const idlePages: Page[] = [];

  return {
    async convertHtml(html, paperSize, outputDirectory) {
      const basePath = `${outputDirectory}/${randomUUID()}`;
      const htmlPath = `${basePath}.html`;
      const path = `${basePath}.pdf`;
      browser ??= chromium.launch({ executablePath: findChromiumPath() });
      const page = idlePages.pop() ?? (await (await browser).newPage());
      try {
        await fs.writeFile(htmlPath, html);
        await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
        const pdf = await printPage(page, paperSize);
        await fs.writeFile(path, pdf);
        await page.goto('about:blank');
        idlePages.push(page);
        return { path, pageCount: countPdfPages(pdf) };
      } catch (error) {
        await page.close();
        throw error;
      } finally {
        await fs.rm(htmlPath, { force: true });
      }
    },
    async close() {
      await (await browser)?.close();
    },
  };
}
