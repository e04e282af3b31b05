import fs from 'node:fs/promises';
import { noop } from 'es-toolkit';
import {
  createMediaStore,
  TRANSFER_TIMEOUT_MS,
} from 'src/adapters/firebase/mediaStore';
import { setUpActorClients } from 'test/firebase/support/actorClients';
import type { ActorName } from 'test/firebase/support/actors';
import { createTemporaryDirectory } from 'test/support/testDevice';
import { createJpegBytes, storePhotoRecord } from './mediaFixtures';
import {
  CachesDirectoryPath,
  conditions,
  JOB_ID,
  stopDownload,
  stopUpload,
} from './nodeFileLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeFileLibrary'));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));

const createActor = setUpActorClients();

async function createTransfer(actorName: ActorName = 'owner') {
  const { client, groupId } = await createActor(actorName);
  const mediaStore = createMediaStore(client);
  const photo = await storePhotoRecord({ groupId });
  const bytes = createJpegBytes();
  const localPath = `${createTemporaryDirectory()}/original.jpg`;
  await fs.writeFile(localPath, bytes);
  return {
    bytes,
    remoteKey: photo.remoteKey,
    upload: () => mediaStore.upload(localPath, photo),
    download: () => mediaStore.download(photo.remoteKey),
    remove: () => mediaStore.remove(photo.remoteKey),
  };
}

afterEach(() => {
  jest.useRealTimers();
  conditions.connection = 'working';
  conditions.isDiskFull = false;
});

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    conditions.platform = platform;
  });

  it('resolves an upload to the remote key', async () => {
    const transfer = await createTransfer();

    expect(await transfer.upload()).toBe(transfer.remoteKey);
  });

  it('downloads the bytes that it uploaded', async () => {
    const transfer = await createTransfer();
    await transfer.upload();

    const path = await transfer.download();

    expect(await fs.readFile(path)).toEqual(transfer.bytes);
  });

  it("rejects a viewer's upload with the server's reason", async () => {
    const transfer = await createTransfer('viewer');

    await expect(transfer.upload()).rejects.toThrow(
      /statusCode=403.*forbidden/,
    );
  });

  it('rejects an upload that loses its connection', async () => {
    const transfer = await createTransfer();
    conditions.connection = 'dropped';

    await expect(transfer.upload()).rejects.toThrow(
      /statusCode=undefined|Broken pipe/,
    );
  });

  it("rejects a revoked member's download", async () => {
    const transfer = await createTransfer('revoked');

    await expect(transfer.download()).rejects.toThrow('statusCode=403');
  });

  it('leaves no file after a download loses its connection', async () => {
    const transfer = await createTransfer();
    await transfer.upload();
    const initialFileNames = await fs.readdir(CachesDirectoryPath);
    conditions.connection = 'dropped';

    await transfer.download().catch(noop);

    expect(await fs.readdir(CachesDirectoryPath)).toEqual(initialFileNames);
  });

  it('reports a full disk during a download', async () => {
    const transfer = await createTransfer();
    await transfer.upload();
    conditions.isDiskFull = true;

    await expect(transfer.download()).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

it('removes an uploaded original', async () => {
  const transfer = await createTransfer();
  await transfer.upload();

  await transfer.remove();

  await expect(transfer.download()).rejects.toThrow('statusCode=404');
});

it('rejects without a request while signed out', async () => {
  const transfer = await createTransfer('signedOut');

  await expect(transfer.upload()).rejects.toThrow('currentUser is null');
});

it.each([
  ['upload', stopUpload],
  ['download', stopDownload],
] as const)('stops a stalled %s at the timeout', async (method, stopJob) => {
  const transfer = await createTransfer();
  conditions.connection = 'stalled';
  jest.useFakeTimers();

  const errorText = transfer[method]().catch(String);
  await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS);

  expect(await errorText).toContain('TRANSFER_TIMEOUT_MS');
  expect(stopJob).toHaveBeenCalledWith(JOB_ID);
});
