import type { ReactElement } from 'react';
import { EmptyState } from 'src/components/EmptyState';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { formatWeekdayDate } from 'src/domain/dates';
import { needsReminder } from 'src/domain/reminderSchedule';
import { formatCount } from 'src/domain/text';
import { useToday } from 'src/hooks/useAppState';
import { useRecords } from 'src/hooks/useWorkspace';
import { IssueRows } from 'src/screens/IssueList/IssueRows';
import { listAllIssues } from 'src/store/queries';
import type { ScreenProps } from 'src/types/navigation';

/** The issues of every project that a summary reminder stands for. */
export function DueIssuesScreen({
  navigation,
  route,
}: ScreenProps<'DueIssues'>): ReactElement {
  const { dueDate } = route.params;
  const today = useToday();
  const issues = useRecords(workspace =>
    listAllIssues(workspace).filter(
      issue => issue.dueDate === dueDate && needsReminder(issue),
    ),
  );

  function openIssue(issueId: string): void {
    const { projectId } = issues.find(issue => issue.id === issueId)!;
    navigation.push('IssueEditor', { projectId, issueId });
  }

  return (
    <Screen>
      <Header
        title={`Due ${formatWeekdayDate(dueDate, today)}`}
        subtitle={formatCount(issues.length, 'issue')}
        onBack={navigation.goBack}
      />
      {issues.length > 0 ? (
        <IssueRows issues={issues} onPress={openIssue} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="check"
            title="Nothing left to chase"
            message="No open issue is due on this day."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
