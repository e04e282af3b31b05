import { createStore } from 'zustand/vanilla';
import type { DeviceAdapters } from 'src/types/device';
import type { JsonStorage } from './jsonStorage';
import type { Session } from './session';
import {
  createStoredValue,
  type ReadonlyStore,
  type StoredValue,
} from './storedValue';
import { LOCAL_WORKSPACE_ID, loadWorkspace, type Workspace } from './workspace';

/** Operations that take many writes. The next launch finishes any that is set. */
export interface WorkspaceOperations {
  /** The workspace into which the local groups are being moved. */
  moveTargetId: string | null;
  /** The account whose workspace is being removed. */
  deletedUserId: string | null;
}

/**
 * The workspaces on this device. The signed-in account's workspace is active
 * when it exists; otherwise the local workspace is.
 */
export interface WorkspaceRegistry
  extends ReadonlyStore<{ active: Workspace }> {
  operations: StoredValue<WorkspaceOperations>;
  getActive(): Workspace;
  listIds(): readonly string[];
  /** Loads a workspace once. Creates it when it does not exist. */
  openWorkspace(id: string): Workspace;
  /** Removes every stored value of an account's workspace, but no file. */
  removeWorkspace(id: string): void;
}

export function createWorkspaceRegistry(
  adapters: DeviceAdapters,
  storage: JsonStorage,
  session: ReadonlyStore<Session>,
): WorkspaceRegistry {
  const index = createStoredValue(storage, 'workspaces', {
    ids: [LOCAL_WORKSPACE_ID],
  });
  const loadedWorkspaces = new Map<string, Workspace>();
  const listIds = (): string[] => index.getState().ids;

  function getWorkspace(id: string): Workspace {
    const workspace = loadedWorkspaces.get(id) ?? loadWorkspace(adapters, id);
    loadedWorkspaces.set(id, workspace);
    return workspace;
  }

  function openWorkspace(id: string): Workspace {
    const workspace = getWorkspace(id);
    if (!listIds().includes(id)) {
      index.update({ ids: [...listIds(), id] });
    }
    return workspace;
  }

  function findActiveWorkspace(): Workspace {
    const userId = session.getState().account?.userId;
    return getWorkspace(
      listIds().find(id => id === userId) ?? LOCAL_WORKSPACE_ID,
    );
  }

  const { setState, ...store } = createStore(() => ({
    active: findActiveWorkspace(),
  }));

  function updateActiveWorkspace(): void {
    const active = findActiveWorkspace();
    if (active !== store.getState().active) {
      setState({ active });
    }
  }
  session.subscribe(updateActiveWorkspace);
  index.subscribe(updateActiveWorkspace);

  return {
    ...store,
    operations: createStoredValue<WorkspaceOperations>(
      storage,
      'workspaceOperations',
      { moveTargetId: null, deletedUserId: null },
    ),
    getActive: () => store.getState().active,
    listIds,
    openWorkspace,
    removeWorkspace(id) {
      const workspaceStorage = getWorkspace(id).storage;
      workspaceStorage.listKeys().forEach(workspaceStorage.removeValue);
      index.update({ ids: listIds().filter(otherId => otherId !== id) });
      loadedWorkspaces.delete(id);
    },
  };
}
