import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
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

/** Pads the file to `sizeRatio` times the size of its `file://` images. */
export function createSizedConverter(sizeRatio: number): ConvertHtml {
  return async (html, ...args) => {
    const pdf = await convertHtmlWithoutBrowser(html, ...args);
    let imageByteCount = 0;
    for (const [, uri] of html.matchAll(/<img src="(file:[^"]+)"/g)) {
      imageByteCount += (await fs.stat(fileURLToPath(uri))).size;
    }
    await fs.truncate(pdf.path, imageByteCount * sizeRatio);
    return pdf;
  };
}
