import { countIssues } from 'src/domain/filters';
import type { LocalDate } from 'src/types/common';
import type { IssueCounts } from 'src/types/filters';
import type { Issue } from 'src/types/records';
import { listIssues } from './queries';
import type { Workspace } from './workspace';

// Keyed by a project's issue list, so an edit recounts only its own project.
const cachedCounts = new WeakMap<
  readonly Issue[],
  { today: LocalDate; counts: IssueCounts }
>();

export function getProjectCounts(
  workspace: Workspace,
  projectId: string,
  today: LocalDate,
): IssueCounts {
  const issues = listIssues(workspace, projectId);
  const cached = cachedCounts.get(issues);
  if (cached?.today === today) {
    return cached.counts;
  }
  const counts = countIssues(issues, today);
  cachedCounts.set(issues, { today, counts });
  return counts;
}
