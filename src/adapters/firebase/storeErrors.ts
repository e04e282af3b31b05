import { AppError } from 'src/domain/errors';

/** Keyed by the rejection codes of NativeBilling. */
const USER_MESSAGES: Record<string, string> = {
  store_unreachable:
    'The store could not be reached. Check your connection and try again.',
  purchases_not_allowed:
    'This device cannot make purchases. Check that it is signed in to the store and that purchases are allowed.',
  product_unavailable: 'Premium is not on sale in your store at the moment.',
  already_owned:
    'Your store account already has this subscription. Tap Restore to use it.',
  store_error: 'The store reported a problem. Please try again.',
};

export function createStoreError(code: string, message: string): AppError {
  return new AppError(
    code,
    message,
    USER_MESSAGES[code] ?? USER_MESSAGES.store_error,
  );
}

export function throwStoreError(error: Error & { code: string }): never {
  throw createStoreError(error.code, error.message);
}
