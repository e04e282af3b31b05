import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from 'src/components/Icon';
import { Thumbnail } from 'src/components/Thumbnail';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { RADII, SHADOWS, SPACING } from 'src/theme/tokens';
import type { PhotoContent } from 'src/types/records';
import { useTileGrid } from './useTileGrid';

const MAX_TILE_FONT_SCALE = 1.4;

interface PhotoTileProps {
  photo: PhotoContent;
  /** Starts at 1. */
  photoNumber: number;
  onPress(): void;
  /** Omitted for a viewer. */
  onOpenMenu?(): void;
}

export function PhotoTile({
  photo,
  photoNumber,
  onPress,
  onOpenMenu,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { tileSize } = useTileGrid();
  return (
    <View>
      <Touchable
        aria-label={`Photo ${photoNumber}${photo.isAfter ? ', After' : ''}`}
        onPress={onPress}
        onLongPress={onOpenMenu}
      >
        <Thumbnail photo={photo} size={tileSize} />
        {photo.isAfter && (
          <View style={styles.afterTag}>
            <Typography
              variant="badge"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              After
            </Typography>
          </View>
        )}
      </Touchable>
      {onOpenMenu && (
        <Touchable
          aria-label={`Options for photo ${photoNumber}`}
          hitSlop={SPACING.xs}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <View style={styles.menuIcon}>
            <Icon name="ellipsis" size={12} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export function PendingTile(): ReactElement {
  const styles = useStyles();
  const { tileSize } = useTileGrid();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles.pending, { width: tileSize }]}>
      <ActivityIndicator
        accessible
        accessibilityLabel="Adding photo"
        color={colors.primary}
      />
    </View>
  );
}

interface SourceTileProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress(): void;
}

export function SourceTile({
  label,
  icon,
  isDisabled,
  onPress,
}: SourceTileProps): ReactElement {
  const styles = useStyles();
  const { tileSize } = useTileGrid();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Adds a photo"
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={onPress}
      style={[styles.tile, styles.source, { width: tileSize }]}
    >
      <Icon name={icon} size={20} color="primary" />
      <Typography
        variant="secondary"
        color="mutedForeground"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.field,
  },
  pending: { backgroundColor: colors.fill },
  source: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
  },
  afterTag: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: colors.primary,
    borderRadius: RADII.round,
  },
  menuButton: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: SPACING.sm,
  },
  menuIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: RADII.round,
    boxShadow: SHADOWS.raised,
  },
}));
