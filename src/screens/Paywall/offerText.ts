import type { IconName } from 'src/components/Icon';
import { LIMIT_MESSAGES } from 'src/store/freeLimits';
import type { PaywallReason } from 'src/types/navigation';

export const REASON_MESSAGES: Record<PaywallReason, string> = {
  ...LIMIT_MESSAGES,
  csv: 'CSV export comes with premium',
  sharing: 'Sharing comes with premium',
  sync: 'Sync comes with premium',
  backup: 'Backup comes with premium',
  upgrade: 'Snagging Audit Premium',
};

export const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'infinity', label: 'Unlimited groups, projects, issues' },
  { icon: 'arrows-rotate', label: 'Sync between phone and tablet' },
  { icon: 'user-group', label: 'Share groups with your team' },
  { icon: 'cloud-arrow-up', label: 'Automatic backup' },
  { icon: 'file-csv', label: 'Export to CSV' },
];
