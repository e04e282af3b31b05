import { useState, type ReactElement } from 'react';
import { BottomSheet } from 'src/components/BottomSheet';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { ListRow } from 'src/components/ListRow';
import { showError, tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { DraftTarget } from 'src/types/draft';
import type { PhotoContent } from 'src/types/records';

interface PhotoMenuProps {
  target: DraftTarget;
  photos: PhotoContent[];
  photoIndex: number;
  onClose(): void;
}

export function PhotoMenu({
  target,
  photos,
  photoIndex,
  onClose,
}: PhotoMenuProps): ReactElement {
  const { drafts } = useServices();
  const [isRemoving, setIsRemoving] = useState(false);
  const photo = photos[photoIndex];

  function toggleAfterFlag(): void {
    onClose();
    tryAction(() => drafts.toggleAfterFlag(target, photo.id));
  }

  function movePhoto(newIndex: number): void {
    onClose();
    tryAction(() => drafts.movePhoto(target, photo.id, newIndex));
  }

  function removePhoto(): void {
    onClose();
    drafts.removePhoto(target, photo.id).catch(showError);
  }

  if (isRemoving) {
    return (
      <ConfirmDialog
        title={`Remove photo ${photoIndex + 1}?`}
        message="The photo and its marks will be removed from this issue."
        confirmLabel="Remove"
        isDestructive
        onConfirm={removePhoto}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet title={`Photo ${photoIndex + 1}`} onClose={onClose} isList>
      <ListRow
        icon="circle-check"
        title={photo.isAfter ? 'Remove “After” label' : 'Label as “After”'}
        subtitle="An After photo shows the repair"
        onPress={toggleAfterFlag}
      />
      {photoIndex > 1 && (
        <ListRow
          icon="backward-step"
          title="Move to first"
          onPress={() => movePhoto(0)}
        />
      )}
      {photoIndex > 0 && (
        <ListRow
          icon="arrow-left"
          title="Move earlier"
          onPress={() => movePhoto(photoIndex - 1)}
        />
      )}
      {photoIndex < photos.length - 1 && (
        <ListRow
          icon="arrow-right"
          title="Move later"
          onPress={() => movePhoto(photoIndex + 1)}
        />
      )}
      <ListRow
        icon="trash-can"
        title="Remove photo"
        isDestructive
        onPress={() => setIsRemoving(true)}
      />
    </BottomSheet>
  );
}
