import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getUserMessage } from 'src/domain/errors';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  form: UseFormReturn<Values>;
  /** The sheet closes on success. On failure it stays open and shows why. */
  onSubmit(values: Values): void | Promise<void>;
  onClose(): void;
  /** Receives the submit function, for the last field's return key. */
  children(submitForm: () => void): ReactNode;
}

/** A BottomSheet for a form. It asks before discarding typed text. */
export function FormSheet<Values extends FieldValues>({
  title,
  submitLabel,
  isDestructive,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { isDirty, isSubmitting, errors } = useFormState({
    control: form.control,
  });
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      form.setError('root', { message: getUserMessage(error) });
    }
  });

  return (
    <>
      <BottomSheet
        title={title}
        onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}
        footer={
          <>
            {errors.root?.message && (
              <Banner tone="error" message={errors.root.message} />
            )}
            <Button
              label={submitLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        {children(() => submitForm())}
      </BottomSheet>
      {isDiscardOpen && (
        <DiscardDialog
          onDiscard={onClose}
          onCancel={() => setIsDiscardOpen(false)}
        />
      )}
    </>
  );
}
