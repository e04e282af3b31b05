import { v4 as createUuid } from 'uuid';
import { AppError } from 'src/domain/errors';
import { resizeUserImage } from 'src/services/photos/resizeUserImage';
import type { ServiceContext } from 'src/services/serviceContext';
import type { PickResult, ResizeOptions } from 'src/types/device';
import { getLogoPath } from './reportPaths';

const LOGO_DIRECTORY_NAME = 'settings';

// JPEG would turn a transparent background black.
const LOGO_OPTIONS: ResizeOptions = {
  maxLongEdge: 600,
  quality: 100,
  format: 'png',
};

export interface CompanyLogo {
  /** Stores a resized copy of `sourcePath`, which the caller still owns. */
  importLogo(sourcePath: string): Promise<void>;
  /** Opens the photo library, and imports the image that the user picks. */
  pickLogo(): Promise<PickResult['status']>;
  removeLogo(): Promise<void>;
}

export function createCompanyLogo({
  adapters,
  stores: { settings },
}: ServiceContext): CompanyLogo {
  const { files, imagePicker } = adapters;

  async function replaceLogo(logoUri: string | null): Promise<void> {
    const previousUri = settings.getState().logoUri;
    settings.update({ logoUri, includeLogo: true });
    if (previousUri) {
      await files.removePath(getLogoPath(files, previousUri));
    }
  }

  async function importLogo(sourcePath: string): Promise<void> {
    const image = await resizeUserImage(adapters, sourcePath, LOGO_OPTIONS);
    // A new name each time, because images are cached by URI.
    const logoUri = `${LOGO_DIRECTORY_NAME}/logo-${createUuid()}.png`;
    await files.createDirectory(getLogoPath(files, LOGO_DIRECTORY_NAME));
    await files.moveFile(image.path, getLogoPath(files, logoUri));
    await replaceLogo(logoUri);
  }

  return {
    importLogo,
    async pickLogo() {
      const result = await imagePicker.openLibrary(1);
      if (result.status === 'cancelled' || result.status === 'denied') {
        return result.status;
      }
      const path = result.status === 'picked' && result.paths.at(0);
      if (!path) {
        throw new AppError(
          'unreadable_image',
          `openLibrary returned status=${result.status} and no path`,
          'That image could not be opened. Choose another.',
        );
      }
      await importLogo(path).finally(() => files.removePath(path));
      return result.status;
    },
    removeLogo: () => replaceLogo(null),
  };
}
