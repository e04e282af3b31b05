import type { FirebaseClient } from 'src/adapters/firebase/firebaseClient';
import type { Billing } from 'src/types/billing';
import type { Controls } from './controls';

export function createEmulatorBilling(
  _client: FirebaseClient,
  _controls: Controls,
): Billing {
  return {} as Billing;
}
