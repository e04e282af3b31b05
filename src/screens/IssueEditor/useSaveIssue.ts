import { useRef, useState } from 'react';
import { showError, showToast } from 'src/hooks/toasts';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useServices } from 'src/hooks/useServices';
import { getIssue, getProject } from 'src/store/queries';
import type { DraftTarget } from 'src/types/draft';
import type { Issue } from 'src/types/records';
import { useIsMounted } from './useIsMounted';

type SavedListener = (issue: Issue) => void;

export interface IssueSaving {
  isSaving: boolean;
  /** Ignored while a save is in progress. */
  saveIssue(onSaved: SavedListener): void;
}

export function useSaveIssue(target: DraftTarget): IssueSaving {
  const { drafts, stores } = useServices();
  const { runWithinLimit } = usePremiumGate();
  const isMounted = useIsMounted();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function writeIssue(onSaved: SavedListener): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsSaving(true);
    try {
      const issue = await drafts.saveIssue(target);
      showToast({ tone: 'success', text: `Issue #${issue.number} saved` });
      if (isMounted.current) {
        onSaved(issue);
      }
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsSaving(false);
    }
  }

  function saveIssue(onSaved: SavedListener): void {
    const workspace = stores.workspaces.getActive();
    const project = getProject(workspace, target.projectId);
    if (project && !getIssue(workspace, target.issueId)) {
      runWithinLimit(
        { kind: 'issues', groupId: project.groupId, projectId: project.id },
        () => writeIssue(onSaved),
      );
    } else {
      writeIssue(onSaved);
    }
  }

  return { isSaving, saveIssue };
}
