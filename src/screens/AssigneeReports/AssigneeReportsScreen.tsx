import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function AssigneeReportsScreen({
  navigation,
}: ScreenProps<'AssigneeReports'>): ReactElement {
  return (
    <Screen>
      <Header title="AssigneeReports" onBack={navigation.goBack} />
    </Screen>
  );
}
