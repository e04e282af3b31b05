import type { Transaction } from 'firebase-admin/firestore';
import { HOUR_MS } from 'src/domain/durations';
import { AppError } from 'src/domain/errors';
import { MAX_INVITATIONS_PER_HOUR } from 'src/domain/sharing';
import type { Timestamp } from 'src/types/common';
import { readDocument } from '../access';
import { firestore } from '../admin';

/** Throws when the user has no attempt left in the past hour. */
export async function recordInvitationAttempt(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const path = `invitationLimits/${userId}`;
  const now = Date.now();
  const limit = await readDocument<{ attemptTimes: Timestamp[] }>(
    transaction,
    path,
  );
  const recentTimes =
    limit?.attemptTimes.filter(time => time > now - HOUR_MS) ?? [];
  if (recentTimes.length >= MAX_INVITATIONS_PER_HOUR) {
    throw new AppError(
      'rate_limited',
      `userId=${userId} reached MAX_INVITATIONS_PER_HOUR=${MAX_INVITATIONS_PER_HOUR}`,
      'You have tried a lot of invitations. Please try again in an hour.',
    );
  }
  transaction.set(firestore.doc(path), { attemptTimes: [...recentTimes, now] });
}
