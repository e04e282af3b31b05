import dayjs from 'dayjs';
import { uniqBy } from 'es-toolkit';
import type { LocalDate } from 'src/types/common';
import { addDays } from './dates';

const FRIDAY = 5;

export interface DueDatePreset {
  label: string;
  date: LocalDate;
}

/** In date order, with no date twice. */
export function getDueDatePresets(today: LocalDate): DueDatePreset[] {
  const daysUntilFriday = (FRIDAY - dayjs(today).day() + 7) % 7;
  const presets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'Friday', date: addDays(today, daysUntilFriday) },
    { label: 'In 1 week', date: addDays(today, 7) },
    { label: 'In 2 weeks', date: addDays(today, 14) },
    { label: 'In 4 weeks', date: addDays(today, 28) },
  ];
  return uniqBy(presets, preset => preset.date);
}
