import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <Header title="Settings" onBack={navigation.goBack} />
    </Screen>
  );
}
