import { getPhotoFileName } from 'src/services/photos/photoPaths';
import type { FileSystem } from 'src/types/device';

const SAFE_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,199}$/;

/** True when `id` can be a path segment. */
export function isSafeId(id: unknown): boolean {
  return typeof id === 'string' && SAFE_ID_PATTERN.test(id);
}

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

export function getSnapshotPath(directory: string, sequence: number): string {
  return `${directory}/snapshot-${sequence}.jsonl`;
}

/** Returns null when `fileName` is not that of a snapshot. */
export function parseSnapshotSequence(fileName: string): number | null {
  const match = /^snapshot-(\d+)\.jsonl$/.exec(fileName);
  return match && Number(match[1]);
}

export function getCopiesDirectory(directory: string): string {
  return `${directory}/photos`;
}

export function getCopyPath(directory: string, photoId: string): string {
  return `${getCopiesDirectory(directory)}/${getPhotoFileName(photoId)}`;
}

export function getLogoCopyPath(directory: string, logoUri: string): string {
  return `${directory}/${logoUri.split('/').pop()}`;
}
