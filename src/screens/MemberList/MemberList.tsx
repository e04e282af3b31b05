import { useState, type ReactElement } from 'react';
import { Banner } from 'src/components/Banner';
import { Button, type ButtonProps } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { FloatingButton } from 'src/components/FloatingButton';
import { ScrollContent } from 'src/components/ScrollContent';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useIsPremium } from 'src/hooks/useAppState';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import type { Group } from 'src/types/records';
import { InviteSheet } from './InviteSheet';
import { MemberListFallback } from './MemberListFallback';
import { MemberSections } from './MemberSections';
import { useMemberships } from './useMemberships';

export function MemberList({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { runWithPremium } = usePremiumGate();
  const { memberships, hasFailed, reload } = useMemberships(group);
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  if (!memberships) {
    return (
      <ScrollContent>
        <MemberListFallback hasFailed={hasFailed} onRetry={reload} />
      </ScrollContent>
    );
  }
  const hasMembers = memberships.length > 0;
  const inviteButtonProps: ButtonProps = {
    label: 'Invite',
    icon: 'user-plus',
    isDisabled: !isOnline,
    onPress: () =>
      runWithPremium({ kind: 'sharing', groupId: group.id }, () =>
        setIsInviteOpen(true),
      ),
  };

  return (
    <>
      <ScrollContent hasFloatingButton={hasMembers}>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="link-slash"
            title="You are offline"
            message="This list may be out of date. Connect to invite or change members."
          />
        )}
        {isOnline && hasFailed && (
          <Banner
            tone="warning"
            message="This list could not be updated, so it may be out of date."
            action={{ label: 'Try again', onPress: reload }}
          />
        )}
        {!isPremium && (
          <Banner
            tone="warning"
            icon="pause"
            title="Sharing is paused"
            message="Members keep their copy, but nothing syncs until you renew."
            action={{
              label: 'Renew',
              onPress: () =>
                navigation.navigate('Paywall', { reason: 'sharing' }),
            }}
          />
        )}
        <MemberSections memberships={memberships} />
        {!hasMembers && (
          <EmptyState
            icon="user-group"
            title="Only you so far"
            message="Invite a colleague who has premium to view this group or work in it with you."
          >
            <Button {...inviteButtonProps} />
          </EmptyState>
        )}
      </ScrollContent>
      {hasMembers && <FloatingButton {...inviteButtonProps} />}
      {isInviteOpen && (
        <InviteSheet
          groupId={group.id}
          onClose={() => setIsInviteOpen(false)}
        />
      )}
    </>
  );
}
