import type { FileSystem } from 'src/types/device';
import type { MediaStore } from 'src/types/media';
import type { Controls } from './controls';

export function createFakeMediaStore(
  _files: FileSystem,
  _mediaDirectory: string,
  _controls: Controls,
): MediaStore {
  return {};
}
