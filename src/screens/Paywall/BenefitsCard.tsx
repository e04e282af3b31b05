import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { BENEFITS } from './offerText';

const MAX_HEADLINE_FONT_SCALE = 1.3;

export function BenefitsCard({ caption }: { caption?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titles}>
        {caption !== undefined && (
          <Typography variant="secondary" color="onSummaryMuted">
            {caption}
          </Typography>
        )}
        <Typography
          role="heading"
          variant="display"
          color="onSummary"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        >
          {'Every site,\non every device'}
        </Typography>
      </View>
      {BENEFITS.map(({ icon, label }) => (
        <View key={icon} style={styles.benefit}>
          <View style={styles.iconTile}>
            <Icon name={icon} size={13} color="summaryAccent" />
          </View>
          <Typography color="onSummary">{label}</Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.sm,
    padding: 20,
    backgroundColor: colors.summary,
    borderRadius: RADII.card + SPACING.xs,
  },
  titles: { gap: SPACING.xs, marginBottom: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.summaryFill,
    borderRadius: 10,
  },
}));
