import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import {
  FormFieldList,
  type FormFieldSpec,
} from 'src/components/FormFieldList';
import { FormSheet } from 'src/components/FormSheet';
import { ListCard } from 'src/components/ListCard';
import { ListRow } from 'src/components/ListRow';
import { invitationSchema, MEMBER_ROLES } from 'src/domain/sharing';
import { showToast } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { InvitationFields } from 'src/types/sharing';
import { getRoleRow } from './roleRow';

const FIELDS: FormFieldSpec<InvitationFields>[] = [
  {
    name: 'email',
    label: 'Their account e-mail',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
];

function RoleField({
  control,
}: {
  control: Control<InvitationFields>;
}): ReactElement {
  const { field } = useController({ control, name: 'role' });
  return (
    <ListCard>
      {MEMBER_ROLES.map(role => (
        <ListRow
          key={role}
          {...getRoleRow(role)}
          isSelected={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
    </ListCard>
  );
}

interface InviteSheetProps {
  groupId: string;
  onClose(): void;
}

export function InviteSheet({
  groupId,
  onClose,
}: InviteSheetProps): ReactElement {
  const { sharing } = useServices();
  const form = useForm<InvitationFields>({
    defaultValues: { email: '', role: 'viewer' },
    resolver: yupResolver(invitationSchema),
  });

  async function inviteMember(fields: InvitationFields): Promise<void> {
    await sharing.inviteMember(groupId, fields);
    showToast({ tone: 'success', text: 'Invitation sent' });
  }

  return (
    <FormSheet
      title="Invite a colleague"
      submitLabel="Send invitation"
      form={form}
      onSubmit={inviteMember}
      onClose={onClose}
    >
      {submitForm => (
        <>
          <FormFieldList
            form={form}
            fields={FIELDS}
            autoFocus
            onSubmit={submitForm}
          />
          <RoleField control={form.control} />
        </>
      )}
    </FormSheet>
  );
}
