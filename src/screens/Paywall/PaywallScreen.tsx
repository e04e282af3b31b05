import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function PaywallScreen({
  navigation,
}: ScreenProps<'Paywall'>): ReactElement {
  return (
    <Screen>
      <Header title="Paywall" onBack={navigation.goBack} />
    </Screen>
  );
}
