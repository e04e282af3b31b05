import type { ReactNode } from 'react';

export function InvitationList(): ReactNode {
  return null;
}
