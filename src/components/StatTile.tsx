import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import type { ColorName } from 'src/theme/colors';
import { useTheme } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { Typography } from './Typography';

const MIN_TILE_WIDTH = 78;

const VARIANTS = {
  neutral: { fill: 'fill', value: 'foreground', label: 'mutedForeground' },
  error: { fill: 'errorContainer', value: 'error', label: 'mutedForeground' },
  summary: { fill: 'summaryFill', value: 'onSummary', label: 'onSummaryMuted' },
  summaryError: {
    fill: 'summaryFill',
    value: 'summaryError',
    label: 'onSummaryMuted',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface StatTileProps {
  value: number | string;
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function StatTile({
  value,
  label,
  variant = 'neutral',
}: StatTileProps): ReactElement {
  const colorNames = VARIANTS[variant];
  const backgroundColor = useTheme().colors[colorNames.fill];
  const paddingLeft = useIsNarrowLayout() ? SPACING.sm : SPACING.md;
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor, flexBasis, paddingLeft }]}
    >
      <Typography variant="heading" color={colorNames.value}>
        {value.toLocaleString('en-GB')}
      </Typography>
      <Typography variant="secondary" color={colorNames.label}>
        {label}
      </Typography>
    </View>
  );
}

export function StatTileRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
