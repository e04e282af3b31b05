import type { ReactNode } from 'react';
import { Banner } from 'src/components/Banner';
import { formatCount } from 'src/domain/text';
import { showToast } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { useTransferCounts } from 'src/hooks/useTransferCounts';

/** Failed uploads take precedence; Retry covers both directions. */
export function TransferFailureBanner({
  projectId,
}: {
  projectId: string;
}): ReactNode {
  const { adapters, media } = useServices();
  const [uploadCount, downloadCount] = useTransferCounts(projectId, counts => [
    counts.failedUpload,
    counts.failedDownload,
  ]);

  function retryTransfers(): void {
    media.retryTransfers(projectId);
    showToast({
      tone: 'info',
      text: adapters.network.isConnected()
        ? 'Trying again in the background.'
        : 'We will try again when you are back online.',
    });
  }

  const action = { label: 'Retry', onPress: retryTransfers };
  if (uploadCount > 0) {
    return (
      <Banner
        tone="error"
        icon="cloud-arrow-up"
        title={`${formatCount(uploadCount, 'photo')} failed to upload`}
        message="Still safe on this device."
        action={action}
      />
    );
  }
  return (
    downloadCount > 0 && (
      <Banner
        tone="error"
        icon="cloud-arrow-down"
        title={`${formatCount(downloadCount, 'photo')} failed to download`}
        message="Check your signal and free storage."
        action={action}
      />
    )
  );
}
