import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getRole } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';
import type { Role } from 'src/types/records';
import { useServices } from './useServices';

export function useWorkspace(): Workspace {
  return useStore(useServices().stores.workspaces, state => state.active);
}

/**
 * Runs `query` after every record change, and re-renders only when its result
 * differs by shallow comparison. The result must not nest new objects.
 */
export function useRecords<T>(query: (workspace: Workspace) => T): T {
  const workspace = useWorkspace();
  return useStore(
    workspace.records,
    useShallow(() => query(workspace)),
  );
}

export function useRole(groupId: string): Role {
  useStore(useWorkspace().memberships);
  return useRecords(workspace => getRole(workspace, groupId));
}

export function useCanEditGroup(groupId: string): boolean {
  return useRole(groupId) !== 'viewer';
}

/** True for a shared group whose owner is not premium. */
export function useIsGroupPaused(groupId: string): boolean {
  return useStore(useWorkspace().metadata, metadata =>
    metadata.pausedGroupIds.includes(groupId),
  );
}
