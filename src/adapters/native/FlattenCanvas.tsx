import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { FlattenRequest } from 'src/types/device';
import { encodeFileUri } from './fileUri';

export interface FlattenCanvasProps {
  request: FlattenRequest;
  /** Called once the view has its layout and the image has loaded. */
  onReady(view: View): void;
  onError(error: Error): void;
}

/** Draws a photo and its overlay off screen, one device pixel a photo pixel. */
export function FlattenCanvas({
  request,
  onReady,
  onError,
}: FlattenCanvasProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasImage, setHasImage] = useState(false);
  const { imagePath, overlaySvg } = request;
  const size = {
    width: request.width / PixelRatio.get(),
    height: request.height / PixelRatio.get(),
  };

  useEffect(() => {
    if (hasLayout && hasImage && viewRef.current) {
      onReady(viewRef.current);
    }
  }, [hasLayout, hasImage, onReady]);

  return (
    <View
      ref={viewRef}
      testID="flatten-canvas"
      aria-hidden
      collapsable={false}
      style={[styles.canvas, size]}
      onLayout={() => setHasLayout(true)}
    >
      <Image
        testID="flatten-image"
        source={{ uri: encodeFileUri(imagePath) }}
        style={size}
        fadeDuration={0}
        resizeMethod="scale"
        resizeMode="stretch"
        onLoad={() => setHasImage(true)}
        onError={() =>
          onError(new Error(`Image failed to load: imagePath=${imagePath}`))
        }
      />
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={overlaySvg} override={size} onError={onError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: 0,
    right: '100%',
    // JPEG has no alpha channel, so the view must be opaque.
    backgroundColor: 'black',
    pointerEvents: 'none',
  },
});
