import { omit } from 'es-toolkit';
import { getChangedFields } from 'src/domain/editing';
import type { ServiceContext } from 'src/services/serviceContext';
import type { DraftTarget } from 'src/types/draft';
import type { IssueFields } from 'src/types/records';
import { listUnsavedPhotos } from './draftContent';
import type { DraftStore } from './draftStore';

/** Each edit changes the draft synchronously, and writes no record. */
export interface DraftEdits {
  /** Accepts any value. Validation happens on saving. */
  changeFields(target: DraftTarget, changes: Partial<IssueFields>): void;
  toggleAfterFlag(target: DraftTarget, photoId: string): void;
  movePhoto(target: DraftTarget, photoId: string, newIndex: number): void;
  /** Resolves when the files of an unsaved photo are removed. */
  removePhoto(target: DraftTarget, photoId: string): Promise<void>;
  /** Resolves when the files of the unsaved photos are removed. */
  discardDraft(issueId: string): Promise<void>;
}

export function createDraftEdits(
  { stores, photos }: ServiceContext,
  { findDraft, updateDraft, removeDraft }: DraftStore,
): DraftEdits {
  const { getActive } = stores.workspaces;
  return {
    changeFields: (target, changes) =>
      updateDraft(target, (_draft, { baseFields, fields }) => ({
        changedFields: getChangedFields(baseFields, { ...fields, ...changes }),
      })),
    toggleAfterFlag: (target, photoId) =>
      updateDraft(target, ({ afterFlags }, content) => {
        const photo = content.photos.find(({ id }) => id === photoId);
        return {
          afterFlags:
            photoId in afterFlags
              ? omit(afterFlags, [photoId])
              : { ...afterFlags, [photoId]: !photo?.isAfter },
        };
      }),
    movePhoto: (target, photoId, newIndex) =>
      updateDraft(target, (_draft, content) => {
        const photoOrder = content.photos
          .map(photo => photo.id)
          .filter(id => id !== photoId);
        photoOrder.splice(newIndex, 0, photoId);
        return { photoOrder };
      }),
    async removePhoto(target, photoId) {
      const workspace = getActive();
      if (workspace.records.tables.photos.getEntry(photoId)) {
        updateDraft(target, draft => ({
          removedPhotoIds: [...draft.removedPhotoIds, photoId],
        }));
        return;
      }
      updateDraft(target, draft => ({
        photos: draft.photos.filter(photo => photo.id !== photoId),
        afterFlags: omit(draft.afterFlags, [photoId]),
        photoOrder: draft.photoOrder.filter(id => id !== photoId),
      }));
      await photos.removePhotoFiles(workspace, photoId);
    },
    async discardDraft(issueId) {
      const workspace = getActive();
      const draft = findDraft(workspace, issueId);
      if (!draft) {
        return;
      }
      removeDraft(workspace, issueId);
      for (const photo of listUnsavedPhotos(workspace, draft)) {
        await photos.removePhotoFiles(workspace, photo.id);
      }
    },
  };
}
