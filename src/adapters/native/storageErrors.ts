import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { StorageFullError } from 'src/domain/errors';

// NSFileWriteOutOfSpaceError and ENOSPC on iOS, and ENOSPC on Android.
const OUT_OF_SPACE_PATTERN =
  /\b(NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28|ENOSPC)\b/;

// Both systems refuse writes while they still report some reserved free space.
const MIN_FREE_BYTE_COUNT = 100 * 1024 * 1024;

async function isStorageFull(errorText: string): Promise<boolean> {
  if (OUT_OF_SPACE_PATTERN.test(errorText)) {
    return true;
  }
  // Most iOS writes discard the cause; writeFile reports each one as ENOENT.
  const { freeSpace } = await getFSInfo();
  return freeSpace < MIN_FREE_BYTE_COUNT;
}

/** Rethrows a failed write's error, as StorageFullError if the disk is full. */
export async function rethrowWriteError(
  error: Error & { code?: string },
): Promise<never> {
  const errorText = `code=${error.code} message=${error.message}`;
  if (await isStorageFull(errorText)) {
    throw new StorageFullError(`Write failed on a full disk: ${errorText}`);
  }
  throw error;
}
