import type { ReactNode } from 'react';

export function SyncRow(): ReactNode {
  return null;
}
