import { mapValues } from 'es-toolkit';
import { getEmulatorAddress, PROJECT_ID } from 'dev/emulators/config';
import {
  readEntitlement,
  waitForEntitlement,
} from 'src/adapters/firebase/entitlementDocument';
import type { FirebaseClient } from 'src/adapters/firebase/firebaseClient';
import { computeEntitlement } from 'src/domain/entitlement';
import type { Billing, PurchaseDocument } from 'src/types/billing';
import type { Controls } from './controls';
import { createFakePurchase, getFakePurchasePath } from './fakePurchase';
import { createSimulatedBilling } from './simulatedBilling';

function toFirestoreValue(value: unknown): object {
  if (typeof value === 'number') {
    return { integerValue: value };
  }
  return typeof value === 'boolean'
    ? { booleanValue: value }
    : { stringValue: value };
}

/** The emulator gives the bearer token `owner` the rights of the Admin SDK. */
async function writePurchaseAsAdmin(purchase: PurchaseDocument): Promise<void> {
  const address = getEmulatorAddress('firestore');
  const path = getFakePurchasePath(purchase.userId);
  const response = await fetch(
    `http://${address}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${path}`,
    {
      method: 'PATCH',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ fields: mapValues(purchase, toFirestoreValue) }),
    },
  );
  if (!response.ok) {
    throw new Error(`Writing path=${path} gave status=${response.status}`);
  }
}

/** Records purchases in the emulator, where the real mirror trigger sees them. */
export function createEmulatorBilling(
  client: FirebaseClient,
  controls: Controls,
): Billing {
  return createSimulatedBilling(
    {
      readEntitlement: () => readEntitlement(client),
      async writePurchase(state, planId) {
        const userId = client.auth.currentUser!.uid;
        const purchase = createFakePurchase(userId, state, planId);
        const entitlement = computeEntitlement([purchase]);
        await writePurchaseAsAdmin(purchase);
        await waitForEntitlement(client, entitlement);
        return entitlement;
      },
    },
    controls,
  );
}
