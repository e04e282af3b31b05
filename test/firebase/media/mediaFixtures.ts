import { randomBytes, randomUUID } from 'node:crypto';
import { getRemoteKey } from 'src/domain/media';
import type { PhotoReference } from 'src/types/media';
import type { Photo } from 'src/types/records';
import { writeDocuments } from 'test/firebase/support/actorClients';

/** Random bytes after a JPEG signature. */
export function createJpegBytes(byteCount = 1000) {
  const signature = Buffer.from([0xff, 0xd8, 0xff]);
  return Buffer.concat([signature, randomBytes(byteCount - signature.length)]);
}

export async function storePhotoRecord(
  {
    groupId,
    id = randomUUID(),
  }: Pick<PhotoReference, 'groupId'> & { id?: string },
  fields: Partial<Photo> = {},
) {
  await writeDocuments({
    [`groups/${groupId}/photos/${id}`]: {
      deleted: false,
      remoteKey: null,
      updatedAt: Date.now(),
      ...fields,
    },
  });
  return { groupId, id, remoteKey: getRemoteKey({ groupId, id }) };
}
