import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from 'src/components/Icon';
import { StatTile, StatTileRow } from 'src/components/StatTile';
import { SummaryCard } from 'src/components/SummaryCard';
import { Typography } from 'src/components/Typography';
import { formatByteCount } from 'src/domain/text';
import type { BackupState, BackupStatus } from 'src/hooks/useBackupStatus';
import type { ColorName } from 'src/theme/colors';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import type { Coverage } from 'src/types/backup';

const HEADINGS: Record<
  BackupState,
  { title: string; icon: IconName; color: ColorName }
> = {
  on: { title: 'Backup is on', icon: 'cloud-arrow-up', color: 'summaryAccent' },
  failed: {
    title: 'Backup needs attention',
    icon: 'triangle-exclamation',
    color: 'summaryError',
  },
  paused: { title: 'Backup is paused', icon: 'pause', color: 'onSummaryMuted' },
  premium_required: {
    title: 'Your work is on this device only',
    icon: 'mobile-screen',
    color: 'onSummaryMuted',
  },
};

const FREE_PLAN_TEXT =
  'Backup needs premium. On the free plan your work is left out of your phone’s backups, so it would be lost with this device.';

interface BackupSummaryCardProps {
  status: BackupStatus;
  coverage: Coverage | undefined;
}

export function BackupSummaryCard({
  status: { state, info, progressText },
  coverage,
}: BackupSummaryCardProps): ReactElement {
  const styles = useStyles();
  const { title, icon, color } = HEADINGS[state];
  return (
    <SummaryCard>
      <View style={styles.icon}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Typography role="heading" variant="title" color="onSummary">
          {title}
        </Typography>
        <Typography color="onSummaryMuted">
          {state === 'premium_required'
            ? FREE_PLAN_TEXT
            : upperFirst(progressText)}
        </Typography>
      </View>
      {info && coverage && (
        <StatTileRow>
          <StatTile variant="summary" value={info.issueCount} label="Issues" />
          <StatTile
            variant="summary"
            value={info.photoCount - coverage.photoCounts.missing}
            label="Photos"
          />
          <StatTile
            variant="summary"
            value={formatByteCount(coverage.byteCount)}
            label="Size"
          />
        </StatTileRow>
      )}
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.summaryFill,
    borderRadius: RADII.round,
  },
  texts: { gap: SPACING.xs },
}));
