import type { ServiceAdapters } from 'src/types/adapters';
import { createAccountGateway } from './accountGateway';
import type { FirebaseClient } from './firebaseClient';
import { createSharingGateway } from './sharingGateway';
import { createSyncGateway } from './syncGateway';

export function createFirebaseAdapters(
  client: FirebaseClient,
): Pick<ServiceAdapters, 'accountGateway' | 'syncGateway' | 'sharingGateway'> {
  return {
    accountGateway: createAccountGateway(client),
    syncGateway: createSyncGateway(client),
    sharingGateway: createSharingGateway(client),
  };
}
