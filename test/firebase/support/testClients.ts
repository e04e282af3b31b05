import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createEmulatorClient } from 'dev/emulators/client';
import type { FirebaseClient } from 'src/adapters/firebase/firebaseClient';
import type { Credentials } from 'src/types/account';

const openClients: FirebaseClient[] = [];

export function createSignedOutClient() {
  const client = createEmulatorClient({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openClients.push(client);
  return client;
}

export async function createSignedInClient({ email, password }: Credentials) {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

/** Closes every client that this module created. Pass it to `afterEach`. */
export async function closeClients() {
  await Promise.all(
    openClients.splice(0).map(async client => {
      await client.resetFirestore();
      await deleteApp(client.auth.app);
    }),
  );
}
