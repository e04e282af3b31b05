import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { setPlatform } from 'test/native/platform';
import { createReminderPermission } from './reminderPermission';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const values = new Map<string, string>();
const storage = {
  getString: (key: string) => values.get(key),
  set: (key: string, value: string) => values.set(key, value),
};

function setStatus(statusName: keyof typeof AuthorizationStatus) {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

function getPermission() {
  return createReminderPermission(storage).getPermission();
}

beforeEach(() => {
  values.clear();
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(false);
});

it.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
] as const)(
  'on %s, maps %s before any request to %s',
  async (platform, statusName, expected) => {
    setPlatform(platform);
    setStatus(statusName);

    expect(await getPermission()).toBe(expected);
  },
);

it('remembers a refused request on Android after a restart', async () => {
  setPlatform('android');
  setStatus('DENIED');

  await createReminderPermission(storage).requestPermission();

  expect(await getPermission()).toBe('denied');
});

it('reports a blocked Android channel as denied', async () => {
  setPlatform('android');
  setStatus('AUTHORIZED');
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);

  expect(await getPermission()).toBe('denied');
});
