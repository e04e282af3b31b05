import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { MarkDrag } from 'src/domain/markup/markDrag';
import { buildMarkPath, getStrokeWidth } from 'src/domain/markup/markPath';
import { MARK_COLORS, MARK_OUTLINE } from 'src/domain/markup/markStyle';
import type { Size } from 'src/types/common';
import type { Mark, MarkupColor } from 'src/types/markup';
import type { MarkupEditor } from './useMarkupEditor';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';
const LINE_PROPS: PathProps = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

function getOutlineProps(size: Size): PathProps {
  return {
    ...LINE_PROPS,
    stroke: MARK_OUTLINE.color,
    strokeOpacity: MARK_OUTLINE.opacity,
    strokeWidth: getStrokeWidth(size) * MARK_OUTLINE.widthRatio,
  };
}

function getStrokeProps(color: MarkupColor, size: Size): PathProps {
  return {
    ...LINE_PROPS,
    stroke: MARK_COLORS[color],
    strokeWidth: getStrokeWidth(size),
  };
}

const StaticMark = memo(({ mark, size }: { mark: Mark; size: Size }) => {
  const pathData = buildMarkPath(mark, size);
  return (
    <>
      <Path d={pathData} {...getOutlineProps(size)} />
      <Path d={pathData} {...getStrokeProps(mark.color, size)} />
    </>
  );
});

interface DraggableMarkProps {
  /** `mark` and `markIndex` are undefined for the mark being drawn. */
  mark?: Mark;
  markIndex?: number;
  color: MarkupColor;
  size: Size;
  drag: SharedValue<MarkDrag | null>;
}

// Only `d` is animated: the native views parse it, whereas react-native-svg
// converts colours and transforms in JavaScript, which the UI thread bypasses.
function DraggableMark({
  mark,
  markIndex,
  color,
  size,
  drag,
}: DraggableMarkProps): ReactElement {
  const pathData = useDerivedValue(() => {
    const currentDrag = drag.get();
    const isDragged =
      currentDrag?.hasMoved && currentDrag.hit?.markIndex === markIndex;
    const shownMark = isDragged ? currentDrag.mark : mark;
    return shownMark ? buildMarkPath(shownMark, size) : EMPTY_PATH;
  });
  const outlineData = useAnimatedProps(() => ({ d: pathData.get() }));
  const strokeData = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <>
      <AnimatedPath animatedProps={outlineData} {...getOutlineProps(size)} />
      <AnimatedPath
        animatedProps={strokeData}
        {...getStrokeProps(color, size)}
      />
    </>
  );
}

interface MarkLayerProps {
  editor: MarkupEditor;
  size: Size;
  drag: SharedValue<MarkDrag | null>;
}

export function MarkLayer({
  editor: { marks, selectedIndex, color },
  size,
  drag,
}: MarkLayerProps): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {marks.map((mark, index) =>
        index === selectedIndex ? (
          <DraggableMark
            key={index}
            mark={mark}
            markIndex={index}
            color={mark.color}
            size={size}
            drag={drag}
          />
        ) : (
          <StaticMark key={index} mark={mark} size={size} />
        ),
      )}
      <DraggableMark color={color} size={size} drag={drag} />
    </Svg>
  );
}
