import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IssueEditor } from './IssueEditor';

interface IssueEditorPaneProps {
  projectId: string;
  issueId: string;
  listIssueIds: string[];
  onSelectIssue(issueId: string): void;
  onClose(): void;
}

/**
 * The editor beside the issue list. It stays open after a save. When it is
 * unmounted, unsaved changes remain in the issue's draft.
 */
export function IssueEditorPane({
  projectId,
  issueId,
  ...editorProps
}: IssueEditorPaneProps): ReactElement {
  return (
    <IssueEditor
      key={issueId}
      target={{ projectId, issueId }}
      onSaved={() => Keyboard.dismiss()}
      {...editorProps}
    />
  );
}
