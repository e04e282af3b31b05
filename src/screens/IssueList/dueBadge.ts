import type { BadgeProps } from 'src/components/Badge';
import { formatShortDate } from 'src/domain/dates';
import { isOverdue } from 'src/domain/filters';
import type { LocalDate } from 'src/types/common';
import type { Issue } from 'src/types/records';

export function getDueBadge(issue: Issue, today: LocalDate): BadgeProps | null {
  if (issue.dueDate === null) {
    return null;
  }
  const date = formatShortDate(issue.dueDate, today);
  if (isOverdue(issue, today)) {
    return { label: `Overdue · ${date}`, icon: 'clock', tone: 'error' };
  }
  if (issue.dueDate === today && issue.status !== 'complete') {
    return { label: 'Due today', icon: 'calendar-day', tone: 'warning' };
  }
  return { label: date, icon: 'calendar' };
}
