import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ReportProgress } from 'src/components/ReportProgress';
import { ReportViewer } from 'src/components/ReportViewer';
import { ScrollContent } from 'src/components/ScrollContent';
import { formatCount } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import type { ReportBuild } from 'src/hooks/useReportBuild';
import { useServices } from 'src/hooks/useServices';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import type { ReportContent } from 'src/types/report';
import { PreviewNotices } from './PreviewNotices';

interface PreviewPaneProps {
  content: ReportContent;
  build: ReportBuild;
  isValid: boolean;
  onFixOptions(): void;
}

export function PreviewPane(props: PreviewPaneProps): ReactElement {
  const { reports } = useServices();
  const { restart } = props.build;
  const report = props.build.reports.at(0);
  if (!report) {
    return (
      <ScrollContent>
        <PreviewStatus {...props} />
      </ScrollContent>
    );
  }
  return (
    <>
      <PreviewNotices
        report={report}
        omittedIssueCount={props.content.omittedIssueCount}
        onRebuild={restart}
      />
      <ReportViewer
        key={report.id}
        report={report}
        getPath={reports.getPreviewPath}
        fallback={
          <Failure message="The PDF could not be opened." onRetry={restart} />
        }
      />
    </>
  );
}

/** Says why there is no PDF to show. */
function PreviewStatus({
  content,
  build: { state, cancel, restart },
  isValid,
  onFixOptions,
}: PreviewPaneProps): ReactElement {
  if (content.issues.length === 0) {
    return <NoIssues omittedIssueCount={content.omittedIssueCount} />;
  }
  if (!isValid) {
    return (
      <EmptyState
        icon="pen"
        tone="warning"
        title="Check the options"
        message="One of the fields needs a change before the report can be made."
      >
        <Button label="Show the field" onPress={onFixOptions} />
      </EmptyState>
    );
  }
  if (state.status === 'building') {
    const issues = formatCount(content.issues.length, 'issue');
    return (
      <EmptyState
        icon="file-pdf"
        title="Making your report"
        message={`Laying out ${issues}. No signal needed.`}
      >
        <ReportProgress percent={state.percent} onCancel={cancel} />
      </EmptyState>
    );
  }
  if (state.status === 'failed') {
    return <Failure message={state.message} onRetry={restart} />;
  }
  return (
    <EmptyState
      icon="file-pdf"
      tone="neutral"
      title="Report cancelled"
      message="Change the options, or start again when you are ready."
    >
      <Button label="Make report" onPress={restart} />
    </EmptyState>
  );
}

function NoIssues({
  omittedIssueCount,
}: Pick<ReportContent, 'omittedIssueCount'>): ReactElement {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const hasOmittedIssues = omittedIssueCount > 0;
  return (
    <EmptyState
      icon="filter"
      tone="neutral"
      title="No issues match"
      message={
        hasOmittedIssues
          ? `${formatCount(omittedIssueCount, 'completed issue')} left out.`
          : 'Choose another filter, or add an issue, and then make the report.'
      }
    >
      {hasOmittedIssues ? (
        <Button
          label="Include completed issues"
          onPress={() => updateSettings({ includeCompleted: true })}
        />
      ) : (
        <Button label="Back to issues" onPress={navigation.goBack} />
      )}
    </EmptyState>
  );
}

interface FailureProps {
  message: string;
  onRetry(): void;
}

function Failure({ message, onRetry }: FailureProps): ReactElement {
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="error"
      title="The report didn’t finish"
      message={message}
    >
      <Button label="Try again" icon="rotate-right" onPress={onRetry} />
    </EmptyState>
  );
}
