import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from 'src/components/ActionBar';
import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { ScrollContent } from 'src/components/ScrollContent';
import { Typography } from 'src/components/Typography';
import { formatPlanPrice } from 'src/domain/plans';
import { getRenewalTerms } from 'src/domain/storeDetails';
import { useIsNarrowLayout, useIsWideLayout } from 'src/hooks/useLayout';
import { useServices } from 'src/hooks/useServices';
import { SPACING } from 'src/theme/tokens';
import type { PlanId } from 'src/types/billing';
import type { PaywallReason } from 'src/types/navigation';
import { BenefitsCard } from './BenefitsCard';
import { LegalFooter } from './LegalFooter';
import { REASON_MESSAGES } from './offerText';
import { PlanList } from './PlanList';
import { usePlans } from './usePlans';

interface PaywallOfferProps {
  reason: PaywallReason;
  /** Set while a purchase or a restore is running. */
  progressLabel: string | undefined;
  onSubscribe(planId: PlanId): void;
}

export function PaywallOffer({
  reason,
  progressLabel,
  onSubscribe,
}: PaywallOfferProps): ReactElement {
  const { platform } = useServices().adapters.system;
  const isWide = useIsWideLayout();
  // On a narrow layout the benefits fill the screen, so the plans come first.
  const isNarrow = useIsNarrowLayout() && !isWide;
  const reasonMessage = REASON_MESSAGES[reason];
  const { plans, errorMessage, loadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  const isBusy = progressLabel !== undefined;
  const subscribeLabel = plan
    ? `Subscribe for ${formatPlanPrice(plan)}`
    : 'Subscribe';

  if (errorMessage) {
    return (
      <>
        <ScrollContent>
          <Banner
            tone="error"
            title="Prices are unavailable"
            message={errorMessage}
          />
          <BenefitsCard caption={reasonMessage} />
          <Typography variant="secondary" color="mutedForeground" isCentered>
            You can still edit your issues and send reports.
          </Typography>
        </ScrollContent>
        <ActionBar>
          <Button
            label="Try again"
            icon="rotate-right"
            isExpanded
            onPress={loadPlans}
          />
        </ActionBar>
      </>
    );
  }
  return (
    <>
      <ScrollContent isFullWidth={isWide}>
        <View style={isWide ? styles.columns : styles.stack}>
          {isNarrow ? (
            <Typography role="heading" variant="heading">
              {reasonMessage}
            </Typography>
          ) : (
            <View style={isWide && styles.column}>
              <BenefitsCard caption={reasonMessage} />
            </View>
          )}
          <View style={[styles.stack, isWide && styles.column]}>
            <PlanList
              plans={plans}
              selectedPlanId={plan?.id}
              isDisabled={isBusy}
              onSelect={setSelectedPlanId}
            />
            <Typography variant="secondary" color="mutedForeground" isCentered>
              {getRenewalTerms(platform)}
            </Typography>
          </View>
        </View>
        {isNarrow && <BenefitsCard />}
      </ScrollContent>
      <ActionBar>
        <Button
          label={progressLabel ?? subscribeLabel}
          isExpanded
          isDisabled={!plan}
          isLoading={isBusy}
          onPress={() => plan && onSubscribe(plan.id)}
        />
        <LegalFooter />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: {
    width: '100%',
    maxWidth: 880,
    alignSelf: 'center',
    flexDirection: 'row',
    marginVertical: 'auto',
    gap: SPACING.xl,
  },
  column: { flex: 1 },
});
