import { useEffect, useState } from 'react';
import { getDerivedPath } from 'src/services/photos/photoPaths';
import type { PhotoContent } from 'src/types/records';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export type ThumbnailImage =
  | { status: 'loading' | 'missing' }
  /** `unmarked`: the thumbnail could not be built, so `uri` lacks the marks. */
  | { status: 'ready' | 'unmarked'; uri: string };

/** Builds the thumbnail when necessary, and again when the original arrives. */
export function useThumbnailImage(photo: PhotoContent): ThumbnailImage {
  const { photos, adapters } = useServices();
  const workspace = useWorkspace();
  const key = getDerivedPath(workspace, photo, 'thumbnail');
  const [result, setResult] = useState<{
    key: string;
    image: ThumbnailImage;
  }>();

  useEffect(() => {
    let isCurrent = true;

    function setPath(status: 'ready' | 'unmarked', path: string | null): void {
      if (isCurrent) {
        const uri = path && adapters.files.getUri(path);
        setResult({
          key,
          image: uri ? { status, uri } : { status: 'missing' },
        });
      }
    }

    async function loadImage(): Promise<void> {
      try {
        setPath(
          'ready',
          await photos.getImagePath(workspace, photo, 'thumbnail'),
        );
      } catch {
        setPath('unmarked', await photos.getSourcePath(workspace, photo.id));
      }
    }

    loadImage();
    const unsubscribe = photos.arrivals.subscribe(({ photoId }) => {
      if (photoId === photo.id) {
        loadImage();
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [adapters, key, photo, photos, workspace]);

  // A recycled list row must not show the photo of its previous issue.
  return result?.key === key ? result.image : { status: 'loading' };
}
