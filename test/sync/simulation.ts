import { randomInt, sample, sortBy } from 'es-toolkit';
import { addProject } from 'dev/sampleData/builders';
import { DAY_MS } from 'src/domain/durations';
import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import { REQUEST_TIMEOUT_MS } from 'src/services/sync/sendRequest';
import {
  listAssignees,
  listGroupIssues,
  listGroups,
  listPhotos,
  listProjects,
} from 'src/store/queries';
import { connectFakeSyncGateway } from 'test/fakes/fakeSyncGateway';
import { createFakeSyncServer } from 'test/fakes/fakeSyncServer';
import { createEditLog, type AnyRecord } from './editLog';
import { createFaultyTransport, MAX_LATENCY_MS } from './faultyTransport';
import { drawBoolean } from './random';
import { makeRandomEdit } from './randomEdits';
import {
  createMemoryDevice,
  launchSyncDevice,
  type SyncDevice,
} from './syncDevice';

const STEP_COUNT = 100;
const FAULT_RATE = 0.02;
const CONVERGENCE_TIME_MS = 10 * REQUEST_TIMEOUT_MS;

export function listVisibleRecords({ workspace }: SyncDevice): AnyRecord[] {
  const records = listGroups(workspace).flatMap(group => {
    const issues = listGroupIssues(workspace, group.id);
    return [
      group,
      ...listProjects(workspace, group.id),
      ...listAssignees(workspace, group.id),
      ...issues,
      ...issues.flatMap(issue => listPhotos(workspace, issue.id)),
    ];
  });
  return sortBy(records, ['id']);
}

function getClockError({ controls, workspace }: SyncDevice) {
  const { clockOffsetMs } = controls.getState();
  const { serverClockOffset } = workspace.metadata.getState();
  return Math.abs(clockOffsetMs + serverClockOffset) + MAX_LATENCY_MS;
}

/**
 * Runs an owner's two devices and an editor's device through random steps, then
 * lets them converge with no fault and no manual sync. The caller installs
 * Jest's fake timers and seeds Math.random.
 */
export async function runSimulation() {
  const server = createFakeSyncServer();
  const editLog = createEditLog();
  let faultRate = 0;

  function addDevice(userId: string) {
    server.setPremium(userId, true);
    const device = createMemoryDevice({
      clockOffsetMs: randomInt(-DAY_MS, DAY_MS),
    });
    const transport = createFaultyTransport(device.controls, () => faultRate);
    return launchSyncDevice(
      userId,
      connectFakeSyncGateway(server, () => userId, transport),
      device,
    );
  }

  const devices = ['owner', 'owner', 'editor'].map(addDevice);

  function editOnDevice(
    device: SyncDevice,
    makeEdits: (device: SyncDevice) => void,
  ) {
    editLog.recordEdits(device.workspace, getClockError(device), () =>
      makeEdits(device),
    );
  }

  function restartDevice(device: SyncDevice) {
    const { workspace, adapters, controls } = device;
    device.stop();
    if (drawBoolean(0.3)) {
      controls.setState({ clockOffsetMs: randomInt(-DAY_MS, DAY_MS) });
    }
    devices[devices.indexOf(device)] = launchSyncDevice(
      workspace.id,
      adapters.syncGateway,
      device,
    );
  }

  async function purgeAfterRetentionPeriod() {
    await jest.advanceTimersByTimeAsync(CONVERGENCE_TIME_MS);
    jest.setSystemTime(Date.now() + TOMBSTONE_RETENTION_MS + DAY_MS);
    await server.purgeTombstones();
  }

  async function runStep() {
    const device = sample(devices);
    if (drawBoolean(0.12)) {
      device.setOnline(drawBoolean(0.6));
    } else if (drawBoolean(0.07)) {
      restartDevice(device);
    } else if (drawBoolean(0.03)) {
      server.setPremium(device.workspace.id, drawBoolean(0.7));
    } else if (drawBoolean(0.01)) {
      await purgeAfterRetentionPeriod();
    } else {
      editOnDevice(device, makeRandomEdit);
    }
    await jest.advanceTimersByTimeAsync(
      randomInt(1, sample([1000, 8000, 40_000])),
    );
  }

  editOnDevice(devices[0], addProject);
  await jest.advanceTimersByTimeAsync(CONVERGENCE_TIME_MS);
  server.setMembership(listGroups(devices[0].workspace)[0].id, 'editor');
  await jest.advanceTimersByTimeAsync(CONVERGENCE_TIME_MS);

  faultRate = FAULT_RATE;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await runStep();
  }

  faultRate = 0;
  for (const device of devices) {
    server.setPremium(device.workspace.id, true);
    device.setOnline(true);
  }
  await jest.advanceTimersByTimeAsync(CONVERGENCE_TIME_MS);
  // A device that signs in now holds exactly what the server has.
  const newDevices = devices.map(device => addDevice(device.workspace.id));
  await jest.advanceTimersByTimeAsync(CONVERGENCE_TIME_MS);
  [...devices, ...newDevices].forEach(device => device.stop());
  return { devices, newDevices, editLog };
}
