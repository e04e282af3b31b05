import { randomUUID } from 'node:crypto';
import { randomInt, sample } from 'es-toolkit';
import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { MAX_PHOTOS_PER_ISSUE } from 'src/domain/limits';
import {
  getRole,
  listAssignees,
  listGroups,
  listIssues,
  listPhotos,
  listProjects,
} from 'src/store/queries';
import type { Mark } from 'src/types/markup';
import type { Group, Issue, IssueFields, Project } from 'src/types/records';
import { drawBoolean } from './random';
import type { SyncDevice } from './syncDevice';

const drawText = () => `Text ${randomInt(1e9)}`;

function drawMarkup(): Mark[] {
  return [
    { tool: 'pen', color: 'red', points: [{ x: Math.random(), y: 0.5 }] },
  ];
}

function editPhotos({ actions, workspace }: SyncDevice, issue: Issue) {
  const photos = listPhotos(workspace, issue.id);
  if (
    photos.length === 0 ||
    (photos.length < MAX_PHOTOS_PER_ISSUE && drawBoolean(0.3))
  ) {
    actions.addPhoto(issue.id, {
      id: randomUUID(),
      createdAt: Date.now(),
      width: 2048,
      height: 1536,
      markup: drawMarkup(),
      isAfter: false,
    });
  } else if (drawBoolean(0.2)) {
    actions.deletePhoto(sample(photos).id);
  } else {
    actions.updatePhoto(sample(photos).id, { markup: drawMarkup() });
  }
}

function editIssues(device: SyncDevice, project: Project) {
  const { actions, workspace } = device;
  const issue = sample(listIssues(workspace, project.id));
  const assigneeId =
    sample(listAssignees(workspace, project.groupId))?.id ?? null;
  if (!issue || drawBoolean(0.2)) {
    addIssue(device, project.id, { title: drawText(), assigneeId });
  } else if (drawBoolean(0.07)) {
    actions.deleteIssues([issue.id]);
  } else if (drawBoolean(0.25)) {
    editPhotos(device, issue);
  } else {
    const changes = sample<Partial<IssueFields>>([
      { title: drawText() },
      { title: drawText(), location: drawText() },
      { status: sample(['open', 'in_progress', 'complete'] as const) },
      { assigneeId },
    ]);
    actions.updateIssues([issue.id], changes);
  }
}

function editProjects(device: SyncDevice, group: Group) {
  const project = sample(listProjects(device.workspace, group.id));
  if (!project || drawBoolean(0.02)) {
    addProject(device, { groupId: group.id, name: drawText() });
  } else if (drawBoolean(0.01)) {
    device.actions.deleteProject(project.id);
  } else if (drawBoolean(0.08)) {
    device.actions.updateProject(project.id, { name: drawText() });
  } else {
    editIssues(device, project);
  }
}

function editAssignees(device: SyncDevice, group: Group) {
  const assignee = sample(listAssignees(device.workspace, group.id));
  if (!assignee || drawBoolean(0.3)) {
    addAssignee(device, group.id, { name: drawText() });
  } else if (drawBoolean(0.5)) {
    device.actions.deleteAssignee(assignee.id);
  } else {
    device.actions.updateAssignee(assignee.id, { trade: drawText() });
  }
}

/** Creates, edits or deletes one record through the app's actions. */
export function makeRandomEdit(device: SyncDevice) {
  const { actions, workspace } = device;
  const group = sample(listGroups(workspace));
  if (!group || drawBoolean(0.01)) {
    actions.createGroup(drawText());
  } else if (getRole(workspace, group.id) === 'owner' && drawBoolean(0.06)) {
    if (drawBoolean(0.05)) {
      actions.deleteGroup(group.id);
    } else {
      actions.renameGroup(group.id, drawText());
    }
  } else if (drawBoolean(0.12)) {
    editAssignees(device, group);
  } else {
    editProjects(device, group);
  }
}
