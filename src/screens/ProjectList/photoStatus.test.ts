import { NO_TRANSFERS } from 'src/services/media/transferTable';
import { getPhotoStatus } from './photoStatus';

it.each([
  [{}, 'Photos ready offline'],
  [{ unavailable: 1 }, '1 photo still on another device'],
  [{ unavailable: 1, pendingUpload: 2 }, '2 photos left to upload'],
  [
    { pendingUpload: 2, pendingDownload: 1200 },
    '1,200 photos left to download',
  ],
  [{ pendingDownload: 3, failedDownload: 1 }, '1 photo failed to download'],
  [{ failedDownload: 1, failedUpload: 2 }, '2 photos failed to upload'],
])('describes %j as "%s"', (counts, expectedLabel) => {
  expect(getPhotoStatus({ ...NO_TRANSFERS, ...counts }).label).toBe(
    expectedLabel,
  );
});
