const FALLBACK_USER_MESSAGE = 'Something went wrong. Please try again.';

/** An expected failure: `message` is for developers, `userMessage` for users. */
export class AppError extends Error {
  readonly code: string;
  readonly userMessage: string;

  constructor(code: string, message: string, userMessage: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

export class StorageFullError extends AppError {
  constructor(message: string) {
    super(
      'storage_full',
      message,
      'Your device is out of storage. Free up some space and try again.',
    );
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : FALLBACK_USER_MESSAGE;
}
