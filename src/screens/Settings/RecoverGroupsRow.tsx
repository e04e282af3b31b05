import { noop } from 'es-toolkit';
import { useState, useTransition, type ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { ListRow } from 'src/components/ListRow';
import { showError } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';

/** For an account that was deleted elsewhere, and so cannot sign in again. */
export function RecoverGroupsRow({ email }: { email: string }): ReactElement {
  const { account } = useServices();
  const navigation = useAppNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isCopying, startCopying] = useTransition();

  async function recoverGroups(): Promise<void> {
    await account.recoverRevokedGroups();
    navigation.popToTop();
  }

  return (
    <>
      <ListRow
        icon="life-ring"
        title="Recover your groups"
        subtitle="If you can no longer sign in"
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Recover your groups?"
          message={`The groups that ${email} owns will be copied, so you can use them on this device without an account.\n\nIf the account still exists, sign in instead: the copies don’t sync.`}
          confirmLabel="Recover groups"
          isLoading={isCopying}
          onConfirm={() => startCopying(() => recoverGroups().catch(showError))}
          onCancel={isCopying ? noop : () => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
