import firebaseJson from '../../firebase.json';

/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-snagging-audit';

export const LOOPBACK_HOST = '127.0.0.1';

export function getEmulatorAddress(
  name: 'auth' | 'firestore' | 'functions',
): string {
  const { host, port } = firebaseJson.emulators[name];
  return `${host}:${port}`;
}
