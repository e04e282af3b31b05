import type { Workspace } from 'src/store/workspace';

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
