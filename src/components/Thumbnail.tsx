import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildMarkupSvg } from 'src/domain/markup/markupSvg';
import { getThumbnailFrame } from 'src/domain/markup/thumbnailCrop';
import { useThumbnailImage } from 'src/hooks/useThumbnailImage';
import { createStylesHook } from 'src/theme/theme';
import { RADII } from 'src/theme/tokens';
import type { PhotoContent } from 'src/types/records';
import { Icon } from './Icon';

interface ThumbnailProps {
  photo: PhotoContent | undefined;
  size: number;
}

/** A square of the marked-up photo, or a placeholder when there is none. */
export function Thumbnail({ photo, size }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="thumbnail"
      aria-hidden
      style={[styles.square, { width: size, height: size }]}
    >
      {photo ? (
        <ThumbnailImage photo={photo} size={size} />
      ) : (
        <Icon name="clipboard-list" size={size * 0.3} color="inputOutline" />
      )}
    </View>
  );
}

function ThumbnailImage({
  photo,
  size,
}: ThumbnailProps & { photo: PhotoContent }): ReactElement | null {
  const styles = useStyles();
  const image = useThumbnailImage(photo);
  if (!('uri' in image)) {
    return image.status === 'missing' ? (
      <Icon name="image" size={size * 0.3} color="inputOutline" />
    ) : null;
  }
  const frame = getThumbnailFrame(photo, size);
  return (
    <View style={[styles.frame, frame]}>
      <Image
        source={{ uri: image.uri }}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {image.status === 'unmarked' && (
        <View style={StyleSheet.absoluteFill}>
          <SvgXml xml={buildMarkupSvg(photo.markup, frame)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
    borderRadius: RADII.field,
  },
  frame: { position: 'absolute' },
}));
