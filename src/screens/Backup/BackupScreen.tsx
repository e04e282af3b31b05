import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  return (
    <Screen>
      <Header title="Backup" onBack={navigation.goBack} />
    </Screen>
  );
}
