import { noop } from 'es-toolkit';
import { getUserMessage } from 'src/domain/errors';
import { assertMarkupSize } from 'src/domain/markup/markupSize';
import type { ServiceContext } from 'src/services/serviceContext';
import { publishNotice } from 'src/store/createStores';
import { getIssue, getPhoto, listPhotos } from 'src/store/queries';
import type { ReadonlyStore } from 'src/store/storedValue';
import { subscribeInActiveWorkspace } from 'src/store/subscriptions';
import type { Unsubscribe } from 'src/types/common';
import type { ImageSource } from 'src/types/device';
import type { DraftTarget, IssueDraft, MarkupParams } from 'src/types/draft';
import type { Mark } from 'src/types/markup';
import type { Issue, PhotoContent } from 'src/types/records';
import { commitDraft } from './commitDraft';
import { listUnsavedPhotos } from './draftContent';
import { createDraftEdits, type DraftEdits } from './draftEdits';
import { createDraftStore } from './draftStore';
import {
  createPhotoCapture,
  type CaptureResult,
  type PendingImport,
} from './photoCapture';

/**
 * Editing of issues in the active workspace. A draft starts with the first
 * change to a DraftTarget; a new issue is a target with an unused UUID.
 */
export interface DraftService extends DraftEdits {
  /** Drafts that could not be written; they override `workspace.drafts`. */
  unstoredDrafts: ReadonlyStore<Record<string, IssueDraft>>;
  pendingImports: ReadonlyStore<PendingImport[]>;
  /** Recovers the photos of a picker that was open when the app was killed. */
  start(): Unsubscribe;
  /**
   * Stores the draft, opens the picker and adds its photos. When one of them
   * is refused, it adds the others and then rejects.
   */
  addPhotos(target: DraftTarget, source: ImageSource): Promise<CaptureResult>;
  /**
   * Stores the marks in the photo's record, or in the draft while the photo is
   * unsaved, and then flattens. The marks are kept when flattening rejects.
   */
  saveMarkup(params: MarkupParams, markup: Mark[]): Promise<void>;
  /**
   * Waits for photos that are being resized, then writes the draft to the
   * records. It is idempotent, and keeps the draft when it rejects.
   */
  saveIssue(target: DraftTarget): Promise<Issue>;
}

export function createDraftService(context: ServiceContext): DraftService {
  const { actions, photos, stores } = context;
  const { getActive } = stores.workspaces;
  const draftStore = createDraftStore(context);
  const capture = createPhotoCapture(context, draftStore);

  function storeMarkup(
    { issueId, photoId }: MarkupParams,
    markup: Mark[],
  ): PhotoContent {
    const workspace = getActive();
    const draft = draftStore.findDraft(workspace, issueId);
    const unsavedPhoto =
      draft &&
      listUnsavedPhotos(workspace, draft).find(({ id }) => id === photoId);
    if (!unsavedPhoto) {
      actions.updatePhoto(photoId, { markup });
      return getPhoto(workspace, photoId)!;
    }
    assertMarkupSize(markup);
    const photo = { ...unsavedPhoto, markup };
    draftStore.updateDraft({ projectId: draft.projectId, issueId }, () => ({
      photos: draft.photos.map(item => (item.id === photoId ? photo : item)),
    }));
    return photo;
  }

  return {
    ...createDraftEdits(context, draftStore),
    unstoredDrafts: draftStore.unstoredDrafts,
    pendingImports: capture.pendingImports,
    addPhotos: capture.addPhotos,
    start: () =>
      subscribeInActiveWorkspace(stores, workspace => {
        capture.recoverPickedFiles(workspace).catch(error =>
          publishNotice(stores, {
            tone: 'error',
            text: `Your last photo could not be recovered. ${getUserMessage(
              error,
            )}`,
          }),
        );
        return noop;
      }),
    async saveMarkup(params, markup) {
      const workspace = getActive();
      const photo = storeMarkup(params, markup);
      await photos.getImagePath(workspace, photo, 'flattened');
      photos.prepareImages(workspace, photo.id);
    },
    async saveIssue(target) {
      await capture.waitForImports(target.issueId);
      const issueId = commitDraft(context, draftStore, target);
      const workspace = getActive();
      for (const photo of listPhotos(workspace, issueId)) {
        photos.prepareImages(workspace, photo.id);
      }
      return getIssue(workspace, issueId)!;
    },
  };
}
