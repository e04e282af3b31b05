import { useState, type ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { CardGrid } from 'src/components/CardGrid';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { ReportPartsSheet } from 'src/components/ReportPartsSheet';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Typography } from 'src/components/Typography';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useReportSender } from 'src/hooks/useReportSender';
import { useSentReports } from 'src/hooks/useSentReports';
import { useRecords } from 'src/hooks/useWorkspace';
import { getProject } from 'src/store/queries';
import type { ScreenProps } from 'src/types/navigation';
import { SentReportCard } from './SentReportCard';

const REPORTS_PER_PAGE = 30;

export function RecentReportsScreen({
  navigation,
  route,
}: ScreenProps<'RecentReports'>): ReactElement {
  const { projectId } = route.params;
  const project = useRecords(workspace => getProject(workspace, projectId));
  const reports = useSentReports(projectId);
  const sender = useReportSender();
  const [visibleCount, setVisibleCount] = useState(REPORTS_PER_PAGE);
  useGoBackWhenMissing(project);

  function openReportBuilder(): void {
    navigation.navigate('ReportBuilder', {
      projectId,
      filter: { kind: 'all' },
      searchText: '',
    });
  }

  return (
    <Screen>
      <Header
        title="Recent reports"
        subtitle={project?.name}
        onBack={navigation.goBack}
      />
      <ScrollContent isFullWidth>
        {reports.length === 0 ? (
          <EmptyState
            icon="clock-rotate-left"
            title="No reports yet"
            message="Each report that you share or print is kept here, exactly as it was sent."
          >
            <Button label="Make a report" onPress={openReportBuilder} />
          </EmptyState>
        ) : (
          <>
            <Typography variant="secondary" color="mutedForeground">
              Kept on this device exactly as they were sent.
            </Typography>
            <CardGrid>
              {reports.slice(0, visibleCount).map(report => (
                <SentReportCard
                  key={report.id}
                  report={report}
                  sender={sender}
                />
              ))}
            </CardGrid>
          </>
        )}
        {reports.length > visibleCount && (
          <Button
            label="Show older reports"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + REPORTS_PER_PAGE)}
          />
        )}
      </ScrollContent>
      <ReportPartsSheet sender={sender} />
    </Screen>
  );
}
