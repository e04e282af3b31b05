import { attempt } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { getUserMessage } from 'src/domain/errors';
import type { BackupService } from 'src/services/backup/backupService';
import type { DraftService } from 'src/services/drafts/draftService';
import { purgeRecord } from 'src/services/purgeRecord';
import type { ServiceContext } from 'src/services/serviceContext';
import { listOwnedGroups } from 'src/store/queries';
import type { ReadonlyStore } from 'src/store/storedValue';
import { LOCAL_WORKSPACE_ID, type Workspace } from 'src/store/workspace';
import type { Unsubscribe } from 'src/types/common';
import type { Group } from 'src/types/records';
import { copyGroups } from './copyGroups';

export type MoveState =
  | { status: 'idle' | 'asking' }
  | { status: 'moving'; percent: number }
  | { status: 'failed'; errorMessage: string };

/** Moves the groups of the local workspace into the account's workspace. */
export interface WorkspaceMove {
  state: ReadonlyStore<MoveState>;
  /** Resumes an interrupted move, and asks when local groups become hidden. */
  start(): Unsubscribe;
  /** Empty while the local workspace is active. */
  listMovableGroups(): readonly Group[];
  showQuestion(): void;
  /** Never rejects: `state` reports a failure. */
  acceptMove(): Promise<void>;
  declineMove(): void;
}

export interface MoveServices {
  backup: Pick<BackupService, 'clearWorkspaceBackup'>;
  drafts: Pick<DraftService, 'pendingImports'>;
}

export function createWorkspaceMove(
  context: ServiceContext,
  { backup, drafts }: MoveServices,
): WorkspaceMove {
  const { photos, stores } = context;
  const { session, workspaces } = stores;
  const { operations } = workspaces;
  const state = createStore<MoveState>(() => ({ status: 'idle' }));
  const setState = (moveState: MoveState): void =>
    state.setState(moveState, true);
  const getLocalWorkspace = (): Workspace =>
    workspaces.openWorkspace(LOCAL_WORKSPACE_ID);

  function listMovableGroups(): readonly Group[] {
    const isLocalActive = workspaces.getActive().id === LOCAL_WORKSPACE_ID;
    return isLocalActive ? [] : listOwnedGroups(getLocalWorkspace());
  }

  function updateQuestion(): void {
    const { status } = state.getState();
    if (status !== 'moving') {
      const shouldAsk =
        session.getState().isMoveUndecided && listMovableGroups().length > 0;
      setState({ status: shouldAsk ? 'asking' : 'idle' });
    }
  }

  function clearPendingMove(): void {
    session.update({ isMoveUndecided: false });
    operations.update({ moveTargetId: null });
  }

  async function moveGroups(targetId: string): Promise<void> {
    const source = getLocalWorkspace();
    const groups = listOwnedGroups(source);
    operations.update({ moveTargetId: targetId });
    await Promise.allSettled(
      drafts.pendingImports.getState().map(({ result }) => result),
    );
    await photos.waitForPreparedImages();
    await copyGroups(context, {
      source,
      target: workspaces.openWorkspace(targetId),
      onProgress: percent => setState({ status: 'moving', percent }),
    });
    for (const { id } of groups) {
      await purgeRecord(context, source, { collection: 'groups', id });
    }
    await backup.clearWorkspaceBackup(LOCAL_WORKSPACE_ID);
    clearPendingMove();
  }

  async function acceptMove(): Promise<void> {
    const targetId = workspaces.getActive().id;
    if (
      targetId === LOCAL_WORKSPACE_ID ||
      state.getState().status === 'moving'
    ) {
      return;
    }
    setState({ status: 'moving', percent: 0 });
    try {
      await moveGroups(targetId);
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', errorMessage: getUserMessage(error) });
    }
  }

  /** A move into a signed-out or deleted account would hide the local groups. */
  function resumeMove(): void {
    const { moveTargetId } = operations.getState();
    if (moveTargetId === workspaces.getActive().id) {
      acceptMove();
    } else if (moveTargetId) {
      // On a full disk, the next launch repeats the write.
      attempt(() => operations.update({ moveTargetId: null }));
    }
  }

  return {
    state,
    listMovableGroups,
    acceptMove,
    start() {
      resumeMove();
      updateQuestion();
      return workspaces.subscribe(updateQuestion);
    },
    showQuestion: () => setState({ status: 'asking' }),
    declineMove() {
      // The question closes even when a full disk refuses the answer.
      setState({ status: 'idle' });
      clearPendingMove();
    },
  };
}
