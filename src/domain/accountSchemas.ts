import * as yup from 'yup';
import type { Credentials } from 'src/types/account';
import { emailSchema } from './schemas';

export const MIN_PASSWORD_LENGTH = 8;

export const accountEmailSchema = emailSchema.required(
  'Enter your e-mail address.',
);

/** A password is never trimmed: its spaces are part of it. */
export const passwordSchema = yup.string().required('Enter your password.');

export const signInSchema: yup.ObjectSchema<Credentials> = yup.object({
  email: accountEmailSchema,
  password: passwordSchema,
});

export const newAccountSchema: yup.ObjectSchema<Credentials> = yup.object({
  email: accountEmailSchema,
  password: yup
    .string()
    .defined()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});
