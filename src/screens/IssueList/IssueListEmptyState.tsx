import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ALL_ISSUES_FILTER, type IssueListModel } from './useIssueList';

interface IssueListEmptyStateProps {
  list: IssueListModel;
  canEdit: boolean;
}

export function IssueListEmptyState({
  list,
  canEdit,
}: IssueListEmptyStateProps): ReactElement {
  function showAllIssues(): void {
    list.setFilter(ALL_ISSUES_FILTER);
    list.setSearchText('');
  }

  if (list.projectIssues.length === 0) {
    return (
      <EmptyState
        icon="camera"
        title="No issues yet"
        message={
          canEdit
            ? 'Tap Snap issue to photograph a defect, mark it and assign it.'
            : 'Issues will appear here when the team records them.'
        }
      />
    );
  }
  const isSearchEmpty = list.searchedIssues.length === 0;
  return (
    <EmptyState
      icon={isSearchEmpty ? 'magnifying-glass' : 'filter'}
      tone="neutral"
      title={`No issues match this ${isSearchEmpty ? 'search' : 'filter'}`}
      message={
        isSearchEmpty
          ? 'Check the spelling, or try fewer words.'
          : 'Choose another filter to see more.'
      }
    >
      <Button
        label="Show all issues"
        variant="secondary"
        onPress={showAllIssues}
      />
    </EmptyState>
  );
}
