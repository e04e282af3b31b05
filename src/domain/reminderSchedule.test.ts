import { range } from 'es-toolkit';
import type { Issue } from 'src/types/records';
import { createIssue } from 'test/support/factories';
import { addDays, toTimestamp } from './dates';
import { buildReminderSchedule } from './reminderSchedule';

const TODAY = '2027-01-08';

function buildSchedule(issues: Issue[]) {
  return buildReminderSchedule(issues, {
    reminderTime: '09:00',
    now: toTimestamp(TODAY, '10:00'),
    describeIssue: () => 'Level 2',
  });
}

function createDueIssues(issueCount: number, dueDate: string) {
  return range(issueCount).map(() => createIssue({ dueDate }));
}

it('names the issue at the reminder time of its due date', () => {
  const issue = createIssue({
    number: 3,
    title: 'Basin trap leaks',
    dueDate: '2027-01-15',
  });

  expect(buildSchedule([issue])).toEqual([
    {
      id: issue.id,
      fireAt: new Date(2027, 0, 15, 9).getTime(),
      title: 'Due today: #3 Basin trap leaks',
      body: 'Level 2',
    },
  ]);
});

it.each([
  ['has no due date', { dueDate: null }],
  ['is complete', { dueDate: '2027-01-15', status: 'complete' }],
  ['is due today after the reminder time', { dueDate: TODAY }],
] as const)('skips an issue that %s', (_, fields) => {
  expect(buildSchedule([createIssue(fields)])).toEqual([]);
});

it('keeps one reminder per issue at the limit', () => {
  expect(buildSchedule(createDueIssues(50, '2027-01-15'))).toHaveLength(50);
});

it('summarises 150 issues that are due on one day', () => {
  expect(buildSchedule(createDueIssues(150, '2027-01-15'))).toMatchObject([
    {
      id: 'due:2027-01-15',
      title: '150 issues due today',
      body: 'Crack in plaster, Crack in plaster and 148 more',
    },
  ]);
});

it('summarises only the busiest day when that is enough', () => {
  const quietDayIssues = createDueIssues(20, '2027-01-11');

  const schedule = buildSchedule([
    ...quietDayIssues,
    ...createDueIssues(40, '2027-01-15'),
  ]);

  expect(schedule.map(({ id }) => id)).toEqual([
    ...quietDayIssues.map(({ id }) => id),
    'due:2027-01-15',
  ]);
});

it('keeps the nearest days when there are more days than the limit', () => {
  const issues = range(1, 61).map(dayCount =>
    createIssue({ dueDate: addDays(TODAY, dayCount) }),
  );

  const schedule = buildSchedule([...issues].reverse());

  expect(schedule.map(({ id }) => id)).toEqual(
    issues.slice(0, 50).map(({ id }) => id),
  );
});
