import 'dev/emulators/environment';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { createFakePurchase } from 'dev/standIns/fakePurchase';
import { computeEntitlement } from 'src/domain/entitlement';

const PURCHASE = createFakePurchase('subscriber');
const DOCUMENTS = {
  entitlements: computeEntitlement([PURCHASE]),
  purchases: PURCHASE,
  billingAccounts: { accountToken: 'account-token' },
};

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-billing-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    for (const [collectionName, data] of Object.entries(DOCUMENTS)) {
      await setDoc(doc(firestore, collectionName, 'subscriber'), data);
    }
  });
});
afterAll(() => environment.cleanup());

function getFirestore(userId: string | null) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

function expectDenial(request: Promise<unknown>) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

it('lets a user read their own entitlement', async () => {
  const reference = doc(getFirestore('subscriber'), 'entitlements/subscriber');

  expect((await getDoc(reference)).data()).toEqual(DOCUMENTS.entitlements);
});

it('lets a free user see that they have no entitlement', async () => {
  const reference = doc(getFirestore('free'), 'entitlements/free');

  expect((await getDoc(reference)).exists()).toBe(false);
});

it.each(['purchases', 'billingAccounts'])(
  "denies reading one's own document in %s",
  name =>
    expectDenial(getDoc(doc(getFirestore('subscriber'), name, 'subscriber'))),
);

describe.each(Object.entries(DOCUMENTS))('%s', (name, data) => {
  it.each(['free', null])("denies userId=%s another's document", userId =>
    expectDenial(getDoc(doc(getFirestore(userId), name, 'subscriber'))),
  );

  it('denies listing', () =>
    expectDenial(getDocs(collection(getFirestore('subscriber'), name))));

  it("denies creating one's own document", () =>
    expectDenial(setDoc(doc(getFirestore('free'), name, 'free'), data)));

  it.each(['subscriber', 'free', null])('denies userId=%s an update', userId =>
    expectDenial(setDoc(doc(getFirestore(userId), name, 'subscriber'), data)),
  );

  it.each(['subscriber', 'free'])('denies userId=%s a deletion', userId =>
    expectDenial(deleteDoc(doc(getFirestore(userId), name, 'subscriber'))),
  );
});
