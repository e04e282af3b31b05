import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function IssueEditorScreen({
  navigation,
}: ScreenProps<'IssueEditor'>): ReactElement {
  return (
    <Screen>
      <Header title="IssueEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
