import { sumBy } from 'es-toolkit';
import type { FileInfo, FileSystem } from 'src/types/device';
import {
  getBackupDirectory,
  getBackupRootDirectory,
  getCopiesDirectory,
  isSafeId,
  parseSnapshotSequence,
} from './backupPaths';

export interface SnapshotFile extends FileInfo {
  sequence: number;
}

/** The contents of one workspace's backup directory. */
export interface BackupListing {
  workspaceId: string;
  directory: string;
  /** Snapshots, logos and the cleared marker. */
  rootFiles: FileInfo[];
  /** Newest first. */
  snapshots: SnapshotFile[];
  copies: FileInfo[];
}

export function sumByteCounts(items: { byteCount: number }[]): number {
  return sumBy(items, item => item.byteCount);
}

export async function listBackup(
  files: FileSystem,
  workspaceId: string,
): Promise<BackupListing> {
  const directory = getBackupDirectory(files, workspaceId);
  const children = await files.listDirectory(directory);
  const rootFiles = children.filter(child => !child.isDirectory);
  const snapshots = rootFiles
    .flatMap(file => {
      const sequence = parseSnapshotSequence(file.name);
      return sequence === null ? [] : { ...file, sequence };
    })
    .sort((first, second) => second.sequence - first.sequence);
  const copies = await files.listDirectory(getCopiesDirectory(directory));
  return { workspaceId, directory, rootFiles, snapshots, copies };
}

export async function listBackupWorkspaceIds(
  files: FileSystem,
): Promise<string[]> {
  const children = await files.listDirectory(getBackupRootDirectory(files));
  return children
    .filter(child => child.isDirectory && isSafeId(child.name))
    .map(child => child.name);
}
