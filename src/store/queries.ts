import type {
  Assignee,
  Group,
  Issue,
  Photo,
  Project,
  Role,
} from 'src/types/records';
import { ROOT_ID } from './recordStore';
import type { Workspace } from './workspace';

// A record is visible when neither it nor an ancestor is deleted or absent.

export function getGroup(
  { records }: Workspace,
  groupId: string,
): Group | undefined {
  return records.tables.groups.getRecord(groupId);
}

export function getProject(
  workspace: Workspace,
  projectId: string,
): Project | undefined {
  const project = workspace.records.tables.projects.getRecord(projectId);
  return project && getGroup(workspace, project.groupId) && project;
}

export function getAssignee(
  workspace: Workspace,
  assigneeId: string | null,
): Assignee | undefined {
  if (assigneeId === null) {
    return undefined;
  }
  const assignee = workspace.records.tables.assignees.getRecord(assigneeId);
  return assignee && getGroup(workspace, assignee.groupId) && assignee;
}

export function getIssue(
  workspace: Workspace,
  issueId: string,
): Issue | undefined {
  const issue = workspace.records.tables.issues.getRecord(issueId);
  return issue && getProject(workspace, issue.projectId) && issue;
}

export function getPhoto(
  workspace: Workspace,
  photoId: string,
): Photo | undefined {
  const photo = workspace.records.tables.photos.getRecord(photoId);
  return photo && getIssue(workspace, photo.issueId) && photo;
}

/** In name order. */
export function listGroups({ records }: Workspace): readonly Group[] {
  return records.tables.groups.listChildren(ROOT_ID);
}

/** In name order. */
export function listProjects(
  { records }: Workspace,
  groupId: string,
): readonly Project[] {
  return records.tables.projects.listChildren(groupId);
}

/** In name order. */
export function listAssignees(
  { records }: Workspace,
  groupId: string,
): readonly Assignee[] {
  return records.tables.assignees.listChildren(groupId);
}

/** In number order. */
export function listIssues(
  { records }: Workspace,
  projectId: string,
): readonly Issue[] {
  return records.tables.issues.listChildren(projectId);
}

/** In display order. */
export function listPhotos(
  { records }: Workspace,
  issueId: string,
): readonly Photo[] {
  return records.tables.photos.listChildren(issueId);
}

export function listOwnedGroups(workspace: Workspace): Group[] {
  return listGroups(workspace).filter(group => group.ownerId === workspace.id);
}

export function listGroupIssues(
  workspace: Workspace,
  groupId: string,
): Issue[] {
  return listProjects(workspace, groupId).flatMap(project =>
    listIssues(workspace, project.id),
  );
}

export function listAllIssues(workspace: Workspace): Issue[] {
  return listGroups(workspace).flatMap(group =>
    listGroupIssues(workspace, group.id),
  );
}

/** Returns `viewer` unless ownership or an accepted membership grants more. */
export function getRole(workspace: Workspace, groupId: string): Role {
  if (getGroup(workspace, groupId)?.ownerId === workspace.id) {
    return 'owner';
  }
  const membership =
    workspace.memberships.getState()[`${groupId}_${workspace.id}`];
  return membership?.status === 'accepted' ? membership.role : 'viewer';
}
