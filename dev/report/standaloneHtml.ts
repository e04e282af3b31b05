import { compact } from 'es-toolkit';
import { replaceImagePaths } from 'src/services/report/imageUris';
import { renderReportHtml } from 'src/services/report/layout/reportHtml';
import type { ReportPartInput } from 'src/services/report/layout/reportPartInput';
import { listPartPhotos } from 'src/services/report/partPhotos';

/** The HTML that the app prints, with the photos in place of their proxies. */
export async function renderStandaloneHtml(
  input: ReportPartInput,
  getImageUri: (path: string) => string | Promise<string>,
): Promise<string> {
  const images = compact([input.images.logo, ...listPartPhotos(input)]);
  const entries = await Promise.all(
    images.map(async ({ path }) => [path, await getImageUri(path)] as const),
  );
  return replaceImagePaths(renderReportHtml(input).html, new Map(entries));
}
