import {
  decodePDFRawStream,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
} from '@cantoo/pdf-lib';

const isJpeg = (object: unknown): object is PDFRawStream =>
  object instanceof PDFRawStream &&
  object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode');

/** Returns every JPEG in the file, whether or not a page draws it. */
export async function listStoredJpegs(pdf: Uint8Array) {
  const { context } = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(isJpeg);
}

/** Returns the bytes of each JPEG that the pages draw, in drawing order. */
export async function listDrawnJpegs(pdf: Uint8Array) {
  const document = await PDFDocument.load(pdf);
  return document.getPages().flatMap(({ node }) => {
    const contents = decodePDFRawStream(node.Contents() as PDFRawStream);
    const operators = Buffer.from(contents.decode()).toString('latin1');
    const images = node.Resources()!.get(PDFName.of('XObject')) as PDFDict;
    return [...operators.matchAll(/\/(\w+) Do\b/g)]
      .map(([, name]) => images.lookup(PDFName.of(name)))
      .filter(isJpeg)
      .map(image => Buffer.from(image.getContents()));
  });
}
