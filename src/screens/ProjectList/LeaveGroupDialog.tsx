import type { ReactNode } from 'react';

export function LeaveGroupDialog(_props: {
  groupId: string;
  onClose(): void;
}): ReactNode {
  return null;
}
