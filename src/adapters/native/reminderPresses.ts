import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import type { Reminders } from 'src/types/reminders';

/**
 * Call this while the entry point loads: Android runs the background handler
 * in a headless task, in which no component is mounted.
 */
export function createReminderPresses(): Pick<Reminders, 'subscribeToPress'> {
  const listeners = new Set<(id: string) => void>();
  const pressedPayloads = new Set<string>();
  let undeliveredId: string | null = null;

  function deliverPress(id: string): void {
    undeliveredId = listeners.size === 0 ? id : null;
    listeners.forEach(listener => listener(id));
  }

  // A cold start reports its press as an event and as the initial notification.
  // The payload holds the id and the time, so it identifies one notification.
  function handlePress({ id, data }: Notification): void {
    const payload = JSON.stringify(data);
    if (id !== undefined && !pressedPayloads.has(payload)) {
      pressedPayloads.add(payload);
      deliverPress(id);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribeToPress: listener => {
      listeners.add(listener);
      if (undeliveredId !== null) {
        deliverPress(undeliveredId);
      }
      handleInitialNotification().catch(console.error);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
