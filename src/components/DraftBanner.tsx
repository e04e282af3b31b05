import { useIsFocused } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { formatCount, joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useDrafts } from 'src/hooks/useDraft';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import { getDraftContent, hasChanges } from 'src/services/drafts/draftContent';
import { getProject } from 'src/store/queries';
import { Banner } from './Banner';

interface DraftBannerProps {
  /** Omit it to cover every project. */
  projectId?: string;
  /** The issue that is being edited beside the list. */
  openIssueId?: string;
}

/** Links to the most recent issue that has unsaved changes. */
export function DraftBanner({
  projectId,
  openIssueId,
}: DraftBannerProps): ReactElement | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const workspace = useWorkspace();
  const allDrafts = Object.values(useDrafts());
  const drafts = useRecords(() =>
    allDrafts.filter(
      draft =>
        hasChanges(draft) &&
        draft.id !== openIssueId &&
        (projectId === undefined || draft.projectId === projectId) &&
        getProject(workspace, draft.projectId),
    ),
  );
  const latestDraft = maxBy(drafts, draft => draft.updatedAt);
  if (!latestDraft || !isFocused) {
    return null;
  }

  const target = { projectId: latestDraft.projectId, issueId: latestDraft.id };
  const { fields, photos } = getDraftContent(workspace, target, latestDraft);
  return (
    <Banner
      tone="warning"
      icon="pen-to-square"
      title={
        drafts.length === 1
          ? 'Unsaved issue'
          : formatCount(drafts.length, 'unsaved issue')
      }
      message={joinDetails([
        fields.title.trim().slice(0, MAX_TEXT_LENGTHS.title) || 'No title yet',
        photos.length > 0 ? formatCount(photos.length, 'photo') : null,
        projectId ? null : getProject(workspace, target.projectId)?.name,
      ])}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('IssueEditor', target),
      }}
    />
  );
}
