import { noop, range } from 'es-toolkit';
import { addIssue } from 'dev/sampleData/builders';
import { createTestDevice } from 'test/support/testDevice';
import { installFakeTimers } from 'test/sync/fakeTimers';
import {
  createSyncScenario,
  flushSync,
  advancePastDebounce,
  reconnectDevice,
} from 'test/sync/syncScenario';
import { REQUEST_TIMEOUT_MS } from './sendRequest';
import { RETRY_DELAYS_MS } from './syncSession';
import { EDIT_DEBOUNCE_MS, MAX_EDIT_DELAY_MS } from './syncTriggers';

installFakeTimers();

describe('triggers', () => {
  it('delivers an edit to a listening device after 5 seconds', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    setTitle(phone, 'Edited');

    await jest.advanceTimersByTimeAsync(5000);

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('restarts the debounce on each edit', async () => {
    const { phone, setTitle } = await createSyncScenario();

    for (const title of ['First', 'Second']) {
      setTitle(phone, title);
      await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
    }

    expect(phone.sync.status.getState()).toMatchObject({
      phase: 'waiting',
      waitingCount: 1,
    });
  });

  it('sends edits that keep restarting the debounce', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();

    for (const elapsedMs of range(0, MAX_EDIT_DELAY_MS, 1000)) {
      setTitle(phone, `Edited at ${elapsedMs}`);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(getTitle(tablet)).toMatch(/^Edited/);
  });

  it('sends waiting edits on entering the background', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    setTitle(phone, 'Edited');

    phone.controls.setState({ isForeground: false });
    await flushSync();

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('syncs on entering the foreground', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    phone.controls.setState({ isForeground: false });
    setTitle(phone, 'Edited');

    phone.controls.setState({ isForeground: true });
    await flushSync();

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('syncs on launch', async () => {
    const { phone, tablet, setTitle, getTitle, launchDevice } =
      await createSyncScenario();
    setTitle(phone, 'Edited');
    phone.stop();

    await launchDevice('owner', phone);

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('syncs on reconnect', async () => {
    const { phone, tablet, setTitle, getTitle } = await createSyncScenario();
    phone.setOnline(false);
    setTitle(phone, 'Edited');
    await advancePastDebounce();

    await reconnectDevice(phone);

    expect(getTitle(tablet)).toBe('Edited');
  });

  it('leaves no timer after it stops during a request', async () => {
    const { phone, setTitle } = await createSyncScenario();
    jest
      .spyOn(phone.adapters.syncGateway, 'writeChange')
      .mockReturnValue(new Promise(noop));
    setTitle(phone, 'Edited');
    await advancePastDebounce();

    phone.stop();
    await flushSync();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('status', () => {
  it('is up to date, with the time, after a sync', async () => {
    const { phone } = await createSyncScenario();

    expect(phone.sync.status.getState()).toMatchObject({
      phase: 'upToDate',
      lastSyncAt: Date.now(),
    });
  });

  it('counts the waiting changes while offline', async () => {
    const { phone, projectId, setTitle } = await createSyncScenario();
    phone.setOnline(false);

    setTitle(phone, 'Edited');
    addIssue(phone, projectId);

    expect(phone.sync.status.getState()).toMatchObject({
      phase: 'offline',
      waitingCount: 2,
    });
  });

  it('reports progress after each change document', async () => {
    const { phone, projectId } = await createSyncScenario();
    range(150).forEach(() => addIssue(phone, projectId));
    const sentCounts = new Set<number>();
    phone.sync.status.subscribe(({ sentCount }) => sentCounts.add(sentCount));

    await advancePastDebounce();

    expect([...sentCounts]).toEqual([0, 100, 150]);
  });

  it('rejects syncNow while offline', async () => {
    const { phone } = await createSyncScenario();

    phone.setOnline(false);

    await expect(phone.sync.syncNow()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('a write that stays pending', () => {
  async function timeOutEdit() {
    const scenario = await createSyncScenario();
    jest
      .spyOn(scenario.phone.adapters.syncGateway, 'writeChange')
      .mockReturnValueOnce(new Promise(noop));
    scenario.setTitle(scenario.phone, 'Edited');
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS + REQUEST_TIMEOUT_MS);
    return scenario;
  }

  it('times out as offline, with its change waiting', async () => {
    const { phone } = await timeOutEdit();

    expect(phone.sync.status.getState()).toMatchObject({
      phase: 'offline',
      waitingCount: 1,
    });
  });

  it('is retried automatically', async () => {
    const { tablet, getTitle } = await timeOutEdit();

    await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]);

    expect(getTitle(tablet)).toBe('Edited');
  });
});

describe('a full disk', () => {
  async function pullOntoFullDisk() {
    const scenario = await createSyncScenario();
    const tablet = await scenario.launchDevice('owner', createTestDevice());
    tablet.controls.setState({ isDiskFull: true });
    scenario.setTitle(scenario.phone, 'Edited');
    await advancePastDebounce();
    return { ...scenario, tablet };
  }

  it('fails the sync', async () => {
    const { tablet } = await pullOntoFullDisk();

    expect(tablet.sync.status.getState().phase).toBe('failed');
  });

  it('loses no change once there is space', async () => {
    const { tablet, getTitle } = await pullOntoFullDisk();

    tablet.controls.setState({ isDiskFull: false });
    await tablet.sync.syncNow();

    expect(getTitle(tablet)).toBe('Edited');
  });
});
