import { randomUUID } from 'node:crypto';
import { DEFAULT_ISSUE_FIELDS } from 'src/services/drafts/draftContent';
import type { Issue, Photo } from 'src/types/records';

// Plain records for testing pure functions. dev/sampleData/builders.ts creates
// stored ones.

function createBaseRecord() {
  return { id: randomUUID(), createdAt: 0, updatedAt: 0, deleted: false };
}

export function createIssue(overrides: Partial<Issue> = {}): Issue {
  return {
    ...createBaseRecord(),
    groupId: randomUUID(),
    projectId: randomUUID(),
    number: 1,
    ...DEFAULT_ISSUE_FIELDS,
    title: 'Crack in plaster',
    completedAt: null,
    createdBy: 'local',
    ...overrides,
  };
}

export function createPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...createBaseRecord(),
    groupId: randomUUID(),
    issueId: randomUUID(),
    width: 2048,
    height: 1536,
    markup: [],
    isAfter: false,
    order: 0,
    remoteKey: null,
    ...overrides,
  };
}
