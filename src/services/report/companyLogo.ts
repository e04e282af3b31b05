import { v4 as createUuid } from 'uuid';
import { resizeUserImage } from 'src/services/photos/resizeUserImage';
import type { ServiceContext } from 'src/services/serviceContext';
import type { ResizeOptions } from 'src/types/device';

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
  removeLogo(): Promise<void>;
}

export function createCompanyLogo({
  adapters,
  stores: { settings },
}: ServiceContext): CompanyLogo {
  const { files } = adapters;
  const resolvePath = (uri: string): string =>
    `${files.documentDirectory}/${uri}`;

  async function replaceLogo(logoUri: string | null): Promise<void> {
    const previousUri = settings.getState().logoUri;
    settings.update({ logoUri, includeLogo: true });
    if (previousUri) {
      await files.removePath(resolvePath(previousUri));
    }
  }

  return {
    async importLogo(sourcePath) {
      const image = await resizeUserImage(adapters, sourcePath, LOGO_OPTIONS);
      // A new name each time, because images are cached by URI.
      const logoUri = `${LOGO_DIRECTORY_NAME}/logo-${createUuid()}.png`;
      await files.createDirectory(resolvePath(LOGO_DIRECTORY_NAME));
      await files.moveFile(image.path, resolvePath(logoUri));
      await replaceLogo(logoUri);
    },
    removeLogo: () => replaceLogo(null),
  };
}
