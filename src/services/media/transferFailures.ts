import { isPlainObject } from 'es-toolkit';
import type { TransferFailure } from 'src/domain/media';
import type { Workspace } from 'src/store/workspace';

// Only failures are stored. The rest of the queue follows from the records and
// the files on disk.

function getKey(photoId: string): string {
  return `transferFailures:${photoId}`;
}

export function readFailure(
  { storage }: Workspace,
  photoId: string,
): TransferFailure | undefined {
  return storage.readValue(getKey(photoId), isPlainObject);
}

/** Removes the stored failure when `failure` is undefined. */
export function writeFailure(
  { storage }: Workspace,
  photoId: string,
  failure: TransferFailure | undefined,
): void {
  if (failure) {
    storage.writeValue(getKey(photoId), failure);
  } else {
    storage.removeValue(getKey(photoId));
  }
}
