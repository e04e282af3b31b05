import type { IconName } from 'src/components/Icon';
import { formatCount } from 'src/domain/text';
import type { ColorName } from 'src/theme/colors';
import type { TransferCounts, TransferStatus } from 'src/types/media';

export interface PhotoStatus {
  icon: IconName;
  color: ColorName;
  label: string;
}

const READY_STATUS: PhotoStatus = {
  icon: 'circle-check',
  color: 'primary',
  label: 'Photos ready offline',
};

/** In order of precedence. Each label follows a count of photos. */
const TRANSFER_STATUSES: (PhotoStatus & { status: TransferStatus })[] = [
  {
    status: 'failedUpload',
    icon: 'circle-exclamation',
    color: 'error',
    label: 'failed to upload',
  },
  {
    status: 'failedDownload',
    icon: 'circle-exclamation',
    color: 'error',
    label: 'failed to download',
  },
  {
    status: 'pendingDownload',
    icon: 'cloud-arrow-down',
    color: 'info',
    label: 'left to download',
  },
  {
    status: 'pendingUpload',
    icon: 'cloud-arrow-up',
    color: 'info',
    label: 'left to upload',
  },
  {
    status: 'unavailable',
    icon: 'hourglass-half',
    color: 'warning',
    label: 'still on another device',
  },
];

export function getPhotoStatus(counts: TransferCounts): PhotoStatus {
  const match = TRANSFER_STATUSES.find(({ status }) => counts[status] > 0);
  if (!match) {
    return READY_STATUS;
  }
  const { status, icon, color, label } = match;
  return {
    icon,
    color,
    label: `${formatCount(counts[status], 'photo')} ${label}`,
  };
}
