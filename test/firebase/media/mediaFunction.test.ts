import { randomUUID } from 'node:crypto';
import { asyncNoop, noop } from 'es-toolkit';
import { adminFirestore } from 'dev/emulators/admin';
import type { FirebaseClient } from 'src/adapters/firebase/firebaseClient';
import { MAX_MEDIA_BYTE_COUNT } from 'src/domain/media';
import { setUpActorClients } from 'test/firebase/support/actorClients';
import { listOutcomes, type ActorName } from 'test/firebase/support/actors';
import { writeMedia } from '../../../functions/src/media/mediaStorage';
import { createJpegBytes, storePhotoRecord } from './mediaFixtures';

const WRITE_OUTCOMES = listOutcomes(403, {
  signedOut: 401,
  owner: 204,
  editor: 204,
});

const createActor = setUpActorClients();

async function sendRequest(
  client: FirebaseClient,
  method: string,
  remoteKey: string,
  body?: Buffer,
) {
  const idToken = await client.auth.currentUser?.getIdToken();
  const response = await fetch(
    `${client.getFunctionUrl('media')}/${remoteKey}`,
    {
      method,
      body,
      headers: {
        'Content-Type': 'image/jpeg',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
    },
  );
  const { status, headers } = response;
  return { status, headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

/** A photo record in the actor's group, and requests for its original. */
async function createPhotoClient(actorName: ActorName) {
  const { client, groupId } = await createActor(actorName);
  const photo = await storePhotoRecord({ groupId });
  const chunks = adminFirestore.collection(`media/${groupId}/mediaChunks`);
  return {
    client,
    photo,
    uploadBytes: (bytes: Buffer = createJpegBytes()) =>
      sendRequest(client, 'PUT', photo.remoteKey, bytes),
    downloadBytes: () => sendRequest(client, 'GET', photo.remoteKey),
    removeBytes: () => sendRequest(client, 'DELETE', photo.remoteKey),
    countChunks: async () => (await chunks.select().get()).size,
  };
}

describe('upload', () => {
  it.each(WRITE_OUTCOMES)('answers %s with %d', async (actorName, expected) => {
    const { uploadBytes } = await createPhotoClient(actorName);

    expect((await uploadBytes()).status).toBe(expected);
  });

  it.each([
    ['an empty body', Buffer.alloc(0), 415],
    ['a file that is not a JPEG', Buffer.from('<html></html>'), 415],
    ['a file above 5 MB', createJpegBytes(MAX_MEDIA_BYTE_COUNT + 1), 413],
  ])('refuses %s', async (_description, bytes, expected) => {
    const { uploadBytes } = await createPhotoClient('owner');

    expect((await uploadBytes(bytes)).status).toBe(expected);
  });

  it('accepts the same bytes again', async () => {
    const { uploadBytes } = await createPhotoClient('owner');
    const bytes = createJpegBytes();
    await uploadBytes(bytes);

    expect((await uploadBytes(bytes)).status).toBe(204);
  });

  it('refuses different bytes under the same key', async () => {
    const { uploadBytes } = await createPhotoClient('owner');
    await uploadBytes(createJpegBytes());

    expect((await uploadBytes(createJpegBytes())).status).toBe(409);
  });

  it('refuses a photo that has no record', async () => {
    const { client, groupId } = await createActor('owner');
    const remoteKey = `${groupId}_${randomUUID()}`;

    const response = await sendRequest(
      client,
      'PUT',
      remoteKey,
      createJpegBytes(),
    );

    expect(response.status).toBe(404);
  });

  it('refuses a deleted photo', async () => {
    const { photo, uploadBytes } = await createPhotoClient('owner');
    await storePhotoRecord(photo, { deleted: true });

    expect((await uploadBytes()).status).toBe(404);
  });
});

describe('download', () => {
  it.each(
    listOutcomes(403, {
      signedOut: 401,
      owner: 200,
      editor: 200,
      viewer: 200,
      lapsedOwner: 200,
    }),
  )('answers %s with %d', async (actorName, expected) => {
    const { photo, downloadBytes } = await createPhotoClient(actorName);
    await writeMedia(photo, createJpegBytes(), asyncNoop);

    expect((await downloadBytes()).status).toBe(expected);
  });

  it.each([1000, 1_000_000, 1_000_001, MAX_MEDIA_BYTE_COUNT])(
    'returns the %d bytes that were uploaded',
    async byteCount => {
      const { uploadBytes, downloadBytes } = await createPhotoClient('owner');
      const bytes = createJpegBytes(byteCount);
      await uploadBytes(bytes);

      const response = await downloadBytes();

      expect(response.bytes.equals(bytes)).toBe(true);
    },
  );

  it('answers 404 before the upload', async () => {
    const { downloadBytes } = await createPhotoClient('owner');

    expect((await downloadBytes()).status).toBe(404);
  });

  it.each([
    ['Cache-Control', 'no-store'],
    ['ETag', null],
  ])('sets %s to %s', async (header, expected) => {
    const { uploadBytes, downloadBytes } = await createPhotoClient('owner');
    await uploadBytes();

    expect((await downloadBytes()).headers.get(header)).toBe(expected);
  });
});

describe('after an interrupted upload', () => {
  async function interruptUpload(bytes: Buffer) {
    const photoClient = await createPhotoClient('owner');
    const assertWritable = jest
      .fn()
      .mockResolvedValueOnce(undefined)
      .mockRejectedValue(new Error('interrupted'));
    await writeMedia(photoClient.photo, bytes, assertWritable).catch(noop);
    return photoClient;
  }

  it('serves no partial file', async () => {
    const { downloadBytes } = await interruptUpload(createJpegBytes(1_500_000));

    expect((await downloadBytes()).status).toBe(404);
  });

  it('completes the file on a retry', async () => {
    const bytes = createJpegBytes(1_500_000);
    const { uploadBytes, downloadBytes } = await interruptUpload(bytes);

    await uploadBytes(bytes);

    expect((await downloadBytes()).bytes.equals(bytes)).toBe(true);
  });
});

describe('removal', () => {
  it.each(WRITE_OUTCOMES)('answers %s with %d', async (actorName, expected) => {
    const { removeBytes } = await createPhotoClient(actorName);

    expect((await removeBytes()).status).toBe(expected);
  });

  it('deletes every chunk', async () => {
    const photoClient = await createPhotoClient('owner');
    await photoClient.uploadBytes(createJpegBytes(1_500_000));
    expect(await photoClient.countChunks()).toBe(2);

    await photoClient.removeBytes();

    expect(await photoClient.countChunks()).toBe(0);
  });

  it('refuses while the record refers to the original', async () => {
    const { photo, removeBytes } = await createPhotoClient('editor');
    await storePhotoRecord(photo, { remoteKey: photo.remoteKey });

    expect((await removeBytes()).status).toBe(409);
  });
});

it.each(['', 'photo', 'group_photo', '{key}_0', '{key}%2Fchunks'])(
  'refuses the malformed key "%s"',
  async template => {
    const { client, photo } = await createPhotoClient('owner');
    const remoteKey = template.replace('{key}', photo.remoteKey);

    expect((await sendRequest(client, 'GET', remoteKey)).status).toBe(400);
  },
);

it('refuses a malformed ID token', async () => {
  const { client, photo } = await createPhotoClient('owner');

  const response = await fetch(
    `${client.getFunctionUrl('media')}/${photo.remoteKey}`,
    { headers: { Authorization: 'Bearer not-a-token' } },
  );

  expect(await response.json()).toMatchObject({ code: 'unauthenticated' });
});

it('refuses another method', async () => {
  const { client, photo } = await createPhotoClient('owner');

  expect((await sendRequest(client, 'POST', photo.remoteKey)).status).toBe(405);
});
