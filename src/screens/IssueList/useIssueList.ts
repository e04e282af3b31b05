import { useMemo, useState } from 'react';
import { filterIssues } from 'src/domain/filters';
import { searchIssues } from 'src/domain/search';
import { sortIssues } from 'src/domain/sorting';
import { useSetting, useToday } from 'src/hooks/useAppState';
import { useRecords } from 'src/hooks/useWorkspace';
import { getAssignee, listIssues } from 'src/store/queries';
import type { IssueFilter } from 'src/types/filters';
import type { Issue } from 'src/types/records';

export const ALL_ISSUES_FILTER: IssueFilter = { kind: 'all' };

export interface IssueListModel {
  projectIssues: readonly Issue[];
  /** The issues that match the search; the filter chips count these. */
  searchedIssues: readonly Issue[];
  visibleIssues: readonly Issue[];
  filter: IssueFilter;
  searchText: string;
  setFilter(filter: IssueFilter): void;
  setSearchText(searchText: string): void;
}

export function useIssueList(
  projectId: string,
  initialFilter: IssueFilter = ALL_ISSUES_FILTER,
): IssueListModel {
  const today = useToday();
  const sort = useSetting('issueSort');
  const projectIssues = useRecords(workspace =>
    listIssues(workspace, projectId),
  );
  const [chosenFilter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const filter = useRecords(workspace =>
    chosenFilter.kind === 'assignee' &&
    !getAssignee(workspace, chosenFilter.assigneeId)
      ? ALL_ISSUES_FILTER
      : chosenFilter,
  );

  const sortedIssues = useMemo(
    () => sortIssues(projectIssues, sort),
    [projectIssues, sort],
  );
  const searchedIssues = useMemo(
    () => searchIssues(sortedIssues, searchText),
    [sortedIssues, searchText],
  );
  const visibleIssues = useMemo(
    () => filterIssues(searchedIssues, filter, today),
    [searchedIssues, filter, today],
  );

  return {
    projectIssues,
    searchedIssues,
    visibleIssues,
    filter,
    searchText,
    setFilter,
    setSearchText,
  };
}
