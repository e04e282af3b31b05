import type { ReactElement } from 'react';
import { showError } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteReportDialogProps {
  reportId: string;
  onClose(): void;
}

export function DeleteReportDialog({
  reportId,
  onClose,
}: DeleteReportDialogProps): ReactElement {
  const { reports } = useServices();
  return (
    <ConfirmDialog
      title="Delete this report?"
      message="The PDF is removed from this device. Your issues, and the copies you have sent, stay as they are."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => {
        onClose();
        reports.deleteSentReport(reportId).catch(showError);
      }}
      onCancel={onClose}
    />
  );
}
