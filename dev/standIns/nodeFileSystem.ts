import fs from 'node:fs/promises';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type { FileInfo, FileSystem } from 'src/types/device';

/** Stands for the iOS exclusion flag of the directory that contains it. */
export const BACKUP_EXCLUSION_FILE_NAME = '.excluded-from-backup';

async function listDirectory(directory: string): Promise<FileInfo[]> {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return names
    .filter(name => name !== BACKUP_EXCLUSION_FILE_NAME)
    .flatMap(name => {
      const path = `${directory}/${name}`;
      const stats = statSync(path, { throwIfNoEntry: false });
      return stats
        ? {
            name,
            path,
            byteCount: stats.size,
            modifiedAt: stats.mtimeMs,
            isDirectory: stats.isDirectory(),
          }
        : [];
    });
}

async function createDirectory(directory: string): Promise<void> {
  await fs.mkdir(directory, { recursive: true });
}

function removePath(path: string): Promise<void> {
  return fs.rm(path, { recursive: true, force: true });
}

/** Where iOS and Android differ, it has the stricter behaviour. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentDirectory,
    cacheDirectory,
    listDirectory,
    createDirectory,
    removePath,
    getUri: path => pathToFileURL(path).href,
    exists: async path => existsSync(path),
    getByteCount: async path => (await fs.stat(path)).size,
    readFile: (path, encoding) => fs.readFile(path, encoding),
    readBytes: path => fs.readFile(path),
    writeFile: (path, text) => fs.writeFile(path, text),
    writeBytes: (path, bytes) => fs.writeFile(path, bytes),
    appendFile: (path, text) => fs.appendFile(path, text),
    async moveFile(sourcePath, destinationPath) {
      if (existsSync(destinationPath)) {
        throw new Error(`destinationPath=${destinationPath} exists`);
      }
      await fs.rename(sourcePath, destinationPath);
    },
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
    async setExcludedFromBackup(directory, isExcluded) {
      const flagPath = `${directory}/${BACKUP_EXCLUSION_FILE_NAME}`;
      await createDirectory(directory);
      await (isExcluded ? fs.writeFile(flagPath, '') : removePath(flagPath));
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
