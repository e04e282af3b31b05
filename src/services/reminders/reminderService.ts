import { differenceBy, differenceWith, isEqual } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import {
  buildReminderSchedule,
  getScheduleStart,
  needsReminder,
} from 'src/domain/reminderSchedule';
import { joinDetails } from 'src/domain/text';
import { runInBackground } from 'src/services/runInBackground';
import type { ServiceContext } from 'src/services/serviceContext';
import { getAssignee, getProject, listAllIssues } from 'src/store/queries';
import type { ReadonlyStore } from 'src/store/storedValue';
import {
  combineSubscriptions,
  subscribeInActiveWorkspace,
} from 'src/store/subscriptions';
import type { Unsubscribe } from 'src/types/common';
import type { DeviceAdapters } from 'src/types/device';
import type { Issue } from 'src/types/records';
import type { NotificationPermission, Reminders } from 'src/types/reminders';

export interface ReminderStatus {
  permission: NotificationPermission;
  canScheduleExactly: boolean;
}

export interface ReminderService {
  status: ReadonlyStore<ReminderStatus>;
  /** Keeps the pending reminders equal to those that the issues call for. */
  start(): Unsubscribe;
  waitUntilIdle(): Promise<void>;
}

export function createReminderService({
  adapters: { reminders, clock, lifecycle },
  stores,
}: ServiceContext<DeviceAdapters & { reminders: Reminders }>): ReminderService {
  const queue = new PQueue({ concurrency: 1 });
  const status = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    canScheduleExactly: true,
  }));

  function describeIssue({ projectId, location, assigneeId }: Issue): string {
    const workspace = stores.workspaces.getActive();
    return joinDetails([
      getProject(workspace, projectId)?.name,
      location,
      getAssignee(workspace, assigneeId)?.name,
    ]);
  }

  function listIssues(): Issue[] {
    return listAllIssues(stores.workspaces.getActive());
  }

  /** Asks for permission once the first issue has a due date. */
  async function readStatus(): Promise<ReminderStatus> {
    const permission = await reminders.getPermission();
    const shouldRequest =
      permission === 'undetermined' &&
      lifecycle.isForeground() &&
      listIssues().some(needsReminder);
    return {
      permission: shouldRequest
        ? await reminders.requestPermission()
        : permission,
      canScheduleExactly: await reminders.canScheduleExactly(),
    };
  }

  async function reconcileReminders(): Promise<void> {
    const previousStatus = status.getState();
    status.setState(await readStatus());
    const pending = await reminders.listPending();
    const issues =
      status.getState().permission === 'granted' ? listIssues() : [];
    const expected = buildReminderSchedule(issues, {
      reminderTime: stores.settings.getState().reminderTime,
      now: getScheduleStart(pending, clock.now()),
      describeIssue,
    });

    for (const { id } of differenceBy(
      pending,
      expected,
      reminder => reminder.id,
    )) {
      await reminders.cancel(id);
    }
    // A change of permission drops or downgrades the system's alarms.
    const current = isEqual(previousStatus, status.getState()) ? pending : [];
    for (const { id, fireAt, title, body } of differenceWith(
      expected,
      current,
      isEqual,
    )) {
      if (fireAt > clock.now()) {
        await reminders.schedule(id, new Date(fireAt), title, body);
      }
    }
  }

  function requestReconciliation(): void {
    // A run that is already waiting will read the latest state.
    if (queue.size === 0) {
      runInBackground('reconcileReminders', () =>
        queue.add(reconcileReminders),
      );
    }
  }

  return {
    status,
    waitUntilIdle: () => queue.onIdle(),
    start: () =>
      combineSubscriptions([
        subscribeInActiveWorkspace(stores, workspace => {
          requestReconciliation();
          return workspace.records.subscribe(requestReconciliation);
        }),
        lifecycle.subscribe(requestReconciliation),
        stores.settings.subscribe((settings, previous) => {
          if (settings.reminderTime !== previous.reminderTime) {
            requestReconciliation();
          }
        }),
        stores.time.subscribe((time, previous) => {
          if (
            time.timeZoneOffset !== previous.timeZoneOffset ||
            time.today !== previous.today
          ) {
            requestReconciliation();
          }
        }),
      ]),
  };
}
