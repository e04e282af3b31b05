import { compact, uniq } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as yup from 'yup';
import { defineCallable } from '../callable';
import { issueAccountToken } from './accountTokens';
import { defineNotificationEndpoint } from './notifications';
import { writeEntitlement } from './purchases';
import { reconcileExpiringPurchases } from './reconciliation';
import {
  assertAccountExists,
  claimPurchase,
  purchaseReferenceSchema,
} from './verification';

const secrets = ['APP_STORE_PRIVATE_KEY'];

export const getAccountToken = defineCallable(
  yup.object(),
  async (_input, { userId }) => {
    await assertAccountExists(userId);
    return issueAccountToken(userId);
  },
);

export const verifyPurchase = defineCallable(
  purchaseReferenceSchema,
  async (reference, { userId }) => {
    await assertAccountExists(userId);
    return claimPurchase(reference, userId);
  },
  { secrets },
);

export const receiveAppStoreNotification = defineNotificationEndpoint(
  'app_store',
  { secrets, maxInstances: 2 },
);

/** Cloud Run admits only the Pub/Sub subscription's service account. */
export const receivePlayNotification = defineNotificationEndpoint(
  'google_play',
  { invoker: 'private' },
);

export const reconcilePurchases = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800, secrets },
  reconcileExpiringPurchases,
);

export const mirrorEntitlement = onDocumentWritten(
  { document: 'purchases/{purchaseId}', retry: true },
  async ({ data }) => {
    // The two differ when a purchase moves to another account.
    const userIds = [data?.before.get('userId'), data?.after.get('userId')];
    await Promise.all(uniq(compact(userIds)).map(writeEntitlement));
  },
);
