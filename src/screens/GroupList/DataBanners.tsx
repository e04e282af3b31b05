import type { ReactNode } from 'react';

export function DataBanners(): ReactNode {
  return null;
}
