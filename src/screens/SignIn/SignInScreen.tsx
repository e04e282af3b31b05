import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  return (
    <Screen>
      <Header title="SignIn" onBack={navigation.goBack} />
    </Screen>
  );
}
