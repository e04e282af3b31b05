import { TRANSFER_RETRY_DELAYS_MS } from 'src/domain/media';
import { writeFailure } from 'src/services/media/transferFailures';
import type { Workspace } from 'src/store/workspace';

/** Stores that the photo's transfer has used all of its retries. */
export function storeFailedTransfer(workspace: Workspace, photoId: string) {
  writeFailure(workspace, photoId, {
    attemptCount: TRANSFER_RETRY_DELAYS_MS.length + 1,
    failedAt: Date.now(),
    errorText: 'statusCode=500',
  });
}
