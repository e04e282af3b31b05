import {
  JpegEmbedder,
  mergeUint8Arrays,
  PDFName,
  PDFStream,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';

const START_OF_SCAN_MARKER = 0xffda;
const END_OF_IMAGE_MARKER = 0xffd9;
const PROFILE_SIGNATURE = 'ICC_PROFILE\0';
/** The signature, a chunk number and a chunk count. */
const PROFILE_HEADER_LENGTH = PROFILE_SIGNATURE.length + 2;

/** A JPEG file, ready to be copied into a PDF. */
export interface PdfJpeg {
  embedder: JpegEmbedder;
  /** The ICC profile, such as Display P3. Empty when the file has none. */
  colorProfile: Uint8Array;
}

function readColorProfile(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const chunks: Uint8Array[] = [];
  // A segment is a 2-byte marker, a 2-byte length and the data.
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    const data = jpeg.subarray(offset + 4, endOffset);
    const signature = data.subarray(0, PROFILE_SIGNATURE.length);
    if (String.fromCharCode(...signature) === PROFILE_SIGNATURE) {
      chunks.push(data.subarray(PROFILE_HEADER_LENGTH));
    }
    offset = endOffset;
  }
  return mergeUint8Arrays(chunks);
}

/** Rejects when `jpeg` is truncated or its header is damaged. Decodes no pixel. */
export async function parseJpeg(jpeg: Uint8Array): Promise<PdfJpeg> {
  const lastMarker = 0xff00 + jpeg[jpeg.lastIndexOf(0xff) + 1];
  if (lastMarker !== END_OF_IMAGE_MARKER) {
    throw new Error(`JPEG of byteLength=${jpeg.byteLength} has no end marker`);
  }
  return {
    embedder: await JpegEmbedder.for(jpeg),
    colorProfile: readColorProfile(jpeg),
  };
}

/** Replaces the object at `imageRef`. */
export async function embedJpeg(
  context: PDFContext,
  imageRef: PDFRef,
  { embedder, colorProfile }: PdfJpeg,
): Promise<void> {
  await embedder.embedIntoContext(context, imageRef);
  // A PDF viewer ignores the profile inside a JPEG.
  if (colorProfile.length > 0 && embedder.colorSpace === 'DeviceRGB') {
    const profileRef = context.register(context.stream(colorProfile, { N: 3 }));
    const { dict } = context.lookup(imageRef, PDFStream);
    dict.set(PDFName.of('ColorSpace'), context.obj(['ICCBased', profileRef]));
  }
}
