import type { Timestamp, Unsubscribe } from './common';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Reminder {
  /** An issue id, or `due:YYYY-MM-DD` for the summary of one day. */
  id: string;
  fireAt: Timestamp;
  title: string;
  body: string;
}

export interface Reminders {
  /** Replaces a pending reminder with the same id. `date` must be future. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<Reminder[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False when Android may deliver a reminder late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: (id: string) => void): Unsubscribe;
}
