import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { IconTile } from 'src/components/IconTile';
import { RoundButton } from 'src/components/RoundButton';
import { StatTile, StatTileRow } from 'src/components/StatTile';
import { Typography } from 'src/components/Typography';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme/tokens';
import type { RestoreSummary } from 'src/types/backup';
import { listRestoreNotes } from './restoreNotes';

interface RestoreSummaryCardProps {
  summary: RestoreSummary;
  title: string;
  subtitle: string;
  onDismiss?(): void;
  /** What the user can do next. */
  children?: ReactNode;
}

export function RestoreSummaryCard({
  summary,
  title,
  subtitle,
  onDismiss,
  children,
}: RestoreSummaryCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <View style={styles.row}>
        {!isNarrow && (
          <IconTile
            icon="cloud-arrow-down"
            tone={summary.integrity === 'partial' ? 'warning' : 'primary'}
          />
        )}
        <View style={styles.titles}>
          <Typography role="heading" variant="strong">
            {title}
          </Typography>
          <Typography variant="secondary" color="mutedForeground">
            {subtitle}
          </Typography>
        </View>
        {onDismiss && (
          <RoundButton
            icon="xmark"
            label="Dismiss restore summary"
            variant="plain"
            onPress={onDismiss}
          />
        )}
      </View>
      <StatTileRow>
        <StatTile value={summary.projectCount} label="Projects" />
        <StatTile value={summary.issueCount} label="Issues" />
        <StatTile
          value={summary.photoCount - summary.photoCounts.missing}
          label="Photos"
        />
      </StatTileRow>
      {listRestoreNotes(summary).map(({ icon, text, isLoss }) => {
        const color = isLoss ? 'warning' : 'mutedForeground';
        return (
          <View key={text} style={styles.row}>
            <View style={styles.noteIcon}>
              <Icon name={icon} size={14} color={color} />
            </View>
            <Typography variant="secondary" color={color}>
              {text}
            </Typography>
          </View>
        );
      })}
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  action: { maxWidth: 380 },
  noteIcon: { width: 20, alignItems: 'center' },
});
