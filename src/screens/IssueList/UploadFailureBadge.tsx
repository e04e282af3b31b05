import type { ReactNode } from 'react';
import { Badge } from 'src/components/Badge';
import { useTransferCounts } from 'src/hooks/useTransferCounts';

export const UPLOAD_FAILURE_LABEL = 'Upload failed';

export function useHasUploadFailure(issueId: string): boolean {
  return useTransferCounts(issueId, counts => counts.failedUpload > 0);
}

export function UploadFailureBadge({
  issueId,
}: {
  issueId: string;
}): ReactNode {
  return (
    useHasUploadFailure(issueId) && (
      <Badge label={UPLOAD_FAILURE_LABEL} icon="cloud-arrow-up" tone="error" />
    )
  );
}
