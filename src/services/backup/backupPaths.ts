import type { FileSystem } from 'src/types/device';

/** The one directory that the cloud backups of both platforms include. */
export function getBackupRootDirectory(files: FileSystem): string {
  return `${files.documentDirectory}/backup`;
}

export function getBackupDirectory(
  files: FileSystem,
  workspaceId: string,
): string {
  return `${getBackupRootDirectory(files)}/${workspaceId}`;
}
