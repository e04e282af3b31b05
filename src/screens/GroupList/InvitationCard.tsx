import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { IconTile } from 'src/components/IconTile';
import { ListRow } from 'src/components/ListRow';
import { formatRole } from 'src/domain/sharing';
import { useSession } from 'src/hooks/useAppState';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useRequest } from 'src/hooks/useRequest';
import { useServices } from 'src/hooks/useServices';
import { SPACING } from 'src/theme/tokens';
import type { Membership } from 'src/types/sharing';

export function InvitationCard({
  invitation,
}: {
  invitation: Membership;
}): ReactElement {
  const { groupId, groupName, groupOwnerEmail, role } = invitation;
  const { sharing } = useServices();
  const { account } = useSession();
  const { runWithPremium } = usePremiumGate();
  const acceptRequest = useRequest();
  const declineRequest = useRequest();

  function acceptInvitation(): void {
    runWithPremium({ kind: 'sharing' }, () =>
      acceptRequest.trackRequest(
        sharing.acceptInvitation(groupId),
        `You joined ${groupName}`,
      ),
    );
  }

  function declineInvitation(): void {
    declineRequest.trackRequest(
      sharing.declineInvitation(groupId),
      'Invitation declined',
    );
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="envelope-open-text" tone="info" />}
        title={groupName}
        subtitle={`${groupOwnerEmail} invited you as ${formatRole(role)}`}
      />
      <View style={styles.actions}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline invitation to ${groupName}`}
          variant="secondary"
          isExpanded
          isLoading={declineRequest.isPending}
          isDisabled={acceptRequest.isPending}
          onPress={declineInvitation}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept invitation to ${groupName}`}
          icon="check"
          isExpanded
          isLoading={acceptRequest.isPending}
          isDisabled={declineRequest.isPending || !account?.isEmailVerified}
          onPress={acceptInvitation}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
