import type { AccountGateway } from 'src/types/account';
import type { FirebaseClient } from './firebaseClient';

export function createAccountGateway(_client: FirebaseClient): AccountGateway {
  return {};
}
