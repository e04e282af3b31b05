import { useStore } from 'zustand';
import { useDraft } from 'src/hooks/useDraft';
import { useWorkspace } from 'src/hooks/useWorkspace';
import {
  getDraftContent,
  type DraftContent,
} from 'src/services/drafts/draftContent';
import type { DraftTarget } from 'src/types/draft';

/** Follows both the user's changes and those from other devices. */
export function useDraftContent(target: DraftTarget): DraftContent {
  const workspace = useWorkspace();
  // Subscribes to the records, which getDraftContent reads directly.
  useStore(workspace.records);
  return getDraftContent(workspace, target, useDraft(target.issueId));
}
