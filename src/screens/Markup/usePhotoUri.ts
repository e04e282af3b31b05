import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';

/**
 * Returns the URI of the unmarked photo: undefined while loading, and null
 * until its file is on this device.
 */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { photos, adapters } = useServices();
  const workspace = useWorkspace();
  const lastArrival = useStore(photos.arrivals);
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let isCurrent = true;
    photos
      .getSourcePath(workspace, photoId)
      .catch(() => null)
      .then(path => isCurrent && setUri(path && adapters.files.getUri(path)));
    return () => {
      isCurrent = false;
    };
  }, [adapters, photos, workspace, photoId, lastArrival]);

  return uri;
}
