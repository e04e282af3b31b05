import { STATUS_LABELS } from 'src/domain/labels';
import type { Tone } from 'src/theme/colors';
import type { IssueCounts } from 'src/types/filters';
import type { IssueStatus } from 'src/types/records';

export interface StatusStyle {
  label: string;
  tone: Tone;
  countName: keyof IssueCounts;
  /** Each status has its own shape, so that it is distinct in greyscale. */
  iconHtml: string;
}

const DISC_PATH = 'M6 0a6 6 0 1 0 0 12A6 6 0 0 0 6 0z';

function renderIcon(pathData: string): string {
  return `<svg class="icon" viewBox="0 0 12 12"><path d="${pathData}"/></svg>`;
}

/** In display order. */
export const STATUS_STYLES: Record<IssueStatus | 'overdue', StatusStyle> = {
  open: {
    label: STATUS_LABELS.open,
    tone: 'info',
    countName: 'open',
    iconHtml: renderIcon(`${DISC_PATH}M6 4a2 2 0 1 0 0 4a2 2 0 0 0 0-4z`),
  },
  in_progress: {
    label: STATUS_LABELS.in_progress,
    tone: 'warning',
    countName: 'inProgress',
    iconHtml: renderIcon(`${DISC_PATH}M6 1.5v9a4.5 4.5 0 0 0 0-9z`),
  },
  complete: {
    label: STATUS_LABELS.complete,
    tone: 'primary',
    countName: 'complete',
    iconHtml: renderIcon('M0 6.6l1.3-1.3 2.9 2.9 6.5-6.5L12 3l-7.8 7.8z'),
  },
  overdue: {
    label: 'Overdue',
    tone: 'error',
    countName: 'overdue',
    iconHtml: renderIcon(`${DISC_PATH}M5.3 2.4v4l3 2 .8-1.2-2.4-1.6V2.4z`),
  },
};
