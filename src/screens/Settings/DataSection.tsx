import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { formatCount } from 'src/domain/text';
import { useSession } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { BackupRow } from './BackupRow';
import { RevokedGroupsRow } from './RevokedGroupsRow';
import { SyncRow } from './SyncRow';

export function DataSection(): ReactElement {
  const { move } = useServices().account;
  const { account, revokedAccount } = useSession();
  const isSessionRevoked = !account && revokedAccount !== null;
  const movableCount = useStore(
    move.state,
    () => move.listMovableGroups().length,
  );
  return (
    <Section title="Your data">
      <ListCard>
        {isSessionRevoked && <RevokedGroupsRow action="recover" />}
        {isSessionRevoked && <RevokedGroupsRow action="discard" />}
        {movableCount > 0 && (
          <ListRow
            icon="right-to-bracket"
            title={`Move ${formatCount(movableCount, 'group')} to your account`}
            subtitle="Hidden while you are signed in"
            hasChevron
            onPress={move.showQuestion}
          />
        )}
        <SyncRow />
        <BackupRow />
      </ListCard>
    </Section>
  );
}
