import PQueue from 'p-queue';
import { AppError } from 'src/domain/errors';
import { buildMarkupSvg } from 'src/domain/markup/markupSvg';
import type { Workspace } from 'src/store/workspace';
import type { DeviceAdapters, ResizeOptions } from 'src/types/device';
import type { PhotoContent } from 'src/types/records';
import {
  getDerivedDirectory,
  getDerivedPath,
  getOriginalPath,
  getReducedPath,
  type DerivedVariant,
} from './photoPaths';

const THUMBNAIL_SHORT_EDGE = 320;
const RESIZE_CONCURRENCY = 3;

const REPORT_COPY_OPTIONS = {
  reportSmall: { maxLongEdge: 560, quality: 70, format: 'jpeg' },
  reportLarge: { maxLongEdge: 900, quality: 65, format: 'jpeg' },
} as const;

export interface DerivedImages {
  /** The original, else its reduced copy, else null. It shows no marks. */
  getSourcePath(workspace: Workspace, photoId: string): Promise<string | null>;
  /** Builds the file when it is missing. Null when the photo has no source. */
  getImagePath(
    workspace: Workspace,
    photo: PhotoContent,
    variant: DerivedVariant,
  ): Promise<string | null>;
}

function getResizeOptions(
  { width, height }: PhotoContent,
  variant: Exclude<DerivedVariant, 'flattened'>,
): ResizeOptions {
  if (variant !== 'thumbnail') {
    return REPORT_COPY_OPTIONS[variant];
  }
  const edgeRatio = Math.max(width, height) / Math.min(width, height);
  const maxLongEdge = Math.round(THUMBNAIL_SHORT_EDGE * edgeRatio);
  return { maxLongEdge, quality: 75, format: 'jpeg' };
}

export function createDerivedImages(adapters: DeviceAdapters): DerivedImages {
  const { files, imageFlattener, imageResizer, lifecycle } = adapters;
  const flattenQueue = new PQueue({ concurrency: 1 });
  const resizeQueue = new PQueue({ concurrency: RESIZE_CONCURRENCY });
  const buildsByPath = new Map<string, Promise<string | null>>();

  async function getSourcePath(
    workspace: Workspace,
    photoId: string,
  ): Promise<string | null> {
    const originalPath = getOriginalPath(workspace, photoId);
    if (await files.exists(originalPath)) {
      return originalPath;
    }
    const reducedPath = getReducedPath(workspace, photoId);
    return (await files.exists(reducedPath)) ? reducedPath : null;
  }

  // Flattening captures a mounted view, which is not drawn in the background.
  async function waitForForeground(): Promise<void> {
    while (!lifecycle.isForeground()) {
      await new Promise<void>(resolve => {
        const unsubscribe = lifecycle.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
  }

  async function flattenPhoto(
    photo: PhotoContent,
    imagePath: string,
  ): Promise<string> {
    await waitForForeground();
    const { width, height } = photo;
    try {
      const overlaySvg = buildMarkupSvg(photo.markup, photo);
      return await imageFlattener.flattenImage({
        imagePath,
        width,
        height,
        overlaySvg,
      });
    } catch (error) {
      if (error instanceof AppError) {
        throw error;
      }
      throw new AppError(
        'flatten_failed',
        `cannot flatten photoId=${photo.id}: ${error}`,
        'Your marks are safe, but the marked-up picture could not be made. Please try again.',
      );
    }
  }

  async function createTemporaryImage(
    workspace: Workspace,
    photo: PhotoContent,
    variant: DerivedVariant,
  ): Promise<string | null> {
    if (variant === 'flattened') {
      const sourcePath = await getSourcePath(workspace, photo.id);
      return (
        sourcePath && flattenQueue.add(() => flattenPhoto(photo, sourcePath))
      );
    }
    const flattenedPath = await getImagePath(workspace, photo, 'flattened');
    if (!flattenedPath) {
      return null;
    }
    const image = await resizeQueue.add(
      () =>
        imageResizer.resizeImage(
          flattenedPath,
          getResizeOptions(photo, variant),
        ),
      { priority: variant === 'thumbnail' ? 1 : 0 },
    );
    return image.path;
  }

  async function buildImage(
    workspace: Workspace,
    photo: PhotoContent,
    variant: DerivedVariant,
    path: string,
  ): Promise<string | null> {
    if (await files.exists(path)) {
      return path;
    }
    const temporaryPath = await createTemporaryImage(workspace, photo, variant);
    if (!temporaryPath) {
      return null;
    }
    await files.createDirectory(getDerivedDirectory(workspace, photo.id));
    await files.moveFile(temporaryPath, path);
    return path;
  }

  function getImagePath(
    workspace: Workspace,
    photo: PhotoContent,
    variant: DerivedVariant,
  ): Promise<string | null> {
    if (variant === 'flattened' && photo.markup.length === 0) {
      return getSourcePath(workspace, photo.id);
    }
    const path = getDerivedPath(workspace, photo, variant);
    const build =
      buildsByPath.get(path) ??
      buildImage(workspace, photo, variant, path).finally(() =>
        buildsByPath.delete(path),
      );
    buildsByPath.set(path, build);
    return build;
  }

  return { getSourcePath, getImagePath };
}
