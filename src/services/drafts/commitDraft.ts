import { v4 as createUuid } from 'uuid';
import { assertPhotoCount } from 'src/domain/photoCount';
import type { ServiceContext } from 'src/services/serviceContext';
import { listPhotos } from 'src/store/queries';
import type { DraftTarget, IssueDraft } from 'src/types/draft';
import type { PhotoContent } from 'src/types/records';
import { getDraftContent, listUnsavedPhotos } from './draftContent';
import type { DraftStore } from './draftStore';

/** `photos` is the list that the editor shows, in its order. */
function writePhotos(
  { actions, stores }: ServiceContext,
  issueId: string,
  draft: IssueDraft,
  photos: PhotoContent[],
): void {
  const workspace = stores.workspaces.getActive();
  // Removals come first, because they make room under the photo limit.
  listPhotos(workspace, issueId)
    .filter(photo => draft.removedPhotoIds.includes(photo.id))
    .forEach(photo => actions.deletePhoto(photo.id));
  for (const photo of listUnsavedPhotos(workspace, draft)) {
    actions.addPhoto(issueId, photo);
  }
  const isReordered = draft.photoOrder.length > 0;
  photos.forEach(({ id, isAfter }, order) =>
    actions.updatePhoto(id, isReordered ? { isAfter, order } : { isAfter }),
  );
}

/**
 * Writes the issue, then its photos, then removes the draft, and returns the
 * issue's id. After an interruption, a second call writes what is missing.
 */
export function commitDraft(
  context: ServiceContext,
  draftStore: DraftStore,
  target: DraftTarget,
): string {
  const { actions, stores } = context;
  const workspace = stores.workspaces.getActive();
  const draft = draftStore.findDraft(workspace, target.issueId);
  const { issue, isDeleted, fields, photos } = getDraftContent(
    workspace,
    target,
    draft,
  );
  if (draft && listUnsavedPhotos(workspace, draft).length > 0) {
    assertPhotoCount(photos.length);
  }
  // A tombstone is final, so the draft of a deleted issue becomes a new issue.
  const issueId = isDeleted
    ? createUuid()
    : draft?.replacementId ?? target.issueId;
  if (isDeleted) {
    draftStore.updateDraft(target, () => ({ replacementId: issueId }));
  }
  workspace.records.runBatch(() => {
    if (issue) {
      actions.updateIssues([issueId], draft?.changedFields ?? {});
    } else {
      actions.createIssue(target.projectId, fields, issueId);
    }
    if (draft) {
      writePhotos(context, issueId, draft, photos);
    }
  });
  draftStore.removeDraft(workspace, target.issueId);
  return issueId;
}
