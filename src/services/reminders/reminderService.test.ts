/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addIssue, addProject } from 'dev/sampleData/builders';
import type { ControlState } from 'dev/standIns/controls';
import { createSimulatedReminders } from 'dev/standIns/simulatedReminders';
import { readTime } from 'src/store/createStores';
import { createTestContext } from 'test/support/testDevice';
import { createReminderService } from './reminderService';

declare function setTimeZone(timeZone: string): void;

function getClockOffset(time: string) {
  return Date.parse(time) - Date.now();
}

async function startDevice(
  dueDate: string | null = '2027-01-15',
  controls: Partial<ControlState> = {},
) {
  setTimeZone('Europe/London');
  const context = createTestContext({
    clockOffsetMs: getClockOffset('2027-01-08T10:00Z'),
    ...controls,
  });
  const reminders = createSimulatedReminders(
    context.controls,
    context.adapters.clock,
  );
  const service = createReminderService({
    ...context,
    adapters: { ...context.adapters, reminders },
  });
  const issue = addIssue(context, addProject(context).id, {
    dueDate,
    location: 'Lounge',
  });
  service.start();
  await service.waitUntilIdle();

  async function listPending() {
    await service.waitUntilIdle();
    return reminders.listPending();
  }
  return { ...context, reminders, service, issue, listPending };
}

type Device = Awaited<ReturnType<typeof startDevice>>;

it('schedules the stored issues on launch', async () => {
  const { issue, listPending } = await startDevice();

  expect(await listPending()).toEqual([
    {
      id: issue.id,
      fireAt: Date.parse('2027-01-15T09:00Z'),
      title: 'Due today: #1 Crack in plaster',
      body: 'Level 2 · Lounge',
    },
  ]);
});

it.each<[string, (device: Device) => void]>([
  [
    'completing the issue',
    ({ actions, issue }) =>
      actions.updateIssues([issue.id], { status: 'complete' }),
  ],
  [
    'clearing the due date',
    ({ actions, issue }) => actions.updateIssues([issue.id], { dueDate: null }),
  ],
  [
    'deleting the issue',
    ({ actions, issue }) => actions.deleteIssues([issue.id]),
  ],
  [
    'deleting the project',
    ({ actions, issue }) => actions.deleteProject(issue.projectId),
  ],
  [
    'deleting the group',
    ({ actions, issue }) => actions.deleteGroup(issue.groupId),
  ],
  [
    'switching to another workspace',
    ({ stores }) => {
      stores.workspaces.openWorkspace('user');
      stores.session.update({
        account: {
          userId: 'user',
          email: 'site@example.com',
          isEmailVerified: true,
        },
      });
    },
  ],
])('cancels the reminder after %s', async (_, changeDevice) => {
  const device = await startDevice();

  changeDevice(device);

  expect(await device.listPending()).toEqual([]);
});

it.each<[string, (device: Device) => void, string]>([
  [
    'the due date',
    ({ actions, issue }) =>
      actions.updateIssues([issue.id], { dueDate: '2027-01-20' }),
    '2027-01-20T09:00Z',
  ],
  [
    'the reminder time',
    ({ stores }) => stores.settings.update({ reminderTime: '07:30' }),
    '2027-01-15T07:30Z',
  ],
  [
    'the time zone',
    ({ stores, adapters }) => {
      setTimeZone('America/New_York');
      stores.time.setState(readTime(adapters.clock));
    },
    '2027-01-15T09:00-05:00',
  ],
  [
    'the issue on another device',
    ({ stores, issue }) => {
      const record = { ...issue, dueDate: '2027-02-01' };
      stores.workspaces.getActive().records.writeEntry('issues', {
        record,
        editedAt: {},
        syncState: 'synced',
        hasSynced: true,
      });
    },
    '2027-02-01T09:00Z',
  ],
])(
  'reschedules after a change of %s',
  async (_, changeDevice, expectedTime) => {
    const device = await startDevice();

    changeDevice(device);

    expect(await device.listPending()).toMatchObject([
      { fireAt: Date.parse(expectedTime) },
    ]);
  },
);

it('does not reschedule an unchanged reminder', async () => {
  const { actions, issue, reminders, service } = await startDevice();
  const schedule = jest.spyOn(reminders, 'schedule');

  actions.updateIssues([issue.id], { priority: 'high' });
  await service.waitUntilIdle();

  expect(schedule).not.toHaveBeenCalled();
});

it('keeps a reminder that the system is delivering late', async () => {
  const { controls, listPending } = await startDevice('2027-01-09');

  controls.setState({
    clockOffsetMs: getClockOffset('2027-01-09T09:05Z'),
    isForeground: false,
  });

  expect(await listPending()).toHaveLength(1);
});

it('does not ask for permission while no issue has a due date', async () => {
  const { controls } = await startDevice(null);

  expect(controls.getState().notificationPermission).toBe('undetermined');
});

it('asks for permission when the first due date is set', async () => {
  const { actions, controls, issue, service } = await startDevice(null);

  actions.updateIssues([issue.id], { dueDate: '2027-01-15' });
  await service.waitUntilIdle();

  expect(controls.getState().notificationPermission).toBe('granted');
});

it('schedules on return from granting permission in the system settings', async () => {
  const { controls, listPending } = await startDevice('2027-01-15', {
    notificationPermission: 'denied',
    isForeground: false,
  });

  controls.setState({ notificationPermission: 'granted', isForeground: true });

  expect(await listPending()).toHaveLength(1);
});
