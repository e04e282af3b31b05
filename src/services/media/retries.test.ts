import { HOUR_MS } from 'src/domain/durations';
import {
  createMediaDevice,
  stopMediaServices,
  type MediaDevice,
} from 'test/support/mediaDevice';
import { waitUntil } from 'test/support/waitUntil';

let device: MediaDevice;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  device = createMediaDevice();
});
afterEach(() => {
  stopMediaServices();
  jest.useRealTimers();
});

/** Resolves after the first attempt has failed. */
async function startFailingUpload() {
  const photo = await device.addSyncedPhoto();
  device.controls.setState({ mediaBehavior: 'failing' });
  device.start();
  await waitUntil(() => device.upload.mock.lastCall);
  return photo;
}

it.each([
  [29_999, 1],
  [30_000, 2],
  [149_999, 2],
  [150_000, 3],
  [749_999, 3],
  [750_000, 4],
  [HOUR_MS, 4],
])('after %d ms has made %d attempts', async (elapsedMs, expectedCount) => {
  await startFailingUpload();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(device.upload).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [749_999, 'pendingUpload'],
  [750_000, 'failedUpload'],
] as const)(
  'after %d ms reports %s for the issue',
  async (elapsedMs, status) => {
    await startFailingUpload();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.media.getTransferCounts(device.issue.id)[status]).toBe(1);
  },
);

it('uploads a failed photo on a manual retry', async () => {
  const photo = await startFailingUpload();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  device.controls.setState({ mediaBehavior: 'working' });

  device.media.retryTransfers(device.project.id);
  await waitUntil(() => device.media.countPendingUploads() === 0);

  expect(device.getRemoteKey(photo.id)).toEqual(expect.any(String));
});

it('gives a manual retry three retries of its own', async () => {
  await startFailingUpload();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  device.media.retryTransfers(device.project.id);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.upload).toHaveBeenCalledTimes(8);
});

it('consumes no retry while offline', async () => {
  await startFailingUpload();
  device.controls.setState({ isOnline: false });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  device.upload.mockClear();

  device.controls.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.upload).toHaveBeenCalledTimes(3);
});

it.each(['isOnline', 'isForeground'])(
  'consumes no retry when %s turns false during an attempt',
  async controlName => {
    device.upload.mockImplementationOnce(async () => {
      device.controls.setState({ [controlName]: false });
      device.controls.setState({ [controlName]: true });
      throw new Error('connection lost');
    });
    await startFailingUpload();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.upload).toHaveBeenCalledTimes(5);
  },
);

it('retries on time when the clock has moved back a day', async () => {
  await startFailingUpload();

  device.controls.setState({ clockOffsetMs: -24 * HOUR_MS });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.upload).toHaveBeenCalledTimes(2);
});

it('continues with the remaining retries after a restart', async () => {
  await startFailingUpload();
  await jest.advanceTimersByTimeAsync(30_000);
  device.upload.mockClear();

  await waitUntil(device.relaunch().countPendingUploads);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.upload).toHaveBeenCalledTimes(2);
});

it('still reports a failed upload after a restart', async () => {
  await startFailingUpload();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const media = device.relaunch();
  await waitUntil(media.countPendingUploads);

  expect(media.getTransferCounts(device.project.id).failedUpload).toBe(1);
});

it('leaves no timer when it stops', async () => {
  await startFailingUpload();

  stopMediaServices();

  expect(jest.getTimerCount()).toBe(0);
});

it('fails a download after four attempts on a full disk', async () => {
  await device.addRemotePhoto();
  device.controls.setState({ isDiskFull: true });

  device.start();
  await waitUntil(() => {
    jest.runOnlyPendingTimers();
    return device.media.getTransferCounts(device.project.id).failedDownload;
  });

  expect(device.download).toHaveBeenCalledTimes(4);
});
