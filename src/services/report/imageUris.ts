import { unescape as unescapeHtml } from 'html-escaper';
import type { FileSystem } from 'src/types/device';

// Escaped user text cannot match this.
const IMAGE_PATTERN = /<img src="([^"]*)"/g;

export async function readDataUri(
  files: FileSystem,
  path: string,
): Promise<string> {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readFile(path, 'base64')}`;
}

/** Replaces the file path in each `<img>` of `html` with its URI. */
export function replaceImagePaths(
  html: string,
  urisByPath: Map<string, string>,
): string {
  return html.replace(IMAGE_PATTERN, (_match, escapedPath: string) => {
    const uri = urisByPath.get(unescapeHtml(escapedPath));
    if (uri === undefined) {
      throw new Error(`urisByPath lacks escapedPath=${escapedPath}`);
    }
    return `<img src="${uri}"`;
  });
}
