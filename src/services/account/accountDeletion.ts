import { passwordSchema } from 'src/domain/accountSchemas';
import { hasErrorCode } from 'src/domain/errors';
import { parseInput } from 'src/domain/schemas';
import type { BackupService } from 'src/services/backup/backupService';
import type { MediaService } from 'src/services/media/mediaService';
import type { ServiceContext } from 'src/services/serviceContext';
import type { SyncService } from 'src/services/sync/syncService';
import { isPremium } from 'src/store/createStores';
import type { ServiceAdapters } from 'src/types/adapters';
import type { Authentication } from './authentication';
import { copyToLocalWorkspace } from './copyToLocalWorkspace';
import { isSignedInAs } from './sessionCache';

export type DeletionStep =
  | 'authenticating'
  | 'downloading'
  | 'copying'
  | 'deleting';

export interface DeletionRequest {
  userId: string;
  password: string;
  shouldKeepGroups: boolean;
  onStep?(step: DeletionStep): void;
}

export interface AccountDeletion {
  /** Deletes the signed-in account. After a failure it can be called again. */
  deleteAccount(request: DeletionRequest): Promise<void>;
  /** Removes what a deleted account has left on this device, if anything. */
  removeDeletedAccountData(): Promise<void>;
  /** Copies the groups of `session.revokedAccount` to the local workspace. */
  recoverRevokedGroups(): Promise<void>;
  /** Removes the workspace of `session.revokedAccount` from this device. */
  discardRevokedGroups(): Promise<void>;
}

export interface DeletionServices {
  backup: Pick<BackupService, 'clearWorkspaceBackup'>;
  media: Pick<MediaService, 'downloadAllOriginals'>;
  sync: Pick<SyncService, 'syncNow'>;
}

export function createAccountDeletion(
  context: ServiceContext<ServiceAdapters>,
  authentication: Authentication,
  { backup, media, sync }: DeletionServices,
): AccountDeletion {
  const { adapters, stores } = context;
  const { session, workspaces } = stores;
  const gateway = adapters.accountGateway;

  async function downloadGroups(): Promise<void> {
    try {
      if (isPremium(stores)) {
        await sync.syncNow();
      }
    } catch (error) {
      // The copy includes the changes that the server did not accept.
      // The server can know of a lapse before the cached entitlement does.
      if (
        !hasErrorCode(error, 'unsent_changes') &&
        !hasErrorCode(error, 'premium_required')
      ) {
        throw error;
      }
    }
    await media.downloadAllOriginals();
  }

  function isAccountAbsent(): Promise<boolean> {
    return gateway.refreshAccount().then(
      () => false,
      error => hasErrorCode(error, 'unauthenticated'),
    );
  }

  async function deleteServerAccount(): Promise<void> {
    try {
      await gateway.deleteAccount();
    } catch (error) {
      // The response can be lost after the server has finished.
      if (!hasErrorCode(error, 'unreachable') || !(await isAccountAbsent())) {
        throw error;
      }
    }
  }

  async function removeDeletedAccountData(): Promise<void> {
    const userId = workspaces.operations.getState().deletedUserId;
    if (!userId) {
      return;
    }
    if (isSignedInAs(stores, userId)) {
      await authentication.signOut();
    }
    if (session.getState().revokedAccount?.userId === userId) {
      session.update({ revokedAccount: null });
    }
    if (workspaces.listIds().includes(userId)) {
      await backup.clearWorkspaceBackup(userId);
      await adapters.files.removePath(
        workspaces.openWorkspace(userId).directory,
      );
      workspaces.removeWorkspace(userId);
    }
    workspaces.operations.update({ deletedUserId: null });
  }

  return {
    removeDeletedAccountData,
    async deleteAccount({ userId, password, shouldKeepGroups, onStep }) {
      onStep?.('authenticating');
      await gateway.reauthenticate(parseInput(passwordSchema, password));
      // The copy comes first, because sync drops a group that the server deletes.
      if (shouldKeepGroups && workspaces.listIds().includes(userId)) {
        onStep?.('downloading');
        await downloadGroups();
        onStep?.('copying');
        session.update({ isMoveUndecided: false });
        await copyToLocalWorkspace(context, workspaces.openWorkspace(userId));
        // The server requires a recent sign-in, and the download can be long.
        await gateway.reauthenticate(password);
      }
      onStep?.('deleting');
      await deleteServerAccount();
      workspaces.operations.update({ deletedUserId: userId });
      await removeDeletedAccountData();
    },
    async recoverRevokedGroups() {
      const { revokedAccount } = session.getState();
      if (revokedAccount) {
        const source = workspaces.openWorkspace(revokedAccount.userId);
        await copyToLocalWorkspace(context, source);
        session.update({ revokedAccount: null });
      }
    },
    async discardRevokedGroups() {
      const { revokedAccount } = session.getState();
      if (revokedAccount) {
        workspaces.operations.update({ deletedUserId: revokedAccount.userId });
        await removeDeletedAccountData();
      }
    },
  };
}
