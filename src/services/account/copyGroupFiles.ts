import {
  getDerivedDirectory,
  getOriginalPath,
  getReducedPath,
} from 'src/services/photos/photoPaths';
import { getSentReportDirectory } from 'src/services/report/reportPaths';
import { copyFileOnce } from 'src/services/staging';
import type { Workspace } from 'src/store/workspace';
import type { FileSystem } from 'src/types/device';

// Each function skips a file that is absent or that an earlier attempt copied.

export interface WorkspacePair {
  source: Workspace;
  target: Workspace;
}

async function copyDirectoryFiles(
  files: FileSystem,
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  for (const { name, path } of await files.listDirectory(sourceDirectory)) {
    await copyFileOnce(files, path, `${targetDirectory}/${name}`);
  }
}

export async function copyPhotoFiles(
  files: FileSystem,
  { source, target }: WorkspacePair,
  sourcePhotoId: string,
  targetPhotoId: string,
): Promise<void> {
  for (const getPath of [getOriginalPath, getReducedPath]) {
    await copyFileOnce(
      files,
      getPath(source, sourcePhotoId),
      getPath(target, targetPhotoId),
    );
  }
  await copyDirectoryFiles(
    files,
    getDerivedDirectory(source, sourcePhotoId),
    getDerivedDirectory(target, targetPhotoId),
  );
}

export function copyReportFiles(
  files: FileSystem,
  { source, target }: WorkspacePair,
  reportId: string,
): Promise<void> {
  return copyDirectoryFiles(
    files,
    getSentReportDirectory(source, reportId),
    getSentReportDirectory(target, reportId),
  );
}
