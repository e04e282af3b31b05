// The only module that knows that originals are stored as Firestore documents.
import { createHash } from 'node:crypto';
import { range } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { AppError } from 'src/domain/errors';
import type { PhotoReference } from 'src/types/media';
import { firestore } from '../admin';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 1_000_000;

interface MediaMetadata {
  chunkCount: number;
  sha256: string;
}

function getChunkReference(
  { groupId, id }: PhotoReference,
  index: number,
): DocumentReference {
  return firestore.doc(`media/${groupId}/mediaChunks/${id}_${index}`);
}

async function readMetadata(
  transaction: Transaction,
  photo: PhotoReference,
): Promise<MediaMetadata | undefined> {
  const [firstChunk] = await transaction.getAll(getChunkReference(photo, 0), {
    fieldMask: ['chunkCount', 'sha256'],
  });
  return firstChunk.data() as MediaMetadata | undefined;
}

/** Succeeds for the bytes that are already stored, and refuses other bytes. */
export async function writeMedia(
  transaction: Transaction,
  photo: PhotoReference,
  bytes: Buffer,
): Promise<void> {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const storedMetadata = await readMetadata(transaction, photo);
  if (storedMetadata?.sha256 === sha256) {
    return;
  }
  if (storedMetadata) {
    throw new AppError(
      'conflict',
      `photoId=${photo.id} is stored with different bytes`,
      'A different original of this photo has already been uploaded.',
    );
  }
  const offsets = range(0, bytes.length, CHUNK_BYTE_COUNT);
  offsets.forEach((offset, index) =>
    transaction.set(getChunkReference(photo, index), {
      chunkCount: offsets.length,
      sha256,
      bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    }),
  );
}

export async function readMedia(
  transaction: Transaction,
  photo: PhotoReference,
): Promise<Buffer | undefined> {
  const firstChunk = await transaction.get(getChunkReference(photo, 0));
  if (!firstChunk.exists) {
    return undefined;
  }
  const otherChunks = await Promise.all(
    range(1, firstChunk.get('chunkCount')).map(index =>
      transaction.get(getChunkReference(photo, index)),
    ),
  );
  return Buffer.concat(
    [firstChunk, ...otherChunks].map(chunk => chunk.get('bytes')),
  );
}

/** Succeeds when the photo has no media. */
export function deletePhotoMedia(
  groupId: string,
  photoId: string,
): Promise<void> {
  const photo = { groupId, id: photoId };
  return firestore.runTransaction(async transaction => {
    const metadata = await readMetadata(transaction, photo);
    range(metadata?.chunkCount ?? 0).forEach(index =>
      transaction.delete(getChunkReference(photo, index)),
    );
  });
}

export function deleteGroupMedia(groupId: string): Promise<void> {
  return firestore.recursiveDelete(firestore.doc(`media/${groupId}`));
}
