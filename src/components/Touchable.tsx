import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from 'src/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: DURATIONS_MS.fast };

export interface TouchableProps
  extends Omit<
    PressableProps,
    'style' | 'children' | 'onPressIn' | 'onPressOut'
  > {
  /** Fades the control, to show that it is unavailable. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({
  isDimmed,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? 0.4 : 1 - pressProgress.get() * 0.3,
    transform: [{ scale: 1 - pressProgress.get() * 0.02 }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
