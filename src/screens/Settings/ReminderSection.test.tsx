import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from 'test/support/renderApp';
import {
  createTestDevice,
  type TestDeviceOptions,
} from 'test/support/testDevice';

async function openSettings(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

it('links to the system settings when notifications are denied', async () => {
  const { controls } = await openSettings({ notificationPermission: 'denied' });

  await pressButton('Turn on');

  expect(controls.getState().openedUrls).toEqual(['app-settings:']);
});

it('links to the alarm settings when reminders may be late', async () => {
  const { controls } = await openSettings({
    notificationPermission: 'granted',
    canScheduleExactly: false,
  });

  await pressButton('Allow');

  expect(controls.getState().openedUrls).toEqual(['alarm-settings:']);
});

it('changes the reminder time', async () => {
  await openSettings();
  await pressButton('Reminder time, 09:00');

  await act(async () =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      new Date(2027, 0, 8, 7, 5),
    ),
  );

  expect(
    screen.getByRole('button', { name: 'Reminder time, 07:05' }),
  ).toBeVisible();
});
