import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function SentReportScreen({
  navigation,
}: ScreenProps<'SentReport'>): ReactElement {
  return (
    <Screen>
      <Header title="SentReport" onBack={navigation.goBack} />
    </Screen>
  );
}
