import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { MenuSheet } from 'src/components/MenuSheet';
import { RoundButton } from 'src/components/RoundButton';
import { formatCount } from 'src/domain/text';
import { tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { listIssues, listPhotos } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { Project } from 'src/types/records';
import { ProjectFormSheet } from './ProjectFormSheet';

function describeDeletion(workspace: Workspace, projectId: string): string {
  const issues = listIssues(workspace, projectId);
  const photoCount = sumBy(
    issues,
    issue => listPhotos(workspace, issue.id).length,
  );
  const contents = `${formatCount(issues.length, 'issue')}, ${formatCount(
    photoCount,
    'photo',
  )}`;
  return `This deletes its ${contents} and any recent reports. It cannot be undone.`;
}

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { actions } = useServices();
  const workspace = useWorkspace();
  const [overlay, setOverlay] = useState<'menu' | 'edit' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);

  return (
    <>
      <RoundButton
        variant="plain"
        icon="ellipsis"
        label={`Options for ${project.name}`}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={project.name}
          onClose={closeOverlay}
          items={[
            {
              icon: 'pen',
              title: 'Rename or edit details',
              onPress: () => setOverlay('edit'),
            },
            {
              icon: 'trash-can',
              title: 'Delete project',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'edit' && (
        <ProjectFormSheet
          groupId={project.groupId}
          project={project}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${project.name}?`}
          message={describeDeletion(workspace, project.id)}
          confirmLabel="Delete project"
          isDestructive
          onConfirm={() => tryAction(() => actions.deleteProject(project.id))}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
