import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from 'src/components/BottomSheet';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { ListRow } from 'src/components/ListRow';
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

interface ProjectMenuProps {
  project: Project;
  onClose(): void;
}

export function ProjectMenu({
  project,
  onClose,
}: ProjectMenuProps): ReactElement {
  const { actions } = useServices();
  const workspace = useWorkspace();
  const [overlay, setOverlay] = useState<'menu' | 'edit' | 'delete'>('menu');

  return (
    <>
      {overlay === 'menu' && (
        <BottomSheet title={project.name} onClose={onClose} isList>
          <ListRow
            icon="pen"
            title="Rename or edit details"
            onPress={() => setOverlay('edit')}
          />
          <ListRow
            icon="trash-can"
            title="Delete project"
            isDestructive
            onPress={() => setOverlay('delete')}
          />
        </BottomSheet>
      )}
      {overlay === 'edit' && (
        <ProjectFormSheet
          groupId={project.groupId}
          project={project}
          onClose={onClose}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${project.name}?`}
          message={describeDeletion(workspace, project.id)}
          confirmLabel="Delete project"
          isDestructive
          onConfirm={() => tryAction(() => actions.deleteProject(project.id))}
          onCancel={onClose}
        />
      )}
    </>
  );
}
