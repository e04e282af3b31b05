import { createTestAccount, type TestAccount } from 'dev/accounts/testAccounts';
import { adminFirestore } from 'dev/emulators/admin';
import type { FirebaseClient } from 'src/adapters/firebase/firebaseClient';
import { createScenario, type ActorName } from './actors';
import {
  closeClients,
  createSignedInClient,
  createSignedOutClient,
} from './testClients';

/**
 * Signs in one account for the test file. The returned function makes it the
 * named actor of a new group.
 */
export function setUpActorClients() {
  let account: TestAccount;
  let signedInClient: FirebaseClient;

  beforeAll(async () => {
    account = await createTestAccount({ isPremium: false });
    signedInClient = await createSignedInClient(account);
  });
  afterAll(closeClients);

  return async function createActor(actorName: ActorName) {
    const scenario = createScenario(actorName, account);
    await writeDocuments({
      ...scenario.documents,
      [`invitationLimits/${account.userId}`]: undefined,
    });
    const client =
      actorName === 'signedOut' ? createSignedOutClient() : signedInClient;
    return { ...scenario, account, client };
  };
}

/** Deletes each document whose value is undefined. */
export async function writeDocuments(
  documents: Record<string, object | undefined>,
) {
  const batch = adminFirestore.batch();
  for (const [path, data] of Object.entries(documents)) {
    if (data) {
      batch.set(adminFirestore.doc(path), data);
    } else {
      batch.delete(adminFirestore.doc(path));
    }
  }
  await batch.commit();
}

export async function readStoredDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

/** Resolves to `ok`, or to the code of the error. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'ok',
    error => error.code,
  );
}
