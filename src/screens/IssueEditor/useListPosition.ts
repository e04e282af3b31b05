import { useState } from 'react';
import { useRecords } from 'src/hooks/useWorkspace';
import { getIssue } from 'src/store/queries';

export interface ListPosition {
  previousIssueId: string | undefined;
  nextIssueId: string | undefined;
  /** "3 of 27". Null when the issue is not one of several in a list. */
  label: string | null;
}

export function useListPosition(
  listIssueIds: string[],
  issueId: string,
): ListPosition {
  // A save can take the issue out of a filtered list while it is still open.
  const [initialIds] = useState(listIssueIds);
  const ids = listIssueIds.includes(issueId) ? listIssueIds : initialIds;
  const index = ids.indexOf(issueId);
  return useRecords(workspace => {
    if (index === -1 || ids.length === 1) {
      return {
        previousIssueId: undefined,
        nextIssueId: undefined,
        label: null,
      };
    }
    const isVisible = (id: string): boolean => !!getIssue(workspace, id);
    return {
      previousIssueId: ids.slice(0, index).reverse().find(isVisible),
      nextIssueId: ids.slice(index + 1).find(isVisible),
      label: `${index + 1} of ${ids.length}`,
    };
  });
}
