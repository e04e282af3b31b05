import type { ReactNode } from 'react';

export function TransferFailureBanner(_props: {
  projectId: string;
}): ReactNode {
  return null;
}
