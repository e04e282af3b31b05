import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as yup from 'yup';
import { defineCallable } from '../callable';
import { deleteExpiredChanges, processChange } from './changeDocuments';
import { firestoreStorage } from './firestoreStorage';
import { purgeTombstones } from './purgeTombstones';

export const getServerTime = defineCallable(yup.object(), async () =>
  Date.now(),
);

// Not onDocumentCreated: the SDK's resend rewrites a processed change as pending.
export const applyChange = onDocumentWritten(
  'groups/{groupId}/changes/{changeId}',
  async ({ data, params }) => {
    if (data?.after.get('status') === 'pending') {
      await processChange(params.groupId, params.changeId);
    }
  },
);

export const purgeSyncData = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800 },
  async () => {
    await deleteExpiredChanges(Date.now());
    await purgeTombstones(firestoreStorage, Date.now());
  },
);
