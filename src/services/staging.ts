import { v4 as createUuid } from 'uuid';
import type { FileSystem } from 'src/types/device';

/**
 * Holds files until they are complete. It is not in the cache directory, which
 * Android may purge between two appends.
 */
export function getStagingDirectory(files: FileSystem): string {
  return `${files.documentDirectory}/staging`;
}

/**
 * Calls `task` with a temporary path outside every backup set, then removes that
 * path. The path is unique, because a backup and a workspace move can overlap.
 */
export async function runWithStagingPath<T>(
  files: FileSystem,
  task: (stagingPath: string) => Promise<T>,
): Promise<T> {
  const stagingPath = `${getStagingDirectory(files)}/${createUuid()}`;
  await files.createDirectory(getStagingDirectory(files));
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
