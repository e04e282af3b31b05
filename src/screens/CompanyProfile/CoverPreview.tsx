import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { IconTile } from 'src/components/IconTile';
import { Typography } from 'src/components/Typography';
import { useSetting } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { getLogoPath } from 'src/services/report/reportPaths';
import { LIGHT_COLORS } from 'src/theme/colors';
import { ThemeContext, THEMES } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';

const TILE_COLORS = [
  LIGHT_COLORS.infoContainer,
  LIGHT_COLORS.warningContainer,
  LIGHT_COLORS.primaryContainer,
  LIGHT_COLORS.errorContainer,
];

/** A sketch of a report's cover. Like paper, it is white in both themes. */
export function CoverPreview(): ReactElement {
  const { files } = useServices().adapters;
  const companyName = useSetting('companyName');
  const logoUri = useSetting('logoUri');
  return (
    <ThemeContext value={THEMES.light}>
      <Card>
        <View style={styles.letterhead}>
          {logoUri ? (
            <Image
              accessible
              aria-label="Company logo"
              source={{ uri: files.getUri(getLogoPath(files, logoUri)) }}
              resizeMode="contain"
              style={styles.logo}
            />
          ) : (
            <IconTile icon="image" tone="neutral" size={56} />
          )}
          <Typography
            variant="heading"
            color={companyName ? 'foreground' : 'mutedForeground'}
            numberOfLines={2}
            allowFontScaling={false}
          >
            {companyName ?? 'Your company'}
          </Typography>
        </View>
        <View style={styles.overline} />
        <View style={styles.headline} />
        <View style={styles.tiles}>
          {TILE_COLORS.map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.tile, { backgroundColor }]}
            />
          ))}
        </View>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  letterhead: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: { width: 72, height: 56 },
  overline: {
    width: '36%',
    height: 6,
    marginTop: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: LIGHT_COLORS.primary,
  },
  headline: {
    width: '56%',
    height: 14,
    borderRadius: RADII.round,
    backgroundColor: LIGHT_COLORS.divider,
  },
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  tile: { flex: 1, height: 36, borderRadius: SPACING.sm },
});
