import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { GroupNameSheet } from 'src/components/GroupNameSheet';
import { MenuSheet } from 'src/components/MenuSheet';
import { RoundButton } from 'src/components/RoundButton';
import { formatCount } from 'src/domain/text';
import { tryAction } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { listGroupIssues, listProjects } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Group } from 'src/types/records';
import { LeaveGroupDialog } from './LeaveGroupDialog';

interface GroupMenuProps {
  group: Group;
  isOwner: boolean;
}

function describeDeletion(workspace: Workspace, groupId: string): string {
  const projects = formatCount(
    listProjects(workspace, groupId).length,
    'project',
  );
  const issues = formatCount(
    listGroupIssues(workspace, groupId).length,
    'issue',
  );
  const scope =
    workspace.id === LOCAL_WORKSPACE_ID
      ? ''
      : ', on every device and for every member';
  return `This deletes its ${projects} and ${issues}, with their photos and assignees${scope}. It cannot be undone.`;
}

export function GroupMenu({ group, isOwner }: GroupMenuProps): ReactElement {
  const { actions } = useServices();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<
    'menu' | 'rename' | 'delete' | 'leave'
  >();
  const closeOverlay = (): void => setOverlay(undefined);

  return (
    <>
      <RoundButton
        icon="ellipsis"
        label="Group options"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={group.name}
          onClose={closeOverlay}
          items={[
            {
              icon: 'helmet-safety',
              title: 'Assignees',
              onPress: () =>
                navigation.navigate('AssigneeList', { groupId: group.id }),
            },
            isOwner && {
              icon: 'pen',
              title: 'Rename group',
              onPress: () => setOverlay('rename'),
            },
            isOwner && {
              icon: 'trash-can',
              title: 'Delete group',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
            !isOwner && {
              icon: 'right-from-bracket',
              title: 'Leave group',
              isDestructive: true,
              onPress: () => setOverlay('leave'),
            },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <GroupNameSheet group={group} onClose={closeOverlay} />
      )}
      {overlay === 'leave' && (
        <LeaveGroupDialog groupId={group.id} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${group.name}?`}
          message={describeDeletion(workspace, group.id)}
          confirmLabel="Delete group"
          isDestructive
          onConfirm={() => tryAction(() => actions.deleteGroup(group.id))}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
