/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addIssue, addProject } from 'dev/sampleData/builders';
import { addDays, formatDate } from 'src/domain/dates';
import { HOUR_MS } from 'src/domain/durations';
import { isOverdue } from 'src/domain/filters';
import { createTestContext } from 'test/support/testDevice';
import { startTimeUpdates } from './timeUpdates';

declare function setTimeZone(timeZone: string): void;

function startDevice(timeZone: string, now: string) {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(now) });
  const context = createTestContext();
  startTimeUpdates(context);
  const getToday = () => context.stores.time.getState().today;
  const issue = addIssue(context, addProject(context).id, {
    dueDate: getToday(),
  });
  return { ...context, getToday, issue };
}

afterEach(() => jest.useRealTimers());

describe('an issue dated at 21:00 in New York', () => {
  const startInNewYork = () =>
    startDevice('America/New_York', '2027-01-08T21:00-05:00');

  it('has the local date, not the UTC date', () => {
    expect(startInNewYork().issue.dueDate).toBe('2027-01-08');
  });

  it.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
    'shows the same date in %s',
    timeZone => {
      const { issue } = startInNewYork();

      setTimeZone(timeZone);

      expect(formatDate(issue.dueDate!)).toBe('8 Jan 2027');
    },
  );

  it.each([
    ['Pacific/Auckland', true],
    ['Pacific/Honolulu', false],
  ])('has in %s isOverdue=%s', (timeZone, expected) => {
    const { issue, getToday } = startInNewYork();

    setTimeZone(timeZone);
    jest.advanceTimersByTime(60_000);

    expect(isOverdue(issue, getToday())).toBe(expected);
  });
});

describe.each([
  ['an ordinary day', '2027-01-08T00:00Z', 24],
  ['the day the clocks go forward', '2027-03-28T00:00Z', 23],
  ['the day the clocks go back', '2027-10-31T00:00+01:00', 25],
])('on %s', (_, startOfDay, hourCount) => {
  it('keeps an issue due until midnight', () => {
    const { issue, getToday } = startDevice('Europe/London', startOfDay);

    jest.advanceTimersByTime(hourCount * HOUR_MS - 1);

    expect(isOverdue(issue, getToday())).toBe(false);
  });

  it('moves to the next date at midnight', () => {
    const { issue, getToday } = startDevice('Europe/London', startOfDay);

    jest.advanceTimersByTime(hourCount * HOUR_MS);

    expect(getToday()).toBe(addDays(issue.dueDate!, 1));
  });
});

it('updates the date on returning to the foreground', () => {
  const { controls, getToday } = startDevice(
    'Europe/London',
    '2027-01-08T12:00Z',
  );
  controls.setState({ isForeground: false });

  controls.setState({ isForeground: true, clockOffsetMs: 48 * HOUR_MS });

  expect(getToday()).toBe('2027-01-10');
});
