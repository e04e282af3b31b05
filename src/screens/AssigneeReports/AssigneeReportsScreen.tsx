import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { CardGrid } from 'src/components/CardGrid';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { IncludeCompletedRow } from 'src/components/IncludeCompletedRow';
import { ListCard } from 'src/components/ListCard';
import { ReportPartsSheet } from 'src/components/ReportPartsSheet';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { formatCount } from 'src/domain/text';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useToday } from 'src/hooks/useAppState';
import { useRecordSnapshot } from 'src/hooks/useRecordSnapshot';
import { useReportBuild } from 'src/hooks/useReportBuild';
import { useReportSender } from 'src/hooks/useReportSender';
import { useServices } from 'src/hooks/useServices';
import { collectAssigneeContents } from 'src/services/report/assigneeContents';
import type { Workspace } from 'src/store/workspace';
import type { ScreenProps } from 'src/types/navigation';
import type { ReportContent } from 'src/types/report';
import { AssigneeReportCard } from './AssigneeReportCard';
import { BuildStatus } from './BuildStatus';

const NO_CONTENTS: ReportContent[] = [];

export function AssigneeReportsScreen({
  navigation,
  route,
}: ScreenProps<'AssigneeReports'>): ReactElement | null {
  const { projectId } = route.params;
  const settings = useStore(useServices().stores.settings);
  const today = useToday();
  const collectContents = useCallback(
    (workspace: Workspace) =>
      collectAssigneeContents(workspace, projectId, settings, today),
    [projectId, settings, today],
  );
  const snapshot = useRecordSnapshot(collectContents);
  const build = useReportBuild(snapshot?.contents ?? NO_CONTENTS);
  const sender = useReportSender(build.restart);
  useGoBackWhenMissing(snapshot);

  if (!snapshot) {
    return null;
  }
  const { projectName, contents, unassignedIssueCount } = snapshot;

  function openUnassignedIssues(): void {
    navigation.push('IssueList', { projectId, filter: { kind: 'unassigned' } });
  }

  return (
    <Screen>
      <Header
        title="One report per assignee"
        subtitle={projectName}
        onBack={navigation.goBack}
      />
      <ScrollContent isFullWidth>
        {contents.length > 0 && <BuildStatus build={build} />}
        {unassignedIssueCount > 0 && (
          <Banner
            tone="warning"
            title={`${formatCount(unassignedIssueCount, 'issue')} not assigned`}
            message="Not in any of these reports."
            action={{ label: 'Review', onPress: openUnassignedIssues }}
          />
        )}
        <ListCard>
          <IncludeCompletedRow />
        </ListCard>
        {contents.length === 0 ? (
          <EmptyState
            icon="helmet-safety"
            title="Nothing to send yet"
            message="Assign issues to your contractors, and each gets a PDF of only their own."
          />
        ) : (
          <CardGrid>
            {contents.map((content, index) => (
              <AssigneeReportCard
                key={index}
                content={content}
                report={build.reports.at(index)}
                sender={sender}
              />
            ))}
          </CardGrid>
        )}
      </ScrollContent>
      <ReportPartsSheet sender={sender} />
    </Screen>
  );
}
