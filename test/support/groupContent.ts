import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import {
  getDerivedPath,
  getOriginalPath,
} from 'src/services/photos/photoPaths';
import { getSentReportDirectory } from 'src/services/report/reportPaths';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Workspace } from 'src/store/workspace';
import type { Report } from 'src/types/report';
import { createPhoto } from './factories';
import { writeTestFile } from './testFiles';

function createReport(groupId: string, projectId: string): Report {
  return {
    id: randomUUID(),
    groupId,
    projectId,
    createdAt: 0,
    filter: { kind: 'all' },
    searchText: '',
    title: 'Snagging report',
    projectName: 'Level 2',
    scopeLabel: 'All issues',
    includeCompleted: true,
    photoSize: 'small',
    isSigned: false,
    issueCount: 1,
    missingPhotoCount: 0,
    parts: [{ fileName: 'a.pdf', number: 1, pageCount: 2, byteCount: 6 }],
  };
}

/** Adds a group with one of every kind of record and file. Files hold text. */
export function addGroupContent(context: ServiceContext) {
  const workspace = context.stores.workspaces.getActive();
  const { id: projectId, groupId } = addProject(context);
  const assignee = addAssignee(context, groupId);
  const issue = addIssue(context, projectId, { assigneeId: assignee.id });
  const photo = context.actions.addPhoto(issue.id, createPhoto());
  const draftPhoto = createPhoto();
  const report = createReport(groupId, projectId);

  workspace.drafts.setItem({
    id: issue.id,
    groupId,
    projectId,
    updatedAt: 0,
    fallbackFields: issue,
    changedFields: { title: 'Unsaved title' },
    photos: [draftPhoto],
    removedPhotoIds: [],
    afterFlags: { [photo.id]: true },
    photoOrder: [],
    pickerOpenedAt: null,
    replacementId: null,
  });
  workspace.reports.setItem(report);
  workspace.metadata.update({ lastProjectId: projectId });
  writeTestFile(getOriginalPath(workspace, photo.id), 'original');
  writeTestFile(getDerivedPath(workspace, photo, 'thumbnail'), 'thumbnail');
  writeTestFile(getOriginalPath(workspace, draftPhoto.id), 'draft original');
  writeTestFile(
    `${getSentReportDirectory(workspace, report.id)}/a.pdf`,
    'report',
  );
  return { groupId, projectId, issue, photo };
}

/** What a move preserves, in a form that is equal across workspaces. */
export function readWorkspaceContent(workspace: Workspace) {
  const { directory, drafts, records, reports } = workspace;
  const relativePaths = fs.existsSync(directory)
    ? fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })
    : [];
  return {
    recordIds: COLLECTION_NAMES.flatMap(collection =>
      records.tables[collection].listEntries().map(({ record }) => record.id),
    ).sort(),
    drafts: drafts.getState(),
    reports: reports.getState(),
    files: Object.fromEntries(
      relativePaths
        .filter(name => fs.statSync(`${directory}/${name}`).isFile())
        .map(name => [name, fs.readFileSync(`${directory}/${name}`, 'utf8')]),
    ),
  };
}
