import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { FormField, type FormFieldProps } from './FormField';

export type FormFieldSpec<Values extends FieldValues> = Omit<
  FormFieldProps<Values>,
  'control'
>;

interface FormFieldListProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  fields: FormFieldSpec<Values>[];
  /** Focuses the first field on mount. */
  autoFocus?: boolean;
  onSubmit(): void;
}

/** Single-line fields whose return key moves to the next, then submits. */
export function FormFieldList<Values extends FieldValues>({
  form,
  fields,
  autoFocus,
  onSubmit,
}: FormFieldListProps<Values>): ReactElement[] {
  return fields.map((field, index) => {
    const nextField = fields.at(index + 1);
    return (
      <FormField
        key={field.name}
        control={form.control}
        autoFocus={autoFocus && index === 0}
        lengthLimit={MAX_TEXT_LENGTHS.shortText}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() =>
          nextField ? form.setFocus(nextField.name) : onSubmit()
        }
        {...field}
      />
    );
  });
}
