import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'html-escaper';
import { Platform } from 'react-native';
import type { Reminder, Reminders } from 'src/types/reminders';

export const REMINDER_CHANNEL_ID = 'due-issues';

const ANDROID_ACCENT_COLOR = '#0B7A45';

type ReminderTriggers = Pick<
  Reminders,
  | 'schedule'
  | 'cancel'
  | 'listPending'
  | 'canScheduleExactly'
  | 'openExactAlarmSettings'
>;

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return true;
  }
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

// Android silently drops an exact alarm that the app may not set.
async function getAlarmType(): Promise<AlarmType> {
  return (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

// On Android, Notifee parses the title and the body as HTML.
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function createTrigger(reminder: Reminder): Promise<void> {
  await notifee.createChannel({
    id: REMINDER_CHANNEL_ID,
    name: 'Due issues',
    description: 'Reminders on the day that an issue is due.',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: formatText(reminder.title),
      body: formatText(reminder.body),
      data: { reminder: JSON.stringify(reminder) },
      android: {
        channelId: REMINDER_CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: ANDROID_ACCENT_COLOR,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.fireAt,
      alarmManager: { type: await getAlarmType() },
    },
  );
}

async function listPending(): Promise<Reminder[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({ notification }) =>
    JSON.parse(String(notification.data?.reminder)),
  );
}

export const reminderTriggers: ReminderTriggers = {
  schedule: (id, date, title, body) =>
    createTrigger({ id, fireAt: date.getTime(), title, body }),
  cancel: id => notifee.cancelTriggerNotification(id),
  listPending,
  canScheduleExactly,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
