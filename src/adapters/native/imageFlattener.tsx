import pTimeout from 'p-timeout';
import type { ComponentType, ReactElement } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createStore, useStore } from 'zustand';
import type { FlattenRequest, ImageFlattener } from 'src/types/device';
import { decodeFileUri } from './fileUri';
import { FlattenCanvas } from './FlattenCanvas';
import type { FlattenCanvasProps } from './FlattenCanvas';
import { rethrowWriteError } from './storageErrors';

export const FLATTEN_TIMEOUT_MS = 15_000;

interface HostState {
  /** Remounts the canvas, since an unchanged Image fires no second onLoad. */
  canvasKey: number;
  canvasProps: FlattenCanvasProps | null;
}

function waitForFrame(): Promise<number> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

/** The caller serialises flattenImage calls and keeps FlattenHost mounted. */
export function createImageFlattener(): {
  imageFlattener: ImageFlattener;
  FlattenHost: ComponentType;
} {
  const store = createStore<HostState>(() => ({
    canvasKey: 0,
    canvasProps: null,
  }));

  function FlattenHost(): ReactElement | null {
    const { canvasKey, canvasProps } = useStore(store);
    return canvasProps && <FlattenCanvas key={canvasKey} {...canvasProps} />;
  }

  function mountCanvas(request: FlattenRequest): Promise<View> {
    return new Promise((onReady, onError) => {
      store.setState(({ canvasKey }) => ({
        canvasKey: canvasKey + 1,
        canvasProps: { request, onReady, onError },
      }));
    });
  }

  async function captureCanvas(request: FlattenRequest): Promise<string> {
    const view = await mountCanvas(request);
    // onLoad precedes the frame that draws the image.
    await waitForFrame();
    await waitForFrame();
    // `width` and `height` are omitted: points on iOS, but pixels on Android.
    const uriOrPath = await captureRef(view, {
      format: 'jpg',
      quality: 0.8,
      useRenderInContext: true,
    }).catch(rethrowWriteError);
    return decodeFileUri(uriOrPath);
  }

  async function flattenImage(request: FlattenRequest): Promise<string> {
    try {
      return await pTimeout(captureCanvas(request), {
        milliseconds: FLATTEN_TIMEOUT_MS,
        message: `Flattening timed out: imagePath=${request.imagePath}`,
      });
    } finally {
      store.setState({ canvasProps: null });
    }
  }

  return { imageFlattener: { flattenImage }, FlattenHost };
}
