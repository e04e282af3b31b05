import type { Controls } from 'dev/standIns/controls';
import type { Billing } from 'src/types/billing';
import type { createFakeAccountGateway } from './fakeAccountGateway';

export function createInMemoryBilling(
  _accountGateway: ReturnType<typeof createFakeAccountGateway>,
  _controls: Controls,
) {
  return {} as Billing;
}
