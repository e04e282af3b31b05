import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  FormFieldList,
  type FormFieldSpec,
} from 'src/components/FormFieldList';
import { FormSheet } from 'src/components/FormSheet';
import { getChangedFields } from 'src/domain/editing';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { projectSchema } from 'src/domain/schemas';
import { useServices } from 'src/hooks/useServices';
import type { Project, ProjectFields } from 'src/types/records';

const EMPTY_FIELDS: ProjectFields = {
  name: '',
  siteAddress: null,
  reference: null,
};

const FIELDS: FormFieldSpec<ProjectFields>[] = [
  {
    name: 'name',
    label: 'Project name',
    placeholder: 'A plot, floor or safety walk',
    lengthLimit: MAX_TEXT_LENGTHS.name,
  },
  {
    name: 'siteAddress',
    label: 'Site address (optional)',
    icon: 'location-dot',
    autoCapitalize: 'words',
  },
  {
    name: 'reference',
    label: 'Reference (optional)',
    icon: 'hashtag',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
];

interface ProjectFormSheetProps {
  groupId: string;
  /** Omit it to create a project. */
  project?: Project;
  onClose(): void;
}

export function ProjectFormSheet({
  groupId,
  project,
  onClose,
}: ProjectFormSheetProps): ReactElement {
  const { actions } = useServices();
  const [defaultValues] = useState<ProjectFields>(project ?? EMPTY_FIELDS);
  const form = useForm<ProjectFields>({
    defaultValues,
    resolver: yupResolver(projectSchema),
  });

  function saveProject(fields: ProjectFields): void {
    if (project) {
      actions.updateProject(
        project.id,
        getChangedFields(defaultValues, fields),
      );
    } else {
      actions.createProject(groupId, fields);
    }
  }

  return (
    <FormSheet
      title={project ? 'Edit project' : 'New project'}
      submitLabel={project ? 'Save' : 'Create project'}
      form={form}
      onSubmit={saveProject}
      onClose={onClose}
    >
      {submitForm => (
        <FormFieldList
          form={form}
          fields={FIELDS}
          autoFocus={!project}
          onSubmit={submitForm}
        />
      )}
    </FormSheet>
  );
}
