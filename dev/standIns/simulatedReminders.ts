import type { Clock } from 'src/types/device';
import type { Reminder, Reminders } from 'src/types/reminders';
import { subscribeToControl, type Controls } from './controls';

/** Android's limit, the lower of the two platforms. */
const MAX_PENDING_COUNT = 50;

export interface SimulatedReminders extends Reminders {
  /** Moves the reminders whose time has come to `deliveredReminders`. */
  deliverDueReminders(): void;
}

export function createSimulatedReminders(
  controls: Controls,
  clock: Clock,
): SimulatedReminders {
  const { getState, setState } = controls;
  const pendingReminders = new Map<string, Reminder>();

  return {
    async schedule(id, date, title, body) {
      const fireAt = date.getTime();
      if (fireAt <= clock.now()) {
        throw new Error(`fireAt=${fireAt} is not in the future`);
      }
      if (
        !pendingReminders.has(id) &&
        pendingReminders.size >= MAX_PENDING_COUNT
      ) {
        throw new Error(
          `id=${id} exceeds MAX_PENDING_COUNT=${MAX_PENDING_COUNT}`,
        );
      }
      pendingReminders.set(id, { id, fireAt, title, body });
    },
    async cancel(id) {
      pendingReminders.delete(id);
    },
    listPending: async () => [...pendingReminders.values()],
    getPermission: async () => getState().notificationPermission,
    async requestPermission() {
      if (getState().notificationPermission === 'undetermined') {
        setState({ notificationPermission: 'granted' });
      }
      return getState().notificationPermission;
    },
    canScheduleExactly: async () => getState().canScheduleExactly,
    openExactAlarmSettings: async () =>
      setState({ openedUrls: [...getState().openedUrls, 'alarm-settings:'] }),
    subscribeToPress(listener) {
      const reportPress = (press: { id: string } | null): void => {
        if (press) {
          listener(press.id);
        }
      };
      reportPress(getState().pressedReminder);
      return subscribeToControl(controls, 'pressedReminder', reportPress);
    },
    deliverDueReminders() {
      for (const reminder of pendingReminders.values()) {
        if (reminder.fireAt <= clock.now()) {
          pendingReminders.delete(reminder.id);
          setState({
            deliveredReminders: [...getState().deliveredReminders, reminder],
          });
        }
      }
    },
  };
}
