import { useState, type ReactElement } from 'react';
import { ActionBar } from 'src/components/ActionBar';
import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Header } from 'src/components/Header';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/Section';
import { STORE_DETAILS } from 'src/domain/storeDetails';
import { showError } from 'src/hooks/toasts';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useSession } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import type { ScreenProps } from 'src/types/navigation';
import { ConfirmDeletionSheet } from './ConfirmDeletionSheet';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement | null {
  const { system } = useServices().adapters;
  const { account, entitlement } = useSession();
  // Deletion removes the entitlement, but the subscription outlives it.
  const [hasSubscribed] = useState(entitlement.expiresAt !== null);
  const [canSync] = useState(entitlement.premium);
  const isAccountWorkspace = useWorkspace().id !== LOCAL_WORKSPACE_ID;
  const [shouldKeepGroups, setShouldKeepGroups] = useState(true);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  useGoBackWhenMissing(account ?? undefined);

  if (!account) {
    return null;
  }

  function openSubscriptions(): void {
    system
      .openUrl(STORE_DETAILS[system.platform].subscriptionsUrl)
      .catch(showError);
  }

  return (
    <Screen>
      <Header
        title="Delete account"
        subtitle={account.email}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        {hasSubscribed && (
          <Banner
            tone="warning"
            icon="credit-card"
            title="This won’t cancel your subscription"
            message="To stop payments, cancel it in the store where you subscribed."
            action={{ label: 'Manage', onPress: openSubscriptions }}
          />
        )}
        <Section title="Deleted for good">
          <ListCard>
            <ListRow
              icon="user-xmark"
              iconColor="error"
              title="Your account"
              subtitle="You are signed out on every device"
            />
            <ListRow
              icon="cloud"
              iconColor="error"
              title="Everything you have synced"
              subtitle="Groups, issues and photos"
            />
            <ListRow
              icon="user-group"
              iconColor="error"
              title="Sharing"
              subtitle="Members lose access to your groups"
            />
          </ListCard>
        </Section>
        <Section title="On this device">
          {isAccountWorkspace ? (
            <ListCard>
              <ListRow
                icon="mobile-screen"
                title="Keep my groups"
                subtitle={
                  canSync
                    ? 'Download the groups you own, and use them without an account'
                    : 'Only what this device has now. To include work from other devices, renew premium first'
                }
                isSelected={shouldKeepGroups}
                onPress={() => setShouldKeepGroups(true)}
              />
              <ListRow
                icon="trash-can"
                iconColor="error"
                title="Delete my groups too"
                subtitle="Remove them, with their photos and backup"
                isSelected={!shouldKeepGroups}
                onPress={() => setShouldKeepGroups(false)}
              />
            </ListCard>
          ) : (
            <ListCard>
              <ListRow
                icon="mobile-screen"
                title="Your work stays"
                subtitle="The groups on this device are not part of the account"
              />
            </ListCard>
          )}
        </Section>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Delete account"
          variant="destructive"
          isExpanded
          onPress={() => setIsConfirmOpen(true)}
        />
      </ActionBar>
      {isConfirmOpen && (
        <ConfirmDeletionSheet
          account={account}
          shouldKeepGroups={shouldKeepGroups}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </Screen>
  );
}
