import type { ReactNode } from 'react';

export function UploadFailureBadge(_props: { issueId: string }): ReactNode {
  return null;
}
