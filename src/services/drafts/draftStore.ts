import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ServiceContext } from 'src/services/serviceContext';
import { createRecordEditor } from 'src/store/actions/recordEditor';
import type { ReadonlyStore } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { DraftTarget, IssueDraft } from 'src/types/draft';
import { getDraftContent, hasChanges, type DraftContent } from './draftContent';

export interface DraftStore {
  /** The drafts whose last write failed. They last until the app closes. */
  unstoredDrafts: ReadonlyStore<Record<string, IssueDraft>>;
  findDraft(workspace: Workspace, issueId: string): IssueDraft | undefined;
  /** Stores `draft`, or removes it when it holds nothing to recover. */
  writeDraft(workspace: Workspace, draft: IssueDraft): void;
  removeDraft(workspace: Workspace, issueId: string): void;
  /**
   * Changes a draft in the active workspace, starting it when necessary.
   * Throws when the user cannot edit the project.
   */
  updateDraft(
    target: DraftTarget,
    getChanges: (
      draft: IssueDraft,
      content: DraftContent,
    ) => Partial<IssueDraft>,
  ): void;
}

export function createDraftStore({
  adapters: { clock },
  stores,
}: ServiceContext): DraftStore {
  const { getEditableRecord } = createRecordEditor(stores, clock);
  const unstoredDrafts = createStore<Record<string, IssueDraft>>(() => ({}));

  function findDraft(
    workspace: Workspace,
    issueId: string,
  ): IssueDraft | undefined {
    return (
      unstoredDrafts.getState()[issueId] ?? workspace.drafts.getState()[issueId]
    );
  }

  function removeUnstoredDraft(issueId: string): void {
    unstoredDrafts.setState(drafts => omit(drafts, [issueId]), true);
  }

  function removeDraft(workspace: Workspace, issueId: string): void {
    workspace.drafts.removeItem(issueId);
    removeUnstoredDraft(issueId);
  }

  function writeDraft(workspace: Workspace, draft: IssueDraft): void {
    if (!hasChanges(draft) && draft.pickerOpenedAt === null) {
      removeDraft(workspace, draft.id);
      return;
    }
    try {
      workspace.drafts.setItem(draft);
      removeUnstoredDraft(draft.id);
    } catch {
      // On a full disk the draft stays in memory, and the editor shows a warning.
      unstoredDrafts.setState({ [draft.id]: draft });
    }
  }

  return {
    unstoredDrafts,
    findDraft,
    writeDraft,
    removeDraft,
    updateDraft(target, getChanges) {
      const { issueId, projectId } = target;
      const workspace = stores.workspaces.getActive();
      const previousDraft = findDraft(workspace, issueId);
      const content = getDraftContent(workspace, target, previousDraft);
      const draft: IssueDraft = {
        id: issueId,
        groupId: getEditableRecord('projects', projectId).groupId,
        projectId,
        changedFields: {},
        photos: [],
        removedPhotoIds: [],
        afterFlags: {},
        photoOrder: [],
        pickerOpenedAt: null,
        replacementId: null,
        ...previousDraft,
        fallbackFields: content.baseFields,
        updatedAt: clock.now(),
      };
      writeDraft(workspace, { ...draft, ...getChanges(draft, content) });
    },
  };
}
