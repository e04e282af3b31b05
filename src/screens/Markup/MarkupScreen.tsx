import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function MarkupScreen({
  navigation,
}: ScreenProps<'Markup'>): ReactElement {
  return (
    <Screen>
      <Header title="Markup" onBack={navigation.goBack} />
    </Screen>
  );
}
