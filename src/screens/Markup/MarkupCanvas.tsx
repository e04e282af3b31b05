import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge } from 'src/components/Badge';
import { FilterChip } from 'src/components/FilterChip';
import { getFrame, NO_ZOOM } from 'src/domain/markup/photoFrame';
import { GUTTER, SPACING } from 'src/theme/tokens';
import type { Size } from 'src/types/common';
import { MarkLayer } from './MarkLayer';
import { describeMarks } from './markupLabels';
import { SelectionOverlay } from './SelectionOverlay';
import { useCanvasGesture } from './useCanvasGesture';
import type { MarkupEditor } from './useMarkupEditor';

interface MarkupCanvasProps {
  uri: string;
  photoSize: Size;
  editor: MarkupEditor;
  isReadOnly: boolean;
}

/** Fills its parent. */
export function MarkupCanvas(props: MarkupCanvasProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="markup-viewport"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      style={styles.viewport}
    >
      {viewport.width > 0 && viewport.height > 0 && (
        <MeasuredCanvas viewport={viewport} {...props} />
      )}
    </View>
  );
}

function MeasuredCanvas({
  uri,
  photoSize,
  editor,
  isReadOnly,
  viewport,
}: MarkupCanvasProps & { viewport: Size }): ReactElement {
  const { marks, selectedIndex, tool, zoom } = editor;
  const fittedFrame = useMemo(
    () => getFrame(photoSize, viewport, NO_ZOOM),
    [photoSize, viewport],
  );
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useDerivedValue(() =>
    getFrame(fittedFrame, viewport, zoom.get()),
  );
  const { gesture, drag } = useCanvasGesture({
    editor,
    photoSize: fittedFrame,
    viewport,
    frame,
    isReadOnly,
  });

  // Zoom is a transform. Android draws an Svg into a bitmap of its layout size,
  // which at full zoom would exceed the largest bitmap that it can draw.
  const zoomStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = frame.get();
    return {
      transform: [
        { translateX: left + (width - viewport.width) / 2 },
        { translateY: top + (height - viewport.height) / 2 },
        { scale: width / fittedFrame.width },
      ],
    };
  });
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isEnlarged, wasEnlarged) => {
      if (isEnlarged !== (wasEnlarged ?? false)) {
        scheduleOnRN(setIsZoomed, isEnlarged);
      }
    },
  );

  const isHintShown = marks.length === 0 && !isReadOnly && !isZoomed;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeMarks(marks)}
          collapsable={false}
          style={styles.touchArea}
        >
          <Animated.View
            testID="markup-photo"
            style={[styles.photo, fittedFrame, zoomStyle]}
          >
            <Image
              source={{ uri }}
              fadeDuration={0}
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
            <MarkLayer editor={editor} size={fittedFrame} drag={drag} />
          </Animated.View>
          {selectedIndex !== null && !isReadOnly && (
            <SelectionOverlay
              key={selectedIndex}
              mark={marks[selectedIndex]}
              frame={frame}
              drag={drag}
            />
          )}
        </View>
      </GestureDetector>
      {isZoomed && (
        <View style={styles.footer}>
          <FilterChip
            label="Show whole photo"
            icon="compress"
            onPress={() => zoom.set(NO_ZOOM)}
          />
        </View>
      )}
      {isHintShown && (
        <View style={[styles.footer, styles.hint]}>
          <Badge
            icon="hand-pointer"
            label={
              tool === 'select'
                ? 'Choose a tool to add a mark'
                : 'Drag to draw, pinch to zoom'
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  touchArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  photo: { position: 'absolute' },
  footer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  hint: { pointerEvents: 'none' },
});
