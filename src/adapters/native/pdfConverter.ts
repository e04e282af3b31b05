import { generatePDF } from 'react-native-html-to-pdf';
import type { Size } from 'src/types/common';
import type { PdfConverter, PdfFile } from 'src/types/device';
import type { PaperSize } from 'src/types/settings';
import { fileSystem } from './fileSystem';
import { rethrowWriteError } from './storageErrors';

// In points. An A4 height of 842 adds a blank page.
const PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 595, height: 841 },
  letter: { width: 612, height: 792 },
};

async function writePdf(html: string, paperSize: PaperSize): Promise<PdfFile> {
  // Not passed inline, because the library's PDFOptions type omits forceReset.
  const options = {
    html,
    ...PAGE_SIZES[paperSize],
    // iOS defaults to 10 pt of padding and a beige page.
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
    // Android otherwise refuses a retry while a conversion that hung is running.
    forceReset: true,
  };
  const { filePath, numberOfPages } = await generatePDF(options);
  // numberOfPages is a string, contrary to its type.
  const pageCount = Number(numberOfPages);
  // iOS resolves even when it failed to write the file.
  if (pageCount > 0 && (await fileSystem.exists(filePath))) {
    return { path: filePath, pageCount };
  }
  throw new Error(
    `PDF is missing or empty: filePath=${filePath} numberOfPages=${numberOfPages}`,
  );
}

export const pdfConverter: PdfConverter = {
  convertHtml: (html, paperSize) =>
    writePdf(html, paperSize).catch(rethrowWriteError),
};
