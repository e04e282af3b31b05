import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import type { Schema } from 'yup';
import { AppError } from 'src/domain/errors';
import { parseInput } from 'src/domain/schemas';
import type { Account } from 'src/types/account';
import type { Timestamp } from 'src/types/common';

export interface Caller extends Account {
  /** When the user last entered their password. */
  authenticatedAt: Timestamp;
}

/**
 * Defines a callable function that requires sign-in and validates its input.
 * An AppError from `handleRequest` reaches the app with its code and message.
 */
export function defineCallable<Input, Output>(
  inputSchema: Schema<Input>,
  handleRequest: (input: Input, caller: Caller) => Promise<Output>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'request.auth is missing', {
        code: 'unauthenticated',
        userMessage: 'Sign in to continue.',
      });
    }
    try {
      return await handleRequest(parseInput(inputSchema, data), {
        userId: auth.uid,
        email: auth.token.email ?? '',
        isEmailVerified: auth.token.email_verified === true,
        authenticatedAt: auth.token.auth_time * 1000,
      });
    } catch (error) {
      if (error instanceof AppError) {
        const { code, message, userMessage } = error;
        throw new HttpsError('failed-precondition', message, {
          code,
          userMessage,
        });
      }
      throw error;
    }
  });
}
