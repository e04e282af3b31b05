import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TransferCounts } from 'src/types/media';
import { useServices } from './useServices';

/**
 * Selects from the transfer counts of an issue or a project, and re-renders
 * only when the selection differs by shallow comparison.
 */
export function useTransferCounts<T>(
  ancestorId: string,
  select: (counts: TransferCounts) => T,
): T {
  const { media } = useServices();
  return useStore(
    media.updates,
    useShallow(() => select(media.getTransferCounts(ancestorId))),
  );
}
