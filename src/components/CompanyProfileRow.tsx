import type { ReactElement } from 'react';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useSetting } from 'src/hooks/useAppState';
import { ListRow } from './ListRow';

export function CompanyProfileRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="briefcase"
      title="Company name and logo"
      subtitle={useSetting('companyName') ?? 'Shown on the cover of reports'}
      hasChevron
      onPress={() => navigation.navigate('CompanyProfile')}
    />
  );
}
