import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { LocalDate, LocalTime, Timestamp } from 'src/types/common';
import type { Issue } from 'src/types/records';
import type { Reminder } from 'src/types/reminders';
import { toLocalDate, toTimestamp } from './dates';
import { formatCount } from './text';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_PENDING_REMINDERS = 50;

const SUMMARY_ID_PREFIX = 'due:';
const SUMMARY_TITLE_COUNT = 2;

interface DueDay {
  date: LocalDate;
  fireAt: Timestamp;
  issues: Issue[];
}

interface ScheduleOptions {
  reminderTime: LocalTime;
  now: Timestamp;
  /** Returns the body of the issue's own reminder. */
  describeIssue(issue: Issue): string;
}

/** Returns the date of a summary reminder, or null for that of one issue. */
export function getSummaryDate(reminderId: string): LocalDate | null {
  return reminderId.startsWith(SUMMARY_ID_PREFIX)
    ? reminderId.slice(SUMMARY_ID_PREFIX.length)
    : null;
}

export function needsReminder(issue: Issue): boolean {
  return issue.dueDate !== null && issue.status !== 'complete';
}

/**
 * Android can deliver a reminder late. While one of today's is still pending,
 * the schedule starts just before it, so that it is not cancelled as past.
 */
export function getScheduleStart(
  pending: readonly Reminder[],
  now: Timestamp,
): Timestamp {
  const pendingToday = pending.filter(
    ({ fireAt }) => toLocalDate(fireAt) === toLocalDate(now),
  );
  return Math.min(now, ...pendingToday.map(({ fireAt }) => fireAt - 1));
}

function listUpcomingDays(
  issues: readonly Issue[],
  { reminderTime, now }: ScheduleOptions,
): DueDay[] {
  const issuesByDate = groupBy(
    issues.filter(needsReminder),
    issue => issue.dueDate!,
  );
  return Object.keys(issuesByDate)
    .sort()
    .map(date => ({
      date,
      fireAt: toTimestamp(date, reminderTime),
      issues: issuesByDate[date],
    }))
    .filter(day => day.fireAt > now);
}

/** Selects the busiest days until the remaining reminders fit the limit. */
function selectSummaryDays(days: DueDay[]): Set<DueDay> {
  const summaryDays = new Set<DueDay>();
  let reminderCount = sumBy(days, day => day.issues.length);
  const busiestFirst = orderBy(
    days,
    [day => day.issues.length, 'date'],
    ['desc', 'desc'],
  );
  for (const day of busiestFirst) {
    if (reminderCount > MAX_PENDING_REMINDERS) {
      summaryDays.add(day);
      reminderCount -= day.issues.length - 1;
    }
  }
  return summaryDays;
}

function createSummary({ date, fireAt, issues }: DueDay): Reminder {
  const titles = issues.slice(0, SUMMARY_TITLE_COUNT).map(issue => issue.title);
  const remainingCount = issues.length - titles.length;
  return {
    id: `${SUMMARY_ID_PREFIX}${date}`,
    fireAt,
    title: `${formatCount(issues.length, 'issue')} due today`,
    body:
      titles.join(', ') +
      (remainingCount > 0 ? ` and ${remainingCount} more` : ''),
  };
}

/**
 * Returns the reminders that should be pending: one per due issue, or one per
 * day where the limit requires it. The nearest days take precedence; a later
 * one is scheduled when an earlier one has passed.
 */
export function buildReminderSchedule(
  issues: readonly Issue[],
  options: ScheduleOptions,
): Reminder[] {
  const days = listUpcomingDays(issues, options).slice(
    0,
    MAX_PENDING_REMINDERS,
  );
  const summaryDays = selectSummaryDays(days);
  return days.flatMap(day =>
    summaryDays.has(day)
      ? createSummary(day)
      : day.issues.map(issue => ({
          id: issue.id,
          fireAt: day.fireAt,
          title: `Due today: #${issue.number} ${issue.title}`,
          body: options.describeIssue(issue),
        })),
  );
}
