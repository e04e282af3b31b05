import { useState, type ReactElement } from 'react';
import { Banner } from 'src/components/Banner';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { formatCount } from 'src/domain/text';
import { showError } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';

export function RefusedChangesBanner({
  refusedCount,
}: {
  refusedCount: number;
}): ReactElement {
  const { sync } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function discardChanges(): void {
    setIsDialogOpen(false);
    sync.discardRefusedChanges().catch(showError);
  }

  return (
    <>
      <Banner
        tone="error"
        icon="circle-info"
        message="Refused changes stay on this device. In a shared group, ask its owner for edit access, then retry."
        action={{
          label: 'Discard changes',
          onPress: () => setIsDialogOpen(true),
        }}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Discard ${formatCount(refusedCount, 'change')}?`}
          message="The refused edits will be undone, and any refused issues and photos will be removed from this device."
          confirmLabel="Discard"
          isDestructive
          onConfirm={discardChanges}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
