import { parseChanges, parseInput, projectSchema } from 'src/domain/schemas';
import type { Stores } from 'src/store/createStores';
import { assertWithinLimit } from 'src/store/freeLimits';
import type { Project, ProjectFields } from 'src/types/records';
import type { RecordEditor } from './recordEditor';

export interface ProjectActions {
  createProject(groupId: string, fields: ProjectFields): Project;
  updateProject(projectId: string, changes: Partial<ProjectFields>): void;
  deleteProject(projectId: string): void;
}

export function createProjectActions(
  stores: Stores,
  editor: RecordEditor,
): ProjectActions {
  return {
    createProject(groupId, fields) {
      editor.getEditableRecord('groups', groupId);
      assertWithinLimit(stores, { kind: 'projects', groupId });
      return editor.insertRecord('projects', {
        ...editor.createBaseRecord(),
        ...parseInput(projectSchema, fields),
        groupId,
      });
    },
    updateProject: (projectId, changes) =>
      editor.updateRecord(
        'projects',
        projectId,
        parseChanges(projectSchema, changes),
      ),
    deleteProject: projectId =>
      editor.updateRecord('projects', projectId, { deleted: true }),
  };
}
