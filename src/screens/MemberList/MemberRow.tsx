import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { IconTile } from 'src/components/IconTile';
import { Initials } from 'src/components/Initials';
import { ListRow } from 'src/components/ListRow';
import { MenuSheet } from 'src/components/MenuSheet';
import { formatShortDate, toLocalDate } from 'src/domain/dates';
import { ROLE_LABELS } from 'src/domain/labels';
import { formatRole, MEMBER_ROLES } from 'src/domain/sharing';
import { joinDetails } from 'src/domain/text';
import { useToday } from 'src/hooks/useAppState';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useRequest } from 'src/hooks/useRequest';
import { useServices } from 'src/hooks/useServices';
import type { MemberRole, Membership } from 'src/types/sharing';
import { getRoleRow } from './roleRow';

function getRemovalTexts({
  status,
  inviteEmail,
}: Membership): Record<'action' | 'message' | 'success', string> {
  if (status === 'pending') {
    return {
      action: 'Withdraw invitation',
      message: `${inviteEmail} will no longer be able to join. You can invite them again later.`,
      success: 'Invitation withdrawn',
    };
  }
  return {
    action: 'Remove member',
    message: `${inviteEmail} will lose access, and the group will be deleted from their devices. The work they have synced stays in the group.`,
    success: 'Member removed',
  };
}

export function MemberRow({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const { groupId, inviteEmail, role, status, createdAt } = membership;
  const { sharing } = useServices();
  const { runWithPremium } = usePremiumGate();
  const { isPending: isSaving, trackRequest } = useRequest();
  const [overlay, setOverlay] = useState<'menu' | 'remove'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const canManage = useIsOnline() && !isSaving;
  const invitedDate = formatShortDate(toLocalDate(createdAt), useToday());
  const removalTexts = getRemovalTexts(membership);
  const details = joinDetails([
    ROLE_LABELS[role],
    status === 'pending' ? `invited ${invitedDate}` : null,
  ]);

  function changeRole(newRole: MemberRole): void {
    if (newRole !== role) {
      runWithPremium({ kind: 'sharing', groupId }, () =>
        trackRequest(
          sharing.changeMemberRole(membership, newRole),
          `${inviteEmail} is now ${formatRole(newRole)}`,
        ),
      );
    }
  }

  function removeMember(): void {
    closeOverlay();
    trackRequest(sharing.removeMember(membership), removalTexts.success);
  }

  return (
    <>
      <ListRow
        leading={
          status === 'pending' ? (
            <IconTile icon="hourglass-half" tone="warning" isRound />
          ) : (
            <Initials name={inviteEmail} />
          )
        }
        title={inviteEmail}
        subtitle={isSaving ? 'Saving…' : details}
        hasChevron={canManage}
        onPress={canManage ? () => setOverlay('menu') : undefined}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={inviteEmail}
          onClose={closeOverlay}
          items={[
            ...MEMBER_ROLES.map(option => ({
              ...getRoleRow(option),
              isSelected: option === role,
              onPress: () => changeRole(option),
            })),
            {
              icon: 'user-minus',
              title: removalTexts.action,
              isDestructive: true,
              onPress: () => setOverlay('remove'),
            },
          ]}
        />
      )}
      {overlay === 'remove' && (
        <ConfirmDialog
          title={`${removalTexts.action}?`}
          message={removalTexts.message}
          confirmLabel={removalTexts.action}
          isDestructive
          onConfirm={removeMember}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
