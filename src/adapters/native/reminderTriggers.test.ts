import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { describeEachPlatform, setPlatform } from 'test/native/platform';
import { createReminderTriggers } from './reminderTriggers';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const { DISABLED, ENABLED } = AndroidNotificationSetting;
const createTrigger = jest.mocked(notifee.createTriggerNotification);
const NOW = Date.UTC(2027, 0, 8);
const FIRE_AT = Date.UTC(2027, 0, 9, 9);
const TITLE = 'Gap <5 mm & chipped';

function setAlarmSetting(alarm: AndroidNotificationSetting) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ android: { alarm } });
}

/** Schedules one reminder, and makes the library list it as pending. */
async function scheduleReminder() {
  await createReminderTriggers().schedule(
    'issue-1',
    new Date(FIRE_AT),
    TITLE,
    'Level 2',
  );
  const [notification, trigger] = createTrigger.mock.lastCall;
  jest
    .mocked(notifee.getTriggerNotifications)
    .mockResolvedValue([{ notification, trigger }]);
  createTrigger.mockClear();
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  setAlarmSetting(ENABLED);
});

describeEachPlatform('reminder triggers', () => {
  it('schedules a timestamp trigger', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: FIRE_AT,
    });
  });

  it('lists a reminder exactly as it was scheduled', async () => {
    await scheduleReminder();

    expect(await createReminderTriggers().listPending()).toEqual([
      { id: 'issue-1', fireAt: FIRE_AT, title: TITLE, body: 'Level 2' },
    ]);
  });

  it('cancels by the id of the notification', async () => {
    const { notification } = await scheduleReminder();

    await createReminderTriggers().cancel('issue-1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(
      notification.id,
    );
  });
});

it.each([
  ['ios', TITLE],
  ['android', 'Gap &lt;5 mm &amp; chipped'],
] as const)(
  'passes the title on %s as "%s"',
  async (platform, expectedTitle) => {
    setPlatform(platform);

    const { notification } = await scheduleReminder();

    expect(notification.title).toBe(expectedTitle);
  },
);

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('posts to the channel that it created', async () => {
    const { notification } = await scheduleReminder();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId }),
    );
  });

  it('opens the app on a tap', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });

  it.each([
    ['an exact', ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact', DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('sets %s alarm for the alarm setting %d', async (_name, setting, type) => {
    setAlarmSetting(setting);

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager).toEqual({ type });
  });

  it('sets each alarm again once in a new process', async () => {
    const { notification, trigger } = await scheduleReminder();
    const triggers = createReminderTriggers();

    await triggers.listPending();
    await triggers.listPending();

    expect(createTrigger.mock.calls).toEqual([[notification, trigger]]);
  });

  it('makes an alarm exact when the permission is granted', async () => {
    setAlarmSetting(DISABLED);
    await scheduleReminder();
    const triggers = createReminderTriggers();
    await triggers.listPending();

    setAlarmSetting(ENABLED);
    await triggers.listPending();

    const [, trigger] = createTrigger.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
  });

  it('does not set an alarm again for a past time', async () => {
    await scheduleReminder();
    jest.spyOn(Date, 'now').mockReturnValue(FIRE_AT);

    await createReminderTriggers().listPending();

    expect(createTrigger).not.toHaveBeenCalled();
  });
});
