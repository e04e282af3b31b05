import type { LocalDate, Timestamp } from './common';
import type { Mark } from './markup';

export type Priority = 'low' | 'medium' | 'high';
export type IssueStatus = 'open' | 'in_progress' | 'complete';
export type Role = 'owner' | 'editor' | 'viewer';

export interface BaseRecord {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** A tombstone also hides the record's descendants. */
  deleted: boolean;
}

export interface Group extends BaseRecord {
  /** The owner's user id, or `local` in the workspace without an account. */
  ownerId: string;
  name: string;
}

export interface ProjectFields {
  name: string;
  siteAddress: string | null;
  reference: string | null;
}

export interface Project extends BaseRecord, ProjectFields {
  groupId: string;
}

export interface IssueFields {
  title: string;
  description: string | null;
  location: string | null;
  priority: Priority;
  status: IssueStatus;
  dueDate: LocalDate | null;
  assigneeId: string | null;
}

export interface Issue extends BaseRecord, IssueFields {
  groupId: string;
  projectId: string;
  number: number;
  completedAt: Timestamp | null;
  createdBy: string;
}

/** A photo whose original is on disk, in a draft or on a saved issue. */
export interface PhotoContent {
  id: string;
  createdAt: Timestamp;
  width: number;
  height: number;
  markup: Mark[];
  /** True for a photo of the repair. */
  isAfter: boolean;
}

export interface Photo extends BaseRecord, PhotoContent {
  groupId: string;
  issueId: string;
  order: number;
  /** The original's key in the MediaStore; null until it is uploaded. */
  remoteKey: string | null;
}

export interface AssigneeFields {
  name: string;
  company: string | null;
  trade: string | null;
  phone: string | null;
  email: string | null;
}

export interface Assignee extends BaseRecord, AssigneeFields {
  groupId: string;
}

export interface RecordsByCollection {
  groups: Group;
  projects: Project;
  assignees: Assignee;
  issues: Issue;
  photos: Photo;
}

export type CollectionName = keyof RecordsByCollection;

/**
 * The time of the last edit of each field group. The integer part is a
 * Timestamp, and the fraction is a random tie-breaker.
 */
export type EditTimestamps = Record<string, number>;

/** `dirty`: has unsent edits. `failed`: the server refused them. */
export type SyncState = 'dirty' | 'synced' | 'failed';

/** The unit of storage: one entry is written in one atomic operation. */
export interface RecordEntry<T extends BaseRecord> {
  record: T;
  editedAt: EditTimestamps;
  syncState: SyncState;
  /** True once the server has stored any version of the record. */
  hasSynced: boolean;
}

export type EntryOf<C extends CollectionName> = RecordEntry<
  RecordsByCollection[C]
>;
