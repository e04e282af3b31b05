import type { DeviceAdapters } from 'src/types/device';
import type { ConvertHtml } from './chromiumPdf';
import { createControls, type Controls } from './controls';
import { createLoggedStorage } from './loggedStorage';
import { createNodeFileSystem } from './nodeFileSystem';
import { createSharpFlattener, createSharpResizer } from './sharpImages';
import { createSimulatedDevice } from './simulatedDevice';
import { createStorageLogFile } from './storageLogFile';

/** A device whose whole state is under `rootDirectory`. */
export function createNodeDevice(
  rootDirectory: string,
  convertHtml: ConvertHtml,
  controls: Controls = createControls(),
): DeviceAdapters {
  const files = createNodeFileSystem(rootDirectory);
  const storageLog = createStorageLogFile(files.documentDirectory);
  return createSimulatedDevice(
    {
      files,
      openStorage: storageId =>
        createLoggedStorage(storageLog.readLog(storageId), operation =>
          storageLog.appendOperations(storageId, [operation]),
        ),
      imageResizer: createSharpResizer(files.cacheDirectory),
      imageFlattener: createSharpFlattener(files.cacheDirectory),
      pdfConverter: {
        convertHtml: (html, paperSize) =>
          convertHtml(html, paperSize, files.cacheDirectory),
      },
    },
    controls,
  );
}
