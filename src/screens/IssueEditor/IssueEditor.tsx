import { useState, type ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { DiscardDialog } from 'src/components/DiscardDialog';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { RoundButton } from 'src/components/RoundButton';
import { ScrollContent } from 'src/components/ScrollContent';
import { joinDetails } from 'src/domain/text';
import { showError, showToast, tryAction } from 'src/hooks/toasts';
import { useBackButton } from 'src/hooks/useBackButton';
import { useDraft } from 'src/hooks/useDraft';
import { useServices } from 'src/hooks/useServices';
import { useCanEditGroup, useRecords } from 'src/hooks/useWorkspace';
import { hasChanges } from 'src/services/drafts/draftContent';
import { getProject } from 'src/store/queries';
import type { DraftTarget } from 'src/types/draft';
import type { Issue } from 'src/types/records';
import { ExistingIssueActions, NewIssueActions } from './EditorActions';
import { EditorBanners } from './EditorBanners';
import { IssueForm } from './IssueForm';
import { PhotoSection } from './PhotoSection';
import { useDraftContent } from './useDraftContent';
import { useFieldValidation } from './useFieldValidation';
import { useListPosition } from './useListPosition';
import { usePhotoCapture } from './usePhotoCapture';
import { useSaveIssue } from './useSaveIssue';

interface IssueEditorProps {
  /** Mount a new editor, by key, for each `issueId`. */
  target: DraftTarget;
  listIssueIds: string[];
  startWithCamera?: boolean;
  onSelectIssue(issueId: string): void;
  onSaved(issue: Issue): void;
  /** Enables "Save and next" for a new issue, and is called after that save. */
  onStartNext?(savedIssue: Issue): void;
  onClose(): void;
}

export function IssueEditor({
  target,
  listIssueIds,
  startWithCamera = false,
  onSelectIssue,
  onSaved,
  onStartNext,
  onClose,
}: IssueEditorProps): ReactElement | null {
  const { projectId, issueId } = target;
  const { actions, drafts } = useServices();
  const project = useRecords(workspace => getProject(workspace, projectId));
  const nextNumber = useRecords(({ records }) =>
    records.getNextIssueNumber(projectId),
  );
  const canEdit = useCanEditGroup(project?.groupId ?? '');
  const draft = useDraft(issueId);
  const hasDraft = draft !== undefined;
  const content = useDraftContent(target);
  const { issue } = content;
  const [isOpenedAsNew] = useState(!issue);
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete'>();
  const position = useListPosition(listIssueIds, issueId);
  const validation = useFieldValidation(content.fields);
  const { isSaving, saveIssue } = useSaveIssue(target);
  const capture = usePhotoCapture(target, {
    startWithCamera,
    isSaving,
    onStartCancelled: requestClose,
  });
  useBackButton(requestClose);

  function requestClose(): void {
    if (hasDraft && !isSaving) {
      setOpenDialog('discard');
    } else {
      onClose();
    }
  }

  function discardAndClose(): void {
    drafts.discardDraft(issueId).catch(showError);
    onClose();
  }

  function deleteIssue({ id, number }: Issue): void {
    setOpenDialog(undefined);
    if (tryAction(() => actions.deleteIssues([id]))) {
      showToast({ tone: 'success', text: `Issue #${number} deleted` });
      discardAndClose();
    }
  }

  function submitForm(onSuccess: (savedIssue: Issue) => void): void {
    // A second tap on "Save and next" reaches the next, blank form while the
    // camera is opening.
    const isAwaitingCamera = startWithCamera && hasDraft && !hasChanges(draft);
    if (!isAwaitingCamera && validation.validateFields()) {
      saveIssue(onSuccess);
    }
  }

  function stepToIssue(otherIssueId: string): void {
    if (hasDraft && canEdit) {
      submitForm(() => onSelectIssue(otherIssueId));
    } else {
      onSelectIssue(otherIssueId);
    }
  }

  // The project is absent between a purchase and the move of its workspace.
  if (!project) {
    return null;
  }
  if (content.isDeleted && !hasDraft) {
    return (
      <>
        <Header onClose={onClose} />
        <ScrollContent>
          <EmptyState
            icon="trash-can"
            tone="neutral"
            title="This issue has been deleted"
            message={`It is no longer part of ${project.name}.`}
          >
            <Button label="Back to issues" onPress={onClose} />
          </EmptyState>
        </ScrollContent>
      </>
    );
  }
  return (
    <>
      <Header
        title={issue ? `Issue #${issue.number}` : 'New issue'}
        subtitle={joinDetails([
          issue ? position.label : `#${nextNumber}`,
          project.name,
        ])}
        onClose={requestClose}
      >
        {issue && canEdit && (
          <RoundButton
            icon="trash-can"
            label="Delete issue"
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </Header>
      <ScrollContent>
        <EditorBanners
          issueId={issueId}
          isDeleted={content.isDeleted}
          canEdit={canEdit}
        />
        <PhotoSection
          target={target}
          photos={content.photos}
          capture={capture}
          canEdit={canEdit}
        />
        <IssueForm
          groupId={project.groupId}
          content={content}
          validation={validation}
          isOpenedAsNew={isOpenedAsNew}
          canEdit={canEdit}
          onChange={changes =>
            tryAction(() => drafts.changeFields(target, changes))
          }
        />
      </ScrollContent>
      {isOpenedAsNew && canEdit && onStartNext ? (
        <NewIssueActions
          isSaving={isSaving}
          onSave={() => submitForm(onSaved)}
          onSaveAndNext={() => submitForm(onStartNext)}
        />
      ) : (
        <ExistingIssueActions
          position={position}
          isSaving={isSaving}
          onStep={stepToIssue}
          onSave={canEdit ? () => submitForm(onSaved) : undefined}
        />
      )}
      {openDialog === 'discard' && (
        <DiscardDialog
          message="What you have entered, and any photos you have added, will not be saved."
          onDiscard={discardAndClose}
          onCancel={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'delete' && issue && (
        <ConfirmDialog
          title={`Delete issue #${issue.number}?`}
          message="Its details and photos will be deleted. This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteIssue(issue)}
          onCancel={() => setOpenDialog(undefined)}
        />
      )}
    </>
  );
}
