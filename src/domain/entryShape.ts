import type { Mark } from 'src/types/markup';
import type {
  CollectionName,
  EntryOf,
  RecordsByCollection,
} from 'src/types/records';
import { PRIORITY_LABELS, STATUS_LABELS } from './labels';

// These checks run on every record at launch, where a yup schema is too slow.

function isOptionalText(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isMark(mark: Mark | null): boolean {
  return Array.isArray(mark?.points) && mark.points.length > 0;
}

const RECORD_CHECKS: {
  [C in CollectionName]: (record: RecordsByCollection[C]) => boolean;
} = {
  groups: group =>
    typeof group.name === 'string' && typeof group.ownerId === 'string',
  projects: project =>
    typeof project.name === 'string' && typeof project.groupId === 'string',
  assignees: assignee =>
    typeof assignee.name === 'string' && typeof assignee.groupId === 'string',
  issues: issue =>
    typeof issue.title === 'string' &&
    typeof issue.groupId === 'string' &&
    typeof issue.projectId === 'string' &&
    typeof issue.number === 'number' &&
    issue.status in STATUS_LABELS &&
    issue.priority in PRIORITY_LABELS &&
    isOptionalText(issue.description) &&
    isOptionalText(issue.location) &&
    isOptionalText(issue.dueDate),
  photos: photo =>
    typeof photo.groupId === 'string' &&
    typeof photo.issueId === 'string' &&
    photo.width > 0 &&
    photo.height > 0 &&
    Array.isArray(photo.markup) &&
    photo.markup.every(isMark),
};

/** Checks that parsed JSON has the fields on which the app's code relies. */
export function isEntry<C extends CollectionName>(
  collection: C,
  value: unknown,
): value is EntryOf<C> {
  const entry = value as EntryOf<C> | null | undefined;
  return (
    typeof entry?.record?.id === 'string' &&
    typeof entry.editedAt === 'object' &&
    RECORD_CHECKS[collection](entry.record)
  );
}
