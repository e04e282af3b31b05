import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { getSummaryDate } from 'src/domain/reminderSchedule';
import { showToast } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { getIssue } from 'src/store/queries';
import type { RootStackParams } from 'src/types/navigation';

/** Opens a pressed reminder above the current screen, which keeps its state. */
export function useReminderNavigation(
  navigation: NavigationContainerRef<RootStackParams>,
  isReady: boolean,
): void {
  const { adapters, stores } = useServices();

  useEffect(() => {
    function openReminder(reminderId: string): void {
      const dueDate = getSummaryDate(reminderId);
      const issue = getIssue(stores.workspaces.getActive(), reminderId);
      if (dueDate) {
        navigation.dispatch(StackActions.push('DueIssues', { dueDate }));
      } else if (issue) {
        const params = { projectId: issue.projectId, issueId: issue.id };
        navigation.dispatch(StackActions.push('IssueEditor', params));
      } else {
        showToast({
          tone: 'info',
          text: 'That issue is no longer on this device.',
        });
      }
    }

    return isReady
      ? adapters.reminders.subscribeToPress(openReminder)
      : undefined;
  }, [adapters, isReady, navigation, stores]);
}
