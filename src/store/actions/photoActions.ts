import { assertMarkupSize } from 'src/domain/markup/markupSize';
import { assertPhotoCount } from 'src/domain/photoCount';
import type { Stores } from 'src/store/createStores';
import { listPhotos } from 'src/store/queries';
import type { Photo, PhotoContent } from 'src/types/records';
import type { RecordEditor } from './recordEditor';

export type PhotoChanges = Partial<
  Pick<Photo, 'markup' | 'order' | 'isAfter' | 'remoteKey'>
>;

export interface PhotoActions {
  /** Appends a photo whose original is already on disk. */
  addPhoto(issueId: string, content: PhotoContent): Photo;
  updatePhoto(photoId: string, changes: PhotoChanges): void;
  deletePhoto(photoId: string): void;
}

export function createPhotoActions(
  stores: Stores,
  editor: RecordEditor,
): PhotoActions {
  return {
    addPhoto(issueId, { id, createdAt, width, height, markup, isAfter }) {
      const { groupId } = editor.getEditableRecord('issues', issueId);
      const photos = listPhotos(stores.workspaces.getActive(), issueId);
      assertPhotoCount(photos.length + 1);
      assertMarkupSize(markup);
      return editor.insertRecord('photos', {
        ...editor.createBaseRecord(),
        id,
        createdAt,
        width,
        height,
        markup,
        isAfter,
        groupId,
        issueId,
        order: (photos.at(-1)?.order ?? -1) + 1,
        remoteKey: null,
      });
    },
    updatePhoto(photoId, changes) {
      assertMarkupSize(changes.markup ?? []);
      editor.updateRecord('photos', photoId, changes);
    },
    deletePhoto: photoId =>
      editor.updateRecord('photos', photoId, { deleted: true }),
  };
}
