import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from 'src/components/BottomSheet';
import { Button } from 'src/components/Button';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { Typography } from 'src/components/Typography';
import { useIsPremium } from 'src/hooks/useAppState';
import type { ScreenProps } from 'src/types/navigation';
import { PaywallOffer } from './PaywallOffer';
import { PaywallOutcome, type OutcomeName } from './PaywallOutcome';
import { useCheckout, type CheckoutState } from './useCheckout';

const PROGRESS_LABELS: Partial<Record<CheckoutState['status'], string>> = {
  purchasing: 'Waiting for the store…',
  restoring: 'Restoring purchases…',
};

/** The entitlement can arrive before the request that caused it resolves. */
function getOutcome(
  { status }: CheckoutState,
  isPremium: boolean,
): OutcomeName | undefined {
  if (!isPremium) {
    return status === 'pending' || status === 'unverified' ? status : undefined;
  }
  if (status === 'restoring' || status === 'restored') {
    return 'restored';
  }
  return status === 'idle' ? 'already_premium' : 'purchased';
}

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { state, purchasePlan, restorePurchases, dismissFailure } =
    useCheckout();
  const outcome = getOutcome(state, useIsPremium());
  const progressLabel = PROGRESS_LABELS[state.status];

  if (outcome) {
    return (
      <Screen>
        <Header onClose={navigation.goBack} />
        <PaywallOutcome outcome={outcome} onContinue={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header onClose={navigation.goBack}>
        <Button
          variant="text"
          label="Restore"
          isDisabled={progressLabel !== undefined}
          onPress={restorePurchases}
          style={styles.restoreButton}
        />
      </Header>
      <PaywallOffer
        reason={route.params.reason}
        progressLabel={progressLabel}
        onSubscribe={purchasePlan}
      />
      {state.status === 'failed' && (
        <BottomSheet
          title={state.title}
          footer={<Button label="OK" onPress={dismissFailure} />}
          onClose={dismissFailure}
        >
          <Typography color="mutedForeground">{state.message}</Typography>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { paddingRight: 0 },
});
