import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Spinner } from 'src/components/Spinner';
import { Typography } from 'src/components/Typography';
import { getYearlySavingPercent } from 'src/domain/plans';
import { SPACING } from 'src/theme/tokens';
import type { Plan, PlanId } from 'src/types/billing';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  /** Undefined while the prices load. */
  plans: Plan[] | undefined;
  selectedPlanId: PlanId | undefined;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
}

export function PlanList({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanListProps): ReactElement {
  if (!plans) {
    return (
      <Card style={styles.placeholder}>
        <Spinner />
        <Typography role="status" variant="secondary" color="mutedForeground">
          Loading prices…
        </Typography>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={
            plan.id === 'yearly' ? getYearlySavingPercent(plans) : 0
          }
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  // As tall as the two options that replace it.
  placeholder: {
    minHeight: 156,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
