import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import {
  createFirebaseClient,
  type FirebaseClient,
} from 'src/adapters/firebase/firebaseClient';
import { getEmulatorAddress, PROJECT_ID } from './config';

interface EmulatorClientOptions {
  persistence: Persistence;
  host?: string;
  appName?: string;
}

export function createEmulatorClient({
  persistence,
  host,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
    functionsUrl: `http://${getEmulatorAddress(
      'functions',
      host,
    )}/${PROJECT_ID}/us-central1`,
    firestoreSettings: {
      host: getEmulatorAddress('firestore', host),
      ssl: false,
    },
  });
  connectAuthEmulator(
    client.auth,
    `http://${getEmulatorAddress('auth', host)}`,
    {
      disableWarnings: true,
    },
  );
  return client;
}
