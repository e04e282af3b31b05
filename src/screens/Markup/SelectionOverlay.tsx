import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { getBounds, type Rect } from 'src/domain/markup/geometry';
import type { MarkDrag } from 'src/domain/markup/markDrag';
import { getHandles } from 'src/domain/markup/markEditing';
import { MARK_COLORS, MARK_OUTLINE } from 'src/domain/markup/markStyle';
import { toViewportPosition } from 'src/domain/markup/photoFrame';
import { RADII } from 'src/theme/tokens';
import type { Mark, Point } from 'src/types/markup';

const HANDLE_SIZE = 20;

interface SelectionOverlayProps {
  mark: Mark;
  frame: DerivedValue<Rect>;
  drag: SharedValue<MarkDrag | null>;
}

/** Lies outside the zoomed view, so its handles keep their size. */
export function SelectionOverlay({
  mark,
  frame,
  drag,
}: SelectionOverlayProps): ReactElement {
  const positions = useDerivedValue(() =>
    getHandles(drag.get()?.mark ?? mark).map(point =>
      toViewportPosition(point, frame.get()),
    ),
  );
  const boxStyle = useAnimatedStyle(() => {
    const [min, max] = getBounds(positions.get());
    return {
      left: min.x,
      top: min.y,
      width: max.x - min.x,
      height: max.y - min.y,
    };
  });
  return (
    <>
      {mark.tool !== 'arrow' && (
        <Animated.View style={[styles.box, boxStyle]} />
      )}
      <Handle positions={positions} index={0} />
      <Handle positions={positions} index={1} />
    </>
  );
}

interface HandleProps {
  positions: DerivedValue<Point[]>;
  index: number;
}

function Handle({ positions, index }: HandleProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = positions.get()[index];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.handle, positionStyle]} />;
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: MARK_COLORS.white,
  },
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    backgroundColor: MARK_COLORS.white,
    borderWidth: 1,
    borderColor: MARK_OUTLINE.color,
    borderRadius: RADII.round,
  },
});
