import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { groupSchema } from 'src/domain/schemas';
import { useServices } from 'src/hooks/useServices';
import type { Group } from 'src/types/records';
import { FormFieldList, type FormFieldSpec } from './FormFieldList';
import { FormSheet } from './FormSheet';

type GroupFields = Pick<Group, 'name'>;

const FIELDS: FormFieldSpec<GroupFields>[] = [
  {
    name: 'name',
    label: 'Group name',
    placeholder: 'A client, site or development',
    autoCapitalize: 'words',
    lengthLimit: MAX_TEXT_LENGTHS.name,
  },
];

interface GroupNameSheetProps {
  /** Omit it to create a group. */
  group?: Group;
  onCreated?(group: Group): void;
  onClose(): void;
}

export function GroupNameSheet({
  group,
  onCreated,
  onClose,
}: GroupNameSheetProps): ReactElement {
  const { actions } = useServices();
  const form = useForm<GroupFields>({
    defaultValues: { name: group?.name ?? '' },
    resolver: yupResolver(groupSchema),
  });

  function saveGroup({ name }: GroupFields): void {
    if (group) {
      actions.renameGroup(group.id, name);
    } else {
      const newGroup = actions.createGroup(name);
      onCreated?.(newGroup);
    }
  }

  return (
    <FormSheet
      title={group ? 'Rename group' : 'New group'}
      submitLabel={group ? 'Save' : 'Create group'}
      form={form}
      onSubmit={saveGroup}
      onClose={onClose}
    >
      {submitForm => (
        <FormFieldList
          form={form}
          fields={FIELDS}
          autoFocus
          onSubmit={submitForm}
        />
      )}
    </FormSheet>
  );
}
