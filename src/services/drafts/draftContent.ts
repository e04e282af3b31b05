import { pick, sortBy } from 'es-toolkit';
import { getIssue, listPhotos } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { DraftTarget, IssueDraft } from 'src/types/draft';
import type { Issue, IssueFields, PhotoContent } from 'src/types/records';

export const DEFAULT_ISSUE_FIELDS: IssueFields = {
  title: '',
  description: null,
  location: null,
  priority: 'medium',
  status: 'open',
  dueDate: null,
  assigneeId: null,
};

/** A saved issue with the user's unsaved changes applied. */
export interface DraftContent {
  /** Undefined while the issue is new, and after its deletion. */
  issue: Issue | undefined;
  isDeleted: boolean;
  /** The values without the user's changes. */
  baseFields: IssueFields;
  fields: IssueFields;
  photos: PhotoContent[];
}

export function hasChanges(draft: IssueDraft | undefined): boolean {
  return (
    draft !== undefined &&
    [
      Object.keys(draft.changedFields),
      Object.keys(draft.afterFlags),
      draft.photos,
      draft.removedPhotoIds,
      draft.photoOrder,
    ].some(changes => changes.length > 0)
  );
}

/** Leaves out the added photos that an interrupted save has already written. */
export function listUnsavedPhotos(
  { records }: Workspace,
  draft: IssueDraft,
): PhotoContent[] {
  return draft.photos.filter(({ id }) => !records.tables.photos.getEntry(id));
}

function applyPhotoChanges(
  workspace: Workspace,
  draft: IssueDraft,
  savedPhotos: readonly PhotoContent[],
): PhotoContent[] {
  const { removedPhotoIds, afterFlags, photoOrder } = draft;
  const photos = [...savedPhotos, ...listUnsavedPhotos(workspace, draft)]
    .filter(photo => !removedPhotoIds.includes(photo.id))
    .map(photo =>
      photo.id in afterFlags
        ? { ...photo, isAfter: afterFlags[photo.id] }
        : photo,
    );
  return sortBy(photos, [
    ({ id }) => (photoOrder.includes(id) ? photoOrder.indexOf(id) : Infinity),
  ]);
}

export function getDraftContent(
  workspace: Workspace,
  target: DraftTarget,
  draft: IssueDraft | undefined,
): DraftContent {
  const issueId = draft?.replacementId ?? target.issueId;
  const issue = getIssue(workspace, issueId);
  const entry = workspace.records.tables.issues.getEntry(issueId);
  const baseFields = issue
    ? pick(issue, Object.keys(DEFAULT_ISSUE_FIELDS) as (keyof IssueFields)[])
    : {
        ...DEFAULT_ISSUE_FIELDS,
        ...target.initialFields,
        ...draft?.fallbackFields,
      };
  const savedPhotos = issue ? listPhotos(workspace, issueId) : [];
  return {
    issue,
    isDeleted: entry?.record.deleted ?? false,
    baseFields,
    fields: { ...baseFields, ...draft?.changedFields },
    photos: draft
      ? applyPhotoChanges(workspace, draft, savedPhotos)
      : [...savedPhotos],
  };
}
