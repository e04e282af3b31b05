import { attempt } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useIsWideLayout } from 'src/hooks/useLayout';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import { IssueEditorPane } from 'src/screens/IssueEditor/IssueEditorPane';
import { getIssue, getProject } from 'src/store/queries';
import { createStylesHook } from 'src/theme/theme';
import { SIZES } from 'src/theme/tokens';
import type { ScreenProps } from 'src/types/navigation';
import { IssueListColumn } from './IssueListColumn';
import { useIssueList } from './useIssueList';

export function IssueListScreen({
  navigation,
  route,
}: ScreenProps<'IssueList'>): ReactElement | null {
  const { projectId, filter } = route.params;
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { metadata } = useWorkspace();
  const project = useRecords(workspace => getProject(workspace, projectId));
  const list = useIssueList(projectId, filter);
  const [chosenIssueId, setChosenIssueId] = useState('');
  const paneIssueId = useRecords(workspace =>
    isWide ? getIssue(workspace, chosenIssueId)?.id : undefined,
  );
  useGoBackWhenMissing(project);

  useEffect(() => {
    // A full disk must not stop the user from viewing the project.
    attempt(() => metadata.update({ lastProjectId: projectId }));
  }, [metadata, projectId]);

  if (!project) {
    return null;
  }
  const listVisibleIds = (): string[] =>
    list.visibleIssues.map(issue => issue.id);

  function openIssue(issueId: string): void {
    if (isWide) {
      setChosenIssueId(issueId);
    } else {
      navigation.navigate('IssueEditor', {
        projectId,
        issueId,
        listIssueIds: listVisibleIds(),
      });
    }
  }

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={isWide ? styles.sideColumn : styles.mainColumn}>
          <IssueListColumn
            project={project}
            list={list}
            openIssueId={paneIssueId}
            onOpenIssue={openIssue}
          />
        </View>
        {isWide && (
          <View style={styles.mainColumn}>
            {paneIssueId ? (
              <IssueEditorPane
                projectId={projectId}
                issueId={paneIssueId}
                listIssueIds={listVisibleIds()}
                onSelectIssue={setChosenIssueId}
                onClose={() => setChosenIssueId('')}
              />
            ) : (
              <ScrollContent>
                <EmptyState
                  title="No issue open"
                  message="An issue’s photos and details appear here."
                />
              </ScrollContent>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sideColumn: {
    width: SIZES.sidePaneWidth,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
