import type { IssueSort } from 'src/types/filters';
import type { Issue, Priority } from 'src/types/records';
import { compareText } from './text';

const PRIORITY_RANKS: Record<Priority, string> = {
  high: '1',
  medium: '2',
  low: '3',
};

const SORT_KEYS: Record<IssueSort, (issue: Issue) => string | null> = {
  number: () => null,
  dueDate: issue => issue.dueDate,
  priority: issue => PRIORITY_RANKS[issue.priority],
  location: issue => issue.location?.toLowerCase() ?? null,
};

/**
 * Ties are in number order, and issues without the value come last. Only the
 * distinct values are collated, because Hermes calls the platform to compare.
 */
export function sortIssues(issues: readonly Issue[], sort: IssueSort): Issue[] {
  const getKey = SORT_KEYS[sort];
  const issuesByKey = new Map<string | null, Issue[]>();
  const issuesByNumber = [...issues].sort(
    (first, second) => first.number - second.number,
  );
  for (const issue of issuesByNumber) {
    const key = getKey(issue);
    const bucket = issuesByKey.get(key) ?? [];
    bucket.push(issue);
    issuesByKey.set(key, bucket);
  }
  const keys = [...issuesByKey.keys()].filter(key => key !== null);
  return [...keys.sort(compareText), null].flatMap(
    key => issuesByKey.get(key) ?? [],
  );
}
