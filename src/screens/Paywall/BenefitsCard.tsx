import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { LIMIT_MESSAGES } from 'src/store/freeLimits';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import type { PaywallReason } from 'src/types/navigation';

const MAX_HEADLINE_FONT_SCALE = 1.3;

const REASON_MESSAGES: Record<PaywallReason, string> = {
  ...LIMIT_MESSAGES,
  csv: 'CSV export comes with Premium',
  sharing: 'Sharing comes with Premium',
  sync: 'Sync comes with Premium',
  backup: 'Backup comes with Premium',
  upgrade: 'Snagging Audit Premium',
};

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'infinity', label: 'Unlimited groups, projects, issues' },
  { icon: 'arrows-rotate', label: 'Sync between phone and tablet' },
  { icon: 'user-group', label: 'Share groups with your team' },
  { icon: 'cloud-arrow-up', label: 'Automatic backup' },
  { icon: 'file-csv', label: 'Export to CSV' },
];

export function BenefitsCard({
  reason,
}: {
  reason: PaywallReason;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.titles}>
        <Typography variant="secondary" color="onSummaryMuted">
          {REASON_MESSAGES[reason]}
        </Typography>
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
