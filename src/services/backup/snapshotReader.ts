import { maxBy } from 'es-toolkit';
import { AppError } from 'src/domain/errors';
import type { RestoreSummary } from 'src/types/backup';
import type { FileSystem } from 'src/types/device';
import type { BackupListing } from './backupFiles';
import { parseSnapshot, type Snapshot } from './snapshotFormat';

export interface LoadedSnapshot extends Snapshot {
  listing: BackupListing;
  sequence: number;
  integrity: RestoreSummary['integrity'];
}

/**
 * Loads the newest intact snapshot. When every one is damaged, it loads the one
 * with the most valid items. Rejects for a newer format, without falling back.
 */
export async function loadSnapshot(
  files: FileSystem,
  listing: BackupListing,
): Promise<LoadedSnapshot> {
  const damagedSnapshots: LoadedSnapshot[] = [];
  const readErrors: unknown[] = [];
  for (const [index, { path, sequence }] of listing.snapshots.entries()) {
    // A file that ends inside a UTF-8 sequence can make the read itself fail.
    const text = await files.readFile(path, 'utf8').catch(error => {
      readErrors.push(error);
      return '';
    });
    const snapshot = { ...parseSnapshot(text), listing, sequence };
    if (snapshot.isIntact) {
      return { ...snapshot, integrity: index === 0 ? 'intact' : 'fallback' };
    }
    damagedSnapshots.push({ ...snapshot, integrity: 'partial' });
  }
  if (readErrors.length > 0) {
    throw new AppError(
      'unreadable_backup',
      `cannot read a snapshot in directory=${listing.directory}: ${readErrors}`,
      'Your backup could not be read.',
    );
  }
  return maxBy(damagedSnapshots, snapshot => snapshot.items.length)!;
}
