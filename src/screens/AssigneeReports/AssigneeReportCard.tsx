import { compact, isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Initials } from 'src/components/Initials';
import { ListRow } from 'src/components/ListRow';
import { RoundButton } from 'src/components/RoundButton';
import { Typography } from 'src/components/Typography';
import { formatDayAndTime } from 'src/domain/dates';
import { describeSize } from 'src/domain/reportLabels';
import { formatCount } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import type { ReportSender, SendAction } from 'src/hooks/useReportSender';
import { useSentReports } from 'src/hooks/useSentReports';
import { useServices } from 'src/hooks/useServices';
import { useRecords } from 'src/hooks/useWorkspace';
import { getRecipientEmail } from 'src/services/report/reportDelivery';
import { SIZES, SPACING } from 'src/theme/tokens';
import type { Report, ReportContent } from 'src/types/report';

interface AssigneeReportCardProps {
  content: ReportContent;
  /** Undefined until the PDF is built. */
  report: Report | undefined;
  sender: ReportSender;
}

export function AssigneeReportCard({
  content: { assigneeName, counts, options },
  report,
  sender,
}: AssigneeReportCardProps): ReactElement {
  const { projectId, filter, searchText } = options;
  const name = assigneeName ?? '';
  const { navigate } = useAppNavigation();
  const today = useToday();
  const email = useRecords(workspace => getRecipientEmail(workspace, filter));
  const lastReport = useSentReports(projectId).find(sentReport =>
    isEqual(sentReport.filter, filter),
  );
  const isShared = report !== undefined && report.id === lastReport?.id;
  const subtitleLines = compact([
    email ?? 'No e-mail address saved',
    lastReport &&
      `Last report ${formatDayAndTime(lastReport.createdAt, today)}`,
  ]);
  // Android's share sheet passes the address on, so only iOS needs a Mail button.
  const isIos = useServices().adapters.system.platform === 'ios';

  function sendReport(action: SendAction): void {
    if (report) {
      sender.sendReport({ action, report });
    }
  }

  return (
    <Card isPadded={false} isStretched style={styles.card}>
      <ListRow
        leading={<Initials name={name} />}
        title={name}
        subtitle={subtitleLines.join('\n')}
        accessibilityLabel={`Preview the report for ${name}`}
        hasChevron
        onPress={() =>
          navigate('ReportBuilder', { projectId, filter, searchText })
        }
      />
      <View style={styles.footer}>
        <View style={styles.details}>
          <View style={styles.badges}>
            <Badge label={formatCount(counts.total, 'issue')} tone="info" />
            {counts.overdue > 0 && (
              <Badge
                label={`${counts.overdue} overdue`}
                icon="clock"
                tone="error"
              />
            )}
          </View>
          <Typography variant="secondary" color="mutedForeground">
            {report ? describeSize(report.parts) : 'PDF not ready yet'}
          </Typography>
        </View>
        <View style={styles.actions}>
          {isIos && email !== null && (
            <RoundButton
              icon="envelope"
              label={`E-mail ${name}`}
              isDisabled={!report}
              onPress={() => sendReport('mail')}
            />
          )}
          <Button
            label={isShared ? 'Shared' : 'Share'}
            accessibilityLabel={`Share${isShared ? ' again' : ''} with ${name}`}
            icon={isShared ? 'check' : 'arrow-up-from-bracket'}
            variant={isShared ? 'secondary' : 'primary'}
            isDisabled={!report}
            isLoading={report && sender.activeRequest?.report === report}
            onPress={() => sendReport('share')}
            style={styles.button}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  details: { flexGrow: 1, flexBasis: 120, gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: 'auto',
  },
  button: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
});
