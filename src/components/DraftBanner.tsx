import type { ReactNode } from 'react';

export function DraftBanner(_props: { projectId?: string }): ReactNode {
  return null;
}
