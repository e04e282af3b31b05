import { useState, type ReactElement } from 'react';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Section title="Account">
      <ListCard>
        <ListRow
          icon="right-from-bracket"
          title="Sign out"
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon="trash-can"
          title="Delete account"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isSignOutOpen && (
        <SignOutDialog onClose={() => setIsSignOutOpen(false)} />
      )}
    </Section>
  );
}
