import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import {
  createFirebaseClient,
  type FirebaseClient,
} from 'src/adapters/firebase/firebaseClient';
import { getEmulatorAddress, PROJECT_ID } from './config';

interface EmulatorClientOptions {
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient({
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
    functionsUrl: `http://${getEmulatorAddress(
      'functions',
    )}/${PROJECT_ID}/us-central1`,
    firestoreSettings: {
      host: getEmulatorAddress('firestore'),
      ssl: false,
    },
  });
  connectAuthEmulator(client.auth, `http://${getEmulatorAddress('auth')}`, {
    disableWarnings: true,
  });
  return client;
}
