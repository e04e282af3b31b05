import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  message?: string;
  onDiscard(): void;
  onCancel(): void;
}

export function DiscardDialog({
  message = 'What you have entered will not be saved.',
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
