import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from 'src/domain/errors';
import { MAX_MEDIA_BYTE_COUNT } from 'src/domain/media';
import type { PhotoReference } from 'src/types/media';
import type { Photo } from 'src/types/records';
import {
  canReadRecords,
  canWriteRecords,
  readDocument,
  readGroupAccess,
} from '../access';
import { firestore } from '../admin';
import { deletePhotoMedia, readMedia, writeMedia } from './mediaStorage';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function createForbiddenError(userId: string, groupId: string): AppError {
  return new AppError(
    'forbidden',
    `userId=${userId} lacks the role or premium for groupId=${groupId}`,
    'You no longer have access to this photo.',
  );
}

function createNotFoundError(photoId: string): AppError {
  return new AppError(
    'not_found',
    `photoId=${photoId} is not on the server`,
    'This photo is not on the server.',
  );
}

function assertValidOriginal(bytes: Buffer): void {
  if (bytes.length > MAX_MEDIA_BYTE_COUNT) {
    throw new AppError(
      'too_large',
      `byteCount=${bytes.length} exceeds MAX_MEDIA_BYTE_COUNT=${MAX_MEDIA_BYTE_COUNT}`,
      'This photo is too large to upload.',
    );
  }
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError(
      'not_jpeg',
      'the request body lacks the JPEG signature',
      'This photo is damaged and cannot be uploaded.',
    );
  }
}

/** Returns undefined when the photo's record is absent or deleted. */
async function readEditablePhoto(
  transaction: Transaction,
  userId: string,
  { groupId, id }: PhotoReference,
): Promise<Pick<Photo, 'remoteKey'> | undefined> {
  if (!canWriteRecords(await readGroupAccess(transaction, groupId, userId))) {
    throw createForbiddenError(userId, groupId);
  }
  const record = await readDocument<Pick<Photo, 'deleted' | 'remoteKey'>>(
    transaction,
    `groups/${groupId}/photos/${id}`,
  );
  return record?.deleted ? undefined : record;
}

/** Requires the photo's record, whose purge later deletes the bytes. */
export async function uploadOriginal(
  userId: string,
  photo: PhotoReference,
  bytes: Buffer,
): Promise<void> {
  assertValidOriginal(bytes);
  await writeMedia(photo, bytes, async transaction => {
    if (!(await readEditablePhoto(transaction, userId, photo))) {
      throw createNotFoundError(photo.id);
    }
  });
}

/** The owner needs no premium, so that a lapse loses no original. */
export function downloadOriginal(
  userId: string,
  photo: PhotoReference,
): Promise<Buffer> {
  return firestore.runTransaction(
    async transaction => {
      const access = await readGroupAccess(transaction, photo.groupId, userId);
      if (access.role !== 'owner' && !canReadRecords(access)) {
        throw createForbiddenError(userId, photo.groupId);
      }
      const bytes = await readMedia(transaction, photo);
      if (!bytes) {
        throw createNotFoundError(photo.id);
      }
      return bytes;
    },
    { readOnly: true },
  );
}

export async function removeOriginal(
  userId: string,
  photo: PhotoReference,
): Promise<void> {
  const record = await firestore.runTransaction(
    transaction => readEditablePhoto(transaction, userId, photo),
    { readOnly: true },
  );
  if (record?.remoteKey) {
    throw new AppError(
      'conflict',
      `photoId=${photo.id} refers to remoteKey=${record.remoteKey}`,
      'This photo is still in use.',
    );
  }
  await deletePhotoMedia(photo.groupId, photo.id);
}
