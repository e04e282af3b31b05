import dayjs from 'dayjs';
import type { LocalDate, LocalTime, Timestamp } from 'src/types/common';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `time` in the device's time zone. */
export function toLocalDate(time: Timestamp | Date): LocalDate {
  return dayjs(time).format(LOCAL_DATE_FORMAT);
}

export function toLocalTime(time: Timestamp | Date): LocalTime {
  return dayjs(time).format('HH:mm');
}

/** Returns the instant of `date` and `time` in the device's time zone. */
export function toTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return dayjs(`${date} ${time}`).valueOf();
}

export function isLocalDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    dayjs(text).format(LOCAL_DATE_FORMAT) === text
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** "5 Jan 2027" */
export function formatDate(date: LocalDate | Timestamp): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "5 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? dayjs(date).format('D MMM') : formatDate(date);
}

/** "Fri 15 Jan" */
export function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
  return `${dayjs(date).format('ddd')} ${formatShortDate(date, today)}`;
}

/** "today at 09:32", "yesterday at 17:05" or "5 Jan at 11:00" */
export function formatDayAndTime(time: Timestamp, today: LocalDate): string {
  const date = toLocalDate(time);
  const dayNames = { [today]: 'today', [addDays(today, -1)]: 'yesterday' };
  const day = dayNames[date] ?? formatShortDate(date, today);
  return `${day} at ${toLocalTime(time)}`;
}
