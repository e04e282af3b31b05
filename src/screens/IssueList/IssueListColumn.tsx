import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { DraftBanner } from 'src/components/DraftBanner';
import { Header } from 'src/components/Header';
import { ScrollContent } from 'src/components/ScrollContent';
import { useSetting } from 'src/hooks/useAppState';
import { useCanEditGroup } from 'src/hooks/useWorkspace';
import type { Project } from 'src/types/records';
import { FilterBar } from './FilterBar';
import { IssueListActions } from './IssueListActions';
import { IssueListEmptyState } from './IssueListEmptyState';
import { IssueListHeader } from './IssueListHeader';
import { IssueRows } from './IssueRows';
import { SelectionBar } from './SelectionBar';
import { TransferFailureBanner } from './TransferFailureBanner';
import type { IssueListModel } from './useIssueList';
import { useIssueSelection } from './useIssueSelection';

interface IssueListColumnProps {
  project: Project;
  list: IssueListModel;
  openIssueId: string | undefined;
  onOpenIssue(issueId: string): void;
}

export function IssueListColumn({
  project,
  list,
  openIssueId,
  onOpenIssue,
}: IssueListColumnProps): ReactElement {
  const { visibleIssues, filter, searchText } = list;
  const sort = useSetting('issueSort');
  const canEdit = useCanEditGroup(project.groupId);
  const { selectedIds, selectIssues, toggleIssue, endSelection } =
    useIssueSelection();
  const isSelecting = canEdit && selectedIds !== null;
  // A bulk action never reaches an issue that the filter hides.
  const selectedIssues = isSelecting
    ? visibleIssues.filter(issue => selectedIds.has(issue.id))
    : [];
  const areAllSelected = selectedIssues.length === visibleIssues.length;
  const banners = (
    <>
      <DraftBanner projectId={project.id} openIssueId={openIssueId} />
      <TransferFailureBanner projectId={project.id} />
    </>
  );

  return (
    <>
      {isSelecting ? (
        <Header
          title={`${selectedIssues.length} selected`}
          onClose={endSelection}
        >
          <Button
            variant="text"
            label={areAllSelected ? 'None' : 'All'}
            accessibilityLabel={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() =>
              selectIssues(
                areAllSelected ? [] : visibleIssues.map(issue => issue.id),
              )
            }
          />
        </Header>
      ) : (
        <IssueListHeader
          project={project}
          list={list}
          onStartSelection={() => selectIssues([])}
        />
      )}
      {list.projectIssues.length > 0 && (
        <FilterBar
          groupId={project.groupId}
          issues={list.searchedIssues}
          filter={filter}
          onChange={list.setFilter}
        />
      )}
      {visibleIssues.length > 0 ? (
        <IssueRows
          issues={visibleIssues}
          queryKey={JSON.stringify([filter, searchText, sort])}
          selectedIds={isSelecting ? selectedIds : null}
          openIssueId={openIssueId}
          header={banners}
          onPress={isSelecting ? toggleIssue : onOpenIssue}
          onLongPress={canEdit ? toggleIssue : undefined}
        />
      ) : (
        <ScrollContent>
          {banners}
          <IssueListEmptyState list={list} canEdit={canEdit} />
        </ScrollContent>
      )}
      {isSelecting ? (
        <SelectionBar
          groupId={project.groupId}
          issues={selectedIssues}
          onDone={endSelection}
        />
      ) : (
        <IssueListActions project={project} list={list} />
      )}
    </>
  );
}
