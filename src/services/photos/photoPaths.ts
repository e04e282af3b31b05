import hashText from '@emotion/hash';
import type { Workspace } from 'src/store/workspace';
import type { PhotoContent } from 'src/types/records';

/** An image that is built from the original and its marks. */
export type DerivedVariant =
  | 'flattened'
  | 'thumbnail'
  | 'reportSmall'
  | 'reportLarge';

/** The name of a photo's original, and of each reduced copy of it. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getOriginalsDirectory(workspace: Workspace): string {
  return `${workspace.directory}/photos`;
}

export function getOriginalPath(workspace: Workspace, photoId: string): string {
  return `${getOriginalsDirectory(workspace)}/${getPhotoFileName(photoId)}`;
}

/** Holds the reduced copies that a restore provided in place of originals. */
export function getReducedDirectory(workspace: Workspace): string {
  return `${workspace.directory}/reduced`;
}

export function getReducedPath(workspace: Workspace, photoId: string): string {
  return `${getReducedDirectory(workspace)}/${getPhotoFileName(photoId)}`;
}

/** Holds one subdirectory per photo id. */
export function getDerivedRootDirectory(workspace: Workspace): string {
  return `${workspace.directory}/derived`;
}

export function getDerivedDirectory(
  workspace: Workspace,
  photoId: string,
): string {
  return `${getDerivedRootDirectory(workspace)}/${photoId}`;
}

/** The name of every current derived file of `photo` starts with this. */
export function getDerivedNamePrefix(photo: PhotoContent): string {
  return `${hashText(JSON.stringify(photo.markup))}-`;
}

export function getDerivedPath(
  workspace: Workspace,
  photo: PhotoContent,
  variant: DerivedVariant,
): string {
  const directory = getDerivedDirectory(workspace, photo.id);
  return `${directory}/${getDerivedNamePrefix(photo)}${variant}.jpg`;
}
