import { escape as escapeHtml, unescape as unescapeHtml } from 'html-escaper';
import PQueue from 'p-queue';
import type { DeviceAdapters } from 'src/types/device';

// Escaped user text cannot contain this.
const IMAGE_PREFIX = '<img src="';
const READ_CONCURRENCY = 8;

/**
 * Replaces the path in each `<img>` with a URI that the converter can load.
 * It is the last step, so that megabytes of base64 are copied only once.
 */
export async function embedImages(
  { files, pdfConverter }: DeviceAdapters,
  html: string,
): Promise<string> {
  async function listUriFragments(path: string): Promise<string[]> {
    if (pdfConverter.imageEmbedding === 'file_uri') {
      return [escapeHtml(files.getUri(path))];
    }
    const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    return [`data:${mimeType};base64,`, await files.readFile(path, 'base64')];
  }

  /** `segment` starts with the path and runs to the next image. */
  async function embedSegment(segment: string): Promise<string[]> {
    const pathLength = segment.indexOf('"');
    const path = unescapeHtml(segment.slice(0, pathLength));
    const uriFragments = await listUriFragments(path);
    return [IMAGE_PREFIX, ...uriFragments, segment.slice(pathLength)];
  }

  const [head, ...segments] = html.split(IMAGE_PREFIX);
  const fragments = await new PQueue({ concurrency: READ_CONCURRENCY }).addAll(
    segments.map(segment => () => embedSegment(segment)),
  );
  return [head, ...fragments.flat()].join('');
}
