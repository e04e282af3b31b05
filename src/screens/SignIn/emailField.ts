import type { TextFieldProps } from 'src/components/TextField';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail address',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS pairs a saved password with the `username` field.
  textContentType: 'username',
} satisfies TextFieldProps;
