import PQueue from 'p-queue';
import { hasErrorCode } from 'src/domain/errors';
import { REPORT_VARIANTS } from 'src/services/photos/photoService';
import type { ServiceContext } from 'src/services/serviceContext';
import type { PhotoContent } from 'src/types/records';
import type { ReportContent } from 'src/types/report';
import { assertNotCancelled, type BuildControl } from './buildControl';
import type {
  PhotoImage,
  ReportImage,
  ReportImages,
} from './layout/reportPartInput';
import { getLogoPath } from './reportPaths';

const PHOTO_CONCURRENCY = 4;

/** Finds the logo and each photo's report copy, and builds missing copies. */
export async function prepareReportImages(
  { adapters: { files }, stores, photos }: ServiceContext,
  { issues, options }: ReportContent,
  control: BuildControl,
): Promise<ReportImages> {
  const workspace = stores.workspaces.getActive();
  const variant = REPORT_VARIANTS[options.photoSize];

  async function readImage(path: string): Promise<ReportImage> {
    return { path, byteCount: await files.getByteCount(path) };
  }

  async function findLogo(): Promise<ReportImage | null> {
    const path = options.logoUri && getLogoPath(files, options.logoUri);
    return path && (await files.exists(path)) ? readImage(path) : null;
  }

  /** Null for an absent or undecodable photo, which must not block the report. */
  async function findPhoto(photo: PhotoContent): Promise<PhotoImage | null> {
    try {
      const path = await photos.getImagePath(workspace, photo, variant);
      return path ? { ...(await readImage(path)), isFlattened: true } : null;
    } catch (error) {
      if (hasErrorCode(error, 'storage_full')) {
        throw error;
      }
      if (hasErrorCode(error, 'flatten_failed')) {
        const unmarkedImage = await findPhoto({ ...photo, markup: [] });
        return unmarkedImage && { ...unmarkedImage, isFlattened: false };
      }
      return null;
    }
  }

  const images: ReportImages = { logo: await findLogo(), photos: new Map() };
  const reportPhotos = issues.flatMap(issue => issue.photos);
  const queue = new PQueue({ concurrency: PHOTO_CONCURRENCY });
  let preparedCount = 0;

  async function addPhoto(photo: PhotoContent): Promise<void> {
    assertNotCancelled(control);
    const image = await findPhoto(photo);
    if (image) {
      images.photos.set(photo.id, image);
    }
    preparedCount += 1;
    control.onProgress?.(preparedCount / reportPhotos.length);
  }

  try {
    await queue.addAll(reportPhotos.map(photo => () => addPhoto(photo)));
  } finally {
    queue.clear();
  }
  return images;
}
