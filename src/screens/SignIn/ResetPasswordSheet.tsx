import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from 'src/components/FormField';
import { FormSheet } from 'src/components/FormSheet';
import { Typography } from 'src/components/Typography';
import { signInSchema } from 'src/domain/accountSchemas';
import { useServices } from 'src/hooks/useServices';
import { EMAIL_FIELD_PROPS } from './emailField';

const resolver = yupResolver(signInSchema.pick(['email']));

interface ResetPasswordSheetProps {
  initialEmail: string;
  onSent(email: string): void;
  onClose(): void;
}

export function ResetPasswordSheet({
  initialEmail,
  onSent,
  onClose,
}: ResetPasswordSheetProps): ReactElement {
  const { account } = useServices();
  const form = useForm({ defaultValues: { email: initialEmail }, resolver });

  async function sendLink({ email }: { email: string }): Promise<void> {
    await account.sendPasswordResetEmail(email);
    onSent(email);
  }

  return (
    <FormSheet
      title="Reset password"
      submitLabel="Send link"
      form={form}
      onSubmit={sendLink}
      onClose={onClose}
    >
      {submitForm => (
        <>
          <Typography color="mutedForeground">
            We’ll e-mail you a link to choose a new password.
          </Typography>
          <FormField
            {...EMAIL_FIELD_PROPS}
            control={form.control}
            name="email"
            autoFocus={initialEmail === ''}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
