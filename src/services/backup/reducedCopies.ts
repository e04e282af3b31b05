import { StorageFullError } from 'src/domain/errors';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Workspace } from 'src/store/workspace';
import type { RankedPhoto } from 'src/types/backup';
import type { FileSystem, ImageFile, ResizeOptions } from 'src/types/device';
import type { BackupListing } from './backupFiles';
import { getCopyPath } from './backupPaths';

const COPY_OPTIONS: ResizeOptions = {
  maxLongEdge: 900,
  quality: 60,
  format: 'jpeg',
};

/**
 * Exceeds the size of any copy. No copy is made with a smaller remaining budget,
 * so a photo that does not fit is not resized and discarded on every run.
 */
const COPY_RESERVE_BYTE_COUNT = 500_000;

/** A photo's reduced copy, whether or not its file exists. */
export interface PhotoCopy {
  workspaceId: string;
  photo: RankedPhoto;
  path: string;
  /** 0 while the file is absent. */
  byteCount: number;
}

/** Lists a copy for each of `photos`, and removes the files of other photos. */
export async function reconcileCopies(
  files: FileSystem,
  { workspaceId, directory, copies }: BackupListing,
  photos: RankedPhoto[],
): Promise<PhotoCopy[]> {
  const unmatchedFiles = new Map(copies.map(file => [file.path, file]));
  const photoCopies = photos.map(photo => {
    const path = getCopyPath(directory, photo.id);
    const byteCount = unmatchedFiles.get(path)?.byteCount ?? 0;
    if (byteCount > 0) {
      unmatchedFiles.delete(path);
    }
    return { workspaceId, photo, path, byteCount };
  });
  for (const path of unmatchedFiles.keys()) {
    await files.removePath(path);
  }
  return photoCopies;
}

/** Photos that exist only on this device come first, then the newest. */
export function compareCopyPriority(
  { photo: first }: PhotoCopy,
  { photo: second }: PhotoCopy,
): number {
  return (
    Number(first.isUploaded) - Number(second.isUploaded) ||
    second.createdAt - first.createdAt
  );
}

/** Removes the files of `sortedCopies` that lie beyond `maxByteCount`. */
export async function trimCopies(
  files: FileSystem,
  sortedCopies: PhotoCopy[],
  maxByteCount: number,
): Promise<void> {
  let byteCount = 0;
  for (const copy of sortedCopies) {
    byteCount += copy.byteCount;
    if (copy.byteCount > 0 && byteCount > maxByteCount) {
      await files.removePath(copy.path);
      copy.byteCount = 0;
    }
  }
}

/** Resolves to null for a photo that is absent or cannot be decoded. */
async function resizePhoto(
  { adapters, photos }: ServiceContext,
  workspace: Workspace,
  photoId: string,
): Promise<ImageFile | null> {
  const sourcePath = await photos.getSourcePath(workspace, photoId);
  if (!sourcePath) {
    return null;
  }
  try {
    return await adapters.imageResizer.resizeImage(sourcePath, COPY_OPTIONS);
  } catch (error) {
    if (error instanceof StorageFullError) {
      throw error;
    }
    return null;
  }
}

/**
 * Makes the missing copies of `workspace` in order. Each displaces copies of
 * lower priority before it is moved in, so `maxByteCount` holds throughout.
 */
export async function addCopies(
  context: ServiceContext,
  workspace: Workspace,
  sortedCopies: PhotoCopy[],
  maxByteCount: number,
  shouldStop: () => boolean,
): Promise<void> {
  const { files } = context.adapters;
  let remainingByteCount = maxByteCount;
  for (const copy of sortedCopies) {
    if (remainingByteCount < COPY_RESERVE_BYTE_COUNT || shouldStop()) {
      return;
    }
    if (copy.byteCount === 0 && copy.workspaceId === workspace.id) {
      const image = await resizePhoto(context, workspace, copy.photo.id);
      if (image) {
        await trimCopies(files, sortedCopies, maxByteCount - image.byteCount);
        await files.moveFile(image.path, copy.path);
        copy.byteCount = image.byteCount;
      }
    }
    remainingByteCount -= copy.byteCount;
  }
}
