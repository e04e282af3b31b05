import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Icon } from 'src/components/Icon';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { formatMonthlyEquivalent, formatPlanPrice } from 'src/domain/plans';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import type { Plan } from 'src/types/billing';

interface PlanOptionProps {
  plan: Plan;
  /** No badge shows for 0. */
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const isYearly = plan.id === 'yearly';
  const title = isYearly ? 'Yearly' : 'Monthly';
  const detail = isYearly
    ? `${formatMonthlyEquivalent(plan)} a month`
    : 'Billed every month';
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={compact([title, formatPlanPrice(plan), saving]).join(', ')}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon name="check" size={11} color="onPrimary" />}
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Typography variant="strong">{title}</Typography>
            {saving && <Badge tone="primary" label={saving} />}
          </View>
          <Typography variant="secondary" color="mutedForeground">
            {detail}
          </Typography>
        </View>
        <Typography variant="heading">{plan.displayPrice}</Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  // The padding shrinks by the border's extra width, so the content stays still.
  selectedOption: {
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputOutline,
    borderRadius: RADII.round,
  },
  selectedIndicator: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
