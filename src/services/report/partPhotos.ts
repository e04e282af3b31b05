import { REPORT_VARIANTS } from 'src/services/photos/photoService';
import type { ServiceContext } from 'src/services/serviceContext';
import type { PhotoContent } from 'src/types/records';
import type { PhotoSize } from 'src/types/settings';
import type { PhotoImage, ReportPartInput } from './layout/reportPartInput';
import { parseJpeg, type PdfJpeg } from './pdfJpeg';

interface PartPhoto extends PhotoImage {
  photo: PhotoContent;
}

/** The photos that a part shows, in order, each with its report copy. */
export function listPartPhotos({
  issues,
  images,
}: ReportPartInput): PartPhoto[] {
  return issues
    .flatMap(issue => issue.photos)
    .flatMap(photo => {
      const image = images.photos.get(photo.id);
      return image ? { ...image, photo } : [];
    });
}

/**
 * Builds the copy again when it cannot be read: a crash can truncate it, and
 * sync can remove it while an earlier part is being written.
 */
export async function readPartPhoto(
  { adapters: { files }, stores, photos }: ServiceContext,
  { photo, path, isFlattened }: PartPhoto,
  photoSize: PhotoSize,
): Promise<PdfJpeg> {
  try {
    return await parseJpeg(await files.readBytes(path));
  } catch {
    await files.removePath(path);
    await photos.getImagePath(
      stores.workspaces.getActive(),
      isFlattened ? photo : { ...photo, markup: [] },
      REPORT_VARIANTS[photoSize],
    );
    return parseJpeg(await files.readBytes(path));
  }
}
