import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CardGrid } from 'src/components/CardGrid';
import { Section } from 'src/components/Section';
import { VerifyEmailBanner } from 'src/components/VerifyEmailBanner';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { InvitationCard } from './InvitationCard';

export function InvitationList(): ReactElement | null {
  const memberships = useStore(useWorkspace().memberships);
  const invitations = sortBy(
    Object.values(memberships).filter(({ status }) => status === 'pending'),
    ['createdAt'],
  );
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Section title="Invitations">
      <VerifyEmailBanner />
      <CardGrid>
        {invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </CardGrid>
    </Section>
  );
}
