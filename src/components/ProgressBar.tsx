import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII } from 'src/theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 100. */
  percent: number;
}

export function ProgressBar({
  label,
  percent,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.divider,
    borderRadius: RADII.round,
  },
  bar: {
    height: 6,
    backgroundColor: colors.primary,
    borderRadius: RADII.round,
  },
}));
