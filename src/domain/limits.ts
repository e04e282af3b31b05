import type { LimitKind } from 'src/types/limits';
import { DAY_MS } from './durations';

/** Owned groups, projects across owned groups, and issues per project. */
export const FREE_LIMITS: Record<LimitKind, number> = {
  groups: 1,
  projects: 3,
  issues: 30,
};

export const MAX_PHOTOS_PER_ISSUE = 10;

/** Bounds the JSON of one photo's marks, so that it fits a change document. */
export const MAX_MARKUP_JSON_LENGTH = 150_000;

export const MAX_TEXT_LENGTHS = {
  name: 80,
  title: 120,
  shortText: 200,
  summary: 2000,
  description: 5000,
} as const;

export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;
