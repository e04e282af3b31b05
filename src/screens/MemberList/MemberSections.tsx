import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { IconTile } from 'src/components/IconTile';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/Section';
import { Typography } from 'src/components/Typography';
import { ROLE_LABELS } from 'src/domain/labels';
import { joinDetails } from 'src/domain/text';
import { useSession } from 'src/hooks/useAppState';
import type { Membership } from 'src/types/sharing';
import { MemberRow } from './MemberRow';

function renderRow(membership: Membership): ReactElement {
  return <MemberRow key={membership.id} membership={membership} />;
}

export function MemberSections({
  memberships,
}: {
  memberships: Membership[];
}): ReactElement {
  const { account } = useSession();
  const [invitations, members] = partition(
    memberships,
    ({ status }) => status === 'pending',
  );
  return (
    <>
      <Section title="People with access">
        <ListCard>
          {account && (
            <ListRow
              leading={<IconTile icon="user" isRound />}
              title={account.email}
              subtitle={joinDetails([ROLE_LABELS.owner, 'you'])}
            />
          )}
          {members.map(renderRow)}
        </ListCard>
      </Section>
      {invitations.length > 0 && (
        <Section title="Pending invitations">
          <ListCard>{invitations.map(renderRow)}</ListCard>
          <Typography variant="secondary" color="mutedForeground">
            No e-mail is sent. They will see the invitation on their Groups
            screen.
          </Typography>
        </Section>
      )}
    </>
  );
}
