import type { ComponentProps, ReactElement } from 'react';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ScrollContent } from 'src/components/ScrollContent';

const PREMIUM_MESSAGE =
  'Add as many groups, projects and issues as you need. Sync, sharing, backup and CSV export are on.';

const OUTCOMES = {
  purchased: {
    icon: 'crown',
    title: 'Welcome to Premium',
    message: PREMIUM_MESSAGE,
  },
  restored: {
    icon: 'crown',
    title: 'Premium restored',
    message: PREMIUM_MESSAGE,
  },
  already_premium: {
    icon: 'crown',
    title: 'You already have Premium',
    message: PREMIUM_MESSAGE,
  },
  pending: {
    icon: 'hourglass-half',
    tone: 'warning',
    title: 'Waiting for approval',
    message:
      'The store is waiting for your payment to be approved. Premium starts as soon as it is, and you can carry on until then.',
  },
  unverified: {
    icon: 'receipt',
    tone: 'info',
    title: 'Confirming your payment',
    message:
      "The store has your payment, but we couldn't confirm it yet. The app keeps trying while you are online, and you won't be charged twice.",
  },
} satisfies Record<string, ComponentProps<typeof EmptyState>>;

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
      <ScrollContent>
        <EmptyState {...OUTCOMES[outcome]} />
      </ScrollContent>
      <ActionBar>
        <Button label="Continue" isExpanded onPress={onContinue} />
      </ActionBar>
    </>
  );
}
