import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from 'src/components/Typography';
import { buildSignaturePath, SIGNATURE_SIZE } from 'src/domain/signature';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import type { Size } from 'src/types/common';
import type { Point } from 'src/types/markup';
import type { Signature } from 'src/types/report';
import { SignatureCanvas } from './SignatureCanvas';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SignaturePadProps {
  /** The pad appends to it on the UI thread. */
  strokes: SharedValue<Signature>;
  onStrokeEnd(strokes: Signature): void;
}

function normalizePoint({ x, y }: Point, size: Size): Point {
  'worklet';
  return { x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) };
}

export function SignaturePad({
  strokes,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const padSize = useSharedValue(SIGNATURE_SIZE);
  const pathProps = useAnimatedProps(() => ({
    d: buildSignaturePath(strokes.get()),
  }));
  const gesture = usePanGesture({
    testID: 'signature-pad',
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      'worklet';
      strokes.set([...strokes.get(), [normalizePoint(event, padSize.get())]]);
    },
    onUpdate: event => {
      'worklet';
      const earlierStrokes = strokes.get().slice(0, -1);
      const [stroke = []] = strokes.get().slice(-1);
      const point = normalizePoint(event, padSize.get());
      strokes.set([...earlierStrokes, [...stroke, point]]);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onStrokeEnd, strokes.get());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          padSize.set({ width: layout.width, height: layout.height })
        }
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <Typography variant="secondary" color="mutedForeground">
            Sign here
          </Typography>
        </View>
        <View style={StyleSheet.absoluteFill}>
          <SignatureCanvas>
            <AnimatedPath animatedProps={pathProps} />
          </SignatureCanvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  pad: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    justifyContent: 'flex-end',
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADII.field,
  },
  baseline: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inputOutline,
  },
}));
