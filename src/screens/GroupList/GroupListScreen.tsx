import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { CardGrid } from 'src/components/CardGrid';
import { DraftBanner } from 'src/components/DraftBanner';
import { EmptyState } from 'src/components/EmptyState';
import { FloatingButton } from 'src/components/FloatingButton';
import { GroupNameSheet } from 'src/components/GroupNameSheet';
import { Header } from 'src/components/Header';
import { RevokedSessionBanner } from 'src/components/RevokedSessionBanner';
import { RoundButton } from 'src/components/RoundButton';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/Section';
import { usePremiumGate } from 'src/hooks/usePremiumGate';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import { listGroups } from 'src/store/queries';
import type { ScreenProps } from 'src/types/navigation';
import type { Group } from 'src/types/records';
import { DataBanners } from './DataBanners';
import { GroupCard } from './GroupCard';
import { InvitationList } from './InvitationList';
import { RecentProjectCard } from './RecentProjectCard';
import { SyncStatusLine } from './SyncStatusLine';

export function GroupListScreen({
  navigation,
}: ScreenProps<'GroupList'>): ReactElement {
  const userId = useWorkspace().id;
  const groups = useRecords(listGroups);
  const { runWithinLimit } = usePremiumGate();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [ownedGroups, sharedGroups] = partition(
    groups,
    group => group.ownerId === userId,
  );

  function openNameSheet(): void {
    runWithinLimit({ kind: 'groups' }, () => setIsNameSheetOpen(true));
  }

  function openGroup(group: Group): void {
    navigation.navigate('ProjectList', { groupId: group.id });
  }

  function renderSection(
    title: string,
    sectionGroups: Group[],
  ): ReactElement | null {
    return sectionGroups.length === 0 ? null : (
      <Section title={title}>
        <CardGrid>
          {sectionGroups.map(group => (
            <GroupCard
              key={group.id}
              group={group}
              onPress={() => openGroup(group)}
            />
          ))}
        </CardGrid>
      </Section>
    );
  }

  return (
    <Screen>
      <Header title="Groups" isLarge>
        <RoundButton
          icon="helmet-safety"
          label="Assignees"
          onPress={() => navigation.navigate('AssigneeList', {})}
        />
        <RoundButton
          icon="gear"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <ScrollContent isFullWidth hasFloatingButton={groups.length > 0}>
        <RevokedSessionBanner />
        <DataBanners />
        <DraftBanner />
        <InvitationList />
        <RecentProjectCard />
        {renderSection('Your groups', ownedGroups)}
        {renderSection('Shared with you', sharedGroups)}
        {groups.length === 0 && (
          <EmptyState
            title="No groups yet — create your first group."
            message="A group holds the projects of one client, site or development."
          >
            <Button label="New group" icon="plus" onPress={openNameSheet} />
          </EmptyState>
        )}
        <SyncStatusLine />
      </ScrollContent>
      {groups.length > 0 && (
        <FloatingButton label="New group" icon="plus" onPress={openNameSheet} />
      )}
      {isNameSheetOpen && (
        <GroupNameSheet
          onCreated={openGroup}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
