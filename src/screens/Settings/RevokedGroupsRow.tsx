import { noop } from 'es-toolkit';
import { useState, useTransition, type ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { ListRow } from 'src/components/ListRow';
import { showError } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';

const ACTIONS = {
  recover: {
    icon: 'life-ring',
    title: 'Recover your groups',
    subtitle: 'If you can no longer sign in',
    message:
      'The groups you own will be copied, so you can use them on this device without an account.\n\nIf the account still exists, sign in instead: the copies don’t sync.',
    confirmLabel: 'Recover groups',
  },
  discard: {
    icon: 'trash-can',
    title: 'Remove your groups',
    subtitle: 'If you no longer need them here',
    message:
      'The account’s groups and photos will be removed from this device and its backup. Unsynced work will be lost, and so will everything else if the account has been deleted.',
    confirmLabel: 'Remove groups',
  },
} as const;

/** For an account that was deleted elsewhere, and so cannot sign in again. */
export function RevokedGroupsRow({
  action,
}: {
  action: keyof typeof ACTIONS;
}): ReactElement {
  const { account } = useServices();
  const navigation = useAppNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isRunning, startRunning] = useTransition();
  const { icon, title, subtitle, message, confirmLabel } = ACTIONS[action];
  const isDiscard = action === 'discard';

  async function runAction(): Promise<void> {
    await (isDiscard
      ? account.discardRevokedGroups()
      : account.recoverRevokedGroups());
    navigation.popToTop();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        isDestructive={isDiscard}
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`${title}?`}
          message={message}
          confirmLabel={confirmLabel}
          isDestructive={isDiscard}
          isLoading={isRunning}
          onConfirm={() => startRunning(() => runAction().catch(showError))}
          onCancel={isRunning ? noop : () => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
