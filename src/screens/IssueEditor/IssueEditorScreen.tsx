import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { Screen } from 'src/components/Screen';
import { useGoBackWhenMissing } from 'src/hooks/useAppNavigation';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { useDraft } from 'src/hooks/useDraft';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useRecords } from 'src/hooks/useWorkspace';
import { getProject } from 'src/store/queries';
import type { ScreenProps } from 'src/types/navigation';
import type { Issue } from 'src/types/records';
import { IssueEditor } from './IssueEditor';

export function IssueEditorScreen({
  navigation,
  route,
}: ScreenProps<'IssueEditor'>): ReactElement {
  const [newIssueId] = useState(() => createUuid());
  const {
    projectId,
    issueId = newIssueId,
    initialFields,
    startWithCamera,
    listIssueIds = [],
  } = route.params;
  const draft = useDraft(issueId);
  const { runWithinLimit } = usePremiumGate();
  const closeScreen = useCloseScreen();
  useGoBackWhenMissing(
    useRecords(workspace => getProject(workspace, projectId)),
  );

  function startNextIssue(savedIssue: Issue): void {
    const { groupId } = savedIssue;
    runWithinLimit({ kind: 'issues', groupId, projectId }, () =>
      navigation.setParams({
        issueId: createUuid(),
        initialFields: pick(savedIssue, ['location', 'dueDate', 'assigneeId']),
        startWithCamera: true,
      }),
    );
  }

  return (
    <Screen isSwipeBackEnabled={!draft}>
      <IssueEditor
        key={issueId}
        target={{ projectId, issueId, initialFields }}
        listIssueIds={listIssueIds}
        startWithCamera={startWithCamera}
        onSelectIssue={id => navigation.setParams({ issueId: id })}
        onSaved={closeScreen}
        onStartNext={startNextIssue}
        onClose={closeScreen}
      />
    </Screen>
  );
}
