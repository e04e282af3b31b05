import { v4 as createUuid } from 'uuid';
import { subscribeToControl, type Controls } from 'dev/standIns/controls';
import type { FileSystem } from 'src/types/device';

function openFileInput(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Stands in for the camera and the library with the browser's file dialog. */
export async function chooseFiles(
  files: FileSystem,
  maxCount: number,
): Promise<string[]> {
  const chosenFiles = await openFileInput(maxCount);
  return Promise.all(
    chosenFiles.map(async file => {
      const path = `${files.cacheDirectory}/${createUuid()}`;
      await files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return path;
    }),
  );
}

/** Downloads each shared file, and opens each printed file in a new tab. */
export function presentSharedFiles(
  files: FileSystem,
  controls: Controls,
): void {
  subscribeToControl(controls, 'shareRequests', requests => {
    for (const path of requests.at(-1)?.paths ?? []) {
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = '';
      link.click();
    }
  });
  subscribeToControl(controls, 'printedPaths', paths =>
    window.open(files.getUri(paths.at(-1)!)),
  );
}
