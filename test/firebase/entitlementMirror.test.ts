import { adminFirestore } from 'dev/emulators/admin';
import { createTestAccount } from 'dev/accounts/testAccounts';
import { createControls } from 'dev/standIns/controls';
import { createEmulatorBilling } from 'dev/standIns/fakeBilling';
import { getFakePurchasePath } from 'dev/standIns/fakePurchase';
import { readEntitlement } from 'src/adapters/firebase/entitlementDocument';
import { waitUntil } from 'test/support/waitUntil';
import {
  deletePurchases,
  writeEntitlement,
} from '../../functions/src/billing/purchases';
import { closeClients, createSignedInClient } from './support/testClients';

afterEach(closeClients);

async function createSubscriber() {
  const account = await createTestAccount({ isPremium: false });
  const client = await createSignedInClient(account);
  const controls = createControls();
  const billing = createEmulatorBilling(client, controls);
  await billing.purchase('monthly');
  return { userId: account.userId, client, controls, billing };
}

async function hasEntitlement(userId: string) {
  return (await adminFirestore.doc(`entitlements/${userId}`).get()).exists;
}

it('mirrors a purchase before the purchase resolves', async () => {
  const { client } = await createSubscriber();

  expect(await readEntitlement(client)).toMatchObject({
    premium: true,
    plan: 'monthly',
  });
});

it('mirrors a lapse', async () => {
  const { client, controls, billing } = await createSubscriber();

  controls.setState({ billingBehavior: 'expired' });
  await billing.getEntitlement();

  expect((await readEntitlement(client)).premium).toBe(false);
});

it('moves the entitlement when a purchase changes its owner', async () => {
  const { userId } = await createSubscriber();
  const newAccount = await createTestAccount({ isPremium: false });

  await adminFirestore
    .doc(getFakePurchasePath(userId))
    .update({ userId: newAccount.userId });
  await waitUntil(async () => !(await hasEntitlement(userId)));
  await waitUntil(() => hasEntitlement(newAccount.userId));

  const client = await createSignedInClient(newAccount);
  expect((await readEntitlement(client)).premium).toBe(true);
});

it("does not recreate a deleted account's entitlement on a late event", async () => {
  const { userId } = await createSubscriber();
  await deletePurchases(userId);

  await writeEntitlement(userId);

  expect(await hasEntitlement(userId)).toBe(false);
});
