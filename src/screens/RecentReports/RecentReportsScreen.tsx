import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function RecentReportsScreen({
  navigation,
}: ScreenProps<'RecentReports'>): ReactElement {
  return (
    <Screen>
      <Header title="RecentReports" onBack={navigation.goBack} />
    </Screen>
  );
}
