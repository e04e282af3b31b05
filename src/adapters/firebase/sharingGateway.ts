import type { SharingGateway } from 'src/types/sharing';
import type { FirebaseClient } from './firebaseClient';

export function createSharingGateway(_client: FirebaseClient): SharingGateway {
  return {};
}
