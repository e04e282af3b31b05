import { getEmulatorAddress, LOOPBACK_HOST, PROJECT_ID } from './config';

// Importing this module points the Admin SDK of this process, and of its child
// processes, at the emulators.

/** Nothing listens here, so a request to it fails at once. */
export const UNUSED_PORT = 9399;

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
  FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
  // Google's libraries otherwise probe for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${UNUSED_PORT}`,
});
