import { compact } from 'es-toolkit';
import { replaceImagePaths } from 'src/services/report/imageUris';
import { renderReportHtml } from 'src/services/report/layout/reportHtml';
import type { ReportPartInput } from 'src/services/report/layout/reportPartInput';
import { listPhotoPaths } from 'src/services/report/pdfWriter';

/** The HTML that the app prints, with the photos in place of their proxies. */
export async function renderStandaloneHtml(
  input: ReportPartInput,
  getImageUri: (path: string) => string | Promise<string>,
): Promise<string> {
  const paths = compact([input.images.logo?.path, ...listPhotoPaths(input)]);
  const entries = await Promise.all(
    paths.map(async path => [path, await getImageUri(path)] as const),
  );
  return replaceImagePaths(renderReportHtml(input).html, new Map(entries));
}
