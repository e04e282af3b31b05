import type { ReactNode } from 'react';

export function IssueEditorPane(_props: {
  projectId: string;
  issueId: string;
  listIssueIds: string[];
  onSelectIssue(issueId: string): void;
  onClose(): void;
}): ReactNode {
  return null;
}
