import { useState, type ReactElement } from 'react';
import { MenuSheet } from 'src/components/MenuSheet';
import { RoundButton } from 'src/components/RoundButton';
import { formatCount } from 'src/domain/text';
import { showToast, tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { useRecords, useWorkspace } from 'src/hooks/useWorkspace';
import { listAssignees, listGroups } from 'src/store/queries';

/** Hidden when no other group has assignees. */
export function CopyAssigneesButton({
  targetGroupId,
}: {
  targetGroupId: string;
}): ReactElement | null {
  const { actions } = useServices();
  const workspace = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const countAssignees = (groupId: string): number =>
    listAssignees(workspace, groupId).length;
  const sourceGroups = useRecords(() =>
    listGroups(workspace).filter(
      ({ id }) => id !== targetGroupId && countAssignees(id) > 0,
    ),
  );
  if (sourceGroups.length === 0) {
    return null;
  }

  function copyAssignees(sourceGroupId: string): void {
    const copyCount = actions.copyAssignees(
      sourceGroupId,
      targetGroupId,
    ).length;
    showToast(
      copyCount > 0
        ? {
            tone: 'success',
            text: `${formatCount(copyCount, 'assignee')} copied`,
          }
        : { tone: 'info', text: 'This group already has all of them.' },
    );
  }

  return (
    <>
      <RoundButton
        icon="copy"
        label="Copy from another group"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="Copy assignees from"
          onClose={() => setIsOpen(false)}
          items={sourceGroups.map(({ id, name }) => ({
            icon: 'building',
            title: name,
            subtitle: formatCount(countAssignees(id), 'assignee'),
            onPress: () => tryAction(() => copyAssignees(id)),
          }))}
        />
      )}
    </>
  );
}
