import type { ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { showError } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { useRecords } from 'src/hooks/useWorkspace';
import { listGroups } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import { getSignOutMessage } from './signOutMessage';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { account, media, sync } = useServices();
  const message = useRecords(workspace =>
    workspace.id === LOCAL_WORKSPACE_ID
      ? 'Your work stays on this device, and you can carry on without an account.'
      : getSignOutMessage({
          hiddenGroupCount: listGroups(workspace).length,
          unsentChangeCount: sync.countUnsentChanges(),
          unsentPhotoCount: media.countPendingUploads(),
        }),
  );

  function signOut(): void {
    onClose();
    account.signOut().catch(showError);
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
