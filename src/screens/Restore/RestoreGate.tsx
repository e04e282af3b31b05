import type { ReactNode } from 'react';

export function RestoreGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
