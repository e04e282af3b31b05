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

/**
 * Refuses bytes that differ from the stored ones. Writing the same bytes again
 * completes an interrupted write. `assertWritable` runs in the transaction of
 * each chunk, so that no chunk outlives a concurrent deletion.
 */
export async function writeMedia(
  photo: PhotoReference,
  bytes: Buffer,
  assertWritable: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const metadata: MediaMetadata = {
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT),
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
  for (const index of range(metadata.chunkCount)) {
    await firestore.runTransaction(async transaction => {
      await assertWritable(transaction);
      const storedMetadata = await readMetadata(transaction, photo);
      const isNew = index === 0 && !storedMetadata;
      if (!isNew && storedMetadata?.sha256 !== metadata.sha256) {
        throw new AppError(
          'conflict',
          `photoId=${photo.id} is stored with different bytes`,
          'A different original of this photo has already been uploaded.',
        );
      }
      const offset = index * CHUNK_BYTE_COUNT;
      transaction.set(getChunkReference(photo, index), {
        ...metadata,
        bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
      });
    });
  }
}

/** Returns undefined unless every chunk is stored. */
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
  const chunks = [firstChunk, ...otherChunks];
  return chunks.every(chunk => chunk.exists)
    ? Buffer.concat(chunks.map(chunk => chunk.get('bytes')))
    : undefined;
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
