import { AppError } from 'src/domain/errors';
import { FREE_LIMITS } from 'src/domain/limits';
import type { LimitKind } from 'src/types/limits';
import { isPremium, type Stores } from './createStores';
import { getRole, listIssues, listOwnedGroups, listProjects } from './queries';
import type { Workspace } from './workspace';

export type LimitScope =
  | { kind: 'groups' }
  | { kind: 'projects'; groupId: string }
  | { kind: 'issues'; groupId: string; projectId: string };

export const LIMIT_MESSAGES: Record<LimitKind, string> = {
  groups: 'The free plan holds one group',
  projects: `The free plan holds ${FREE_LIMITS.projects} projects`,
  issues: `The free plan holds ${FREE_LIMITS.issues} issues in a project`,
};

function countUsage(workspace: Workspace, scope: LimitScope): number {
  if (scope.kind === 'groups') {
    return listOwnedGroups(workspace).length;
  }
  if (getRole(workspace, scope.groupId) !== 'owner') {
    return 0;
  }
  if (scope.kind === 'issues') {
    return listIssues(workspace, scope.projectId).length;
  }
  return listOwnedGroups(workspace).flatMap(group =>
    listProjects(workspace, group.id),
  ).length;
}

/** True when creating one more record in `scope` requires premium. */
export function isLimitReached(stores: Stores, scope: LimitScope): boolean {
  return (
    !isPremium(stores) &&
    countUsage(stores.workspaces.getActive(), scope) >= FREE_LIMITS[scope.kind]
  );
}

export function assertWithinLimit(stores: Stores, scope: LimitScope): void {
  if (isLimitReached(stores, scope)) {
    throw new AppError(
      'limit_reached',
      `FREE_LIMITS.${scope.kind}=${FREE_LIMITS[scope.kind]} is reached`,
      `${LIMIT_MESSAGES[scope.kind]}.`,
    );
  }
}
