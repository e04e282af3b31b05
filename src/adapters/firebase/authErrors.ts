import { FirebaseError } from 'firebase/app';
import { AppError } from 'src/domain/errors';

const USER_MESSAGES = {
  wrong_credentials:
    'That e-mail address and password don’t match. Check both and try again.',
  wrong_password: 'That password isn’t right. Try again.',
  invalid_email: 'That doesn’t look like an e-mail address. Please check it.',
  email_in_use:
    'There is already an account with that e-mail address. Sign in instead.',
  weak_password: 'That password is too easy to guess. Choose a stronger one.',
  account_disabled: 'This account has been disabled.',
  too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
  unauthenticated: 'Your session has ended. Sign in again to continue.',
  unreachable:
    'The server could not be reached. Check your connection and try again.',
  auth_failed: 'Accounts are unavailable at the moment. Try again later.',
};

const ERROR_CODES: Record<string, keyof typeof USER_MESSAGES> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/user-mismatch': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'too_many_requests',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

export function createAuthError(
  code: keyof typeof USER_MESSAGES,
  message: string,
): AppError {
  return new AppError(code, message, USER_MESSAGES[code]);
}

/** Rethrows a Firebase Authentication failure as an AppError. */
export function rethrowAuthError(error: unknown): never {
  throw error instanceof FirebaseError
    ? createAuthError(ERROR_CODES[error.code] ?? 'auth_failed', error.message)
    : error;
}
