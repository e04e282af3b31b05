import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function ReportBuilderScreen({
  navigation,
}: ScreenProps<'ReportBuilder'>): ReactElement {
  return (
    <Screen>
      <Header title="ReportBuilder" onBack={navigation.goBack} />
    </Screen>
  );
}
