import type { CollectionName, RecordsByCollection } from 'src/types/records';

/** Parents precede their children. */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'groups',
  'projects',
  'assignees',
  'issues',
  'photos',
];

type FieldGroups = {
  [C in CollectionName]: Record<string, (keyof RecordsByCollection[C])[]>;
};

/**
 * The editable fields, keyed by field group. The fields of one group change
 * together and share an edit timestamp. Other fields are set at creation,
 * except `updatedAt` and the one-way `deleted` flag.
 */
export const FIELD_GROUPS: FieldGroups = {
  groups: { name: ['name'] },
  projects: {
    name: ['name'],
    siteAddress: ['siteAddress'],
    reference: ['reference'],
  },
  assignees: {
    name: ['name'],
    company: ['company'],
    trade: ['trade'],
    phone: ['phone'],
    email: ['email'],
  },
  issues: {
    title: ['title'],
    description: ['description'],
    location: ['location'],
    priority: ['priority'],
    status: ['status', 'completedAt'],
    dueDate: ['dueDate'],
    assigneeId: ['assigneeId'],
  },
  photos: {
    markup: ['markup'],
    order: ['order'],
    isAfter: ['isAfter'],
    remoteKey: ['remoteKey'],
  },
};
