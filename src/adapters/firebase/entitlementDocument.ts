import { isEqual } from 'es-toolkit';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import { AppError } from 'src/domain/errors';
import type { EntitlementDocument, EntitlementStatus } from 'src/types/billing';
import type { Unsubscribe } from 'src/types/common';
import type { FirebaseClient } from './firebaseClient';

const TIMEOUT_MS = 30_000;

function getEntitlementReference(client: FirebaseClient): DocumentReference {
  const user = client.auth.currentUser;
  if (!user) {
    throw new AppError(
      'unauthenticated',
      'auth.currentUser is null',
      'Sign in to continue.',
    );
  }
  return doc(client.getFirestore(), 'entitlements', user.uid);
}

function toStatus(snapshot: DocumentSnapshot): EntitlementStatus {
  return (snapshot.data() as EntitlementDocument) ?? NEVER_SUBSCRIBED;
}

export async function readEntitlement(
  client: FirebaseClient,
): Promise<EntitlementStatus> {
  await client.auth.authStateReady();
  const request = getDocFromServer(getEntitlementReference(client));
  try {
    return toStatus(await pTimeout(request, { milliseconds: TIMEOUT_MS }));
  } catch (error) {
    throw new AppError(
      'unreachable',
      `Reading the entitlement failed: ${error}`,
      'Your subscription could not be checked. Check your connection and try again.',
    );
  }
}

/**
 * Waits until the mirror trigger has written `expectedStatus`, because the
 * security rules refuse sync before then. A timeout or a listener error ends
 * the wait without failing it, since the purchase is already recorded.
 */
export async function waitForEntitlement(
  client: FirebaseClient,
  expectedStatus: EntitlementStatus,
): Promise<void> {
  const reference = getEntitlementReference(client);
  let unsubscribe: Unsubscribe | undefined;
  const mirrored = new Promise<void>(resolve => {
    unsubscribe = onSnapshot(reference, {
      next(snapshot) {
        if (isEqual(toStatus(snapshot), expectedStatus)) {
          resolve();
        }
      },
      error: () => resolve(),
    });
  });
  await pTimeout(mirrored, { milliseconds: TIMEOUT_MS, message: false });
  unsubscribe?.();
}
