import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../admin';

/** Each document is `{ accountToken }`, under the id of its account. */
export const billingAccounts = firestore.collection('billingAccounts');

/** Returns the UUID that the stores attach to each of the account's purchases. */
export function issueAccountToken(userId: string): Promise<string> {
  return firestore.runTransaction(async transaction => {
    const billingAccount = await transaction.get(billingAccounts.doc(userId));
    if (billingAccount.exists) {
      return billingAccount.get('accountToken');
    }
    const accountToken = randomUUID();
    transaction.create(billingAccount.ref, { accountToken });
    return accountToken;
  });
}

export async function findTokenOwner(
  transaction: Transaction,
  accountToken: string | undefined,
): Promise<string | undefined> {
  if (!accountToken) {
    return undefined;
  }
  const { docs } = await transaction.get(
    billingAccounts.where('accountToken', '==', accountToken),
  );
  return docs.at(0)?.id;
}
