import { useCallback } from 'react';
import { formatCount } from 'src/domain/text';
import { showToast, tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { Issue } from 'src/types/records';

export function areAllComplete(issues: readonly Issue[]): boolean {
  return (
    issues.length > 0 && issues.every(issue => issue.status === 'complete')
  );
}

/** Completes issues, or reopens them when all are complete, and offers undo. */
export function useToggleCompletion(): (issues: readonly Issue[]) => boolean {
  const { actions } = useServices();
  return useCallback(
    issues =>
      tryAction(() => {
        const isReopening = areAllComplete(issues);
        const issueIds = issues.map(issue => issue.id);
        actions.updateIssues(issueIds, {
          status: isReopening ? 'open' : 'complete',
        });
        const subject =
          issues.length === 1
            ? `#${issues[0].number}`
            : formatCount(issues.length, 'issue');
        showToast({
          tone: 'success',
          text: `${subject} ${isReopening ? 'reopened' : 'completed'}`,
          action: {
            label: 'Undo',
            onPress: () => tryAction(() => actions.restoreStatuses(issues)),
          },
        });
      }),
    [actions],
  );
}
