import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { Typography } from 'src/components/Typography';
import { MAX_PHOTOS_PER_ISSUE } from 'src/domain/limits';
import { PHOTO_LIMIT_MESSAGE } from 'src/domain/photoCount';
import { showError } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { DraftTarget } from 'src/types/draft';
import type { PhotoContent } from 'src/types/records';
import { PhotoMenu } from './PhotoMenu';
import { PendingTile, PhotoTile, SourceTile } from './PhotoTiles';
import type { PhotoCaptureControls } from './usePhotoCapture';
import { TILE_GAP, useTileGrid } from './useTileGrid';

const SOURCES = [
  {
    source: 'camera',
    label: 'Camera',
    icon: 'camera',
    deniedMessage: 'Camera access is turned off. Allow it to take photos.',
  },
  {
    source: 'library',
    label: 'Library',
    icon: 'images',
    deniedMessage: 'Photo access is turned off. Allow it to choose photos.',
  },
] as const;

interface PhotoSectionProps {
  target: DraftTarget;
  photos: PhotoContent[];
  capture: PhotoCaptureControls;
  canEdit: boolean;
}

export function PhotoSection({
  target,
  photos,
  capture: { isDenied, addPhotos, openMarkup },
  canEdit,
}: PhotoSectionProps): ReactElement {
  const { drafts, adapters } = useServices();
  const pendingCount = useStore(
    drafts.pendingImports,
    items => items.filter(item => item.issueId === target.issueId).length,
  );
  const [menuPhotoId, setMenuPhotoId] = useState<string>();
  const menuPhotoIndex = photos.findIndex(photo => photo.id === menuPhotoId);
  const photoCount = photos.length + pendingCount;
  const isFull = photoCount >= MAX_PHOTOS_PER_ISSUE;
  const sources = canEdit && !isFull ? SOURCES : [];
  const { columnCount } = useTileGrid();
  const hasSpareCell = (photoCount + sources.length) % columnCount > 0;

  return (
    <>
      <View role="group" aria-label="Photos" style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            onPress={() => openMarkup(photo.id)}
            onOpenMenu={canEdit ? () => setMenuPhotoId(photo.id) : undefined}
          />
        ))}
        {range(pendingCount).map(index => (
          <PendingTile key={index} />
        ))}
        {sources.map(({ source, label, icon }) => (
          <SourceTile
            key={source}
            label={label}
            icon={icon}
            isDisabled={isDenied[source]}
            onPress={() => addPhotos(source)}
          />
        ))}
        {canEdit && photoCount > 0 && (isFull || hasSpareCell) && (
          <Typography
            variant="secondary"
            color="mutedForeground"
            style={isFull && styles.limitMessage}
          >
            {isFull
              ? PHOTO_LIMIT_MESSAGE
              : `${photoCount}/${MAX_PHOTOS_PER_ISSUE}`}
          </Typography>
        )}
      </View>
      {sources
        .filter(({ source }) => isDenied[source])
        .map(({ source, icon, deniedMessage }) => (
          <Banner
            key={source}
            tone="warning"
            icon={icon}
            message={deniedMessage}
            action={{
              label: 'Open settings',
              onPress: () => adapters.system.openAppSettings().catch(showError),
            }}
          />
        ))}
      {menuPhotoIndex !== -1 && (
        <PhotoMenu
          target={target}
          photos={photos}
          photoIndex={menuPhotoIndex}
          onClose={() => setMenuPhotoId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: TILE_GAP,
  },
  limitMessage: { flexGrow: 1, flexBasis: 160 },
});
