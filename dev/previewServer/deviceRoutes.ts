import fs from 'node:fs/promises';
import path from 'node:path';
import express, { type Router } from 'express';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';
import { createNodeDevice } from 'dev/standIns/nodeDevice';
import { createStorageLogFile } from 'dev/standIns/storageLogFile';
import { createServiceContext } from 'src/services/serviceContext';
import type { FlattenRequest } from 'src/types/device';

type Procedures = Record<string, (...args: never[]) => unknown>;

/** The calls that the browser can make. Paths must be in `dataDirectory`. */
function createProcedures(
  dataDirectory: string,
  deviceName: string,
  convertHtml: ConvertHtml,
): Procedures {
  function checkPath(filePath: string): string {
    if (!path.resolve(filePath).startsWith(`${dataDirectory}/`)) {
      throw new Error(`path=${filePath} is outside ${dataDirectory}`);
    }
    return filePath;
  }

  function checkPathArguments<Args extends unknown[]>(
    pathCount: number,
    procedure: (...args: Args) => unknown,
  ): typeof procedure {
    return (...args) => {
      args.slice(0, pathCount).map(String).forEach(checkPath);
      return procedure(...args);
    };
  }

  const rootDirectory = checkPath(`${dataDirectory}/${deviceName}`);
  const device = createNodeDevice(rootDirectory, convertHtml);
  const { files } = device;
  const { documentDirectory, cacheDirectory } = files;
  return {
    ...createStorageLogFile(documentDirectory),
    getDirectories: () => ({
      dataDirectory,
      documentDirectory,
      cacheDirectory,
    }),
    getFreeByteCount: files.getFreeByteCount,
    exists: checkPathArguments(1, files.exists),
    getByteCount: checkPathArguments(1, files.getByteCount),
    listDirectory: checkPathArguments(1, files.listDirectory),
    createDirectory: checkPathArguments(1, files.createDirectory),
    readFile: checkPathArguments(1, files.readFile),
    writeFile: checkPathArguments(1, files.writeFile),
    writeBytes: (filePath: string, base64: string) =>
      files.writeBytes(checkPath(filePath), Buffer.from(base64, 'base64')),
    appendFile: checkPathArguments(1, files.appendFile),
    moveFile: checkPathArguments(2, files.moveFile),
    copyFile: checkPathArguments(2, files.copyFile),
    removePath: checkPathArguments(1, files.removePath),
    setExcludedFromBackup: checkPathArguments(1, files.setExcludedFromBackup),
    resizeImage: checkPathArguments(1, device.imageResizer.resizeImage),
    flattenImage: (request: FlattenRequest) =>
      device.imageFlattener.flattenImage({
        ...request,
        imagePath: checkPath(request.imagePath),
      }),
    convertHtml: device.pdfConverter.convertHtml,
    loadSampleData: () => loadSampleData(createServiceContext(device)),
    setCachedPremium: (isPremium: boolean) =>
      setCachedPremium(createServiceContext(device), isPremium),
    eraseDevice: () => fs.rm(rootDirectory, { recursive: true }),
  };
}

/** Serves the Node stand-ins of each simulated device to the browser. */
export function createDeviceRoutes(
  dataDirectory: string,
  convertHtml: ConvertHtml,
): Router {
  return express
    .Router()
    .use(express.json({ limit: '300mb' }))
    .post('/:deviceName/:procedureName', async (request, response) => {
      const { deviceName, procedureName } = request.params;
      try {
        const procedures = createProcedures(
          dataDirectory,
          deviceName,
          convertHtml,
        );
        const args = request.body as never[];
        response.json({ result: await procedures[procedureName](...args) });
      } catch (error) {
        response.json({ errorMessage: String(error) });
      }
    });
}
