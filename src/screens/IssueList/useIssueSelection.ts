import { useCallback, useState } from 'react';
import { useBackButton } from 'src/hooks/useBackButton';

export interface IssueSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectIssues(issueIds: string[]): void;
  toggleIssue(issueId: string): void;
  endSelection(): void;
}

export function useIssueSelection(): IssueSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(endSelection, selectedIds !== null);

  const toggleIssue = useCallback((issueId: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(issueId)) {
        ids.add(issueId);
      }
      return ids;
    });
  }, []);

  return {
    selectedIds,
    selectIssues: issueIds => setSelectedIds(new Set(issueIds)),
    toggleIssue,
    endSelection,
  };
}
