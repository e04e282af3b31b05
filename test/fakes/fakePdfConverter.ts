import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';

/** Writes the HTML itself as the PDF file, and counts its page elements. */
export const convertHtmlWithoutBrowser: ConvertHtml = async (
  html,
  _paperSize,
  outputDirectory,
) => {
  const path = `${outputDirectory}/${randomUUID()}.pdf`;
  await fs.writeFile(path, html);
  return { path, pageCount: html.split('class="page"').length - 1 };
};
