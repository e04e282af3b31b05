import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from 'src/types/device';
import type { NotificationPermission, Reminders } from 'src/types/reminders';
import { REMINDER_CHANNEL_ID } from './reminderTriggers';

const HAS_REQUESTED_KEY = 'hasRequestedNotifications';

type ReminderPermission = Pick<
  Reminders,
  'getPermission' | 'requestPermission'
>;

export function createReminderPermission(
  storage: Pick<KeyValueStorage, 'getString' | 'set'>,
): ReminderPermission {
  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the first request.
      const hasRequested = storage.getString(HAS_REQUESTED_KEY) !== undefined;
      return Platform.OS === 'ios' || hasRequested ? 'denied' : 'undetermined';
    }
    const isBlocked = await notifee.isChannelBlocked(REMINDER_CHANNEL_ID);
    return isBlocked ? 'denied' : 'granted';
  }

  async function requestPermission(): Promise<NotificationPermission> {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    storage.set(HAS_REQUESTED_KEY, 'true');
    return getPermission();
  }

  return { getPermission, requestPermission };
}
