import * as yup from 'yup';
import { AppError } from 'src/domain/errors';
import { defineCallable } from '../callable';
import { deleteAccountData } from './deleteAccountData';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

export const deleteAccount = defineCallable(
  yup.object(),
  async (_input, { userId, authenticatedAt }) => {
    const signInAgeMs = Date.now() - authenticatedAt;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new AppError(
        'recent_sign_in_required',
        `signInAgeMs=${signInAgeMs} exceeds MAX_SIGN_IN_AGE_MS=${MAX_SIGN_IN_AGE_MS}`,
        'Enter your password again to delete your account.',
      );
    }
    await deleteAccountData(userId);
  },
  { timeoutSeconds: 540 },
);
