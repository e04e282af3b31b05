import { randomUUID } from 'node:crypto';
import { DEFAULT_ISSUE_FIELDS } from 'src/services/drafts/draftContent';
import type { ServiceContext } from 'src/services/serviceContext';
import type {
  Assignee,
  AssigneeFields,
  Issue,
  IssueFields,
  Photo,
  PhotoContent,
  Project,
  ProjectFields,
} from 'src/types/records';
import { writeSampleImage, type SampleScene } from './sampleImages';

// These builders create records through the store actions, with defaults for
// the fields that the caller leaves out.

export const CENTER_CIRCLE: PhotoContent['markup'] = [
  {
    tool: 'circle',
    color: 'red',
    points: [
      { x: 0.27, y: 0.2 },
      { x: 0.73, y: 0.78 },
    ],
  },
];

/** Also creates the group "Block A" when `groupId` is omitted. */
export function addProject(
  { actions }: ServiceContext,
  { groupId, ...fields }: Partial<ProjectFields> & { groupId?: string } = {},
): Project {
  return actions.createProject(groupId ?? actions.createGroup('Block A').id, {
    name: 'Level 2',
    siteAddress: null,
    reference: null,
    ...fields,
  });
}

export function addAssignee(
  { actions }: ServiceContext,
  groupId: string,
  fields: Partial<AssigneeFields> = {},
): Assignee {
  return actions.createAssignee(groupId, {
    name: 'Acme Roofing',
    company: null,
    trade: null,
    phone: null,
    email: null,
    ...fields,
  });
}

export function addIssue(
  { actions }: ServiceContext,
  projectId: string,
  fields: Partial<IssueFields> = {},
): Issue {
  return actions.createIssue(projectId, {
    ...DEFAULT_ISSUE_FIELDS,
    title: 'Crack in plaster',
    ...fields,
  });
}

export async function addPhoto(
  { actions, adapters, photos, stores }: ServiceContext,
  issueId: string,
  {
    scene = 'crack',
    ...content
  }: Partial<PhotoContent> & { scene?: SampleScene } = {},
): Promise<Photo> {
  const path = `${adapters.files.cacheDirectory}/${randomUUID()}.jpg`;
  await writeSampleImage(scene, path);
  const photo = await photos.importPhoto(stores.workspaces.getActive(), path);
  await adapters.files.removePath(path);
  return actions.addPhoto(issueId, { ...photo, ...content });
}
