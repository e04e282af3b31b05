import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from 'src/components/Header';
import { RoundButton } from 'src/components/RoundButton';
import { TextField } from 'src/components/TextField';
import { formatCount, joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useBackButton } from 'src/hooks/useBackButton';
import { useRecords } from 'src/hooks/useWorkspace';
import { getGroup } from 'src/store/queries';
import { GUTTER } from 'src/theme/tokens';
import type { Project } from 'src/types/records';
import { IssueListMenu } from './IssueListMenu';
import type { IssueListModel } from './useIssueList';

interface IssueListHeaderProps {
  project: Project;
  list: IssueListModel;
  onStartSelection(): void;
}

export function IssueListHeader({
  project,
  list,
  onStartSelection,
}: IssueListHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const groupName = useRecords(
    workspace => getGroup(workspace, project.groupId)?.name,
  );
  const [isSearchOpen, setIsSearchOpen] = useState(list.searchText !== '');

  function closeSearch(): void {
    setIsSearchOpen(false);
    list.setSearchText('');
  }
  useBackButton(closeSearch, isSearchOpen);

  if (isSearchOpen) {
    return (
      <View style={styles.search}>
        <TextField
          label="Search issues"
          isLabelHidden
          icon="magnifying-glass"
          placeholder="Number, title, location or notes"
          autoFocus={list.searchText === ''}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={list.searchText}
          onChangeText={list.setSearchText}
          trailing={
            <RoundButton
              variant="plain"
              icon="xmark"
              label="Close search"
              onPress={closeSearch}
            />
          }
        />
      </View>
    );
  }
  return (
    <Header
      title={project.name}
      subtitle={joinDetails([
        groupName,
        formatCount(list.projectIssues.length, 'issue'),
      ])}
      onBack={navigation.goBack}
    >
      {list.projectIssues.length > 0 && (
        <RoundButton
          icon="magnifying-glass"
          label="Search"
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      <IssueListMenu
        project={project}
        hasIssues={list.projectIssues.length > 0}
        onStartSelection={onStartSelection}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  search: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
});
