import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getChangedFields } from 'src/domain/editing';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { assigneeSchema } from 'src/domain/schemas';
import { useServices } from 'src/hooks/useServices';
import type { Assignee, AssigneeFields } from 'src/types/records';
import { FormFieldList, type FormFieldSpec } from './FormFieldList';
import { FormSheet } from './FormSheet';

const EMPTY_FIELDS: AssigneeFields = {
  name: '',
  company: null,
  trade: null,
  phone: null,
  email: null,
};

const FIELDS: FormFieldSpec<AssigneeFields>[] = [
  {
    name: 'name',
    label: 'Name',
    autoCapitalize: 'words',
    lengthLimit: MAX_TEXT_LENGTHS.name,
  },
  { name: 'company', label: 'Company (optional)', autoCapitalize: 'words' },
  { name: 'trade', label: 'Trade (optional)' },
  {
    name: 'email',
    label: 'E-mail (optional)',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  { name: 'phone', label: 'Phone (optional)', inputMode: 'tel' },
];

interface AssigneeFormSheetProps {
  groupId: string;
  /** Omit it to add an assignee. */
  assignee?: Assignee;
  onCreated?(assignee: Assignee): void;
  onClose(): void;
}

export function AssigneeFormSheet({
  groupId,
  assignee,
  onCreated,
  onClose,
}: AssigneeFormSheetProps): ReactElement {
  const { actions } = useServices();
  const [defaultValues] = useState<AssigneeFields>(assignee ?? EMPTY_FIELDS);
  const form = useForm<AssigneeFields>({
    defaultValues,
    resolver: yupResolver(assigneeSchema),
  });

  function saveAssignee(fields: AssigneeFields): void {
    if (assignee) {
      actions.updateAssignee(
        assignee.id,
        getChangedFields(defaultValues, fields),
      );
    } else {
      const newAssignee = actions.createAssignee(groupId, fields);
      onCreated?.(newAssignee);
    }
  }

  return (
    <FormSheet
      title={assignee ? 'Edit assignee' : 'New assignee'}
      submitLabel={assignee ? 'Save' : 'Add assignee'}
      form={form}
      onSubmit={saveAssignee}
      onClose={onClose}
    >
      {submitForm => (
        <FormFieldList
          form={form}
          fields={FIELDS}
          autoFocus={!assignee}
          onSubmit={submitForm}
        />
      )}
    </FormSheet>
  );
}
