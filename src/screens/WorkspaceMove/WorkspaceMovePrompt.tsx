import type { ReactNode } from 'react';

export function WorkspaceMovePrompt({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
