import type { Workspace } from 'src/store/workspace';
import type { FileSystem } from 'src/types/device';

/** Holds one subdirectory per sent report id. */
export function getSentReportsRootDirectory(workspace: Workspace): string {
  return `${workspace.directory}/reports`;
}

export function getSentReportDirectory(
  workspace: Workspace,
  reportId: string,
): string {
  return `${getSentReportsRootDirectory(workspace)}/${reportId}`;
}

/** The name is fixed, because the PDF viewer percent-decodes its path. */
export function getPartPath(directory: string, partNumber: number): string {
  return `${directory}/part-${partNumber}.pdf`;
}

export function getLogoPath(files: FileSystem, logoUri: string): string {
  return `${files.documentDirectory}/${logoUri}`;
}
