import { sumBy } from 'es-toolkit';
import type { FileInfo, FileSystem } from 'src/types/device';
import {
  getBackupDirectory,
  getBackupRootDirectory,
  getCopiesDirectory,
  getStagingDirectory,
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

/**
 * Lends `task` a path outside every backup set, and removes whatever `task`
 * leaves there. Calls must not overlap.
 */
export async function runWithStagingPath<T>(
  files: FileSystem,
  task: (stagingPath: string) => Promise<T>,
): Promise<T> {
  const stagingPath = `${getStagingDirectory(files)}/incomplete`;
  await files.createDirectory(getStagingDirectory(files));
  await files.removePath(stagingPath);
  try {
    return await task(stagingPath);
  } finally {
    await files.removePath(stagingPath);
  }
}

/**
 * Copies a file so that `destinationPath` is either complete or absent. Does
 * nothing when the source is absent or the destination exists.
 */
export async function copyFileOnce(
  files: FileSystem,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (
    (await files.exists(destinationPath)) ||
    !(await files.exists(sourcePath))
  ) {
    return;
  }
  await runWithStagingPath(files, async stagingPath => {
    await files.copyFile(sourcePath, stagingPath);
    await files.createDirectory(
      destinationPath.slice(0, destinationPath.lastIndexOf('/')),
    );
    await files.moveFile(stagingPath, destinationPath);
  });
}
