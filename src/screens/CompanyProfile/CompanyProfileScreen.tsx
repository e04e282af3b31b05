import type { ReactElement } from 'react';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import type { ScreenProps } from 'src/types/navigation';

export function CompanyProfileScreen({
  navigation,
}: ScreenProps<'CompanyProfile'>): ReactElement {
  return (
    <Screen>
      <Header title="CompanyProfile" onBack={navigation.goBack} />
    </Screen>
  );
}
