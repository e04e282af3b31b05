import type { SyncGateway } from 'src/types/sync';
import type { FirebaseClient } from './firebaseClient';

export function createSyncGateway(_client: FirebaseClient): SyncGateway {
  return {};
}
