import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { describeEachPlatform, setPlatform } from 'test/native/platform';
import { reminderTriggers } from './reminderTriggers';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const { DISABLED, ENABLED } = AndroidNotificationSetting;
const createTrigger = jest.mocked(notifee.createTriggerNotification);
const FIRE_AT = Date.UTC(2027, 0, 9, 9);
const TITLE = 'Gap <5 mm & chipped';

function setAlarmSetting(alarm: AndroidNotificationSetting) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ android: { alarm } });
}

/** Schedules one reminder, and makes the library list it as pending. */
async function scheduleReminder() {
  await reminderTriggers.schedule(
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

    expect(await reminderTriggers.listPending()).toEqual([
      { id: 'issue-1', fireAt: FIRE_AT, title: TITLE, body: 'Level 2' },
    ]);
  });

  it('cancels by the id of the notification', async () => {
    const { notification } = await scheduleReminder();

    await reminderTriggers.cancel('issue-1');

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
});
