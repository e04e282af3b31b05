import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SHADOWS, SPACING } from 'src/theme/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          disabled={isDisabled}
          hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Typography
            variant="control"
            color={option === value ? 'foreground' : 'mutedForeground'}
            isCentered
          >
            {options[option]}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    backgroundColor: colors.fill,
    borderRadius: RADII.card + SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    minWidth: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: SHADOWS.raised,
  },
}));
