import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { PDFDocument, PDFName, PDFStream } from '@cantoo/pdf-lib';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';

const HTML_KEY = PDFName.of('SourceHtml');

/**
 * Writes a PDF that holds the HTML and its images, and draws nothing. Each
 * image adds `extraByteCount` bytes to the file.
 */
export function createFakeConverter(extraByteCount = 0): ConvertHtml {
  return async (html, _paperSize, outputDirectory) => {
    const document = await PDFDocument.create();
    const { catalog, context } = document;
    catalog.set(HTML_KEY, context.register(context.stream(Buffer.from(html))));
    for (const [, dataUri] of html.matchAll(/<img src="([^"]+)"/g)) {
      await document.embedPng(dataUri);
      context.register(context.stream(new Uint8Array(extraByteCount)));
    }
    const path = `${outputDirectory}/${randomUUID()}.pdf`;
    await fs.writeFile(path, await document.save({ objectsPerTick: Infinity }));
    return { path, pageCount: html.split('class="page"').length - 1 };
  };
}

export const convertHtmlWithoutBrowser = createFakeConverter();

/** Returns the HTML from which the fake converter made a report. */
export async function getFakePdfHtml(pdf: Uint8Array) {
  const { catalog } = await PDFDocument.load(pdf, { parseSpeed: Infinity });
  const htmlStream = catalog.lookup(HTML_KEY, PDFStream);
  return Buffer.from(htmlStream.getContents()).toString();
}
