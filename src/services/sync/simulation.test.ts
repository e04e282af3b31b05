import { range, uniq } from 'es-toolkit';
import { listAllIssues } from 'src/store/queries';
import { installFakeTimers } from 'test/sync/fakeTimers';
import { createSeededRandom } from 'test/sync/random';
import { listVisibleRecords, runSimulation } from 'test/sync/simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const systemRandom = Math.random;

installFakeTimers();

afterEach(() => {
  Math.random = systemRandom;
});

it.each(range(SEED_COUNT))(
  'converges on three devices without an unexplained loss: seed %i',
  async seed => {
    Math.random = createSeededRandom(seed);

    const { devices, newDevices, editLog } = await runSimulation();

    const serverRecords = newDevices.map(listVisibleRecords);
    expect(devices.map(listVisibleRecords)).toEqual(serverRecords);
    expect(editLog.listViolations(serverRecords.flat())).toEqual([]);
    for (const { workspace, sync } of devices) {
      const issueKeys = listAllIssues(workspace).map(
        issue => `${issue.projectId} #${issue.number}`,
      );
      expect(issueKeys).toEqual(uniq(issueKeys));
      expect(sync.status.getState().phase).toBe('upToDate');
    }
  },
);
