import { v4 as createUuid } from 'uuid';
import type {
  FileSystem,
  ImagePicker,
  ImageSource,
  PickResult,
} from 'src/types/device';
import type { Controls } from './controls';

/** Resolves to the chosen paths; an empty list cancels. */
export type ChooseFiles = (maxCount: number) => Promise<string[]>;

/** Returns the next of `queuedPicks`, or else the result of `chooseFiles`. */
export function createSimulatedPicker(
  files: FileSystem,
  controls: Controls,
  chooseFiles: ChooseFiles,
): ImagePicker {
  const directory = `${files.cacheDirectory}/picker`;
  const isDenied = async (source: ImageSource): Promise<boolean> =>
    controls.getState().deniedSources.includes(source);

  async function copyToTemporaryFile(sourcePath: string): Promise<string> {
    const path = `${directory}/${createUuid()}.jpg`;
    await files.createDirectory(directory);
    await files.copyFile(sourcePath, path);
    return path;
  }

  async function pickImages(
    source: ImageSource,
    maxCount: number,
  ): Promise<PickResult> {
    if (await isDenied(source)) {
      return { status: 'denied' };
    }
    const [pick, ...queuedPicks] = controls.getState().queuedPicks;
    controls.setState({ queuedPicks });
    const sourcePaths = pick?.paths ?? (await chooseFiles(maxCount));
    const paths = await Promise.all(sourcePaths.map(copyToTemporaryFile));
    if (pick?.isResultDropped) {
      return new Promise(() => {});
    }
    return paths.length === 0
      ? { status: 'cancelled' }
      : { status: 'picked', paths, unreadableCount: 0 };
  }

  return {
    isDenied,
    openCamera: () => pickImages('camera', 1),
    openLibrary: maxCount => pickImages('library', maxCount),
    listTemporaryFiles: () => files.listDirectory(directory),
  };
}
