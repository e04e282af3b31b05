import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function MemberListScreen({
  navigation,
}: ScreenProps<'MemberList'>): ReactElement {
  return (
    <Screen>
      <Header title="MemberList" onBack={navigation.goBack} />
    </Screen>
  );
}
