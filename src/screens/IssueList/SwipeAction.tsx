import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconName } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { createStylesHook } from 'src/theme/theme';
import { DURATIONS_MS, RADII, SPACING } from 'src/theme/tokens';

const ACTIVATION_DISTANCE = 14;
const TRIGGER_DISTANCE = 96;

interface SwipeActionProps {
  label: string;
  icon: IconName;
  isEnabled: boolean;
  onSwipe(): void;
  children: ReactNode;
}

/** Runs `onSwipe` after a drag to the left; a drag to the right goes back on iOS. */
export function SwipeAction({
  label,
  icon,
  isEnabled,
  onSwipe,
  children,
}: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      distance.set(Math.max(0, -event.translationX));
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && distance.get() >= TRIGGER_DISTANCE) {
        scheduleOnRN(onSwipe);
      }
      distance.set(withTiming(0, { duration: DURATIONS_MS.normal }));
    },
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -distance.get() }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, distance.get() / TRIGGER_DISTANCE),
  }));

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.action, actionStyle]}
      >
        <View style={styles.label}>
          <Icon name={icon} size={20} color="onPrimary" />
          <Typography
            variant="badge"
            color="onPrimary"
            allowFontScaling={false}
          >
            {label}
          </Typography>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADII.card,
  },
  label: { width: TRIGGER_DISTANCE, alignItems: 'center', gap: SPACING.xs },
}));
