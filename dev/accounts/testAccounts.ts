import { randomUUID } from 'node:crypto';
import { adminAuth, adminFirestore } from 'dev/emulators/admin';
import {
  createFakePurchase,
  getFakePurchasePath,
} from 'dev/standIns/fakePurchase';
import { computeEntitlement } from 'src/domain/entitlement';
import type { Credentials } from 'src/types/account';

export const TEST_PASSWORD = 'snagging-test';

export interface TestAccount extends Credentials {
  userId: string;
}

interface TestAccountOptions {
  isPremium: boolean;
  isEmailVerified?: boolean;
  email?: string;
}

export function createUniqueEmail(): string {
  return `site.${randomUUID().slice(0, 8)}@example.com`;
}

/** Gives `userId` a yearly subscription in the emulators, active or lapsed. */
export async function setServerPremium(
  userId: string,
  isPremium: boolean,
): Promise<void> {
  const purchase = createFakePurchase(userId, isPremium ? 'active' : 'expired');
  // The mirror trigger writes the same entitlement; callers need not wait for it.
  await adminFirestore
    .batch()
    .set(adminFirestore.doc(getFakePurchasePath(userId)), purchase)
    .set(
      adminFirestore.doc(`entitlements/${userId}`),
      computeEntitlement([purchase]),
    )
    .commit();
}

export async function createTestAccount({
  isPremium,
  isEmailVerified = true,
  email = createUniqueEmail(),
}: TestAccountOptions): Promise<TestAccount> {
  const { uid: userId } = await adminAuth.createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: isEmailVerified,
  });
  if (isPremium) {
    await setServerPremium(userId, true);
  }
  return { userId, email, password: TEST_PASSWORD };
}
