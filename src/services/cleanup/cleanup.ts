import { validate as isUuid } from 'uuid';
import { DAY_MS } from 'src/domain/durations';
import type { ServiceContext } from 'src/services/serviceContext';
import { getStagingDirectory } from 'src/services/staging';
import type { JsonStorage } from 'src/store/jsonStorage';
import { createStoredValue } from 'src/store/storedValue';
import type { Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { DeviceAdapters, FileInfo } from 'src/types/device';
import { createDeletedPhotoRemover } from './deletedPhotoFiles';
import { purgeTombstones } from './purgeTombstones';
import { listUnreferencedPaths } from './unreferencedFiles';

/**
 * A file is written before its record, so it is removed only after two runs
 * this far apart find it unreferenced. Its modification time cannot serve: a
 * copy and a restore both preserve it.
 */
const UNREFERENCED_GRACE_MS = 7 * DAY_MS;

interface CleanupState {
  lastRunAt: Timestamp;
  /** Keyed by path, relative to the document directory. */
  unreferencedSince: Record<string, Timestamp>;
}

export interface Cleanup {
  /**
   * Removes the files of deleted photos, and once a day the rest. It does
   * nothing during a workspace move or an account deletion. Each of
   * `workspaces` must be initialised.
   */
  runWhenDue(workspaces: Workspace[]): Promise<void>;
}

// The resizer names its output with a UUID, at the cache directory's root.
function isResizedImage({ name, isDirectory }: FileInfo): boolean {
  const match = /^(.+)\.(jpe?g|png)$/i.exec(name);
  return !isDirectory && isUuid(match?.[1]);
}

// Android's PDF converter leaves its file there when it fails.
function isConverterOutput({ name }: FileInfo): boolean {
  return /^PDF_.+\.pdf$/.test(name);
}

/** Removes what a crash left between writing a file and moving it in. */
async function removeTemporaryFiles({
  files,
  clock,
  imagePicker,
}: DeviceAdapters): Promise<void> {
  const cacheFiles = await files.listDirectory(files.cacheDirectory);
  const stagedFiles = await files.listDirectory(getStagingDirectory(files));
  const pickerFiles = await imagePicker.listTemporaryFiles();
  const outputFiles = cacheFiles.filter(
    file => isResizedImage(file) || isConverterOutput(file),
  );
  for (const file of [...outputFiles, ...stagedFiles]) {
    const isPickerFile = pickerFiles.some(({ path }) => path === file.path);
    if (!isPickerFile && clock.now() - file.modifiedAt > DAY_MS) {
      await files.removePath(file.path);
    }
  }
}

export function createCleanup(
  context: ServiceContext,
  storage: JsonStorage,
): Cleanup {
  const { files, clock } = context.adapters;
  const removeDeletedPhotos = createDeletedPhotoRemover(context);
  const state = createStoredValue<CleanupState>(storage, 'cleanup', {
    lastRunAt: 0,
    unreferencedSince: {},
  });

  /** Resolves to the files that are still within their grace period. */
  async function removeUnreferencedFiles(
    workspace: Workspace,
  ): Promise<CleanupState['unreferencedSince']> {
    const unreferencedSince: CleanupState['unreferencedSince'] = {};
    for (const path of await listUnreferencedPaths(context, workspace)) {
      const key = path.slice(files.documentDirectory.length);
      const since = state.getState().unreferencedSince[key] ?? clock.now();
      if (clock.now() - since >= UNREFERENCED_GRACE_MS) {
        await files.removePath(path);
      } else {
        unreferencedSince[key] = since;
      }
    }
    return unreferencedSince;
  }

  function isDue(): boolean {
    // The absolute difference covers a clock that has been set back.
    const elapsedMs = Math.abs(clock.now() - state.getState().lastRunAt);
    return elapsedMs >= DAY_MS;
  }

  return {
    async runWhenDue(workspaces) {
      const operations = context.stores.workspaces.operations.getState();
      if (Object.values(operations).some(Boolean)) {
        return;
      }
      for (const workspace of workspaces) {
        await removeDeletedPhotos(workspace);
      }
      if (!isDue()) {
        return;
      }
      await removeTemporaryFiles(context.adapters);
      const unreferencedSince = {};
      for (const workspace of workspaces) {
        await purgeTombstones(context, workspace);
        Object.assign(
          unreferencedSince,
          await removeUnreferencedFiles(workspace),
        );
      }
      state.update({ lastRunAt: clock.now(), unreferencedSince });
    },
  };
}
