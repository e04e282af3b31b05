import notifee, { EventType } from '@notifee/react-native';
import { createReminderPresses } from './reminderPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const { getInitialNotification, onBackgroundEvent, onForegroundEvent } =
  jest.mocked(notifee);

function createNotification(fireAt = 1000) {
  return {
    id: 'issue-1',
    data: { reminder: JSON.stringify({ id: 'issue-1', fireAt }) },
  };
}

function emitEvent(
  registerHandler,
  type: EventType,
  notification = createNotification(),
) {
  const [handler] = registerHandler.mock.lastCall;
  return handler({ type, detail: { notification } });
}

/** Subscribes, and waits until the initial notification has been read. */
async function subscribeListener(presses = createReminderPresses()) {
  const listener = jest.fn();
  const unsubscribe = presses.subscribeToPress(listener);
  await getInitialNotification.mock.results.at(-1).value;
  return { listener, unsubscribe };
}

beforeEach(() => {
  getInitialNotification.mockResolvedValue(null);
});

it.each([
  ['foreground', onForegroundEvent],
  ['background', onBackgroundEvent],
])('reports a press in the %s', async (_name, registerHandler) => {
  const { listener } = await subscribeListener();

  await emitEvent(registerHandler, EventType.PRESS);

  expect(listener.mock.calls).toEqual([['issue-1']]);
});

it('ignores a delivery', async () => {
  const { listener } = await subscribeListener();

  await emitEvent(onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('reports the press that launched the app', async () => {
  getInitialNotification.mockResolvedValue({
    notification: createNotification(),
  });

  const { listener } = await subscribeListener();

  expect(listener.mock.calls).toEqual([['issue-1']]);
});

it('reports a cold start once when it also arrives as an event', async () => {
  getInitialNotification.mockResolvedValue({
    notification: createNotification(),
  });
  const { listener } = await subscribeListener();

  await emitEvent(onForegroundEvent, EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps a press until a listener subscribes', async () => {
  const presses = createReminderPresses();
  await emitEvent(onBackgroundEvent, EventType.PRESS);

  const { listener } = await subscribeListener(presses);

  expect(listener.mock.calls).toEqual([['issue-1']]);
});

it('reports the press of a later reminder for the same issue', async () => {
  const { listener } = await subscribeListener();

  await emitEvent(onForegroundEvent, EventType.PRESS, createNotification(1000));
  await emitEvent(onForegroundEvent, EventType.PRESS, createNotification(2000));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('stops reporting after unsubscribe', async () => {
  const { listener, unsubscribe } = await subscribeListener();

  unsubscribe();
  await emitEvent(onForegroundEvent, EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
