import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { formatCount } from 'src/domain/text';
import { tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { RestoreNotice } from 'src/screens/Restore/RestoreNotice';

function describeRecovery(
  unreadableCount: number,
  recoveredCount: number,
): string {
  if (recoveredCount === 0) {
    return 'The damaged data has been set aside. The rest of your work is safe.';
  }
  const subject =
    recoveredCount === unreadableCount
      ? 'Everything'
      : formatCount(recoveredCount, 'item');
  return `${subject} came back from your last backup. Check your latest changes.`;
}

/** The state of the data on this device: storage, damage and restores. */
export function DataBanners(): ReactElement {
  const { restoreSummaries, storage } = useServices().backup;
  const summaries = useStore(restoreSummaries);
  const { spaceLevel, unreadableCount, recoveredCount } = useStore(
    storage.status,
  );
  return (
    <>
      {spaceLevel === 'full' && (
        <Banner
          tone="error"
          icon="hard-drive"
          title="Storage is full"
          message="What you have saved is safe, but new issues and photos may not save. Free up some space on this device."
        />
      )}
      {spaceLevel === 'low' && (
        <Banner
          tone="warning"
          icon="hard-drive"
          title="Storage is running low"
          message="Free up some space on this device before your next inspection."
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(
            unreadableCount,
            'saved item',
          )} could not be read`}
          message={describeRecovery(unreadableCount, recoveredCount)}
          action={{
            label: 'Dismiss',
            onPress: () => tryAction(storage.dismissUnreadableValues),
          }}
        />
      )}
      {Object.values(summaries).map(summary => (
        <RestoreNotice key={summary.id} summary={summary} />
      ))}
    </>
  );
}
