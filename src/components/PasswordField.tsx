import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './FormField';
import { RoundButton } from './RoundButton';

export function PasswordField<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <RoundButton
          variant="plain"
          icon={isVisible ? 'eye-slash' : 'eye'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
