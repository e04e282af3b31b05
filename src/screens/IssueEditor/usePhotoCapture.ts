import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { showError, showToast } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';
import type { CaptureResult } from 'src/services/drafts/photoCapture';
import { runInBackground } from 'src/services/runInBackground';
import type { ImageSource } from 'src/types/device';
import type { DraftTarget } from 'src/types/draft';

export interface PhotoCaptureControls {
  isDenied: Record<ImageSource, boolean>;
  addPhotos(source: ImageSource): void;
  openMarkup(photoId: string): void;
}

interface PhotoCaptureOptions {
  startWithCamera: boolean;
  isSaving: boolean;
  /** Called when the user cancels the camera that `startWithCamera` opened. */
  onStartCancelled(): void;
}

interface FinishedCapture extends CaptureResult {
  source: ImageSource;
  isAutomatic: boolean;
}

/** Opens the pickers, and navigates to markup after a camera capture. */
export function usePhotoCapture(
  target: DraftTarget,
  { startWithCamera, isSaving, onStartCancelled }: PhotoCaptureOptions,
): PhotoCaptureControls {
  const { drafts, adapters } = useServices();
  const navigation = useAppNavigation();
  const [isDenied, setIsDenied] = useState({ camera: false, library: false });
  const [lastCapture, setLastCapture] = useState<FinishedCapture>();

  function openMarkup(photoId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Markup', { issueId: target.issueId, photoId });
  }

  function addPhotos(source: ImageSource, isAutomatic = false): void {
    Keyboard.dismiss();
    drafts
      .addPhotos(target, source)
      .then(result => setLastCapture({ ...result, source, isAutomatic }))
      .catch(showError);
  }

  const handleMount = useEffectEvent(() => {
    if (startWithCamera) {
      addPhotos('camera', true);
    }
  });
  useEffect(() => handleMount(), []);

  // An effect sees the current state, and never runs after the editor closes.
  const handleCapture = useEffectEvent((capture: FinishedCapture) => {
    const { status, source, photoIds, isAutomatic } = capture;
    if (status === 'unavailable') {
      showToast({
        tone: 'error',
        text: 'The camera is not available. Choose a photo from the library instead.',
      });
    } else if (status === 'cancelled' && isAutomatic) {
      onStartCancelled();
    } else if (source === 'camera' && photoIds.length > 0) {
      if (!isSaving && navigation.isFocused()) {
        openMarkup(photoIds[0]);
      }
    }
  });
  useEffect(() => {
    if (lastCapture) {
      handleCapture(lastCapture);
    }
  }, [lastCapture]);

  // A permission changes in a picker's prompt or in the system settings.
  useEffect(() => {
    const { imagePicker, lifecycle } = adapters;
    function readPermissions(): void {
      runInBackground('readPermissions', async () => {
        const camera = await imagePicker.isDenied('camera');
        const library = await imagePicker.isDenied('library');
        setIsDenied({ camera, library });
      });
    }
    readPermissions();
    return lifecycle.subscribe(readPermissions);
  }, [adapters, lastCapture]);

  return { isDenied, addPhotos, openMarkup };
}
