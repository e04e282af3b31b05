import { useState, type ReactElement } from 'react';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { Spinner } from 'src/components/Spinner';
import {
  getNothingToRestoreMessage,
  STORE_DETAILS,
} from 'src/domain/storeDetails';
import { showError, showToast } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useSession } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { useSignInGate } from 'src/hooks/useSignInGate';

export function SubscriptionSection(): ReactElement {
  const { adapters, subscription } = useServices();
  const { system } = adapters;
  const { premium, expiresAt } = useSession().entitlement;
  const navigation = useAppNavigation();
  const runSignedIn = useSignInGate();
  const [isRestoring, setIsRestoring] = useState(false);
  const hasSubscribed = expiresAt !== null;

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    try {
      const outcome = await subscription.restore();
      if (outcome === 'restored') {
        showToast({ tone: 'success', text: 'Premium is active' });
      } else if (outcome === 'not_found') {
        const text = getNothingToRestoreMessage(system.platform);
        showToast({ tone: 'info', text });
      }
    } catch (error) {
      showError(error);
    }
    setIsRestoring(false);
  }

  return (
    <Section title="Subscription">
      <ListCard>
        {!premium && (
          <ListRow
            icon="crown"
            title={hasSubscribed ? 'Renew premium' : 'Upgrade to premium'}
            subtitle="No limits, sync, sharing and backup"
            hasChevron
            onPress={() =>
              navigation.navigate('Paywall', { reason: 'upgrade' })
            }
          />
        )}
        {hasSubscribed && (
          <ListRow
            icon="credit-card"
            title="Manage subscription"
            subtitle="In the store where you subscribed"
            hasChevron
            onPress={() =>
              system
                .openUrl(STORE_DETAILS[system.platform].subscriptionsUrl)
                .catch(showError)
            }
          />
        )}
        {isRestoring ? (
          <ListRow
            icon="clock-rotate-left"
            title="Restoring purchases…"
            trailing={<Spinner />}
          />
        ) : (
          <ListRow
            icon="clock-rotate-left"
            title="Restore purchases"
            onPress={() => runSignedIn('sign_in', restorePurchases)}
          />
        )}
      </ListCard>
    </Section>
  );
}
