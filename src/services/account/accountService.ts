import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { ServiceAdapters } from 'src/types/adapters';
import {
  createAccountDeletion,
  type AccountDeletion,
  type DeletionServices,
} from './accountDeletion';
import { createAuthentication, type Authentication } from './authentication';
import {
  createWorkspaceMove,
  type MoveServices,
  type WorkspaceMove,
} from './workspaceMove';

export interface AccountService extends Authentication, AccountDeletion {
  move: WorkspaceMove;
}

export function createAccountService(
  context: ServiceContext<ServiceAdapters>,
  services: DeletionServices & MoveServices,
): AccountService {
  const authentication = createAuthentication(context);
  const deletion = createAccountDeletion(context, authentication, services);
  const move = createWorkspaceMove(context, services);
  return {
    ...authentication,
    ...deletion,
    move,
    start() {
      runInBackground(
        'removeDeletedAccountData',
        deletion.removeDeletedAccountData,
      );
      return combineSubscriptions([move.start(), authentication.start()]);
    },
  };
}
