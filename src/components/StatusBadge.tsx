import type { ReactElement } from 'react';
import { STATUS_LABELS } from 'src/domain/labels';
import type { IssueStatus } from 'src/types/records';
import { Badge, type BadgeProps } from './Badge';

const STATUS_BADGES: Record<IssueStatus, Omit<BadgeProps, 'label'>> = {
  open: { icon: 'circle-dot', tone: 'info' },
  in_progress: { icon: 'circle-half-stroke', tone: 'warning' },
  complete: { icon: 'check', tone: 'primary' },
};

export function StatusBadge({ status }: { status: IssueStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_BADGES[status]} />;
}
