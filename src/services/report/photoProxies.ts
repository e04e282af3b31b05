// The web view prints a tiny blank image, the proxy, in each photo's frame. The
// photos then replace the proxies in the PDF. The web view therefore neither
// loads the photos nor re-encodes them at many times their size.
import {
  encodeToBase64,
  ParseSpeeds,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { encodeLL as encodePng } from '@cantoo/pdf-lib/upng';
import { embedJpeg, type PdfJpeg } from './pdfJpeg';

// A PDF keeps an image's size in pixels, so the width identifies the photo.
// The other images are narrower: emoji, and the logo (LOGO_OPTIONS.maxLongEdge).
const FIRST_PROXY_WIDTH = 1000;
const PROXY_HEIGHT = 2;

/** The data URI of the proxy for `photos[photoIndex]` in replaceProxies. */
export function createProxyUri(photoIndex: number): string {
  const width = FIRST_PROXY_WIDTH + photoIndex;
  const pixels = new ArrayBuffer(Math.ceil(width / 8) * PROXY_HEIGHT);
  // One colour channel, no alpha channel, and one bit a pixel.
  const png = encodePng([pixels], width, PROXY_HEIGHT, 1, 0, 1);
  return `data:image/png;base64,${encodeToBase64(new Uint8Array(png))}`;
}

function groupImageRefsByWidth(context: PDFContext): Map<number, PDFRef[]> {
  const streams = context
    .enumerateIndirectObjects()
    .flatMap(([ref, object]) =>
      object instanceof PDFStream ? { ref, dict: object.dict } : [],
    );
  // An image's transparency is a second image of the same size.
  const maskRefs = new Set(
    streams.map(({ dict }) => dict.get(PDFName.of('SMask'))),
  );
  const refsByWidth = new Map<number, PDFRef[]>();
  for (const { ref, dict } of streams) {
    const width = dict.lookupMaybe(PDFName.of('Width'), PDFNumber)?.asNumber();
    if (width !== undefined && !maskRefs.has(ref)) {
      refsByWidth.set(width, [...(refsByWidth.get(width) ?? []), ref]);
    }
  }
  return refsByWidth;
}

/** Returns `pdf` with `photos` in it. Rejects when a photo has no proxy. */
export async function replaceProxies(
  pdf: Uint8Array,
  photos: PdfJpeg[],
): Promise<Uint8Array> {
  // By default the library yields through timers, which Android pauses in the
  // background.
  const document = await PDFDocument.load(pdf, {
    parseSpeed: ParseSpeeds.Fastest,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
  const refsByWidth = groupImageRefsByWidth(document.context);
  for (const [photoIndex, photo] of photos.entries()) {
    const proxyRefs = refsByWidth.get(FIRST_PROXY_WIDTH + photoIndex);
    if (!proxyRefs) {
      throw new Error(`PDF has no proxy for photoIndex=${photoIndex}`);
    }
    for (const proxyRef of proxyRefs) {
      await embedJpeg(document.context, proxyRef, photo);
    }
  }
  return document.save({ objectsPerTick: Infinity, useObjectStreams: false });
}
