import { useStore } from 'zustand';
import type { IssueDraft } from 'src/types/draft';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** The drafts by issue id, including those that could not be stored. */
export function useDrafts(): Record<string, IssueDraft> {
  const storedDrafts = useStore(useWorkspace().drafts);
  const unstoredDrafts = useStore(useServices().drafts.unstoredDrafts);
  return { ...storedDrafts, ...unstoredDrafts };
}

export function useDraft(issueId: string): IssueDraft | undefined {
  return useDrafts()[issueId];
}
