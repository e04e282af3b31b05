import type { ReactNode } from 'react';

export function OfflinePhotoStatus(_props: { projectId: string }): ReactNode {
  return null;
}
