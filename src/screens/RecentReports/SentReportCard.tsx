import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Card } from 'src/components/Card';
import { DeleteReportDialog } from 'src/components/DeleteReportDialog';
import { IconTile } from 'src/components/IconTile';
import { MenuSheet } from 'src/components/MenuSheet';
import { RoundButton } from 'src/components/RoundButton';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { formatDayAndTime } from 'src/domain/dates';
import { describeSize } from 'src/domain/reportLabels';
import { formatCount, joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import type { ReportSender } from 'src/hooks/useReportSender';
import { SPACING } from 'src/theme/tokens';
import type { Report } from 'src/types/report';

interface SentReportCardProps {
  report: Report;
  sender: ReportSender;
}

export function SentReportCard({
  report,
  sender,
}: SentReportCardProps): ReactElement {
  const { id, title, scopeLabel, issueCount, parts, isSigned } = report;
  const { navigate } = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const time = upperFirst(formatDayAndTime(report.createdAt, useToday()));
  const [overlay, setOverlay] = useState<'menu' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);

  return (
    <Card isPadded={false} isStretched style={styles.card}>
      <Touchable
        aria-label={`${scopeLabel}, ${title}, ${time}`}
        onPress={() => navigate('SentReport', { reportId: id })}
        style={styles.body}
      >
        {!isNarrow && <IconTile icon="file-pdf" />}
        <View style={styles.texts}>
          <Typography variant="strong">{scopeLabel}</Typography>
          <Typography variant="secondary" color="mutedForeground">
            {joinDetails([time, title])}
          </Typography>
          <View style={styles.badges}>
            <Badge label={formatCount(issueCount, 'issue')} tone="info" />
            <Badge label={describeSize(parts)} />
            {isSigned && (
              <Badge label="Signed" icon="signature" tone="primary" />
            )}
          </View>
        </View>
      </Touchable>
      <RoundButton
        variant="plain"
        icon="ellipsis-vertical"
        label={`Options for ${scopeLabel}, ${time}`}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={scopeLabel}
          onClose={closeOverlay}
          items={[
            {
              icon: 'arrow-up-from-bracket',
              title: 'Share again',
              onPress: () => sender.sendReport({ action: 'share', report }),
            },
            {
              icon: 'print',
              title: 'Print',
              onPress: () => sender.sendReport({ action: 'print', report }),
            },
            {
              icon: 'trash-can',
              title: 'Delete report',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'delete' && (
        <DeleteReportDialog reportId={id} onClose={closeOverlay} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
