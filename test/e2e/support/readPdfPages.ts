import fs from 'node:fs/promises';

/** Returns the text of each page of the PDF at `path`, with single spaces. */
export async function readPdfPages(path: string) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await fs.readFile(path));
  const pdf = await getDocument({ data }).promise;
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const texts = items.map(item => ('str' in item ? item.str : ''));
    pageTexts.push(texts.join(' ').replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pageTexts;
}
