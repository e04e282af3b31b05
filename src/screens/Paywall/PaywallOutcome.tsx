import type { ReactElement } from 'react';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ScrollContent } from 'src/components/ScrollContent';
import { PremiumConfirmation } from './PremiumConfirmation';

const OUTCOMES = {
  purchased: <PremiumConfirmation title="Welcome to premium" />,
  restored: <PremiumConfirmation title="Premium restored" />,
  already_premium: <PremiumConfirmation title="You already have premium" />,
  pending: (
    <EmptyState
      icon="hourglass-half"
      tone="warning"
      title="Waiting for approval"
      message="Premium starts as soon as your payment is approved. Until then, you can carry on with the free plan."
    />
  ),
  unverified: (
    <EmptyState
      icon="receipt"
      tone="info"
      title="Confirming your payment"
      message="The store has your payment, but we couldn’t confirm it yet. The app keeps trying while you are online, and you won’t be charged twice."
    />
  ),
};

export type OutcomeName = keyof typeof OUTCOMES;

interface PaywallOutcomeProps {
  outcome: OutcomeName;
  onContinue(): void;
}

export function PaywallOutcome({
  outcome,
  onContinue,
}: PaywallOutcomeProps): ReactElement {
  return (
    <>
      <ScrollContent>{OUTCOMES[outcome]}</ScrollContent>
      <ActionBar>
        <Button label="Continue" isExpanded onPress={onContinue} />
      </ActionBar>
    </>
  );
}
