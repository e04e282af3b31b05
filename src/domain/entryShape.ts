import type { Mark, MarkupTool } from 'src/types/markup';
import type {
  CollectionName,
  EntryOf,
  IssueFields,
  PhotoContent,
  RecordsByCollection,
  SyncState,
} from 'src/types/records';
import { PRIORITY_LABELS, STATUS_LABELS } from './labels';
import { MARK_COLORS } from './markup/markStyle';

// These checks run on every record at launch, where a yup schema is too slow.

export const MARKUP_TOOLS: MarkupTool[] = [
  'pen',
  'arrow',
  'circle',
  'rectangle',
];
export const MARKUP_COLORS = Object.keys(MARK_COLORS);
const STATUSES = Object.keys(STATUS_LABELS);
const PRIORITIES = Object.keys(PRIORITY_LABELS);
const SYNC_STATES: SyncState[] = ['dirty', 'synced', 'failed'];

export function isOptionalText(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isMark(mark: Mark | null): boolean {
  return (
    Array.isArray(mark?.points) &&
    mark.points.length > 0 &&
    mark.points.every(Boolean) &&
    MARKUP_TOOLS.includes(mark.tool) &&
    MARKUP_COLORS.includes(mark.color)
  );
}

export function isMarkup(markup: Mark[] | null): boolean {
  return Array.isArray(markup) && markup.every(isMark);
}

export function isPhotoContent(photo: PhotoContent | null): boolean {
  return (
    typeof photo?.id === 'string' &&
    photo.width > 0 &&
    photo.height > 0 &&
    isMarkup(photo.markup)
  );
}

export function isIssueFields(fields: IssueFields | null): boolean {
  return (
    typeof fields?.title === 'string' &&
    STATUSES.includes(fields.status) &&
    PRIORITIES.includes(fields.priority) &&
    isOptionalText(fields.description) &&
    isOptionalText(fields.location) &&
    isOptionalText(fields.dueDate) &&
    isOptionalText(fields.assigneeId)
  );
}

const RECORD_CHECKS: {
  [C in CollectionName]: (record: RecordsByCollection[C]) => boolean;
} = {
  groups: group =>
    typeof group.name === 'string' && typeof group.ownerId === 'string',
  projects: project =>
    typeof project.name === 'string' &&
    typeof project.groupId === 'string' &&
    [project.siteAddress, project.reference].every(isOptionalText),
  assignees: ({ name, groupId, company, trade, phone, email }) =>
    typeof name === 'string' &&
    typeof groupId === 'string' &&
    [company, trade, phone, email].every(isOptionalText),
  issues: issue =>
    typeof issue.groupId === 'string' &&
    typeof issue.projectId === 'string' &&
    typeof issue.number === 'number' &&
    isIssueFields(issue),
  photos: photo =>
    typeof photo.groupId === 'string' &&
    typeof photo.issueId === 'string' &&
    isOptionalText(photo.remoteKey) &&
    isPhotoContent(photo),
};

/** Checks that parsed JSON has the fields on which the app's code relies. */
export function isEntry<C extends CollectionName>(
  collection: C,
  value: unknown,
): value is EntryOf<C> {
  const entry = value as EntryOf<C> | null | undefined;
  return (
    typeof entry?.record?.id === 'string' &&
    typeof entry.record.deleted === 'boolean' &&
    typeof entry.record.updatedAt === 'number' &&
    typeof entry.editedAt === 'object' &&
    entry.editedAt !== null &&
    SYNC_STATES.includes(entry.syncState) &&
    RECORD_CHECKS[collection](entry.record)
  );
}
