import type { TransferFailure } from 'src/domain/media';
import { ROOT_ID } from 'src/store/recordStore';
import type { TransferCounts, TransferStatus } from 'src/types/media';

export const NO_TRANSFERS: TransferCounts = {
  pendingUpload: 0,
  failedUpload: 0,
  pendingDownload: 0,
  failedDownload: 0,
  unavailable: 0,
};

export interface Transfer {
  photoId: string;
  issueId: string;
  projectId: string;
  status: TransferStatus;
  failure: TransferFailure | undefined;
}

/** The unfinished transfers. Writing one and reading a count take constant time. */
export interface TransferTable {
  getTransfer(photoId: string): Transfer | undefined;
  listTransfers(): Transfer[];
  /** `ancestorId` is the id of an issue or a project, or ROOT_ID for all. */
  getCounts(ancestorId: string): TransferCounts;
  /** Removes the photo's transfer when `transfer` is undefined. */
  setTransfer(photoId: string, transfer: Transfer | undefined): void;
}

export function createTransferTable(): TransferTable {
  const transfers = new Map<string, Transfer>();
  const countsByAncestorId = new Map<string, TransferCounts>();

  function getCounts(ancestorId: string): TransferCounts {
    return countsByAncestorId.get(ancestorId) ?? NO_TRANSFERS;
  }

  function addToCounts(
    { issueId, projectId, status }: Transfer,
    increment: number,
  ): void {
    for (const ancestorId of [issueId, projectId, ROOT_ID]) {
      const counts = getCounts(ancestorId);
      countsByAncestorId.set(ancestorId, {
        ...counts,
        [status]: counts[status] + increment,
      });
    }
  }

  return {
    getCounts,
    getTransfer: photoId => transfers.get(photoId),
    listTransfers: () => [...transfers.values()],
    setTransfer(photoId, transfer) {
      const previousTransfer = transfers.get(photoId);
      if (previousTransfer) {
        addToCounts(previousTransfer, -1);
        transfers.delete(photoId);
      }
      if (transfer) {
        addToCounts(transfer, 1);
        transfers.set(photoId, transfer);
      }
    },
  };
}
