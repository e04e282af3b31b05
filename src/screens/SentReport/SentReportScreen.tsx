import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from 'src/components/Button';
import { DeleteReportDialog } from 'src/components/DeleteReportDialog';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { ReportActionBar } from 'src/components/ReportActionBar';
import { ReportPartsSheet } from 'src/components/ReportPartsSheet';
import { ReportViewer } from 'src/components/ReportViewer';
import { RoundButton } from 'src/components/RoundButton';
import { Screen } from 'src/components/Screen';
import { formatDayAndTime } from 'src/domain/dates';
import { joinDetails } from 'src/domain/text';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import { useReportSender } from 'src/hooks/useReportSender';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import type { ScreenProps } from 'src/types/navigation';
import type { Report } from 'src/types/report';

export function SentReportScreen({
  navigation,
  route,
}: ScreenProps<'SentReport'>): ReactElement | null {
  const { reportId } = route.params;
  const { reports } = useServices();
  const today = useToday();
  const report: Report | undefined = useStore(useWorkspace().reports)[reportId];
  const sender = useReportSender();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useGoBackWhenMissing(report);

  if (!report) {
    return null;
  }
  const { projectId, filter, searchText } = report;
  const time = upperFirst(formatDayAndTime(report.createdAt, today));

  function openReportBuilder(): void {
    navigation.replace('ReportBuilder', { projectId, filter, searchText });
  }

  return (
    <Screen>
      <Header
        title={report.scopeLabel}
        subtitle={joinDetails([time, report.projectName])}
        onBack={navigation.goBack}
      >
        <RoundButton
          icon="trash-can"
          label="Delete report"
          onPress={() => setIsDeleteOpen(true)}
        />
      </Header>
      <ReportViewer
        key={reportId}
        report={report}
        getPath={reports.getSentPath}
        fallback={
          <EmptyState
            icon="file-circle-xmark"
            tone="warning"
            title="This PDF can’t be opened"
            message="Its file is missing or damaged. You can make a new report from the issues as they are now."
          >
            <Button label="Make a new report" onPress={openReportBuilder} />
          </EmptyState>
        }
      />
      <ReportActionBar
        busyAction={sender.activeRequest?.action}
        onSend={action => sender.sendReport({ action, report })}
      />
      <ReportPartsSheet sender={sender} />
      {isDeleteOpen && (
        <DeleteReportDialog
          reportId={reportId}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </Screen>
  );
}
