import { useContext, useEffect, useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { CenterChipContext } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipProps {
  label: string;
  onPress(): void;
  count?: number;
  icon?: IconName;
  /** Makes the chip one option of a set. Omit it for a suggestion. */
  isSelected?: boolean;
  /** Shows that the chip opens a picker. */
  hasPicker?: boolean;
}

export function FilterChip({
  label,
  onPress,
  count,
  icon,
  isSelected,
  hasPicker,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const detailColor = isSelected ? 'onPrimary' : 'mutedForeground';
  const centerChip = useContext(CenterChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSelected && layout) {
      centerChip(layout);
    }
  }, [centerChip, isSelected, layout]);

  return (
    <Touchable
      onLayout={event => setLayout(event.nativeEvent.layout)}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={13} color={detailColor} />}
      <Typography
        variant="control"
        color={isSelected ? 'onPrimary' : 'foreground'}
        numberOfLines={1}
      >
        {label}
      </Typography>
      {count !== undefined && (
        <Typography variant="control" color={detailColor} style={styles.count}>
          {count}
        </Typography>
      )}
      {hasPicker && <Icon name="chevron-down" size={11} color={detailColor} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: 40,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.round,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  count: { flexShrink: 0 },
}));
