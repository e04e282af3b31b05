import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from 'src/components/FormSheet';
import { PasswordField } from 'src/components/PasswordField';
import { Typography } from 'src/components/Typography';
import { signInSchema } from 'src/domain/accountSchemas';
import { showToast } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { DeletionStep } from 'src/services/account/accountDeletion';
import type { Account } from 'src/types/account';
import { DeletionProgressDialog } from './DeletionProgressDialog';

const resolver = yupResolver(signInSchema.pick(['password']));

interface ConfirmDeletionSheetProps {
  account: Account;
  shouldKeepGroups: boolean;
  onClose(): void;
}

export function ConfirmDeletionSheet({
  account: { userId, email },
  shouldKeepGroups,
  onClose,
}: ConfirmDeletionSheetProps): ReactElement {
  const { account } = useServices();
  const form = useForm({ defaultValues: { password: '' }, resolver });
  const [step, setStep] = useState<DeletionStep>();

  async function deleteAccount(values: { password: string }): Promise<void> {
    try {
      await account.deleteAccount({
        ...values,
        userId,
        shouldKeepGroups,
        onStep: setStep,
      });
      showToast({ tone: 'success', text: 'Your account has been deleted' });
    } finally {
      setStep(undefined);
    }
  }

  return (
    <>
      <FormSheet
        title="Confirm it’s you"
        submitLabel="Delete for good"
        isDestructive
        form={form}
        onSubmit={deleteAccount}
        onClose={onClose}
      >
        {() => (
          <>
            <Typography color="mutedForeground">
              Enter the password of{' '}
              <Typography variant="strong">{email}</Typography> to delete the
              account{shouldKeepGroups ? '' : ' and all of its groups'}. This
              can’t be undone.
            </Typography>
            <PasswordField
              control={form.control}
              name="password"
              label="Password"
              autoFocus
              enterKeyHint="done"
            />
          </>
        )}
      </FormSheet>
      {step && <DeletionProgressDialog step={step} />}
    </>
  );
}
